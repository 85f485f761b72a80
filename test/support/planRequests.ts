import { addDaysToDate } from "@/domain/dates";
import { toPantryEntry } from "@/domain/wire";
import { createPlan } from "@/functions/src/planner/createPlan";
import { buildItem } from "./builders";
import { listEntryIds, listPlanViolations } from "./planChecker";

export const TODAY = "2026-06-01";

export function getPlanDate(night) {
  return addDaysToDate(TODAY, night);
}

export const ALL_BUT_TONIGHT = [1, 2, 3, 4, 5, 6].map(getPlanDate);

export function buildEntry(name, daysLeft, overrides = {}) {
  return toPantryEntry(buildItem(name, { expiresOn: getPlanDate(daysLeft), ...overrides }));
}

export const STOCKED_PANTRY = [
  buildEntry("Mince", 1, { quantity: "500 g", estValue: 5 }),
  buildEntry("Salmon", 1, { quantity: "2 fillets", estValue: 8 }),
  buildEntry("Chicken breasts", 2, { quantity: "450 g", estValue: 6 }),
  buildEntry("Spinach", 3),
  buildEntry("Mushrooms", 4),
  buildEntry("Broccoli", 5),
  buildEntry("Tofu", 6),
  buildEntry("Bell peppers", 6, { quantity: "2" }),
  buildEntry("Eggs", 20, { quantity: "12" }),
  ...["Cheddar", "Carrots", "Tortillas"].map((name) => buildEntry(name, 20)),
  ...["Onions", "Garlic", "Potatoes"].map((name) => buildEntry(name, 40)),
  ...["Rice", "Pasta", "Soy sauce", "Canned tomatoes", "Canned chickpeas", "Curry powder"].map(
    (name) => buildEntry(name, 300),
  ),
];

/** Returns the plan for a weekly request with `overrides`, after asserting its hard rules. */
export async function createCheckedPlan(overrides = {}) {
  const request = { kind: "weekly", pantry: STOCKED_PANTRY, today: TODAY, ...overrides };
  const plan = await createPlan(request);
  expect(listPlanViolations(request, plan)).toEqual([]);
  return plan;
}

export function listDaysWithEntry(plan, entryId) {
  return plan.days.filter((day) => listEntryIds(day).includes(entryId));
}

export function listUsedUpIds(plan) {
  return plan.days.flatMap((day) => day.itemIds);
}
