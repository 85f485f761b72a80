import { shareClockWithFunctions } from "@/dev/browserClock";
import { createStoreClient } from "@/dev/standIns/storeClient";

import { pressScanButton } from "./scanSupport";
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  openFromMenu,
  readKitchen,
  test,
  waitForAnonId,
} from "./support";
import {
  cookTonight,
  createTimeZoneSetter,
  finishRescue,
  getWeekSummary,
  markHalfUsed,
  openItemRescue,
  resumeApp,
  saveScan,
  scanAndSave,
  scanLocation,
  throwOutPastDateItems,
} from "./threeWeeksSupport";

const AUCKLAND = { timeZone: "Pacific/Auckland", utcOffset: "+13:00" };
const HONOLULU = { timeZone: "Pacific/Honolulu", utcOffset: "-10:00" };

/** Day 1 is Monday 1 March 2027. */
function getDate(dayNumber) {
  return `2027-03-${String(dayNumber).padStart(2, "0")}`;
}

function getTime(dayNumber, { utcOffset }, timeOfDay = "18:00") {
  return new Date(`${getDate(dayNumber)}T${timeOfDay}${utcOffset}`);
}

async function startDay(page, dayNumber, city) {
  await resumeApp(page, getTime(dayNumber, city));
  await throwOutPastDateItems(page, getDate(dayNumber));
}

async function runOrdinaryDay(page, dayNumber, city) {
  await startDay(page, dayNumber, city);
  await scanAndSave(page, "Fridge");
  await cookTonight(page);
}

async function expectStreak(page, dayCount) {
  await expect(getWeekSummary(page)).toHaveAccessibleName(new RegExp(`: ${dayCount} day streak`));
}

async function thawItem(page, itemName) {
  await openFromMenu(page, "Freezer");
  await getButton(page, new RegExp(`^${itemName}, `)).click();
  await getButton(page, "Thaw it").click();
}

test.use({ actionTimeout: 25_000, contextOptions: { reducedMotion: "reduce" } });

