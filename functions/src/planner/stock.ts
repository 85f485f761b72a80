/** Turns the pantry into the items that the search allocates, each with its score. */
import { DAYS_PER_WEEK, type LocalDate } from "@/domain/dates";
import { getPortions, getPortionsLeftAfterDish } from "@/domain/foods";
import { getDaysLeft, isPastDate } from "@/domain/freshness";
import type { PantryEntry } from "@/domain/wire";
import { resolvePantry } from "../cookbook";
import { getMinMainPortions, getProteinGroup, getStarchGroup, isVegetable } from "./foodGroups";
import type { StockItem } from "./types";

// Scores are in units of the median at-risk item's value, so the currency does not matter.

/** Added to every at-risk item, so that the cheapest one outweighs food that can wait. */
const AT_RISK_BASE_WEIGHT = 0.05;
/** Stands in for an `estValue` of 0, which thawed food has. */
const UNPRICED_WEIGHT = 0.5;
/** Weight of an item that expires just after the plan. It halves with each further week. */
const AFTER_PLAN_WEIGHT = 0.04;
/** Share of an item's weight that only finishing it earns. The rest is earned by the portion. */
const FINISHING_SHARE = 0.75;

interface StockRequest {
  pantry: readonly PantryEntry[];
  today: LocalDate;
  nightCount: number;
  servings: number;
}

/** Returns the portions of `entry` after 0, 1, 2... uses, up to its last use or `nightCount`. */
function listPortionsLeft(entry: PantryEntry, { nightCount, servings }: StockRequest): number[] {
  const portionsLeft = [getPortions(entry)];
  let remainder = entry;
  while (remainder.portions !== 0 && portionsLeft.length <= nightCount) {
    const portions = getPortionsLeftAfterDish(remainder, servings);
    portionsLeft.push(portions);
    remainder = { ...entry, portions };
  }
  return portionsLeft;
}

function listScores(portionsLeft: readonly number[], weight: number): number[] {
  const initialPortions = Math.max(...portionsLeft);
  return portionsLeft.map((portions) =>
    portions === 0 ? weight : weight * (1 - FINISHING_SHARE) * (1 - portions / initialPortions),
  );
}

function getMedianValue(entries: readonly PantryEntry[]): number {
  const values = entries.map((entry) => entry.estValue).filter((value) => value > 0);
  return values.sort((first, second) => first - second)[Math.floor((values.length - 1) / 2)] ?? 1;
}

function getAtRiskWeight({ estValue }: PantryEntry, medianValue: number): number {
  return AT_RISK_BASE_WEIGHT + (estValue > 0 ? estValue / medianValue : UNPRICED_WEIGHT);
}

/** Returns the usable, in-date items by descending `scorePerUse`. */
export function createStock(request: StockRequest): StockItem[] {
  const { pantry, today, nightCount, servings } = request;
  const datedIngredients = resolvePantry(pantry.filter((entry) => !isPastDate(entry, today))).map(
    (ingredient) => {
      const lastNight = getDaysLeft(ingredient.entry, today);
      return { ingredient, lastNight, isAtRisk: lastNight < nightCount };
    },
  );
  const medianValue = getMedianValue(
    datedIngredients.filter((item) => item.isAtRisk).map((item) => item.ingredient.entry),
  );

  const items = datedIngredients.map(({ ingredient, lastNight, isAtRisk }) => {
    const { entry, food } = ingredient;
    const weight = isAtRisk
      ? getAtRiskWeight(entry, medianValue)
      : AFTER_PLAN_WEIGHT / 2 ** ((lastNight - nightCount) / DAYS_PER_WEEK);
    const portionsLeft = listPortionsLeft(entry, request);
    const useLimit = portionsLeft.includes(0) ? portionsLeft.indexOf(0) : Infinity;
    const lastUsePortions = portionsLeft[useLimit - 1] ?? Infinity;
    const scoreByUseCount = listScores(portionsLeft, weight);
    const maxUseCount = Math.min(portionsLeft.length - 1, lastNight + 1);
    return {
      ingredient,
      lastNight,
      isAtRisk,
      useLimit,
      isLastUseShort: lastUsePortions < getMinMainPortions(food, servings),
      scoreByUseCount,
      scorePerUse: (scoreByUseCount[maxUseCount] ?? 0) / maxUseCount,
      proteinGroup: getProteinGroup(food),
      starchGroup: getStarchGroup(food),
      isVegetable: isVegetable(food),
    };
  });

  // Ties go by id, so that the order of the pantry does not affect the plan.
  return items
    .sort(
      (first, second) =>
        second.scorePerUse - first.scorePerUse ||
        (first.ingredient.entry.id < second.ingredient.entry.id ? -1 : 1),
    )
    .map((item, index) => ({ index, ...item }));
}
