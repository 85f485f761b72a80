/** The repeated actions of the three-week journey. Each starts and ends on Home unless it says so. */
import { END_MS } from "@/components/mascot/celebration/timing";
import { createDetailedPhoto } from "@/dev/samples/photos";
import { STAGE_NAMES, visibleStage } from "@/domain/mascot";

import { pressScanButton, submitPhoto } from "./scanSupport";
import { expect, getButton, readKitchen } from "./support";

/** Returns a setter, because Playwright's `timezoneId` cannot change while a page is open. */
export async function createTimeZoneSetter(page) {
  const session = await page.context().newCDPSession(page);
  return (timezoneId) => session.send("Emulation.setTimezoneOverride", { timezoneId });
}

/** Brings the running app to the foreground at `time`. */
export async function resumeApp(page, time) {
  await page.clock.setSystemTime(time);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}

export function getWeekSummary(page) {
  return getButton(page, /^Weekly: /);
}

/** Ends on Scan Result. */
export async function scanLocation(page, locationLabel) {
  await pressScanButton(page);
  await page.getByRole("radio", { name: locationLabel }).click();
  await submitPhoto(page, await createDetailedPhoto(320, 240));
  await expect(getButton(page, "Save to pantry")).toBeVisible();
}

export async function saveScan(page) {
  await getButton(page, "Save to pantry").click();
  await expect(page).toHaveURL("/");
  const names = (await readKitchen(page)).items.map((item) => item.name);
  expect(names).toEqual([...new Set(names)]);
}

export async function scanAndSave(page, locationLabel) {
  await scanLocation(page, locationLabel);
  await saveScan(page);
}

export async function throwOutPastDateItems(page, today) {
  const items = (await readKitchen(page)).items.filter((item) => item.expiresOn < today);
  if (items.length === 0) return;
  await getButton(page, new RegExp(`^${items.length} items? past date`)).click();
  for (const { name } of items) await getButton(page, `Thrown out: ${name}`).click();
  await page.goBack();
}

/** Starts on Rescue, and passes through the celebration and any evolution that is due. */
export async function finishRescue(page) {
  await expect(getButton(page, "I did it")).toBeVisible();
  const { mascot: previousMascot } = await readKitchen(page);
  await getButton(page, "I did it").click();
  await expect(getButton(page, "I did it")).toBeHidden();
  await page.clock.fastForward(END_MS);

  const { mascot, device } = await readKitchen(page);
  expect(mascot.feedPoints).toBeGreaterThan(previousMascot.feedPoints);
  const stage = visibleStage(mascot.feedPoints, device.isPro);
  if (stage > previousMascot.stage) await finishEvolution(page, STAGE_NAMES[stage]);
  await expect(getWeekSummary(page)).toBeVisible();
}

async function finishEvolution(page, stageName) {
  await expect(page.getByRole("heading", { name: `Pip is now a ${stageName}!` })).toBeVisible();
  await getButton(page, "Continue").click();
}

export async function cookTonight(page) {
  await getButton(page, /^Tonight: /).click();
  await finishRescue(page);
}

/** Ends on Rescue. */
export async function openItemRescue(page, itemName, typeLabel) {
  await getButton(page, "Pantry").click();
  await page.getByRole("searchbox").fill(itemName);
  await getButton(page, new RegExp(`^${itemName}, `)).click();
  await getButton(page, typeLabel).click();
  await expect(getButton(page, "I did it")).toBeVisible();
}

/** Starts and ends on Rescue. */
export async function markHalfUsed(page, itemName) {
  const amounts = page.getByRole("radiogroup", { name: `${itemName}: amount used` });
  await amounts.getByRole("radio", { name: "Half" }).click();
}
