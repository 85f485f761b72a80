import type { LocalDate } from "../dates";
import type { Kitchen, Plan, PlanDay, PlanKind, StoredPlanDay } from "../model";

export function listIngredientIds({ itemIds, keptIds }: PlanDay): string[] {
  return [...itemIds, ...keptIds];
}

export function hasDish(day: PlanDay): boolean {
  return listIngredientIds(day).length > 0;
}

export function isUncooked(day: StoredPlanDay): boolean {
  return hasDish(day) && day.status !== "cooked";
}

export function isSameDish(first: PlanDay, second: PlanDay): boolean {
  return (first.dishId ?? first.rescueTitle) === (second.dishId ?? second.rescueTitle);
}

export function getEndDate(plan: Plan): LocalDate {
  return plan.days.at(-1)?.date ?? plan.startDate;
}

/** Returns the stored plan of `kind`, unless its last day is over. */
export function getCurrentPlan(kitchen: Kitchen, kind: PlanKind, today: LocalDate): Plan | null {
  const plan = kitchen.plans[kind];
  return plan && getEndDate(plan) >= today ? plan : null;
}
