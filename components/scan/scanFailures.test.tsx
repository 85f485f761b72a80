import { act, screen } from "expo-router/testing-library";

import { BackendError } from "@/services/backend";
import { PhotoError } from "@/services/photos";
import { buildKitchen } from "@/test/support/builders";
import { pressControl } from "@/test/support/renderApp";
import { createPendingCall, renderScan, SCAN_RESPONSE } from "@/test/support/renderScan";
import { listJournalScans } from "@/test/support/scanBuilders";

/** The first request fails with `reason`, and later ones succeed. */
async function failFirstScan(reason, kitchen) {
  const app = await renderScan({ kitchen });
  app.services.backend.analyzePhoto.mockRejectedValueOnce(new BackendError(reason));
  await pressControl("Take photo");
  return app;
}

describe("a failed request", () => {
  test.each([
    ["unreadable", "Couldn't read that photo"],
    ["timeout", /took too long/],
    ["network", /couldn't connect/],
    ["busy", "Scanning is very busy"],
    ["abuse-cap", "That's all the scans for today"],
    ["invalid", "Check your phone's date"],
  ])("explains reason=%s", async (reason, text) => {
    await failFirstScan(reason);

    expect(screen.getByText(text)).toBeVisible();
  });

  test("can be retried without a new photo", async () => {
    const { services } = await failFirstScan("unreadable");

    await pressControl("Try again");

    expect(screen).toHavePathname("/scan-result");
    expect(services.photos.pickPhoto).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["timeout", true],
    ["network", true],
    ["unreadable", false],
  ])("with reason=%s is named in the next request's replaces: %s", async (reason, isReplaced) => {
    const { services } = await failFirstScan(reason);

    await pressControl("Try again");

    const [[firstRequest], [secondRequest]] = services.backend.analyzePhoto.mock.calls;
    expect(secondRequest.replaces).toBe(isReplaced ? firstRequest.scanId : undefined);
  });

  test("is recorded in the journal", async () => {
    const { readKitchen } = await failFirstScan("unreadable");

    expect(listJournalScans(await readKitchen())).toMatchObject([{ status: "failed" }]);
  });

  test("over the daily limit stores 0 scans left and opens the Paywall", async () => {
    const { readKitchen } = await failFirstScan("daily-limit");

    expect(screen).toHavePathnameWithParams("/paywall?intent=scan");
    expect((await readKitchen()).scanAllowance.scansLeft).toBe(0);
  });

  test("over the daily limit refreshes a stored subscription", async () => {
    const kitchen = buildKitchen({ device: { isPro: true } });

    const { services } = await failFirstScan("daily-limit", kitchen);

    expect(services.backend.syncEntitlement).toHaveBeenCalled();
    expect(screen).toHavePathname("/paywall");
  });
});

test("a photo without food asks for another photo", async () => {
  await renderScan({ analyzePhoto: async () => ({ items: [], scansLeft: 1 }) });

  await pressControl("Take photo");

  expect(screen.getByText("No food found, try a closer photo")).toBeVisible();
  expect(screen.queryByText("Try again")).toBeNull();
});

describe("offline", () => {
  test("the camera does not open", async () => {
    const { services } = await renderScan({ connectivity: { isOffline: async () => true } });

    await pressControl("Take photo");

    expect(screen.getByText("You're offline; connect to scan")).toBeVisible();
    expect(services.photos.pickPhoto).not.toHaveBeenCalled();
  });

  test("a photo is not queued for reconnection", async () => {
    const subscribeToReconnect = jest.fn(() => () => {});
    const { services } = await renderScan({ connectivity: { subscribeToReconnect } });
    services.connectivity.isOffline.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    await pressControl("Take photo");
    expect(screen.getByText("You're offline; connect to scan")).toBeVisible();

    await act(async () => subscribeToReconnect.mock.calls.forEach(([listener]) => listener()));

    expect(screen.queryByText("You're offline; connect to scan")).toBeNull();
    expect(services.backend.analyzePhoto).not.toHaveBeenCalled();
  });
});

describe("a denied camera permission", () => {
  async function denyCamera() {
    const { services } = await renderScan();
    services.photos.pickPhoto.mockRejectedValueOnce(new PhotoError("camera-denied"));
    await pressControl("Take photo");
    return services;
  }

  test("offers the system settings", async () => {
    const { openSystemSettings } = await denyCamera();

    await pressControl("Open settings");

    expect(openSystemSettings).toHaveBeenCalled();
  });

  test("leaves the gallery working", async () => {
    await denyCamera();

    await pressControl("Open gallery");

    expect(screen).toHavePathname("/scan-result");
  });
});

test.each([
  ["pickPhoto", "camera-missing", /No camera app/],
  ["pickPhoto", "photo-unavailable", /Couldn't open that photo/],
  ["encodePhoto", "unsupported-heic", /HEIC/],
  ["encodePhoto", "not-an-image", /isn't a picture/],
])("explains a failure of %s with reason=%s", async (method, reason, text) => {
  await renderScan({ photos: { [method]: jest.fn().mockRejectedValue(new PhotoError(reason)) } });

  await pressControl("Take photo");

  expect(screen.getByText(text)).toBeVisible();
});

describe("full storage", () => {
  test("stops a scan before it is charged", async () => {
    const { services } = await renderScan();
    jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("Disk full"));

    await pressControl("Take photo");

    expect(screen.getByText("Your phone may be full")).toBeVisible();
    expect(services.backend.analyzePhoto).not.toHaveBeenCalled();
  });

  test("keeps a result, which Try again writes without another request", async () => {
    const [analyzePhoto, resolveCall] = createPendingCall();
    const { services } = await renderScan({ analyzePhoto });
    await pressControl("Take photo");
    jest.spyOn(services.storage, "setItem").mockRejectedValueOnce(new Error("Disk full"));
    await resolveCall(SCAN_RESPONSE);

    await pressControl("Try again");

    expect(screen.getByText("Spinach")).toBeVisible();
    expect(analyzePhoto).toHaveBeenCalledTimes(1);
  });
});
