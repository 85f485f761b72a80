import { act, fireEvent, screen } from "expo-router/testing-library";

import { simulateKitchen } from "@/dev/samples/kitchens";
import { BackendError } from "@/services/backend";
import { KITCHEN_KEY } from "@/store/storageFormat";
import { getDateIn } from "@/test/support/builders";
import { advanceTime, pressControl, typeInField } from "@/test/support/renderApp";
import { createThumbnails, renderSettings } from "@/test/support/renderSettings";

const PENDING_TITLE = "Your old data is still on our server";

const createFailingCall = () => jest.fn().mockRejectedValue(new BackendError("network"));
const createHangingCall = () => jest.fn(() => new Promise(() => {}));

/** The kitchen has enough history to be stored in shards. */
function renderUsedKitchen(services) {
  const kitchen = simulateKitchen({ today: getDateIn(0), dayCount: 70, itemCount: 3 });
  return renderSettings({ kitchen, services });
}

async function typeConfirmation(text) {
  await pressControl("Delete my data");
  await typeInField("Type DELETE to confirm", text);
}

async function deleteData() {
  await typeConfirmation("DELETE");
  await pressControl("Delete");
}

test.each([
  [" delete ", true],
  ["De lete", true],
  ["DELET", false],
])("typing %j enables Delete: %s", async (text, isEnabled) => {
  await renderSettings();

  await typeConfirmation(text);

  expect(screen.getByRole("button", { name: "Delete", disabled: !isEnabled })).toBeVisible();
});

test("submitting another word from the keyboard deletes nothing", async () => {
  const { services } = await renderSettings();
  await typeConfirmation("yes");

  await act(async () =>
    fireEvent(screen.getByLabelText("Type DELETE to confirm"), "submitEditing"),
  );

  expect(services.backend.retireIdentity).not.toHaveBeenCalled();
});

test("the dialog warns that a subscription is not cancelled", async () => {
  await renderSettings();

  await pressControl("Delete my data");

  expect(screen.getByText("This doesn't cancel a subscription")).toBeVisible();
});

test("only an empty kitchen without consent stays in storage", async () => {
  const { services, readKitchen } = await renderUsedKitchen();
  expect((await services.storage.getAllKeys()).length).toBeGreaterThan(1);

  await deleteData();

  expect(await services.storage.getAllKeys()).toEqual([KITCHEN_KEY]);
  expect(await readKitchen()).toMatchObject({
    items: [],
    journal: [],
    mascot: { streak: 0 },
    device: { photoConsent: false },
  });
});

test("thumbnails, cached photos and exports are deleted", async () => {
  const { services } = await renderUsedKitchen({ thumbnails: createThumbnails() });

  await deleteData();

  expect(services.thumbnails.deleteAll).toHaveBeenCalled();
  expect(services.fileCache.purgePhotos).toHaveBeenCalled();
  expect(services.fileCache.purgeExports).toHaveBeenCalled();
});

test("the empty Home shows without waiting for a hanging network", async () => {
  await renderUsedKitchen({
    backend: { deleteRetiredIdentities: createHangingCall() },
    thumbnails: { ...createThumbnails(), deleteAll: createHangingCall() },
  });

  await deleteData();

  expect(screen.getByText("Scan your fridge to start")).toBeVisible();
});

test("a failed remote step is reported", async () => {
  const { services } = await renderUsedKitchen();
  services.backend.deleteRetiredIdentities.mockRejectedValue(new BackendError("network"));

  await deleteData();

  expect(screen.getByText(/Deleted from this phone, but we couldn't reach/)).toBeVisible();
});

test("a failed local write is reported, and the kitchen is kept", async () => {
  const { services, readKitchen } = await renderUsedKitchen();
  jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("Disk full"));

  await deleteData();

  expect(screen.getByText(/Couldn't delete everything on this phone/)).toBeVisible();
  expect((await readKitchen()).items).toHaveLength(3);
});

test("a second attempt removes the history that the first could not", async () => {
  const { services } = await renderUsedKitchen();
  jest.spyOn(services.storage, "removeItem").mockRejectedValueOnce(new Error("I/O error"));
  await deleteData();

  await pressControl("Delete");

  expect(await services.storage.getAllKeys()).toEqual([KITCHEN_KEY]);
});

describe("with a deletion queued before launch", () => {
  const createBackend = (deleteRetiredIdentities) => ({
    hasRetiredIdentities: async () => true,
    deleteRetiredIdentities,
  });

  test("Settings shows it while the retry is still hanging", async () => {
    await renderSettings({ services: { backend: createBackend(createHangingCall()) } });

    expect(screen.getByText(PENDING_TITLE)).toBeVisible();
  });

  test("Try again now finishes it", async () => {
    const backend = createBackend(createFailingCall());
    await renderSettings({ services: { backend } });
    backend.deleteRetiredIdentities.mockResolvedValue();

    await pressControl("Try again now");

    expect(screen.queryByText(PENDING_TITLE)).toBeNull();
  });

  test("reconnecting finishes it", async () => {
    const backend = createBackend(createFailingCall());
    const subscribeToReconnect = jest.fn(() => () => {});
    await renderSettings({ services: { backend, connectivity: { subscribeToReconnect } } });
    expect(screen.getByText(PENDING_TITLE)).toBeVisible();
    backend.deleteRetiredIdentities.mockResolvedValue();

    for (const [listener] of subscribeToReconnect.mock.calls) listener();
    await advanceTime(0);

    expect(screen.queryByText(PENDING_TITLE)).toBeNull();
  });
});
