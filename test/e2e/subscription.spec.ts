import { createStoreClient } from "@/dev/standIns/storeClient";

import { buildKitchen, getDateIn } from "../support/builders";
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  readKitchen,
  test,
  waitForAnonId,
} from "./support";

const store = createStoreClient();

async function waitForIsPro(page, isPro) {
  await expect.poll(async () => (await readKitchen(page)).device.isPro).toBe(isPro);
}

/** Resolves with the subscriber's anonId. */
async function buySubscription(page) {
  await openApp(page, { url: "/paywall" });
  await getButton(page, "Start free trial").click();
  await waitForIsPro(page, true);
  return waitForAnonId(page);
}

test("acceptance 9: 80 points show stage 3 for a free user, and stage 4 after subscribing", async ({
  page,
}) => {
  await openApp(page, {
    url: "/mascot",
    kitchen: buildKitchen({ mascot: { feedPoints: 80, stage: 3 } }),
  });
  await expect(page.getByRole("radio", { name: /^Stage 3.*current/ })).toBeVisible();
  await expect(page.getByRole("radio", { name: /^Stage 4.*locked/ })).toBeVisible();

  await getButton(page, "50 points banked").click();
  await getButton(page, "Start free trial").click();
  await expect(getVisibleText(page, "Pip is now a Bloom!")).toBeVisible();
  await getButton(page, "Continue").click();

  await expect(page.getByRole("radio", { name: /^Stage 4.*current/ })).toBeVisible();
});

test("buying at the daily limit lands on Scan, and Back skips the Paywall", async ({ page }) => {
  await openApp(page, {
    kitchen: buildKitchen({ scanAllowance: { date: getDateIn(0), scansLeft: 0 } }),
  });
  await getButton(page, "Scan my food").click();

  await getButton(page, "Start free trial").click();

  await expect(page).toHaveURL("/scan");
  await getButton(page, "Back").click();
  await expect(page).toHaveURL("/");
});

test("a refused purchase leaves the user free", async ({ page }) => {
  await openApp(page, { url: "/paywall" });
  await store.setReachable(await waitForAnonId(page), false);

  await getButton(page, "Start free trial").click();

  await expect(getVisibleText(page, "The purchase didn't go through")).toBeVisible();
  await waitForIsPro(page, false);
});

test("an expired subscription locks Plans at the next launch", async ({ page }) => {
  await store.expireSubscription(await buySubscription(page));

  await page.goto("/plans");

  await expect(getButton(page, "Unlock with Pro")).toBeVisible();
});

test("a subscription is restored under the new anonId after Delete my data", async ({ page }) => {
  const oldAnonId = await buySubscription(page);
  await page.goto("/settings");
  await getButton(page, "Delete my data").click();
  await page.getByRole("textbox").fill("DELETE");
  await getButton(page.getByRole("dialog"), /^Delete/).click();
  await waitForIsPro(page, false);
  expect(await waitForAnonId(page)).not.toBe(oldAnonId);

  await page.goto("/paywall");
  await getButton(page, "Restore purchases").click();

  await waitForIsPro(page, true);
});
