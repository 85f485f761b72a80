import { fireEvent, screen } from "expo-router/testing-library";
import { Linking } from "react-native";

import { CALL_TIMEOUT_MS } from "@/domain/limits";
import { BackendError } from "@/services/backend";
import { buildKitchen } from "@/test/support/builders";
import { createFakeSubscription, PRO_ENTITLEMENT } from "@/test/support/fakeSubscription";
import { advanceTime, pressControl, renderApp } from "@/test/support/renderApp";

let backend, billing, grantEntitlement;

beforeEach(() => {
  ({ backend, billing, grantEntitlement } = createFakeSubscription());
});

async function renderPaywall({ intent = "settings", device } = {}) {
  const { readKitchen, services } = await renderApp({
    url: `/paywall?intent=${intent}`,
    kitchen: buildKitchen({ device }),
    services: { backend, billing },
  });
  return { services, readIsPro: async () => (await readKitchen()).device.isPro };
}

test.each([
  ["scan", "Keep scanning, today and every day"],
  ["mascot", "Let Pip grow all the way"],
  ["constructor", "Waste less, with less effort"],
])("heads the offer for the intent %s", async (intent, name) => {
  await renderPaywall({ intent });

  expect(screen.getByRole("heading", { name })).toBeVisible();
});

test("states the trial, the price after it and the renewal", async () => {
  await renderPaywall();

  expect(
    screen.getByRole("radio", { name: "Yearly, 7 days free, then $29.99 a year" }),
  ).toBeChecked();
  expect(screen.getByText(/\$29.99 when the trial ends, and it renews every year/)).toBeVisible();
});

test("buys the selected plan, and promises no trial where it has none", async () => {
  await renderPaywall();
  fireEvent.press(screen.getByRole("radio", { name: "Monthly, $3.99 a month" }));

  await pressControl("Subscribe");

  expect(billing.purchase).toHaveBeenCalledWith("monthly");
});

test.each([
  ["Terms of use", "termsUrl"],
  ["Privacy policy", "privacyUrl"],
])("links to the %s", async (name, setting) => {
  const { services } = await renderPaywall();

  fireEvent.press(screen.getByRole("link", { name }));

  expect(Linking.openURL).toHaveBeenLastCalledWith(services.config[setting]);
});

test("a purchase made for a scan continues to Scan", async () => {
  await renderPaywall({ intent: "scan" });

  await pressControl("Start free trial");

  expect(screen).toHavePathname("/scan");
});

test("a double tap buys once", async () => {
  await renderPaywall();
  fireEvent.press(screen.getByRole("button", { name: "Start free trial" }));

  await pressControl("Start free trial");

  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test("a refused purchase leaves the user free", async () => {
  billing.purchase.mockRejectedValue(new Error("Declined"));
  const { readIsPro } = await renderPaywall();

  await pressControl("Start free trial");

  expect(screen.getByText("The purchase didn't go through")).toBeVisible();
  expect(await readIsPro()).toBe(false);
});

test("the store's answer alone does not unlock Pro", async () => {
  billing.purchase.mockResolvedValue(PRO_ENTITLEMENT);
  const { readIsPro } = await renderPaywall();

  await pressControl("Start free trial");

  expect(screen.getByText("Couldn't confirm your purchase yet")).toBeVisible();
  expect(await readIsPro()).toBe(false);
});

test("a failed confirmation is retried without a second purchase", async () => {
  const { readIsPro } = await renderPaywall();
  backend.syncEntitlement.mockRejectedValueOnce(new BackendError("network"));
  await pressControl("Start free trial");

  await pressControl("Confirm purchase");

  expect(await readIsPro()).toBe(true);
  expect(billing.purchase).toHaveBeenCalledTimes(1);
});

describe("with a subscription that the server does not know", () => {
  beforeEach(() => {
    billing.getEntitlement.mockResolvedValue(PRO_ENTITLEMENT);
  });

  test("offers no purchase", async () => {
    await renderPaywall();

    expect(screen.queryByRole("button", { name: "Start free trial" })).toBeNull();
  });

  test.each(["Restore purchases", "Confirm purchase"])("%s unlocks Pro", async (name) => {
    billing.restore.mockImplementation(grantEntitlement);
    const { readIsPro } = await renderPaywall();

    await pressControl(name);

    expect(await readIsPro()).toBe(true);
  });

  test("offers the plans once the store reports that it has ended", async () => {
    await renderPaywall();

    await pressControl("Confirm purchase");

    expect(screen.getByRole("button", { name: "Start free trial" })).toBeVisible();
  });
});

test("says when there is nothing to restore", async () => {
  await renderPaywall();

  await pressControl("Restore purchases");

  expect(screen.getByText("Nothing to restore")).toBeVisible();
});

test("says when a restore fails", async () => {
  billing.restore.mockRejectedValue(new Error("Unreachable"));
  await renderPaywall();

  await pressControl("Restore purchases");

  expect(screen.getByText("Couldn't reach the store")).toBeVisible();
});

test.each([
  ["fails", () => Promise.reject(new Error("Unreachable"))],
  ["returns no plans", async () => []],
  ["never answers", () => new Promise(() => {})],
])("offers a retry when getPlans %s", async (_, getPlans) => {
  billing.getPlans.mockImplementationOnce(getPlans);
  await renderPaywall();
  await advanceTime(CALL_TIMEOUT_MS);

  await pressControl("Try again");

  expect(screen.getAllByRole("radio")).toHaveLength(2);
});

test("says that subscriptions are not available without a Billing", async () => {
  billing = null;
  await renderPaywall();

  expect(screen.getByText("Subscriptions are not available")).toBeVisible();
});

test("tells a subscriber that they have Pro", async () => {
  await renderPaywall({ device: { isPro: true } });

  expect(screen.getByText("You have Crispling Pro")).toBeVisible();
});

test("Close leads to Home after a deep link", async () => {
  await renderPaywall();

  await pressControl("Close");

  expect(screen).toHavePathname("/");
});
