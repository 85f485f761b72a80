/** Together, the tours visit every route and the main sheets, and call `inspect(name)` on each. */
import { END_MS } from "@/components/mascot/celebration/timing";
import { createSampleKitchen } from "@/dev/samples/kitchens";
import { createDetailedPhoto, createWallPhoto } from "@/dev/samples/photos";

import { buildItem, getDateIn } from "../support/builders";
import { pressScanButton, submitPhoto } from "./scanSupport";
import { expect, getButton, getVisibleText, openApp, openFromMenu } from "./support";

async function inspectModal(page, inspect, buttonName, closeLabel = "Close") {
  await getButton(page, buttonName).first().click();
  const modal = page.getByRole("dialog");
  await expect(getButton(modal, closeLabel)).toBeVisible();
  await inspect(`modal of ${buttonName}`);
  await getButton(modal, closeLabel).click();
}

async function inspectDrawerScreen(page, inspect, label) {
  await openFromMenu(page, label);
  await inspect(label);
}

export async function tourFreshInstall(page, inspect) {
  await openApp(page, { kitchen: null });
  await expect(getButton(page, "Allow")).toBeVisible();
  await inspect("Consent");
  await getButton(page, "Allow").click();
  await inspectModal(page, inspect, "Add manually");
  await inspect("Home");

  for (const label of ["Pantry", "Freezer", "Weekly", "Mascot", "History", "Settings"])
    await inspectDrawerScreen(page, inspect, label);
  for (const buttonName of [/^Diet/, /^Allergens/, /^Foods to avoid/, /^Currency/])
    await inspectModal(page, inspect, buttonName);
  await inspectModal(page, inspect, "Delete my data", "Cancel");
  await getButton(page, "Open menu").click();
  await getButton(page, "Home").hover();
  await inspect("menu");
  await getButton(page, "Home").click();

  await pressScanButton(page);
  await inspect("Scan");
  await submitPhoto(page, await createWallPhoto());
  await expect(getVisibleText(page, "No food found")).toBeVisible();
  await inspect("failed Scan");
  await submitPhoto(page, await createDetailedPhoto());
  await inspectModal(page, inspect, "Discard scan", "Keep it");
  await inspect("Scan Result");
  await getButton(page, "Save to pantry").click();

  await getButton(page, "Plans").click();
  await inspect("locked Plans");
  await getButton(page, "Unlock with Pro").click();
  await expect(getButton(page, "Start free trial")).toBeVisible();
  await inspect("Paywall");

  await page.goto("/no-such-route");
  await expect(getButton(page, "Go to Home")).toBeVisible();
  await inspect("unknown route");
}

/** Drops the timer that ends the celebration. Pausing the whole clock would also stop axe. */
function disableCelebrationTimeout(page) {
  return page.addInitScript((celebrationMs) => {
    const setRealTimeout = window.setTimeout;
    window.setTimeout = (handler, delayMs, ...args) =>
      delayMs === celebrationMs ? 0 : setRealTimeout(handler, delayMs, ...args);
  }, END_MS);
}

function buildUsedKitchen() {
  const kitchen = createSampleKitchen("eighty-points", getDateIn(0));
  const items = [
    buildItem("Organic free-range boneless chicken thighs", { daysLeft: 0, estValue: 1234.5 }),
    buildItem("Buttermilk", { daysLeft: -9 }),
  ];
  return { ...kitchen, items: [...items, ...kitchen.items] };
}

export async function tourSubscriberKitchen(page, inspect) {
  await disableCelebrationTimeout(page);
  await openApp(page, { url: "/item/buttermilk", kitchen: buildUsedKitchen() });
  await inspectModal(page, inspect, "Edit");
  await inspect("past-date Item Detail");
  await getButton(page, "Back").click();
  await inspect("Home");

  await getButton(page, /^Organic/).click();
  await inspect("Item Detail");
  await getButton(page, "Combo").click();
  await inspect("declined Rescue");
  await getButton(page, "Try a recipe").click();
  await page.getByRole("checkbox", { name: /^Step 1/ }).click();
  await inspect("Rescue");
  await getButton(page, "I did it").click();
  await expect(getButton(page, "Skip")).toBeVisible();
  await inspect("Celebration");
  await getButton(page, "Skip").click();

  await inspectDrawerScreen(page, inspect, "Mascot");
  await getButton(page, /points banked/).click();
  await getButton(page, "Start free trial").click();
  await expect(getButton(page, "Continue")).toBeVisible();
  await inspect("Evolution");
  await getButton(page, "Continue").click();

  await inspectDrawerScreen(page, inspect, "Plans");
  await getButton(page, "Plan my week").click();
  await expect(getButton(page, "Cook tonight")).toBeVisible();
  await inspect("meal plan");
  await inspectModal(page, inspect, /^Tonight: /);
  await inspectModal(page, inspect, /^Cooking for/);
  await page.getByRole("radio", { name: "Rescue plan" }).click();
  await getButton(page, "Plan my rescues").click();
  await expect(getButton(page, /^Today: /)).toBeVisible();
  await inspect("rescue plan");

  for (const label of ["Pantry", "Weekly", "Freezer"])
    await inspectDrawerScreen(page, inspect, label);
  await inspectModal(page, inspect, /Thaw$/);
  await inspectDrawerScreen(page, inspect, "History");
  await inspectModal(page, inspect, /· Recipe/);
}
