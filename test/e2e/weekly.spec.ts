import { readFile } from "node:fs/promises";

import sharp from "sharp";

import { buildKitchen, getDateIn } from "../support/builders";
import { buildItemEntry } from "../support/historyBuilders";
import { expect, getButton, openApp, openFromMenu, startTrial, test } from "./support";

function buildUsedKitchen() {
  return buildKitchen({
    journal: [
      buildItemEntry('Käse, "alt"', "rescued", { category: "dairy", estValue: 2.5 }),
      buildItemEntry("=1+1", "rescued", { estValue: 1.2 }),
      buildItemEntry("Bread", "wasted"),
      buildItemEntry("Apples", "eaten"),
    ],
  });
}

const openWeekly = (page) => openApp(page, { url: "/weekly", kitchen: buildUsedKitchen() });

/** In a browser, the share sheet is a download. */
async function readSharedFile(page, buttonName) {
  const download = page.waitForEvent("download");
  await getButton(page, buttonName).click();
  return readFile(await (await download).path());
}

test("acceptance 12: a subscriber's Export shares one CSV row per rescued or wasted item", async ({
  page,
}) => {
  await openWeekly(page);
  await startTrial(page);

  const csv = await readSharedFile(page, "Export");

  const today = getDateIn(0);
  expect(csv.toString("utf8").split("\r\n")).toEqual([
    "\uFEFFDate,Item,Outcome,Category,Quantity,Value,Currency,Rescue",
    `${today},"Käse, ""alt""",Rescued,Dairy,1 pack,2.50,USD,`,
    `${today},"'=1+1",Rescued,Other,1 pack,1.20,USD,`,
    `${today},Bread,Wasted,Bakery,1 pack,2.00,USD,`,
  ]);
});

test("acceptance 12: a free user's Export opens the Paywall, and the CSV follows a purchase", async ({
  page,
}) => {
  await openWeekly(page);

  await getButton(page, "Export").click();

  await expect(page).toHaveURL("/paywall?intent=report");
  expect(String(await readSharedFile(page, "Start free trial"))).toContain("Bread,Wasted");
});

test("Share gives an opaque 4:5 picture that is not blank", async ({ page }) => {
  await openWeekly(page);

  const image = sharp(await readSharedFile(page, "Share"));

  const { isOpaque, entropy } = await image.stats();
  expect(await image.metadata()).toMatchObject({ format: "png", width: 320, height: 400 });
  expect(isOpaque).toBe(true);
  expect(entropy).toBeGreaterThan(3);
});

test("euros chosen on an English phone show on Home and in the CSV", async ({ page }) => {
  await openApp(page, { url: "/settings", kitchen: buildUsedKitchen() });
  await startTrial(page);

  await getButton(page, "Currency: USD").click();
  await page.getByLabel("Search by currency or country").fill("germany");
  await page.getByRole("radio", { name: "Euro, EUR" }).click();
  await getButton(page, "Use EUR").click();

  await openFromMenu(page, "Home");
  await getButton(page, /€3\.70 saved this week/).click();
  expect(String(await readSharedFile(page, "Export"))).toContain(",2.50,EUR,");
});
