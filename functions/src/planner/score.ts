/** The objective. A typical at-risk item scores 1, so most terms here only settle near ties. */
import type { Food } from "@/domain/foods";
import type { PlanKind } from "@/domain/model";
import type { Schedule } from "./schedule";
import type { Fill, Meal, StockItem } from "./types";

const SAME_PROTEIN_PENALTY = 0.02;
const SAME_KIND_PENALTY = 0.02;
const SAME_LEAD_FOOD_PENALTY = 0.02;
const SAME_STARCH_PENALTY = 0.004;
/** Multiplies those penalties for consecutive nights. */
const ADJACENT_NIGHT_FACTOR = 4;
/** For each night of a starch that the week serves more than `MAX_STARCH_NIGHTS` times. */
const EXCESS_STARCH_PENALTY = 0.4;
const MAX_STARCH_NIGHTS = 3;

/** Earned for each of a protein, a starch and a vegetable. */
const FOOD_GROUP_BONUS = 0.05;
const ACCENT_BONUS = 0.008;
const LONG_LIFE_PENALTY = 0.02;
/** The most that a meal loses by waiting until the last night of its soonest item. */
const DELAY_PENALTY = 0.03;
/** Share of an item's score that freezing it earns, since eating it is better. */
const FREEZING_SHARE = 0.4;
/** For a day of a rescue plan that leaves part of its soonest item. */
const PARTIAL_RESCUE_PENALTY = 0.3;

const LONG_LIFE_MIN_DAYS = 30;

interface PlanScore {
  /** Greater for more filled nights and, for an equal count, for earlier ones. */
  coverage: number;
  /** Compared only between plans of equal `coverage`. */
  quality: number;
}

/** True for an item, such as a tin, that keeps for long and that one dish would use up. */
export function isLongLifePack(item: StockItem): boolean {
  return item.lastNight >= LONG_LIFE_MIN_DAYS && item.useLimit === 1;
}

function scoreFill({ slot, item }: Fill): number {
  if (slot.part === "accent") return ACCENT_BONUS;
  return isLongLifePack(item) ? -LONG_LIFE_PENALTY : 0;
}

/** A dish's first slot holds the food that it is built around. */
function getLeadFood(meal: Meal): Food | undefined {
  return meal.fills[0]?.item.ingredient.food;
}

function getSimilarityPenalty(first: Meal, second: Meal): number {
  let penalty = first.option.dish?.kind === second.option.dish?.kind ? SAME_KIND_PENALTY : 0;
  if (first.proteinGroup && first.proteinGroup === second.proteinGroup) {
    penalty += SAME_PROTEIN_PENALTY;
  }
  if (getLeadFood(first) === getLeadFood(second)) penalty += SAME_LEAD_FOOD_PENALTY;
  if (first.starchGroup && first.starchGroup === second.starchGroup) penalty += SAME_STARCH_PENALTY;
  return penalty;
}

/** Returns the penalty for what `meal` on `night` has in common with the other nights. */
function getRepetitionPenalty(schedule: Schedule, meal: Meal, night: number): number {
  let penalty = 0;
  let starchNightCount = 1;
  schedule.meals.forEach((otherMeal, otherNight) => {
    if (!otherMeal || otherNight === night) return;
    const factor = Math.abs(otherNight - night) === 1 ? ADJACENT_NIGHT_FACTOR : 1;
    penalty += factor * getSimilarityPenalty(meal, otherMeal);
    if (meal.starchGroup && meal.starchGroup === otherMeal.starchGroup) starchNightCount += 1;
  });
  return starchNightCount > MAX_STARCH_NIGHTS ? penalty + EXCESS_STARCH_PENALTY : penalty;
}

/** Scores `meal` on `night` by itself, without the value of its items. */
function scoreAppeal(meal: Meal, night: number): number {
  const foodGroupCount =
    Number(meal.proteinGroup !== null) +
    Number(meal.starchGroup !== null) +
    Number(meal.hasVegetable);
  let score = FOOD_GROUP_BONUS * foodGroupCount - (DELAY_PENALTY * night) / (meal.lastNight + 1);
  for (const fill of meal.fills) score += scoreFill(fill);
  return score;
}

function scoreFreezing(item: StockItem): number {
  return FREEZING_SHARE * Math.max(...item.scoreByUseCount);
}

/** Estimates the quality that `meal` would add on the empty `night`. */
export function estimateMealScore(schedule: Schedule, meal: Meal, night: number): number {
  let score = scoreAppeal(meal, night) - getRepetitionPenalty(schedule, meal, night);
  for (const { item } of meal.fills) {
    if (meal.option.type === "freeze") score += scoreFreezing(item);
    else if (!schedule.isUsedUp(item)) score += item.scorePerUse;
  }
  return score;
}

/** Returns one use's share of the score of `item`. */
function scoreUse(schedule: Schedule, item: StockItem): number {
  const useCount = schedule.getUseCount(item);
  return (item.scoreByUseCount[useCount] ?? 0) / useCount;
}

function finishesSoonestItem(schedule: Schedule, meal: Meal, night: number): boolean {
  return meal.fills.some(
    ({ item }) => item.lastNight === meal.lastNight && schedule.isFinishedOn(item, night),
  );
}

export function scoreSchedule(schedule: Schedule, kind: PlanKind): PlanScore {
  const score = { coverage: 0, quality: 0 };
  schedule.meals.forEach((meal, night) => {
    if (!meal) return;
    // The fractions sum to less than 1, so they never outweigh a filled night.
    score.coverage += 1 + 1 / 2 ** (night + 1);
    // Each pair of nights is visited twice.
    score.quality += scoreAppeal(meal, night) - getRepetitionPenalty(schedule, meal, night) / 2;
    for (const { item } of meal.fills) {
      score.quality +=
        meal.option.type === "freeze" ? scoreFreezing(item) : scoreUse(schedule, item);
    }
    if (kind === "rescue" && !finishesSoonestItem(schedule, meal, night)) {
      score.quality -= PARTIAL_RESCUE_PENALTY;
    }
  });
  return score;
}

/** Returns true when `score` exceeds `reference` less `tolerance`, which applies to quality only. */
export function isBetterScore(score: PlanScore, reference: PlanScore, tolerance = 0): boolean {
  if (score.coverage !== reference.coverage) return score.coverage > reference.coverage;
  return score.quality > reference.quality - tolerance;
}
