import { listFilledDays } from "@/test/support/planChecker";
import {
  buildEntry,
  createCheckedPlan,
  getPlanDate,
  listDaysWithEntry,
  listUsedUpIds,
  STOCKED_PANTRY,
} from "@/test/support/planRequests";

const LASTING_ENTRIES = STOCKED_PANTRY.filter((entry) => entry.expiresOn > getPlanDate(6));

function createRescuePlan(overrides) {
  return createCheckedPlan({ kind: "rescue", ...overrides });
}

test.each([3, 5, 7])("dayCount %i gives that many rescues", async (dayCount) => {
  expect(listFilledDays(await createRescuePlan({ dayCount }))).toHaveLength(dayCount);
});

test("one urgent item gives the minimum of three days", async () => {
  const { days } = await createRescuePlan({ pantry: [...LASTING_ENTRIES, buildEntry("Mince", 1)] });
  expect(days).toHaveLength(3);
});

test("the plan is as long as its urgent food needs", async () => {
  const packs = [0, 1, 2, 3, 4].map((daysLeft) =>
    buildEntry("Chicken breasts", daysLeft, { id: `pack-${daysLeft}` }),
  );
  const plan = await createRescuePlan({ pantry: [...LASTING_ENTRIES, ...packs] });
  expect(plan.days).toHaveLength(5);
  expect(listUsedUpIds(plan)).toEqual(expect.arrayContaining(packs.map((pack) => pack.id)));
});

test("food that no dinner takes is rescued by another kind of dish", async () => {
  const pantry = [
    buildEntry("Strawberries", 1, { portions: 2 }),
    buildEntry("Yogurt", 2, { portions: 2 }),
  ];
  const [day] = listDaysWithEntry(
    await createRescuePlan({ pantry: [...pantry, ...LASTING_ENTRIES] }),
    "strawberries",
  );
  expect(["recipe", "combo"]).toContain(day.type);
});

test("food that no dish can take gets a freezer save", async () => {
  const { days } = await createRescuePlan({ pantry: [buildEntry("Butter", 1)] });
  expect(days[0]).toMatchObject({ type: "freeze", itemIds: ["butter"], keptIds: [] });
});
