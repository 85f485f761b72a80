import { getDateIn } from "@/test/support/builders";
import {
  buildDinner,
  buildPlannedKitchen,
  buildResponse,
  cookDinner,
  listSampleDinners,
  storeResponse,
} from "@/test/support/planBuilders";

import { toMoment } from "../kitchen";
import { storePlanRescue } from "./cooking";
import { restorePlan, setDinnerPinned } from "./updates";

const SAME_WEEK = buildResponse(listSampleDinners());
const OTHER_WEEK = buildResponse([buildDinner(0, "Meatballs", ["beef-mince"])]);

function getFirstDay(kitchen) {
  return kitchen.plans.weekly.days[0];
}

test.each([
  ["keeps its pin when the planner keeps the dish", SAME_WEEK, "pinned"],
  ["loses its pin when the planner replaces the dish", OTHER_WEEK, "planned"],
])("a night %s", (_, response, status) => {
  const kitchen = setDinnerPinned(buildPlannedKitchen(), getDateIn(0), true);

  expect(getFirstDay(storeResponse(kitchen, response)).status).toBe(status);
});

test("a night out stays one in later plans", () => {
  const change = { type: "skip", date: getDateIn(0) };
  const kitchen = storeResponse(buildPlannedKitchen(), buildResponse([]), { change });

  expect(getFirstDay(storeResponse(kitchen, buildResponse([]))).status).toBe("skipped");
});

test("a dinner cooked while the request was in flight stays cooked", () => {
  const requestKitchen = buildPlannedKitchen();

  const kitchen = storeResponse(cookDinner(requestKitchen, 0), OTHER_WEEK, { requestKitchen });

  expect(getFirstDay(kitchen)).toMatchObject({ rescueTitle: "Beef bowls", status: "cooked" });
});

test("a late answer does not replace the answer to a later request", () => {
  const requestKitchen = buildPlannedKitchen();
  const requestedAt = new Date(Date.now() - 1000).toISOString();
  const kitchen = storeResponse(requestKitchen, OTHER_WEEK);

  expect(storeResponse(kitchen, SAME_WEEK, { requestKitchen, requestedAt })).toBe(kitchen);
});

test("a cooked dinner cannot be pinned", () => {
  const kitchen = setDinnerPinned(cookDinner(buildPlannedKitchen(), 0), getDateIn(0), true);

  expect(getFirstDay(kitchen).status).toBe("cooked");
});

test.each([
  ["stays with its dish", SAME_WEEK, 1],
  ["is removed with its dish", OTHER_WEEK, 0],
])("the open rescue of a dinner %s", (_, response, rescueCount) => {
  const planned = buildPlannedKitchen();
  const kitchen = storePlanRescue(planned, getFirstDay(planned).rescueId, toMoment(new Date()));

  expect(storeResponse(kitchen, response).openRescues).toHaveLength(rescueCount);
});

describe("restorePlan", () => {
  const before = buildPlannedKitchen();
  const after = storeResponse(before, OTHER_WEEK, { change: { type: "replan", servings: 4 } });

  test("restores the plan and the household size", () => {
    expect(restorePlan(after, "weekly", { before, after })).toEqual(before);
  });

  test("has no effect once a dinner of the new plan is cooked", () => {
    const kitchen = cookDinner(after, 0);

    expect(restorePlan(kitchen, "weekly", { before, after })).toBe(kitchen);
  });
});