test("three weeks of daily use, from a fresh install", async ({ page, context }) => {
  test.setTimeout(15 * 60_000);
  const setTimeZone = await createTimeZoneSetter(page);
  await setTimeZone(AUCKLAND.timeZone);
  await page.clock.install({ time: getTime(1, AUCKLAND) });
  await shareClockWithFunctions(page);

  await test.step("day 1: the first scan is free and the second is the day's", async () => {
    await openApp(page, { kitchen: null });
    await getButton(page, "Allow").click();
    await scanAndSave(page, "Fridge");
    await expect(getButton(page, "Scan, 1 scan left today")).toBeVisible();
    await scanAndSave(page, "Pantry");
    await expect(getButton(page, "Scan, 0 scans left today")).toBeVisible();
  });

  await test.step("day 1: frozen chicken and half of the spinach count as saved", async () => {
    await openItemRescue(page, "Chicken thighs", "Freezer save");
    await finishRescue(page);
    await expect(getWeekSummary(page)).toHaveAccessibleName(/\$5\.40 saved this week, 1 rescued/);

    await getButton(page, "Rescue: Spinach").click();
    await markHalfUsed(page, "Spinach");
    await finishRescue(page);
    await expect(getButton(page, /^Spinach, 1 day, ½/)).toBeVisible();
  });

  await test.step("day 2: a rescan leaves the half-used spinach as it is", async () => {
    await startDay(page, 2, AUCKLAND);
    await scanLocation(page, "Fridge");
    await expect(getButton(page, /^Spinach, Today, ½.*\$1\.25/)).toBeVisible();
    await saveScan(page);
    await cookTonight(page);
    await expectStreak(page, 2);
  });

  await test.step("days 3 to 7: daily rescans add no duplicates, and the streak grows", async () => {
    for (const dayNumber of [3, 4, 5, 6, 7]) {
      await runOrdinaryDay(page, dayNumber, AUCKLAND);
      await expectStreak(page, dayNumber);
    }
  });

  await test.step("day 8: Monday resets the totals and keeps the streak", async () => {
    await startDay(page, 8, AUCKLAND);
    await expect(getWeekSummary(page)).toHaveAccessibleName(
      "Weekly: 7 day streak, $0.00 saved this week, 0 rescued",
    );
  });

  await test.step("days 8 and 9: a trial unlocks the meal plan and more scans", async () => {
    await scanAndSave(page, "Fridge");
    await getButton(page, "Plans").click();
    await getButton(page, "Unlock with Pro").click();
    await getButton(page, "Start free trial").click();
    await getButton(page, "Cook tonight").click();
    await finishRescue(page);
    await scanAndSave(page, "Counter");

    await startDay(page, 9, AUCKLAND);
    await expect(getButton(page, /^Tonight: .*from your plan/)).toBeVisible();
    await cookTonight(page);
    await expectStreak(page, 9);
  });

  await test.step("day 11: a missed night ends the streak, and one tap repairs the plan", async () => {
    await startDay(page, 11, AUCKLAND);
    await expectStreak(page, 0);
    await scanAndSave(page, "Fridge");
    await getButton(page, "Plans").click();
    await expect(getVisibleText(page, /^Wednesday.* (slipped by|need a fix)/)).toBeVisible();
    await getButton(page, "Repair plan").click();
    await expect(getButton(page, "Repair plan")).toBeHidden();
    await getButton(page, "Work it in").click();
    await expect(getButton(page, "Work it in")).toBeHidden();
    await getButton(page, "Cook tonight").click();
    await finishRescue(page);
    await expectStreak(page, 1);
  });

  await test.step("days 12 and 13: offline, planned dinners work and scans do not", async () => {
    await context.setOffline(true);
    for (const dayNumber of [12, 13]) {
      await startDay(page, dayNumber, AUCKLAND);
      await cookTonight(page);
    }
    await pressScanButton(page);
    await expect(page.getByText("You're offline; connect to scan")).toBeVisible();
    await getButton(page, "Back").click();
    await expectStreak(page, 3);
    await context.setOffline(false);
  });

  await test.step("day 14: a cancelled trial still makes a rescue plan", async () => {
    await createStoreClient().cancelSubscription(await waitForAnonId(page), getTime(14, AUCKLAND));
    await startDay(page, 14, AUCKLAND);
    await getButton(page, "Plans").click();
    await page.getByRole("radio", { name: "Rescue plan" }).click();
    await getButton(page, "Plan my rescues").click();
    await expect(getButton(page, /^Today: /)).toBeVisible();
    await page.goBack();
  });

  await test.step("day 14: the thawed chicken is cooked, and its value is not counted again", async () => {
    await thawItem(page, "Chicken thighs");
    await getButton(page, "View").click();
    await getButton(page, "Recipe").click();
    await finishRescue(page);
    const { journal } = await readKitchen(page);
    expect(journal.filter((entry) => entry.item?.thawedOn)).toMatchObject([
      { item: { name: "Chicken thighs", status: "rescued", estValue: 0 } },
    ]);
  });

  await test.step("day 15: a flight back to Sunday changes neither the streak nor Monday's totals", async () => {
    await resumeApp(page, getTime(15, AUCKLAND, "07:00"));
    await throwOutPastDateItems(page, getDate(15));
    await scanAndSave(page, "Fridge");
    await openItemRescue(page, "Cheddar", "Freezer save");
    await finishRescue(page);
    const mondaySummary = await getWeekSummary(page).getAttribute("aria-label");

    await setTimeZone(HONOLULU.timeZone);
    await resumeApp(page, getTime(14, HONOLULU, "20:00"));
    await cookTonight(page);
    await expectStreak(page, 5);

    await startDay(page, 15, HONOLULU);
    await expect(getWeekSummary(page)).toHaveAccessibleName(mondaySummary);
  });

  await test.step("day 15: the lapsed trial locks Plans and limits scans again", async () => {
    await scanAndSave(page, "Fridge");
    await pressScanButton(page);
    await expect(getButton(page, "Subscribe")).toBeVisible();
    await getButton(page, "Close").click();
    await getButton(page, "Plans").click();
    await expect(getButton(page, "Unlock with Pro")).toBeVisible();
    await page.goBack();
  });

  await test.step("days 16 to 20: the streak continues in the new time zone", async () => {
    for (const dayNumber of [16, 17, 18, 19, 20]) await runOrdinaryDay(page, dayNumber, HONOLULU);
    const { mascot } = await readKitchen(page);
    expect(mascot).toMatchObject({ stage: 3, streak: 10, bestStreak: 10 });
  });

  await test.step("day 21: a restart keeps the day's unsaved scan", async () => {
    await startDay(page, 21, HONOLULU);
    await scanLocation(page, "Fridge");
    await page.goto("/");
    await getButton(page, "Scan, Finish your last one").click();
    await saveScan(page);
  });

  await test.step("day 21: freezing half a pot leaves the other half for tonight", async () => {
    await openItemRescue(page, "Greek yoghurt", "Freezer save");
    await markHalfUsed(page, "Greek yoghurt");
    await finishRescue(page);
    await openItemRescue(page, "Greek yoghurt", "Combo");
    await page.goto("/");
    await expect(getButton(page, /^Tonight: .*ready when you are/)).toBeVisible();
    await expectStreak(page, 11);
  });

  await test.step("the three weeks' savings add up to the total in History", async () => {
    await getWeekSummary(page).click();
    let totalSaved = 0;
    for (const weekTitle of ["This week", "Last week", "2 weeks ago"]) {
      if (weekTitle !== "This week") await getButton(page, "Previous week").click();
      await expect(page.getByRole("heading", { name: weekTitle })).toBeVisible();
      const savings = await page.getByRole("group", { name: /^\S+ saved$/ }).innerText();
      totalSaved += Number(savings.split("$")[1]);
    }
    await openFromMenu(page, "History");
    await expect(
      getVisibleText(page, `22 rescues · $${totalSaved.toFixed(2)} saved`),
    ).toBeVisible();
  });
});
