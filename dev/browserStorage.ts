/** Reads and writes the app's storage in a Playwright page, for tests and benchmarks. */
import type { Page } from "@playwright/test";

import type { Kitchen } from "@/domain/model";
import { KITCHEN_KEY, parseKitchenRecord } from "@/store/storageFormat";

import { toStorageValues } from "./samples/memoryStorage";
import { DEV_BAR_HIDDEN_KEY } from "./storageKeys";

const BLANK_PATH = "/blank.html";

/** Stores `kitchen` without starting the app, and hides the dev bar. Null is a fresh install. */
export async function seedKitchen(page: Page, kitchen: Kitchen | null): Promise<void> {
  const values = kitchen ? await toStorageValues(kitchen) : new Map<string, string>();
  values.set(DEV_BAR_HIDDEN_KEY, "true");
  await page.route(BLANK_PATH, (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await page.goto(BLANK_PATH);
  await page.unroute(BLANK_PATH);
  await page.evaluate(
    (entries) => entries.forEach(([key, value]) => localStorage.setItem(key, value)),
    [...values],
  );
}

export async function readKitchen(page: Page): Promise<Kitchen> {
  const json = await page.evaluate((key) => localStorage.getItem(key), KITCHEN_KEY);
  if (json === null) throw new Error(`No value is stored under ${KITCHEN_KEY}`);
  return parseKitchenRecord(json).kitchen;
}
