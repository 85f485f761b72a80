import { findFood, findFoodMentions, isKindOf } from "@/domain/foods";

import { buildItem, buildKitchen, buildRescue, getDateIn } from "../support/builders";
import { expect, getButton, getVisibleText, openApp, readKitchen, test } from "./support";

const STAPLE_IDS = ["salt", "oil", "water"];

const spinach = buildItem("Spinach", { daysLeft: 1, quantity: "1 bag", estValue: 2.5 });
const eggs = buildItem("Eggs", { daysLeft: 1, quantity: "4", estValue: 1.2 });

test("acceptance 6: a recipe has exactly three steps and uses only pantry items and staples", async ({
  page,
}) => {
  const items = [spinach, eggs, buildItem("Cheddar"), buildItem("Mushrooms")];
  await openApp(page, { kitchen: buildKitchen({ items }) });

  await getButton(page, /^Spinach, 1 day/).click();
  await getButton(page, "Recipe").click();

  const steps = page.getByRole("checkbox", { name: /^Step/ });
  await expect(steps).toHaveCount(3);
  const mentionedFoods = findFoodMentions((await steps.allInnerTexts()).join(" "));
  const isInPantry = (food) => items.some((item) => isKindOf(findFood(item.name), food.id));
  expect(mentionedFoods.map((food) => food.id)).toContain("spinach");
  expect(
    mentionedFoods.filter((food) => !STAPLE_IDS.includes(food.id) && !isInPantry(food)),
  ).toEqual([]);
});

test("acceptance 7: rescuing 2.50 and 1.20 saves 3.70, earns 3 points and empties the pantry", async ({
  page,
}) => {
  await openApp(page, { kitchen: buildKitchen({ items: [spinach, eggs] }) });

  await getButton(page, "Rescue: Spinach").click();
  await getButton(page, "I did it").click();
  await expect(getButton(page, /\$3\.70 saved this week, 2 rescued/)).toBeVisible();

  await page.reload();
  await expect(getButton(page, /\$3\.70 saved this week/)).toBeVisible();
  expect(await readKitchen(page)).toMatchObject({ items: [], mascot: { feedPoints: 3 } });
});

for (const [daysAgo, expectedStreak] of [
  [1, 5],
  [2, 1],
]) {
  test(`acceptance 8: a streak of 4, last fed ${daysAgo} day(s) ago, becomes ${expectedStreak}`, async ({
    page,
  }) => {
    const mascot = { streak: 4, bestStreak: 4, lastFedDate: getDateIn(-daysAgo) };
    await openApp(page, { kitchen: buildKitchen({ items: [spinach], mascot }) });

    await getButton(page, /^Tonight/).click();
    await getButton(page, "I did it").click();

    await expect(
      getButton(page, new RegExp(`^Weekly: ${expectedStreak} day streak`)),
    ).toBeVisible();
  });
}

test("a generated rescue survives a restart and is completed offline", async ({
  page,
  context,
}) => {
  await openApp(page, { kitchen: buildKitchen({ items: [spinach] }) });
  await getButton(page, "Rescue: Spinach").click();
  await expect(getButton(page, "I did it")).toBeVisible();

  await page.reload({ waitUntil: "networkidle" });
  await context.setOffline(true);
  await getButton(page, "I did it").click();

  await expect(getButton(page, /\$2\.50 saved this week/)).toBeVisible();
});

test("when requests hang, the pantry shows and a rescue ends in a retry message", async ({
  page,
}) => {
  await page.clock.install();
  await page.route(/identitytoolkit|us-central1/, () => {});
  await openApp(page, { url: "/pantry", kitchen: buildKitchen({ items: [spinach] }) });

  await getButton(page, "Rescue: Spinach").click();
  await expect(getVisibleText(page, "Finding a rescue")).toBeVisible();
  await page.clock.fastForward(20_000);

  await expect(getButton(page, "Try again")).toBeVisible();
});

test("Back from a deep-linked rescue leads to Home", async ({ page }) => {
  const kitchen = buildKitchen({ items: [spinach], openRescues: [buildRescue([spinach])] });
  await openApp(page, { url: "/rescue?rescueId=rescue-1", kitchen });

  await getButton(page, "Back").click();

  await expect(getButton(page, /^Scan, /)).toBeVisible();
});
