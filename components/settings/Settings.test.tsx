import { openURL } from "expo-linking";
import { fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import { CALL_TIMEOUT_MS } from "@/domain/limits";
import { buildItem, buildKitchen } from "@/test/support/builders";
import { advanceTime, pressControl, typeInField } from "@/test/support/renderApp";
import { createThumbnails, renderSettings } from "@/test/support/renderSettings";

jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(async () => true),
}));

/** Queries by label, because the testing library gives Android's native switch no role. */
async function setSwitch(name, isOn) {
  fireEvent(screen.getByLabelText(name), "valueChange", isOn);
  await advanceTime(0);
}

describe("thumbnails", () => {
  test("turning them off stores the choice and deletes them", async () => {
    const thumbnails = createThumbnails();
    const { readKitchen } = await renderSettings({ services: { thumbnails } });

    await setSwitch("Store thumbnails", false);

    expect(thumbnails.deleteAll).toHaveBeenCalledTimes(1);
    expect((await readKitchen()).device).toMatchObject({
      storeThumbnails: false,
      isThumbnailPurgePending: false,
    });
  });

  test("a deletion that hangs is shown as pending after the timeout", async () => {
    const thumbnails = createThumbnails();
    thumbnails.deleteAll.mockReturnValue(new Promise(() => {}));
    await renderSettings({ services: { thumbnails } });

    await setSwitch("Store thumbnails", false);
    await advanceTime(CALL_TIMEOUT_MS);

    expect(screen.getByText("Your old thumbnails are still stored")).toBeVisible();
  });

  test("a pending deletion is retried at launch without opening Settings", async () => {
    const thumbnails = createThumbnails();
    const kitchen = buildKitchen({ device: { isThumbnailPurgePending: true } });
    await renderSettings({ url: "/", kitchen, services: { thumbnails } });

    await advanceTime(1000);

    expect(thumbnails.deleteAll).toHaveBeenCalledTimes(1);
  });

  test("the switch returns to on when the choice cannot be saved", async () => {
    const { services } = await renderSettings();
    jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("Disk full"));

    await setSwitch("Store thumbnails", false);

    const valueProp = Platform.select({ ios: "value", android: "on" });
    expect(screen.getByLabelText("Store thumbnails")).toHaveProp(valueProp, true);
  });

  test("nothing is deleted while they stay on", async () => {
    const thumbnails = createThumbnails();
    await renderSettings({ services: { thumbnails } });

    await advanceTime(1000);

    expect(thumbnails.deleteAll).not.toHaveBeenCalled();
  });
});

describe("photo consent", () => {
  test("turning it off takes effect at once", async () => {
    const { readKitchen } = await renderSettings();

    await setSwitch("Photo consent", false);

    expect((await readKitchen()).device.photoConsent).toBe(false);
  });

  test("turning it on opens the Consent screen and grants nothing yet", async () => {
    const kitchen = buildKitchen({ device: { photoConsent: false } });
    const { readKitchen } = await renderSettings({ kitchen });

    await setSwitch("Photo consent", true);

    expect(screen).toHavePathnameWithParams("/consent?intent=settings");
    expect((await readKitchen()).device.photoConsent).toBe(false);
  });
});

describe("currency", () => {
  async function selectEuro() {
    await pressControl("Currency: USD");
    await typeInField("Search by currency or country", "france");
    await pressControl("Euro, EUR", "radio");
  }

  test("a selection explains the relabelling and is not saved before it is confirmed", async () => {
    const { readKitchen } = await renderSettings();

    await selectEuro();

    expect(screen.getByText("Amounts are relabelled, not converted")).toBeVisible();
    expect((await readKitchen()).device.currency).toBe("USD");
  });

  test("confirming changes the currency and no amount", async () => {
    const items = [buildItem("Milk", { estValue: 1.2 })];
    const { readKitchen } = await renderSettings({ kitchen: buildKitchen({ items }) });

    await selectEuro();
    await pressControl("Use EUR");

    expect(await readKitchen()).toMatchObject({ device: { currency: "EUR" }, items });
  });
});

describe("subscription", () => {
  test("a free user gets the Paywall", async () => {
    await renderSettings();

    await pressControl(/^Manage subscription: Free plan/);

    expect(screen).toHavePathnameWithParams("/paywall?intent=settings");
  });

  test("a subscriber gets their platform's subscription page", async () => {
    const device = { isPro: true, inTrial: true, proExpiresAt: "2099-01-15T12:00:00Z" };
    await renderSettings({ kitchen: buildKitchen({ device }) });

    await pressControl(/^Manage subscription: Crispling Pro free trial until .*2099/, "link");

    const expectedHost = Platform.select({ ios: "apps.apple.com", android: "play.google.com" });
    expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining(expectedHost));
  });
});

test("a link that cannot be opened shows its address", async () => {
  const { services } = await renderSettings();
  openURL.mockRejectedValueOnce(new Error("No browser"));

  await pressControl("Privacy policy", "link");

  expect(screen.getByText(`Couldn't open ${services.config.privacyUrl}`)).toBeVisible();
});
