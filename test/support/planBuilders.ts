/** Builders of stored plans, and of the subscriber who owns them. */
import { toMoment } from "@/domain/kitchen";
import { storePlanRescue } from "@/domain/plans/cooking";
import { hasDish } from "@/domain/plans/days";
import { storePlan } from "@/domain/plans/updates";
import { completeRescue } from "@/domain/rescueCompletion";

import { buildItem, buildKitchen, getDateIn } from "./builders";

/** A dinner in `dayIndex` days that uses up `itemIds` and takes portions of `keptIds`. */
export function buildDinner(dayIndex, rescueTitle, itemIds, keptIds = []) {
  return {
    date: getDateIn(dayIndex),
    rescueTitle,
    dishId: rescueTitle.toLowerCase(),
    type: "recipe",
    steps: ["Chop everything.", "Cook it through.", "Serve it hot."],
    itemIds,
    keptIds,
    servings: 2,
    minutes: 20,
    safetyNotes: ["Cook until piping hot."],
  };
}

export function buildOpenDay(dayIndex, suggestions = []) {
  return { ...buildDinner(dayIndex, "", []), dishId: undefined, steps: [], suggestions };
}

/** Fills the seven days from `firstDayIndex` that `days` lacks with open nights. */
export function buildResponse(days, { firstDayIndex = 0, freezeIds = [] } = {}) {
  const openDays = Array.from({ length: 7 }, (_, index) => buildOpenDay(firstDayIndex + index));
  return {
    days: openDays.map((openDay) => days.find(({ date }) => date === openDay.date) ?? openDay),
    freezeIds,
  };
}

let idCount = 0;

function createId() {
  idCount += 1;
  return `id-${idCount}`;
}

export function storeResponse(kitchen, response, overrides = {}) {
  return storePlan(kitchen, {
    kind: "weekly",
    change: { type: "replan" },
    today: response.days[0].date,
    response,
    requestKitchen: kitchen,
    requestedAt: new Date().toISOString(),
    createId,
    ...overrides,
  });
}

/** A subscriber's pantry. The six eggs are three portions, and so serve two nights. */
export function buildUnplannedKitchen() {
  return buildKitchen({
    device: { isPro: true },
    items: [
      buildItem("Beef mince", { daysLeft: 0, quantity: "500 g", estValue: 5 }),
      buildItem("Spinach", { daysLeft: 2, portions: 4, estValue: 3 }),
      buildItem("Eggs", { daysLeft: 5, quantity: "6", estValue: 2.2 }),
      buildItem("Rice", { daysLeft: 300, quantity: "1 kg" }),
      buildItem("Bananas", { daysLeft: 1, quantity: "4" }),
    ],
  });
}

export function listSampleDinners() {
  return [
    buildDinner(0, "Beef bowls", ["beef-mince"], ["rice"]),
    buildDinner(1, "Spinach omelette", ["spinach"], ["eggs"]),
    buildDinner(2, "Egg fried rice", ["eggs"], ["rice"]),
  ];
}

export function buildPlannedKitchen(days = listSampleDinners()) {
  return storeResponse(buildUnplannedKitchen(), buildResponse(days, { freezeIds: ["bananas"] }));
}

export function listTitles(plan) {
  return plan.days.filter(hasDish).map((day) => day.rescueTitle);
}

export function cookDinner(kitchen, dayIndex, amountsUsed = {}) {
  const { rescueId } = kitchen.plans.weekly.days[dayIndex];
  const moment = toMoment(new Date());
  const completion = { rescueId, amountsUsed, createId };
  return completeRescue(storePlanRescue(kitchen, rescueId, moment), completion, moment);
}

export function removeItem(kitchen, itemId) {
  return { ...kitchen, items: kitchen.items.filter(({ id }) => id !== itemId) };
}
