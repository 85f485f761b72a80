import { buildItem, getDateIn } from "@/test/support/builders";
import {
  buildDinner,
  buildPlannedKitchen,
  buildResponse,
  cookDinner,
  listSampleDinners,
  removeItem,
  storeResponse,
} from "@/test/support/planBuilders";

import { insertItems } from "../pantry";
import { getOutlook } from "./outlook";
import { reviewPlan } from "./review";

function computeOutlook(kitchen, dayIndex = 0) {
  const plan = kitchen.plans.weekly;
  const today = getDateIn(dayIndex);
  return getOutlook(plan, reviewPlan(plan, kitchen, today), kitchen, today);
}

const listNames = (items) => items.map(({ name }) => name);

test("counts and values the items that would spoil within the plan", () => {
  expect(computeOutlook(buildPlannedKitchen())).toMatchObject({
    atRiskCount: 4,
    usedUpCount: 3,
    valueSaved: 10.2,
  });
});

test("cooking as planned leaves the figures unchanged", () => {
  const kitchen = buildPlannedKitchen();

  expect(computeOutlook(cookDinner(kitchen, 0))).toEqual(computeOutlook(kitchen));
});

test("a flagged dinner saves nothing", () => {
  expect(computeOutlook(removeItem(buildPlannedKitchen(), "rice")).valueSaved).toBe(3);
});

test("the food of a missed night is spare", () => {
  expect(listNames(computeOutlook(buildPlannedKitchen(), 2).spareItems)).toEqual(["Spinach"]);
});

test("only items added after planning are new", () => {
  const addedAt = new Date(Date.now() + 60_000).toISOString();
  const kitchen = insertItems(buildPlannedKitchen(), [
    buildItem("Lentils", { daysLeft: 300, addedAt }),
  ]);

  expect(listNames(computeOutlook(kitchen).newItemsForOpenNights)).toEqual(["Lentils"]);
});

describe("an item that a dinner takes only some of", () => {
  const kitchen = buildPlannedKitchen([buildDinner(0, "Omelette", [], ["eggs"])]);

  test("adds nothing to the saving", () => {
    expect(computeOutlook(kitchen)).toMatchObject({ partlyUsedCount: 1, valueSaved: 0 });
  });

  test("is spare only after that dinner", () => {
    expect(listNames(computeOutlook(kitchen).spareItems)).not.toContain("Eggs");
    expect(listNames(computeOutlook(cookDinner(kitchen, 0)).spareItems)).toContain("Eggs");
  });
});

test.each([
  ["repair", ["Salmon"]],
  ["replan", []],
])(
  "after a %s that leaves added food unused, the new spare items are %j",
  (type, expectedNames) => {
    const getTimeIn = (minuteCount) => new Date(Date.now() + minuteCount * 60_000).toISOString();
    const salmon = buildItem("Salmon", { addedAt: getTimeIn(1) });

    const kitchen = storeResponse(
      insertItems(buildPlannedKitchen(), [salmon]),
      buildResponse(listSampleDinners()),
      { change: { type }, requestedAt: getTimeIn(2) },
    );

    expect(listNames(computeOutlook(kitchen).newSpareItems)).toEqual(expectedNames);
  },
);
