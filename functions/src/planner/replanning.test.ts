import { listEntryIds, listFilledDays } from "@/test/support/planChecker";
import {
  ALL_BUT_TONIGHT,
  buildEntry,
  createCheckedPlan,
  getPlanDate,
  listDaysWithEntry,
} from "@/test/support/planRequests";

const RAGU_PIN = {
  date: getPlanDate(1),
  rescueTitle: "Pasta with beef ragù",
  dishId: "ragu",
  itemIds: ["mince", "canned-tomatoes"],
  keptIds: ["pasta"],
};

describe("pins", () => {
  test("a pinned dinner keeps its date, dish and items", async () => {
    const { days } = await createCheckedPlan({ pinned: [RAGU_PIN] });
    expect(days[1].dishId).toBe("ragu");
    expect(listEntryIds(days[1]).sort()).toEqual(listEntryIds(RAGU_PIN).sort());
  });

  test("a pin without a dishId is recognised by its title", async () => {
    const { days } = await createCheckedPlan({ pinned: [RAGU_PIN] });
    const replanned = await createCheckedPlan({ pinned: [{ ...days[1], dishId: undefined }] });
    expect(replanned.days[1]).toEqual(days[1]);
  });

  test("an earlier night cannot take the portions that a pin needs", async () => {
    const pantry = [
      buildEntry("Mince", 1),
      buildEntry("Canned tomatoes", 300),
      buildEntry("Pasta", 300, { portions: 3 }),
      buildEntry("Broccoli", 0),
    ];
    const plan = await createCheckedPlan({ pantry, pinned: [RAGU_PIN] });
    expect(listDaysWithEntry(plan, "pasta")).toEqual([plan.days[1]]);
  });

  test("a kept item moves to itemIds when a larger household finishes it", async () => {
    const { days } = await createCheckedPlan({ pinned: [RAGU_PIN], servings: 6 });
    expect(days[1]).toMatchObject({ dishId: "ragu", servings: 6, keptIds: [] });
  });

  test.each([
    ["an item that is gone", { keptIds: ["pasta", "eaten-item"] }],
    ["an item that is out of date by then", { date: getPlanDate(4) }],
    ["an item that the dish has no slot for", { keptIds: ["pasta", "soy-sauce"] }],
    ["an empty required slot", { keptIds: [] }],
    ["no items", { itemIds: [], keptIds: [] }],
    ["an unknown dishId", { dishId: "constructor" }],
    ["an unknown title", { dishId: undefined, rescueTitle: "(.*" }],
    ["a date outside the plan", { date: getPlanDate(-1) }],
  ])("a pin with %s has no effect", async (_, overrides) => {
    const plan = await createCheckedPlan({ pinned: [{ ...RAGU_PIN, ...overrides }] });
    expect(plan).toEqual(await createCheckedPlan());
  });

  test("of two pins that need one pack, the earlier stands", async () => {
    const plan = await createCheckedPlan({
      pinned: [RAGU_PIN, { ...RAGU_PIN, date: getPlanDate(0) }],
    });
    expect(listDaysWithEntry(plan, "mince")).toEqual([plan.days[0]]);
  });
});

describe("avoidTitles", () => {
  test("the dish is avoided under its other titles too", async () => {
    const pantry = [
      buildEntry("Ground pork", 1),
      buildEntry("Pasta", 300),
      buildEntry("Canned tomatoes", 300),
    ];
    const listDishIds = async (avoidTitles) =>
      (await createCheckedPlan({ pantry, avoidTitles, skipDates: ALL_BUT_TONIGHT })).days.map(
        (day) => day.dishId,
      );
    expect(await listDishIds([])).toContain("ragu");
    expect(await listDishIds(["Spaghetti with beef ragù"])).not.toContain("ragu");
  });

  test("a swapped night gets another dinner", async () => {
    const { days } = await createCheckedPlan();
    const plan = await createCheckedPlan({ avoidTitles: [days[3].rescueTitle] });
    expect(listFilledDays(plan)).toHaveLength(7);
  });

  test("a pin overrides it", async () => {
    const { days } = await createCheckedPlan({
      pinned: [RAGU_PIN],
      avoidTitles: [RAGU_PIN.rescueTitle],
    });
    expect(days[1].dishId).toBe("ragu");
  });
});

describe("skipDates", () => {
  test("food that a night out leaves no time for is offered for freezing", async () => {
    const { freezeIds } = await createCheckedPlan({ skipDates: [getPlanDate(0)] });
    expect(freezeIds).toContain("mince");
  });

  test("a night out overrides a pin", async () => {
    const { days } = await createCheckedPlan({ pinned: [RAGU_PIN], skipDates: [RAGU_PIN.date] });
    expect(listEntryIds(days[1])).toEqual([]);
  });
});
