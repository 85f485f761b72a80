import { listIngredientIds } from "@/domain/plans/days";

import { buildItem, buildKitchen } from "../support/builders";
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openFromMenu,
  readKitchen,
  test,
} from "./support";

const GROCERIES = [
  ["Chicken thighs", "500 g", 0],
  ["Beef mince", "500 g", 1],
  ["Salmon", "2 fillets", 2],
  ["Spinach", "1 bag", 2],
  ["Mushrooms", "250 g", 3],
  ["Broccoli", "1 head", 4],
  ["Sausages", "6", 5],
  ["Bell peppers", "3", 6],
  ["Carrots", "1 kg", 20],
  ["Eggs", "12", 20],
  ["Cheddar", "400 g", 25],
  ["Onions", "6", 30],
  ["Potatoes", "2 kg", 30],
  ["Pasta", "500 g", 300],
  ["Rice", "1 kg", 300],
  ["Canned tomatoes", "2 cans", 300],
  ["Soy sauce", "1 bottle", 300],
];

function buildStockedKitchen(device) {
  const items = GROCERIES.map(([name, quantity, daysLeft]) =>
    buildItem(name, { quantity, daysLeft }),
  );
  return buildKitchen({ items, device });
}

async function readPlan(page) {
  return (await readKitchen(page)).plans.weekly;
}

function listTitles(days) {
  return days.map((day) => day.rescueTitle);
}

/** Subscribes from the locked preview, after which the week makes itself. */
async function makeWeek(page) {
  await openApp(page, { url: "/plans", kitchen: buildStockedKitchen() });
  await getButton(page, "Unlock with Pro").click();
  await getButton(page, "Start free trial").click();
  await expect(getButton(page, "Cook tonight")).toBeVisible();
  return (await readPlan(page)).days;
}

async function changePlan(page, buttonName) {
  const oldPlan = await readPlan(page);
  await getButton(page, buttonName).click();
  await expect.poll(async () => (await readPlan(page)).id).not.toBe(oldPlan.id);
  return (await readPlan(page)).days;
}

test("buying from Plans makes seven different dinners", async ({ page }) => {
  const titles = listTitles(await makeWeek(page));

  expect(new Set(titles.filter(Boolean)).size).toBe(7);
});

test("a swap changes one night only", async ({ page }) => {
  const [oldTitle, ...oldOtherTitles] = listTitles(await makeWeek(page));

  const [title, ...otherTitles] = listTitles(await changePlan(page, "Swap: Tonight"));

  expect(["", oldTitle]).not.toContain(title);
  expect(otherTitles).toEqual(oldOtherTitles);
});

test("a dinner is cooked offline after a restart, and a replan adds no second one", async ({
  page,
}) => {
  const [tonight] = await makeWeek(page);
  await page.route("**/us-central1/*", (route) => route.abort());
  await page.reload();
  await getButton(page, "Cook tonight").click();
  await getButton(page, "I did it").click();
  await expect(page).toHaveURL("/");
  await page.unrouteAll();
  await openFromMenu(page, "Plans");

  const [firstDay] = await changePlan(page, "Replan the week");

  expect(firstDay).toMatchObject({ rescueTitle: tonight.rescueTitle, status: "cooked" });
  await expect(getVisibleText(page, "Dinner is done")).toBeVisible();
});

test("a repair after food is thrown out changes only the night that used it", async ({ page }) => {
  const oldDays = await makeWeek(page);
  const affectedIndex = oldDays.findIndex((day) => day.itemIds.includes("salmon"));
  await page.goto("/item/salmon");
  await getButton(page, "Thrown out").click();
  await openFromMenu(page, "Plans");
  await expect(getButton(page, /You no longer have the salmon/)).toHaveCount(1);

  const days = await changePlan(page, "Repair plan");

  expect(days.flatMap(listIngredientIds)).not.toContain("salmon");
  expect(listTitles(days).toSpliced(affectedIndex, 1)).toEqual(
    listTitles(oldDays).toSpliced(affectedIndex, 1),
  );
});

test("the rescue plan starts with the most urgent food", async ({ page }) => {
  await makeWeek(page);
  await page.getByRole("radio", { name: "Rescue plan" }).click();

  await getButton(page, "Plan my rescues").click();

  await expect(getButton(page, /^Today: .*Last day for the chicken thighs/)).toBeVisible();
});

test("a device that only claims isPro gets the Paywall in place of a plan", async ({ page }) => {
  // Blocks the sync after launch, which would lock Plans before the request is made.
  await page.route("**/us-central1/syncEntitlement", (route) => route.abort(), { times: 1 });
  const failedSync = page.waitForEvent("requestfailed", (request) =>
    request.url().endsWith("syncEntitlement"),
  );
  await openApp(page, { url: "/plans", kitchen: buildStockedKitchen({ isPro: true }) });
  await failedSync;

  await getButton(page, "Plan my week").click();

  await expect(getButton(page, "Start free trial")).toBeVisible();
  expect(await readPlan(page)).toBeNull();
});
