import { listSafetyNotes } from "./safety";
import { sumStatedMinutes } from "./text/amounts";
import { renderSteps } from "./text/steps";
import { renderTitle } from "./text/titles";
import type { Assignment, Dish, RenderedDish } from "./types";

const PREPARATION_MINUTES = 5;
const ROUNDING_MINUTES = 5;

/** Estimates the total time. Text from "Meanwhile" to the end of a step overlaps what precedes it. */
export function estimateMinutes(steps: readonly string[]): number {
  let total = PREPARATION_MINUTES;
  let previousMinutes = 0;
  for (const segment of steps.flatMap((step) => step.split(/(?=Meanwhile)/))) {
    const minutes = sumStatedMinutes(segment);
    total += segment.startsWith("Meanwhile") ? Math.max(0, minutes - previousMinutes) : minutes;
    previousMinutes = minutes;
  }
  return Math.round(total / ROUNDING_MINUTES) * ROUNDING_MINUTES;
}

export function renderDish(dish: Dish, assignment: Assignment, servings: number): RenderedDish {
  const steps = renderSteps(dish, assignment, servings);
  const foods = assignment.map(({ ingredient }) => ingredient.food);
  return {
    title: renderTitle(dish, assignment),
    steps,
    minutes: Math.max(dish.minutes, estimateMinutes(steps)),
    safetyNotes: listSafetyNotes(foods, dish.type),
  };
}
