import { fireEvent, screen } from "expo-router/testing-library";

import { buildKitchen, getDateIn } from "@/test/support/builders";
import { advanceTime, pressControl } from "@/test/support/renderApp";
import {
  createPendingCall,
  PICKED_PHOTO,
  renderScan,
  SCAN_RESPONSE,
} from "@/test/support/renderScan";
import { buildScannedKitchen } from "@/test/support/scanBuilders";

const LAUNCH_MS = 1000;

describe("a deep link", () => {
  const scanAllowance = { date: getDateIn(0), scansLeft: 0 };

  test.each([
    ["an unsaved result", "/scan-result", buildScannedKitchen(["Milk"])],
    ["no consent", "/consent", buildKitchen({ scanAllowance, device: { photoConsent: false } })],
    ["a changed provider", "/consent", buildKitchen({ device: { consentProvider: "Other AI" } })],
    ["no scan left", "/paywall", buildKitchen({ scanAllowance })],
    ["a subscription", "/scan", buildKitchen({ scanAllowance, device: { isPro: true } })],
  ])("with %s opens %s", async (_condition, pathname, kitchen) => {
    await renderScan({ kitchen });

    expect(screen).toHavePathname(pathname);
  });
});

describe("a scan", () => {
  test("sends the encoded photo with the location, date and currency", async () => {
    const kitchen = buildKitchen({ device: { currency: "EUR" } });
    const { services } = await renderScan({ kitchen });
    fireEvent.press(screen.getByRole("radio", { name: "Counter" }));

    await pressControl("Take photo");

    expect(services.backend.analyzePhoto.mock.calls[0][0]).toStrictEqual({
      scanId: expect.any(String),
      image: "/9j/",
      location: "counter",
      today: getDateIn(0),
      currency: "EUR",
    });
  });

  test("opens the result, from which Back leads to Home", async () => {
    await renderScan();
    await pressControl("Open gallery");
    expect(screen.getByText("Spinach")).toBeVisible();

    await pressControl("Back");

    expect(screen).toHavePathname("/");
  });

  test("opens one picker on a double tap", async () => {
    const [pickPhoto] = createPendingCall();
    await renderScan({ photos: { pickPhoto } });

    await pressControl("Take photo");
    await pressControl("Take photo");

    expect(pickPhoto).toHaveBeenCalledTimes(1);
  });

  test("sends nothing when the picker is cancelled", async () => {
    const { services } = await renderScan({ photos: { pickPhoto: async () => null } });

    await pressControl("Take photo");

    expect(services.backend.analyzePhoto).not.toHaveBeenCalled();
    expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
  });
});

describe("a running scan", () => {
  async function startScan() {
    const [analyzePhoto, resolveCall] = createPendingCall();
    const app = await renderScan({ analyzePhoto });
    await pressControl("Take photo");
    return { ...app, analyzePhoto, resolveCall };
  }

  test("shows progress over the user's photo", async () => {
    await startScan();

    expect(screen.getByLabelText("Your photo")).toBeVisible();
    expect(screen.getByText("Looking in your fridge…")).toBeVisible();
  });

  test("has already purged the cached photo", async () => {
    const { services } = await startScan();

    expect(services.fileCache.purgePhotos).toHaveBeenCalled();
  });

  test.each(["Cancel", "Back"])("drops a response that arrives after %s", async (label) => {
    const { readKitchen, resolveCall } = await startScan();

    await pressControl(label);
    await resolveCall(SCAN_RESPONSE);

    expect(await readKitchen()).toMatchObject({ scanDraft: null, scanAllowance: null });
  });

  test("is replaced by Try again after Cancel", async () => {
    const { analyzePhoto } = await startScan();

    await pressControl("Cancel");
    await pressControl("Try again");

    const [[firstRequest], [secondRequest]] = analyzePhoto.mock.calls;
    expect(secondRequest.replaces).toBe(firstRequest.scanId);
  });

  test("warns a free user that a second cancellation may be charged", async () => {
    await startScan();

    await pressControl("Cancel");
    await pressControl("Try again");

    expect(screen.getByText(/may still count as a scan/)).toBeVisible();
  });

  test("is replaced by the next scan after the app is killed", async () => {
    const { analyzePhoto, readKitchen } = await startScan();
    const kitchen = await readKitchen();
    screen.unmount();
    const { services } = await renderScan({ kitchen });

    await pressControl("Take photo");

    expect(services.backend.analyzePhoto).toHaveBeenCalledWith(
      expect.objectContaining({ replaces: analyzePhoto.mock.calls[0][0].scanId }),
    );
  });
});

describe("at launch", () => {
  async function launchWithPendingPhoto(kitchen) {
    const photos = { getPendingPhoto: async () => PICKED_PHOTO };
    const app = await renderScan({ url: "/", kitchen, photos });
    await advanceTime(LAUNCH_MS);
    return app;
  }

  test("a pending picker result is sent only when the user asks", async () => {
    const { services } = await launchWithPendingPhoto();
    expect(services.backend.analyzePhoto).not.toHaveBeenCalled();

    await pressControl("Scan this photo");

    expect(screen).toHavePathname("/scan-result");
  });

  test("a pending picker result passes the gates again", async () => {
    await launchWithPendingPhoto(buildKitchen({ device: { photoConsent: false } }));

    expect(screen).toHavePathname("/consent");
  });

  test("photos left by the previous run are purged", async () => {
    const { services } = await renderScan({ url: "/" });

    await advanceTime(LAUNCH_MS);

    expect(services.fileCache.purgePhotos).toHaveBeenCalledTimes(1);
  });
});
