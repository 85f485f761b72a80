/** Kitchen transforms that change a plan. */
import type { LocalDate, Timestamp } from "../dates";
import type { Kitchen, Plan, PlanDay, PlanKind, StoredPlanDay } from "../model";
import { toItemSummary } from "../pantry";
import type { GeneratePlanResponse } from "../wire";
import { getCurrentPlan, isSameDish, isUncooked, listIngredientIds } from "./days";
import { listRecentSwaps, type PlanChange, type PlanJob } from "./replan";
import { createStock, getPortionsLeft, resolveItems, takePortions, type Stock } from "./stock";

interface PlanResult extends PlanJob {
  response: GeneratePlanResponse;
  /** The kitchen from which the request was made. */
  requestKitchen: Kitchen;
  requestedAt: Timestamp;
  createId: () => string;
}

/** Replaces the plan with the planner's answer. A night cooked in the meantime stays cooked. */
export function storePlan(kitchen: Kitchen, result: PlanResult): Kitchen {
  if (isSuperseded(kitchen, result)) return kitchen;
  const { kind, change, today, response, requestKitchen, createId } = result;
  const previousPlan = getCurrentPlan(kitchen, kind, today);
  const stock = createStock(requestKitchen);

  const days = response.days.map((day): StoredPlanDay => {
    const previousDay = previousPlan?.days.find(({ date }) => date === day.date);
    if (previousDay?.status === "cooked") return previousDay;
    const unchangedDay = previousDay && isSameDish(previousDay, day) ? previousDay : undefined;
    return {
      ...day,
      rescueId: unchangedDay?.rescueId ?? createId(),
      status: getStatus(day, unchangedDay, change),
      neededPortions: takeNeededPortions(day, stock),
    };
  });

  const summariesById = new Map(
    [...(previousPlan?.ingredients ?? []), ...requestKitchen.items].map((item) => [item.id, item]),
  );
  const itemIds = new Set([...days.flatMap(listIngredientIds), ...response.freezeIds]);
  const plan: Plan = {
    id: createId(),
    kind,
    startDate: today,
    days,
    freezeIds: response.freezeIds,
    ingredients: [...itemIds].flatMap((id) => summariesById.get(id) ?? []).map(toItemSummary),
    plannedAt: result.requestedAt,
    rebuiltAt:
      previousPlan && change.type !== "replan" ? previousPlan.rebuiltAt : result.requestedAt,
    swaps: listRecentSwaps(previousPlan, result),
  };
  const servings = change.type === "replan" ? change.servings : undefined;
  return setServings(replacePlan(kitchen, plan), servings ?? kitchen.preferences.servings);
}

/** Reverses the `storePlan` that turned `before` into `after`, unless the plan has changed since. */
export function restorePlan(
  kitchen: Kitchen,
  kind: PlanKind,
  { before, after }: Record<"before" | "after", Kitchen>,
): Kitchen {
  const plan = before.plans[kind];
  if (!plan || kitchen.plans[kind] !== after.plans[kind]) return kitchen;
  return setServings(replacePlan(kitchen, plan), before.preferences.servings);
}

/** Has no effect unless the weekly plan has an uncooked dinner on `date`. */
export function setDinnerPinned(kitchen: Kitchen, date: LocalDate, isPinned: boolean): Kitchen {
  const plan = kitchen.plans.weekly;
  if (!plan) return kitchen;
  const days = plan.days.map((day): StoredPlanDay => {
    const isTarget = day.date === date && isUncooked(day);
    return isTarget ? { ...day, status: isPinned ? "pinned" : "planned" } : day;
  });
  return replacePlan(kitchen, { ...plan, days });
}

/** True when the answer to a later request was stored while this one was in flight. */
function isSuperseded(
  kitchen: Kitchen,
  { kind, requestKitchen, requestedAt }: PlanResult,
): boolean {
  const plan = kitchen.plans[kind];
  if (!plan?.plannedAt || plan.id === requestKitchen.plans[kind]?.id) return false;
  return plan.plannedAt > requestedAt;
}

/** Also removes the open rescues of dishes that `plan` no longer has, which Home would offer. */
function replacePlan(kitchen: Kitchen, plan: Plan): Kitchen {
  const obsoleteIds = new Set(kitchen.plans[plan.kind]?.days.map((day) => day.rescueId));
  for (const day of plan.days) obsoleteIds.delete(day.rescueId);
  return {
    ...kitchen,
    plans: { ...kitchen.plans, [plan.kind]: plan },
    openRescues: kitchen.openRescues.filter(({ id }) => !obsoleteIds.has(id)),
  };
}

function setServings(kitchen: Kitchen, servings: number): Kitchen {
  return { ...kitchen, preferences: { ...kitchen.preferences, servings } };
}

function getStatus(
  day: PlanDay,
  unchangedDay: StoredPlanDay | undefined,
  change: PlanChange,
): StoredPlanDay["status"] {
  if ("date" in change && change.date === day.date) {
    return change.type === "skip" ? "skipped" : "planned";
  }
  return unchangedDay?.status ?? "planned";
}

/** A dish needs one portion for each person, or fewer where the planner accepted fewer. */
function takeNeededPortions(day: PlanDay, stock: Stock): Record<string, number> {
  const neededPortions = new Map<string, number>();
  for (const item of resolveItems(stock, listIngredientIds(day))) {
    neededPortions.set(item.id, Math.min(day.servings, getPortionsLeft(stock, item)));
    takePortions(stock, item, day.servings);
  }
  return Object.fromEntries(neededPortions);
}
