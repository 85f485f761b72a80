import * as fc from "fast-check";
import { createRandomPantry } from "@/dev/samples/pantries";
import { listFoods } from "@/domain/foods";
import { MAX_SERVINGS } from "@/domain/limits";
import { CATEGORIES, PLAN_KINDS } from "@/domain/model";
import { listEntryIds, listFilledDays } from "@/test/support/planChecker";
import { createCheckedPlan, getPlanDate, TODAY } from "@/test/support/planRequests";

const NIGHTS = [0, 1, 2, 3, 4, 5, 6];

const irregularEntries = fc.array(
  fc.record(
    {
      name: fc.oneof(
        fc.constantFrom(...listFoods().map((food) => food.name)),
        fc.constantFrom("Eggs", "Mince", "Rice", "Spinach", "豆腐", "__proto__"),
      ),
      category: fc.constantFrom(...CATEGORIES),
      quantity: fc.constantFrom("", "1", "3", "2 packs", "500 g", "10 kg", "half"),
      expiresOn: fc.integer({ min: -2, max: 10 }).map(getPlanDate),
      estValue: fc.constantFrom(0, 0.01, 3, 48_350),
      portions: fc.integer({ min: 1, max: 9 }),
    },
    { requiredKeys: ["name", "category", "quantity", "expiresOn", "estValue"] },
  ),
  { maxLength: 12 },
);

const pantries = fc
  .tuple(fc.nat(), fc.nat(50), irregularEntries)
  .map(([seed, itemCount, entries]) => [
    ...createRandomPantry({ seed, itemCount, today: TODAY }),
    ...entries.map((entry, index) => ({ ...entry, id: `extra-${index}`, location: "fridge" })),
  ]);

const requests = fc.record({
  kind: fc.constantFrom(...PLAN_KINDS),
  pantry: pantries,
  servings: fc.integer({ min: 1, max: MAX_SERVINGS }),
  skipDates: fc.subarray(NIGHTS.map(getPlanDate), { maxLength: 3 }),
  dayCount: fc.constantFrom(undefined, 3, 4, 7),
});

/** Runs `checkPlan(plan, request, extraValue)` on seeded requests, whose plans must keep the hard rules. */
function assertForPlans(checkPlan, { overrides, extraValues = fc.constant(), numRuns = 6 } = {}) {
  const property = fc.asyncProperty(requests, extraValues, async (baseRequest, extraValue) => {
    const request = { ...baseRequest, ...overrides };
    await checkPlan(await createCheckedPlan(request), request, extraValue);
  });
  return fc.assert(property, { seed: 6, numRuns, endOnFailure: true });
}

test("no filled day follows an open one", () =>
  assertForPlans(
    (plan, { skipDates }) => {
      const filledDays = listFilledDays(plan);
      const freeDays = plan.days.filter((day) => !skipDates.includes(day.date));
      expect(filledDays).toEqual(freeDays.slice(0, filledDays.length));
    },
    { numRuns: 30 },
  ));

test("the order of the pantry does not affect the plan", () =>
  assertForPlans(async (plan, request) => {
    const { days } = await createCheckedPlan({ ...request, pantry: request.pantry.toReversed() });
    expect(days).toEqual(plan.days);
  }));

test("the scale of the currency does not affect the plan", () =>
  assertForPlans(async (plan, request) => {
    const pantry = request.pantry.map((entry) => ({ ...entry, estValue: entry.estValue * 1024 }));
    expect(await createCheckedPlan({ ...request, pantry })).toEqual(plan);
  }));

test("pinned days come back with the same dish, title and items", () =>
  assertForPlans(
    async (plan, request, [nights, hasDishId]) => {
      const summariseDay = (day) => [
        day.date,
        day.dishId,
        day.rescueTitle,
        listEntryIds(day).sort(),
      ];
      const days = listFilledDays(plan).filter((_, index) => nights.includes(index));
      const pinned = days.map((day) => ({ ...day, dishId: hasDishId ? day.dishId : undefined }));
      const replanned = await createCheckedPlan({ ...request, pinned });
      expect(replanned.days.map(summariseDay)).toEqual(
        expect.arrayContaining(days.map(summariseDay)),
      );
    },
    { extraValues: fc.tuple(fc.subarray(NIGHTS), fc.boolean()), numRuns: 12 },
  ));

test("stale pins bring back no removed item, whatever the new household size", () =>
  assertForPlans(
    async (plan, request, servings) => {
      const removedId = plan.days.flatMap(listEntryIds).at(-1);
      const pantry = request.pantry.filter((entry) => entry.id !== removedId);
      const { days } = await createCheckedPlan({ ...request, pantry, servings, pinned: plan.days });
      expect(days.flatMap(listEntryIds)).not.toContain(removedId);
    },
    { extraValues: fc.integer({ min: 1, max: MAX_SERVINGS }) },
  ));

test("avoiding every title of a plan avoids every dish of it", () =>
  assertForPlans(async (plan, request) => {
    const days = listFilledDays(plan);
    const avoidTitles = days.map((day) => day.rescueTitle);
    const avoidedIds = days.map((day) => day.dishId);
    const replanned = await createCheckedPlan({ ...request, avoidTitles });
    expect(replanned.days.filter((day) => avoidedIds.includes(day.dishId))).toEqual([]);
  }));

test("a rescue plan is ordered by the soonest expiry of each day", () =>
  assertForPlans(
    (plan, { pantry }) => {
      const getExpiry = (id) => pantry.find((entry) => entry.id === id).expiresOn;
      const dates = listFilledDays(plan).map((day) => listEntryIds(day).map(getExpiry).sort()[0]);
      expect(dates).toEqual(dates.toSorted());
    },
    { overrides: { kind: "rescue" } },
  ));
