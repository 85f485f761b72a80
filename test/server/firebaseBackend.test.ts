/**
 * Runs the app's client, with the SDK's React Native build and persistence, against the emulators.
 *
 * @jest-environment-options {"customExportConditions": ["react-native", "browser"]}
 */
import { EMULATOR_APP_CONFIG, LOOPBACK_HOST } from "@/dev/endpoints";

import { getServerData, NO_SERVER_DATA } from "./support/emulatorData";
import { createPlanRequest } from "./support/requests";

const realFetch = globalThis.fetch;
let requestedUrls;
let interceptor;

// Not a Jest spy, because `jest.resetModules` clears the calls that a global spy has recorded.
globalThis.fetch = (url, options) => {
  requestedUrls.push(url);
  const sendRequest = () => realFetch(url, options);
  const isIntercepted = interceptor && url.includes(interceptor.urlPart);
  return isIntercepted ? interceptor.handleRequest(sendRequest) : sendRequest();
};

const storedValues = new Map();
const storage = {
  getItem: async (key) => storedValues.get(key) ?? null,
  setItem: async (key, value) => void storedValues.set(key, value),
  removeItem: async (key) => void storedValues.delete(key),
  getAllKeys: async () => [...storedValues.keys()],
};

/** Creates a backend from fresh modules, as an app launch does. Only `storage` carries over. */
async function launchBackend() {
  jest.resetModules();
  const { createFirebaseBackend } = await import("@/firebase/backend");
  const { createNativeSetup } = await import("@/firebase/nativeSetup");
  const { createEmulatorSetup } = await import("@/dev/standIns/emulatorSetup");
  return createFirebaseBackend({
    config: EMULATOR_APP_CONFIG,
    storage,
    createSetup: (sdk) => createEmulatorSetup(sdk, LOOPBACK_HOST, createNativeSetup(sdk, storage)),
  });
}

/** Sends requests whose URL contains `urlPart` to `handleRequest`, and the rest to the network. */
function interceptRequests(urlPart, handleRequest) {
  interceptor = { urlPart, handleRequest };
}

/** Resolves, when a matching request is made, with a function that lets it proceed. */
function holdRequest(urlPart) {
  return new Promise((onHeld) => {
    interceptRequests(urlPart, (sendRequest) => new Promise(onHeld).then(sendRequest));
  });
}

const failRequest = () => Promise.reject(new TypeError("Network request failed"));
const disconnectNetwork = () => interceptRequests("http", failRequest);
const respondUnavailable = async () =>
  Response.json({ error: { code: 503, message: "UNAVAILABLE" } }, { status: 503 });
const connectNetwork = () => (interceptor = null);
const countRequests = (urlPart) => requestedUrls.filter((url) => url.includes(urlPart)).length;

async function createRetiredUser(backend) {
  await backend.syncEntitlement();
  const uid = await backend.signIn();
  await backend.retireIdentity();
  return uid;
}

let backend;

beforeEach(async () => {
  // A failed request leaves the SDK's timeout pending, and a real timer would keep Jest running.
  jest.useFakeTimers({ advanceTimers: true });
  storedValues.clear();
  requestedUrls = [];
  connectNetwork();
  backend = await launchBackend();
});

afterEach(() => jest.useRealTimers());

describe("sign-in", () => {
  test("is shared by concurrent calls", async () => {
    await Promise.all([backend.signIn(), backend.syncEntitlement(), backend.signIn()]);
    expect(countRequests("accounts:signUp")).toBe(1);
  });

  test("persists across an offline restart", async () => {
    const uid = await backend.signIn();
    disconnectNetwork();
    expect(await (await launchBackend()).signIn()).toBe(uid);
  });

  test.each([
    ["the user lookup", "accounts:lookup"],
    ["every Auth endpoint", "googleapis.com"],
  ])("keeps its uid if %s is unavailable at launch", async (_description, urlPart) => {
    const uid = await backend.signIn();
    interceptRequests(urlPart, respondUnavailable);
    backend = await launchBackend();
    await expect(backend.signIn()).rejects.toMatchObject({ reason: "network" });

    connectNetwork();

    expect(await backend.signIn()).toBe(uid);
  });

  test("can be retried after a network failure", async () => {
    disconnectNetwork();
    await expect(backend.signIn()).rejects.toMatchObject({ reason: "network" });
    connectNetwork();
    expect((await getServerData(await backend.signIn())).hasAuthUser).toBe(true);
  });
});

