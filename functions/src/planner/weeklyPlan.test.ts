import { toLocalDate } from "@/domain/dates";
import { findFood } from "@/domain/foods";
import { listEntryIds, listFilledDays } from "@/test/support/planChecker";
import {
  ALL_BUT_TONIGHT,
  buildEntry,
  createCheckedPlan,
  getPlanDate,
  listDaysWithEntry,
  listUsedUpIds,
  STOCKED_PANTRY,
} from "@/test/support/planRequests";
import { withTimeZone } from "@/test/support/timeZone";
import { DISHES } from "../cookbook";

const PASTA_FOR_TWO = buildEntry("Pasta", 300, { portions: 2 });
const GARLIC = buildEntry("Garlic", 40);
const TINNED_TOMATOES = buildEntry("Canned tomatoes", 300);

function findDish(day) {
  return DISHES.find((dish) => dish.id === day.dishId);
}

describe("dates", () => {
  test("a plan made at 00:30 on 5 June in Vienna starts on 5 June on a UTC server", async () => {
    const today = withTimeZone("Europe/Vienna", () => toLocalDate(new Date("2026-06-04T22:30Z")));
    const { days } = await withTimeZone("UTC", () => createCheckedPlan({ today }));
    expect(days[0].date).toBe("2026-06-05");
  });

  test("a week across the end of daylight saving time has seven distinct dates", async () => {
    const { days } = await withTimeZone("America/New_York", () =>
      createCheckedPlan({ today: "2026-10-30" }),
    );
    expect(new Set(days.map((day) => day.date)).size).toBe(7);
    expect(days[6].date).toBe("2026-11-05");
  });

  test("past-date food is neither cooked nor frozen", async () => {
    const plan = await createCheckedPlan({ today: getPlanDate(2) });
    expect([...plan.days.flatMap(listEntryIds), ...plan.freezeIds]).not.toContain("mince");
  });
});

describe("portions", () => {
  test("one pack of mince is in one dinner, on or before its date", async () => {
    const days = listDaysWithEntry(await createCheckedPlan(), "mince");
    expect(days).toHaveLength(1);
    expect([getPlanDate(0), getPlanDate(1)]).toContain(days[0].date);
  });

  test("an item that serves several nights is kept until the last of them", async () => {
    const pantry = [buildEntry("Pasta", 300, { portions: 4 }), TINNED_TOMATOES, GARLIC];
    const days = listDaysWithEntry(await createCheckedPlan({ pantry }), "pasta");
    expect(days.map((day) => day.itemIds.includes("pasta"))).toEqual([false, true]);
  });

  test("pasta for two makes no dinner for six", async () => {
    const pantry = [PASTA_FOR_TWO, GARLIC];
    expect(listFilledDays(await createCheckedPlan({ pantry, servings: 2 }))).toHaveLength(1);
    expect(listFilledDays(await createCheckedPlan({ pantry, servings: 6 }))).toHaveLength(0);
  });
});

describe("priorities", () => {
  test("a well-stocked pantry gives seven different dinners", async () => {
    const days = listFilledDays(await createCheckedPlan());
    expect(new Set(days.map((day) => day.dishId)).size).toBe(7);
  });

  test("dinners use up all the food that they can before it spoils", async () => {
    const atRiskIds = STOCKED_PANTRY.filter((entry) => entry.expiresOn <= getPlanDate(6)).map(
      (entry) => entry.id,
    );
    expect(listUsedUpIds(await createCheckedPlan())).toEqual(expect.arrayContaining(atRiskIds));
  });

  test("the only possible dinner is tonight's", async () => {
    const plan = await createCheckedPlan({ pantry: [PASTA_FOR_TWO, GARLIC] });
    expect(listFilledDays(plan)).toEqual([plan.days[0]]);
  });

  test("of two packs due tonight, the more valuable is cooked and the other frozen", async () => {
    const pantry = [
      buildEntry("Mince", 0, { id: "cheap", estValue: 3 }),
      buildEntry("Mince", 0, { id: "expensive", estValue: 9 }),
      PASTA_FOR_TWO,
      TINNED_TOMATOES,
    ];
    expect((await createCheckedPlan({ pantry })).freezeIds).toEqual(["cheap"]);
  });

  test("thawed food with no value is still cooked", async () => {
    const pantry = STOCKED_PANTRY.map((entry) =>
      entry.id === "mince" ? { ...entry, estValue: 0 } : entry,
    );
    expect(listUsedUpIds(await createCheckedPlan({ pantry }))).toContain("mince");
  });

  test("consecutive dinners are of different kinds", async () => {
    const kinds = (await createCheckedPlan()).days.map((day) => findDish(day).kind);
    expect(kinds.filter((kind, night) => kind === kinds[night - 1])).toEqual([]);
  });

  test("two packs of one protein are not on consecutive nights when their dates allow", async () => {
    const pantry = [...STOCKED_PANTRY, buildEntry("Chicken thighs", 5)];
    const { days } = await createCheckedPlan({ pantry });
    const findNight = (entryId) => days.findIndex((day) => day.itemIds.includes(entryId));
    expect(findNight("chicken-thighs") - findNight("chicken-breasts")).toBeGreaterThan(1);
  });

  test("every dinner that welcomes garlic gets it", async () => {
    const plan = await createCheckedPlan();
    const welcomingDays = plan.days.filter((day) =>
      findDish(day).slots.some((slot) => slot.foodIds.has("garlic")),
    );
    expect(welcomingDays).not.toEqual([]);
    expect(listDaysWithEntry(plan, "garlic")).toEqual(expect.arrayContaining(welcomingDays));
  });

  test("fresh food is cooked in preference to a tin", async () => {
    const pantry = [PASTA_FOR_TWO, TINNED_TOMATOES, buildEntry("Tomatoes", 9, { portions: 2 })];
    const plan = await createCheckedPlan({ pantry, skipDates: ALL_BUT_TONIGHT });
    expect(listUsedUpIds(plan).sort()).toEqual(["pasta", "tomatoes"]);
  });
});

describe("open nights", () => {
  const pantry = ["Beer", "Ketchup", "Jam"].map((name) => buildEntry(name, 90));

  test("beer, ketchup and jam give seven open nights", async () => {
    expect(listFilledDays(await createCheckedPlan({ pantry }))).toEqual([]);
  });

  test("each night leads with a different suggestion", async () => {
    const { days } = await createCheckedPlan({ pantry });
    expect(new Set(days.map((day) => day.suggestions[0].dishTitle)).size).toBe(7);
  });

  test("each night has a plant-only suggestion", async () => {
    const isPlantOnly = ({ foodNames }) =>
      foodNames.every((name) => findFood(name).diet === "vegan");
    const { days } = await createCheckedPlan({ pantry });
    expect(days.filter((day) => day.suggestions.some(isPlantOnly))).toHaveLength(7);
  });

  test("suggestions build on an item only while it is in date", async () => {
    const { days } = await createCheckedPlan({ pantry: [buildEntry("Kale", 0)] });
    const namesKale = (day) =>
      day.suggestions.some(
        ({ dishTitle, foodNames }) => /kale/i.test(dishTitle) && !foodNames.includes("Kale"),
      );
    expect(days.filter(namesKale)).toEqual([days[0]]);
  });
});

test("a cheap pack of tortillas is not served on more than three nights to use it up", async () => {
  const tortillas = buildEntry("Wraps", 6, { quantity: "8", estValue: 1 });
  const plan = await createCheckedPlan({ pantry: [...STOCKED_PANTRY, tortillas] });
  expect(listDaysWithEntry(plan, tortillas.id).length).toBeLessThanOrEqual(3);
});
