/** Converts meals to the days of the response. */
import type { LocalDate } from "@/domain/dates";
import type { PlanDay } from "@/domain/model";
import type { Assignment } from "../cookbook";
import type { Schedule } from "./schedule";
import type { Meal } from "./types";

/** Orders the fills by expiry, because a title always names the first. */
export function toAssignment(meal: Meal, schedule: Schedule, night: number): Assignment {
  return meal.fills
    .toSorted(
      ({ item: first }, { item: second }) =>
        first.lastNight - second.lastNight ||
        (first.ingredient.food.id < second.ingredient.food.id ? -1 : 1),
    )
    .map(({ slot, item }) => ({
      slot,
      ingredient: item.ingredient,
      isUsedUp: schedule.isFinishedOn(item, night),
    }));
}

export function createEmptyDay(date: LocalDate, servings: number): PlanDay {
  return {
    date,
    rescueTitle: "",
    type: "recipe",
    steps: [],
    itemIds: [],
    keptIds: [],
    servings,
    minutes: 0,
    safetyNotes: [],
  };
}

export function createMealDay(
  date: LocalDate,
  { option }: Meal,
  assignment: Assignment,
  servings: number,
): PlanDay {
  const { title, ...preparation } = option.render(assignment, servings);
  const listEntryIds = (fills: Assignment) => fills.map((fill) => fill.ingredient.entry.id);
  return {
    ...preparation,
    date,
    rescueTitle: title,
    type: option.type,
    dishId: option.id,
    itemIds: listEntryIds(assignment.filter((fill) => fill.isUsedUp)),
    keptIds: listEntryIds(assignment.filter((fill) => !fill.isUsedUp)),
    servings,
  };
}
