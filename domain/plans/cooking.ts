import type { LocalDate } from "../dates";
import type { Moment } from "../kitchen";
import type { Kitchen } from "../model";
import { toItemSummary } from "../pantry";
import { storeOpenRescue } from "../rescues";
import { getCurrentPlan, isUncooked } from "./days";
import { reviewDishForToday, type ReadyNight } from "./review";

/** Returns tonight's dinner of the weekly plan, if it is uncooked and can still be made. */
export function getTonightDinner(kitchen: Kitchen, today: LocalDate): ReadyNight | null {
  const day = getCurrentPlan(kitchen, "weekly", today)?.days.find(({ date }) => date === today);
  return day ? findCookableNight(kitchen, day.rescueId, today) : null;
}

/** Returns the day of either plan that has `rescueId`, if its dish can be cooked today. */
export function findCookableNight(
  kitchen: Kitchen,
  rescueId: string,
  today: LocalDate,
): ReadyNight | null {
  for (const plan of Object.values(kitchen.plans)) {
    const day = plan?.days.find((other) => other.rescueId === rescueId && isUncooked(other));
    const night = plan && day && reviewDishForToday(plan, day, kitchen, today);
    if (night?.state === "ready") return night;
  }
  return null;
}

/** Stores the dish of a plan day as an open rescue. Has no effect unless it can be cooked today. */
export function storePlanRescue(kitchen: Kitchen, rescueId: string, moment: Moment): Kitchen {
  const night = findCookableNight(kitchen, rescueId, moment.today);
  if (!night) return kitchen;
  const { type, rescueTitle, steps, itemIds, keptIds, servings, minutes, safetyNotes } = night.day;
  return storeOpenRescue(kitchen, {
    id: rescueId,
    type,
    title: rescueTitle,
    source: "cookbook",
    steps,
    itemIds,
    keptIds,
    servings,
    minutes,
    safetyNotes,
    requestedIds: [],
    ingredients: night.ingredients.map(toItemSummary),
    createdAt: moment.now,
    doneAt: null,
    valueSaved: 0,
  });
}
