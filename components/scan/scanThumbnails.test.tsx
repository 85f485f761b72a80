import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { buildKitchen } from "@/test/support/builders";
import { advanceTime, pressControl, typeInField } from "@/test/support/renderApp";
import { createPendingCall, renderScan, THUMBNAIL_BYTES } from "@/test/support/renderScan";

async function scanWithStore({ kitchen, put = jest.fn().mockResolvedValue("key") } = {}) {
  const thumbnails = {
    put,
    get: jest.fn().mockResolvedValue("file:///thumbnails/key"),
    deleteAll: jest.fn().mockResolvedValue(),
  };
  const app = await renderScan({ kitchen, thumbnails });
  await pressControl("Take photo");
  return { ...app, thumbnails };
}

test("stores the thumbnail and shows it with the result", async () => {
  const { thumbnails, readKitchen } = await scanWithStore();

  const { scan } = (await readKitchen()).scanDraft;
  expect(thumbnails.put).toHaveBeenCalledWith(scan.id, THUMBNAIL_BYTES);
  expect(screen.getByLabelText("Scan thumbnail")).toBeVisible();
});

test("stores nothing while thumbnails are off", async () => {
  const kitchen = buildKitchen({ device: { storeThumbnails: false } });

  const { thumbnails } = await scanWithStore({ kitchen });

  expect(screen.getByText("Spinach")).toBeVisible();
  expect(thumbnails.put).not.toHaveBeenCalled();
});

test("leaves thumbnailKey null when put fails", async () => {
  const { readKitchen } = await scanWithStore({ put: jest.fn().mockRejectedValue(new Error()) });

  expect((await readKitchen()).scanDraft.scan.thumbnailKey).toBeNull();
});

test("shows the list before put finishes", async () => {
  const [put] = createPendingCall();

  await scanWithStore({ put });

  expect(screen.getByText("Spinach")).toBeVisible();
});

async function turnThumbnailsOff() {
  fireEvent(screen.getByLabelText("Store thumbnails"), "valueChange", false);
  await advanceTime(0);
}

async function eraseData() {
  await pressControl("Delete my data");
  await typeInField(/DELETE/, "DELETE");
  await pressControl("Delete");
}

test.each([
  ["thumbnails are turned off", turnThumbnailsOff],
  ["an erasure", eraseData],
])("deletes a thumbnail whose put finishes after %s", async (_event, changeSettings) => {
  const [put, resolvePut] = createPendingCall();
  const { thumbnails, readKitchen } = await scanWithStore({ put });
  act(() => router.navigate("/settings"));
  await changeSettings();
  thumbnails.deleteAll.mockClear();

  await resolvePut("late-key");

  expect(thumbnails.deleteAll).toHaveBeenCalled();
  expect(JSON.stringify(await readKitchen())).not.toContain("late-key");
});