describe("a call", () => {
  test("rejects with the server's reason", async () => {
    await expect(backend.generatePlan(createPlanRequest())).rejects.toMatchObject({
      name: "BackendError",
      reason: "not-subscribed",
    });
  });

  test("does not mistake a proxy's status 429 for a limit", async () => {
    interceptRequests("syncEntitlement", async () => new Response("", { status: 429 }));
    await expect(backend.syncEntitlement()).rejects.toMatchObject({ reason: "network" });
  });

  test.each(["accounts:signUp", "syncEntitlement"])(
    "times out at 20 s if %s hangs",
    async (urlPart) => {
      const heldRequest = holdRequest(urlPart);
      const failure = backend.syncEntitlement().catch((error) => error);
      await heldRequest;
      jest.advanceTimersByTime(20_000);
      jest.clearAllTimers();
      expect(await failure).toMatchObject({ reason: "timeout" });
    },
  );
});

describe("a retired identity", () => {
  test("does not deliver a response that was in flight", async () => {
    interceptRequests("syncEntitlement", async (sendRequest) => {
      await backend.retireIdentity();
      return sendRequest();
    });
    await expect(backend.syncEntitlement()).rejects.toMatchObject({ reason: "network" });
  });

  test("is deleted without affecting its successor", async () => {
    const retiredUid = await createRetiredUser(backend);
    const currentUid = await backend.signIn();
    await backend.deleteRetiredIdentities();
    expect(await getServerData(retiredUid)).toEqual(NO_SERVER_DATA);
    expect((await getServerData(currentUid)).hasAuthUser).toBe(true);
    expect(await backend.signIn()).toBe(currentUid);
  });

  test("leaves no credential in storage once deleted", async () => {
    await createRetiredUser(backend);
    await backend.deleteRetiredIdentities();
    expect([...storedValues]).toEqual([
      ["crispling-identity:generations", '{"current":2,"retired":[]}'],
    ]);
  });

  test("stays queued through offline restarts until deletion succeeds", async () => {
    const uid = await backend.signIn();
    disconnectNetwork();
    await backend.retireIdentity();

    backend = await launchBackend();
    await expect(backend.deleteRetiredIdentities()).rejects.toMatchObject({ reason: "network" });
    expect(await backend.hasRetiredIdentities()).toBe(true);

    connectNetwork();
    backend = await launchBackend();
    await backend.deleteRetiredIdentities();
    expect(await getServerData(uid)).toEqual(NO_SERVER_DATA);
  });

  test("stays queued through an Auth outage at launch", async () => {
    const uid = await createRetiredUser(backend);
    interceptRequests("googleapis.com", respondUnavailable);
    backend = await launchBackend();
    await expect(backend.deleteRetiredIdentities()).rejects.toMatchObject({ reason: "network" });

    connectNetwork();
    await (await launchBackend()).deleteRetiredIdentities();

    expect(await getServerData(uid)).toEqual(NO_SERVER_DATA);
  });

  test("can queue behind another", async () => {
    const uids = [await createRetiredUser(backend), await createRetiredUser(backend)];
    await (await launchBackend()).deleteRetiredIdentities();
    expect(await Promise.all(uids.map(getServerData))).toEqual([NO_SERVER_DATA, NO_SERVER_DATA]);
  });

  test("needs no request if it never signed in", async () => {
    await backend.retireIdentity();
    await backend.deleteRetiredIdentities();
    expect(requestedUrls).toEqual([]);
    expect(await backend.hasRetiredIdentities()).toBe(false);
  });

  test("is deleted once by concurrent attempts", async () => {
    await createRetiredUser(backend);
    await Promise.all([backend.deleteRetiredIdentities(), backend.deleteRetiredIdentities()]);
    expect(countRequests("deleteMyData")).toBe(1);
  });

  test("is deleted, and its call dropped, if it was still signing in", async () => {
    const heldRequest = holdRequest("accounts:signUp");
    const failure = backend.syncEntitlement().catch((error) => error);
    const releaseRequest = await heldRequest;
    await backend.retireIdentity();
    const deletion = backend.deleteRetiredIdentities();
    releaseRequest();
    await deletion;
    expect(await failure).toMatchObject({ reason: "network" });
    expect([countRequests("syncEntitlement"), countRequests("deleteMyData")]).toEqual([0, 1]);
  });

  test.each([
    ["at once", async () => backend],
    ["after a restart", launchBackend],
    [
      "after its token has expired",
      async () => {
        jest.setSystemTime(Date.now() + 2 * 3_600_000);
        return backend;
      },
    ],
  ])("counts as deleted when a lost response is retried %s", async (_description, getBackend) => {
    await createRetiredUser(backend);
    interceptRequests("deleteMyData", (sendRequest) => sendRequest().then(failRequest));
    await expect(backend.deleteRetiredIdentities()).rejects.toMatchObject({ reason: "network" });

    connectNetwork();
    backend = await getBackend();
    await backend.deleteRetiredIdentities();
    expect(await backend.hasRetiredIdentities()).toBe(false);
    expect(countRequests("accounts:signUp")).toBe(1);
  });
});
