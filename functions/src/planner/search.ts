/**
 * Large neighbourhood search with simulated annealing: each iteration clears a few nights and
 * refills them greedily. The iteration count and the seed are fixed, so the result is deterministic.
 */
import type { PlanKind } from "@/domain/model";
import { fillOption, type FillContext } from "./fills";
import { createRandom, sampleValues, type GetRandom } from "./random";
import { createMeal, type Schedule } from "./schedule";
import { estimateMealScore, isBetterScore, scoreSchedule } from "./score";
import type { Meal, MealOption } from "./types";

const SEED = 20_260_601;
const ITERATION_COUNT = 1000;
const MAX_CLEARED_NIGHTS = 4;
/** Options tried for each cleared night. */
const OPTION_SAMPLE_SIZE = 24;
const SKIP_PROBABILITY = 0.12;
const START_TEMPERATURE = 0.3;
const END_TEMPERATURE = 0.005;

interface SearchProblem {
  kind: PlanKind;
  /** Holds the pinned meals. */
  initialSchedule: Schedule;
  /** Nights that are neither pinned nor skipped, in ascending order. */
  freeNights: readonly number[];
  options: readonly MealOption[];
}

function chooseMeal(options: readonly MealOption[], context: FillContext): Meal | undefined {
  const { schedule, night } = context;
  let bestMeal: Meal | undefined;
  let bestScore = -Infinity;
  for (const option of options) {
    const fills = schedule.hasOption(option) ? null : fillOption(option, context);
    if (!fills) continue;
    const meal = createMeal(option, fills);
    const score = estimateMealScore(schedule, meal, night);
    if (score > bestScore) {
      bestMeal = meal;
      bestScore = score;
    }
  }
  return bestMeal;
}

/** Adds to the optional slots of a meal whatever the other nights have released. */
function extendMeal(context: FillContext): void {
  const meal = context.schedule.meals[context.night];
  if (!meal) return;
  const fills = fillOption(meal.option, context, meal.fills);
  if (fills && fills.length > meal.fills.length) {
    context.schedule.setMeal(context.night, createMeal(meal.option, fills));
  }
}

/** Sorts the meals of `nights` by `lastNight`, and drops any that the new order leaves short. */
function sortMealsByExpiry(schedule: Schedule, nights: readonly number[]): void {
  const meals = nights.flatMap((night) => schedule.meals[night] ?? []);
  meals.sort((first, second) => first.lastNight - second.lastNight);
  for (const night of nights) schedule.setMeal(night, undefined);
  nights.forEach((night, index) => {
    const meal = meals[index];
    if (meal?.fills.every((fill) => schedule.allowsFill(fill, night))) {
      schedule.setMeal(night, meal);
    }
  });
}

function createNeighbour(
  current: Schedule,
  problem: SearchProblem,
  getRandom: GetRandom,
): Schedule {
  const { freeNights, options } = problem;
  const schedule = current.clone();
  const shouldSkip = () => getRandom() < SKIP_PROBABILITY;

  const filledNights = freeNights.filter((night) => schedule.meals[night]);
  const openNights = freeNights.filter((night) => !schedule.meals[night]);
  const clearedCount = Math.ceil(getRandom() * MAX_CLEARED_NIGHTS);
  const clearedNights = sampleValues(filledNights, clearedCount, getRandom);
  for (const night of clearedNights) schedule.setMeal(night, undefined);

  const refillNights = sampleValues(
    [...clearedNights, ...openNights.slice(0, 1)],
    Infinity,
    getRandom,
  );
  for (const night of refillNights) {
    const sampledOptions = sampleValues(options, OPTION_SAMPLE_SIZE, getRandom);
    schedule.setMeal(night, chooseMeal(sampledOptions, { schedule, night, shouldSkip }));
  }
  for (const night of freeNights) extendMeal({ schedule, night, shouldSkip });
  if (problem.kind === "rescue") sortMealsByExpiry(schedule, freeNights);
  return schedule;
}

export function searchSchedule(problem: SearchProblem): Schedule {
  const getRandom = createRandom(SEED);
  const { kind, initialSchedule } = problem;
  let current = { schedule: initialSchedule, score: scoreSchedule(initialSchedule, kind) };
  let best = current;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const temperature =
      START_TEMPERATURE * (END_TEMPERATURE / START_TEMPERATURE) ** (iteration / ITERATION_COUNT);
    const schedule = createNeighbour(current.schedule, problem, getRandom);
    const score = scoreSchedule(schedule, kind);
    if (isBetterScore(score, current.score, -temperature * Math.log(getRandom()))) {
      current = { schedule, score };
    }
    if (isBetterScore(score, best.score)) best = { schedule, score };
  }
  return best.schedule;
}
