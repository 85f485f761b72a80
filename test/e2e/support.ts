import { test as base, expect } from "@playwright/test";

import { readKitchen, seedKitchen } from "@/dev/browserStorage";
import { createStoreClient } from "@/dev/standIns/storeClient";

import { buildKitchen } from "../support/builders";

export { expect, readKitchen };

/** Chromium's own messages for a refused or offline request, and for haptics before the first tap. */
const BROWSER_MESSAGE = /^(Failed to load resource|Blocked call to navigator\.vibrate)/;

/** Fails any test in which the page throws or logs an error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    page.on("console", (message) => {
      if (message.type() === "error" && !BROWSER_MESSAGE.test(message.text()))
        errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Starts the app at `url` with `kitchen` in storage. A null `kitchen` is a fresh install. */
export async function openApp(page, { url = "/", kitchen = buildKitchen() } = {}) {
  await seedKitchen(page, kitchen);
  await page.goto(url);
}

/** A string `name` must match the whole accessible name. */
export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

/** Ignores screens that are mounted but hidden. */
export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export async function openFromMenu(page, label) {
  await getButton(page, "Open menu").click();
  const menu = page.getByRole("navigation", { name: "Menu" });
  await getButton(menu, label).click();
  await expect(menu).toBeHidden();
}

export async function waitForAnonId(page) {
  await expect.poll(async () => (await readKitchen(page)).device.anonId).not.toBeNull();
  return (await readKitchen(page)).device.anonId;
}

/** Starts a trial in the stand-in store and restarts the app, which learns of it from the server. */
export async function startTrial(page) {
  await createStoreClient().startTrial(await waitForAnonId(page));
  await page.reload();
  await expect.poll(async () => (await readKitchen(page)).device.isPro).toBe(true);
}
