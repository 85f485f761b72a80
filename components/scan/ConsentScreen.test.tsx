import { fireEvent, screen } from "expo-router/testing-library";

import { buildKitchen, getDateIn } from "@/test/support/builders";
import { advanceTime, pressControl, renderApp } from "@/test/support/renderApp";

const device = { photoConsent: false };

test("a first launch names the provider and explains thumbnails", async () => {
  await renderApp({ kitchen: null });

  expect(screen.getByText("Photos go to Stand-in AI")).toBeVisible();
  expect(screen.getByText("Thumbnails are stored")).toBeVisible();
});

test.each([
  ["Allow", true],
  ["Not now", false],
])("%s stores photoConsent=%s and opens Home", async (label, photoConsent) => {
  const { readKitchen } = await renderApp({ kitchen: null });

  await pressControl(label);

  expect(screen).toHavePathname("/");
  expect((await readKitchen()).device.photoConsent).toBe(photoConsent);
});

test.each([
  ["Allow", 1, "/scan"],
  ["Allow", 0, "/paywall"],
  ["Not now", 1, "/"],
])("after the Scan button, %s with %i scans left opens %s", async (label, scansLeft, pathname) => {
  const scanAllowance = { date: getDateIn(0), scansLeft };
  await renderApp({ kitchen: buildKitchen({ device, scanAllowance }) });
  await pressControl(/^Scan, /);

  await pressControl(label);

  expect(screen).toHavePathname(pathname);
});

test("Allow returns to Settings when Settings asked", async () => {
  await renderApp({ url: "/settings", kitchen: buildKitchen({ device }) });
  fireEvent(screen.getByLabelText("Photo consent"), "valueChange", true);
  await advanceTime(0);

  await pressControl("Allow");

  expect(screen).toHavePathname("/settings");
});

test("stays open when the answer cannot be saved", async () => {
  const { services } = await renderApp({ kitchen: null });
  jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("Disk full"));

  await pressControl("Allow");

  expect(screen).toHavePathname("/consent");
  expect(screen.getByText(/^Couldn't save that/)).toBeVisible();
});
