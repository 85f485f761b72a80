import { createFirebaseBackend } from "./backend";
import { createNativeSetup } from "./nativeSetup";

jest.mock("firebase/app", () => {
  throw new Error("The SDK failed to load");
});
jest.mock("firebase/auth", () => {
  throw new Error("The SDK failed to load");
});

function createBackend(storageOverrides = {}) {
  let storedValue = null;
  const storage = {
    getItem: async () => storedValue,
    setItem: async (_key, value) => {
      storedValue = value;
    },
    ...storageOverrides,
  };
  return createFirebaseBackend({
    config: {},
    storage,
    createSetup: (sdk) => createNativeSetup(sdk, storage),
  });
}

test("retiring an identity does not need the SDK", async () => {
  const backend = createBackend();
  expect(await backend.hasRetiredIdentities()).toBe(false);
  await backend.retireIdentity();
  expect(await backend.hasRetiredIdentities()).toBe(true);
});

test("a failure to load the SDK is a BackendError", async () => {
  await expect(createBackend().signIn()).rejects.toMatchObject({ reason: "network" });
});

test("a failed read does not overwrite the queue of retired identities", async () => {
  const setItem = jest.fn();
  const backend = createBackend({ getItem: () => Promise.reject(new Error("I/O")), setItem });
  await expect(backend.retireIdentity()).rejects.toMatchObject({ name: "BackendError" });
  expect(setItem).not.toHaveBeenCalled();
});
