import { createDetailedPhoto, createWallPhoto } from "@/dev/samples/photos";
import { THUMBNAIL_KEY_PREFIX } from "@/dev/storageKeys";
import { CALL_TIMEOUT_MS } from "@/domain/limits";

import { buildItem, buildKitchen } from "../support/builders";
import {
  ANALYZE_PHOTO_URL,
  collectScanRequests,
  pressScanButton,
  scanFridge,
  submitPhoto,
} from "./scanSupport";
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openFromMenu,
  readKitchen,
  test,
} from "./support";

const getThumbnail = (page) => page.getByRole("img", { name: "Scan thumbnail" });

async function scanAndSave(page) {
  await scanFridge(page);
  await getButton(page, "Save to pantry").click();
  await expect(page).toHaveURL("/");
}

test("acceptance 1: without consent, Scan reopens the consent screen and uploads nothing", async ({
  page,
}) => {
  const requests = collectScanRequests(page);
  await openApp(page, { kitchen: null });
  await getButton(page, "Not now").click();

  await pressScanButton(page);

  await expect(getButton(page, "Allow")).toBeVisible();
  expect(requests).toEqual([]);
});

test("acceptance 2: the first scan lists its items and leaves 1 scan", async ({ page }) => {
  await openApp(page, { kitchen: null });
  await getButton(page, "Allow").click();

  await scanAndSave(page);

  await expect(getVisibleText(page, "1 scan left today")).toBeVisible();
  expect((await readKitchen(page)).items).toHaveLength(12);
});

test("acceptance 3: after today's scan, Scan opens the Paywall", async ({ page }) => {
  await openApp(page);
  await scanAndSave(page);
  await scanAndSave(page);

  await getButton(page, "Scan, 0 scans left today").click();

  await expect(getButton(page, "Restore purchases")).toBeVisible();
});

test("acceptance 4: a photo of a wall finds no food and uses no scan", async ({ page }) => {
  await openApp(page);
  // The free first scan would hide a charge.
  await scanAndSave(page);
  await pressScanButton(page);

  await submitPhoto(page, await createWallPhoto());

  await expect(page.getByText("No food found, try a closer photo")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getVisibleText(page, "1 scan left today")).toBeVisible();
});

test("acceptance 10: with thumbnails off, the result has no image and none is stored", async ({
  page,
}) => {
  await openApp(page, { url: "/settings" });
  await page.getByRole("switch", { name: "Store thumbnails" }).click();
  await openFromMenu(page, "Home");

  await scanFridge(page);
  await expect(getThumbnail(page)).toHaveCount(0);
  await getButton(page, "Save to pantry").click();
  await expect(page).toHaveURL("/");

  const keys = await page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter((key) => key.startsWith(THUMBNAIL_KEY_PREFIX))).toEqual([]);
});

test("an unsaved result, its edits and its thumbnail survive a restart", async ({ page }) => {
  await openApp(page);
  await scanFridge(page);
  await getButton(page, /^Spinach, /).click();
  await page.getByLabel("Name").fill("Kale");
  await getButton(page, "Save changes").click();
  await expect(getThumbnail(page)).toBeVisible();

  await page.goto("/");
  await pressScanButton(page);

  await expect(getButton(page, /^Kale, 1 day/)).toBeVisible();
  await expect(getThumbnail(page)).toBeVisible();
});

test("a rescan adds only the new items, and removes none", async ({ page }) => {
  const items = [buildItem("Zucchini", { daysLeft: 1 }), buildItem("Hummus")];
  await openApp(page, { kitchen: buildKitchen({ items }) });

  await scanAndSave(page);

  await expect(getVisibleText(page, "11 items saved to your pantry")).toBeVisible();
  expect((await readKitchen(page)).items).toEqual(expect.arrayContaining(items));
});

test("offline, the Scan screen asks for a connection until there is one", async ({ page }) => {
  const message = page.getByText("You're offline; connect to scan");
  await openApp(page);
  await expect(getButton(page, /^Scan, /)).toBeVisible();
  await page.context().setOffline(true);

  await pressScanButton(page);
  await expect(message).toBeVisible();
  await page.context().setOffline(false);

  await expect(message).toBeHidden();
});

test("the day's scan is not lost when its response misses the deadline", async ({ page }) => {
  await page.clock.install();
  await openApp(page);
  await scanAndSave(page);
  let scansLeft;
  await page.route(
    ANALYZE_PHOTO_URL,
    async (route) => ({ scansLeft } = (await (await route.fetch()).json()).result),
    { times: 1 },
  );
  await pressScanButton(page);
  await submitPhoto(page, await createDetailedPhoto());
  await expect.poll(() => scansLeft).toBe(0);
  await page.clock.fastForward(CALL_TIMEOUT_MS);
  await expect(page.getByText("It took too long")).toBeVisible();

  await getButton(page, "Try again").click();

  await expect(getButton(page, "Save to pantry")).toBeVisible();
});
