/** Purchases that would turn an open night into a dinner. */
import type { Food } from "@/domain/foods";
import type { PurchaseSuggestion } from "@/domain/model";
import { getSlotPurchase, renderSuggestionTitle, type Dish } from "../cookbook";
import { toAssignment } from "./days";
import { fillSlot, type FillContext } from "./fills";
import { getProteinGroup, getStarchGroup, isVegetable } from "./foodGroups";
import { createMeal, type Schedule } from "./schedule";
import { estimateMealScore } from "./score";
import type { Fill, Meal, MealOption } from "./types";

const MAX_PURCHASES = 2;
const SUGGESTIONS_PER_NIGHT = 4;
const PLANT_ONLY_PER_NIGHT = 2;

const PURCHASE_PENALTY = 0.15;
/** For each of a protein, a starch and a vegetable, so that a bare steak ranks below a meal. */
const FOOD_GROUP_BONUS = 0.25;
const REPEATED_DISH_PENALTY = 1;
const REPEATED_FOOD_PENALTY = 0.25;

interface Proposal {
  dish: Dish;
  /** The part of the dinner that the pantry supplies. */
  meal: Meal;
  purchases: Food[];
  score: number;
}

/** Foods with no role, such as liver, are niche ones; cooked foods are leftovers. */
function isOrdinaryPurchase(food: Food): boolean {
  return !food.isGeneric && food.role !== "none" && food.category !== "cooked";
}

function countFoodGroups(foods: readonly Food[]): number {
  return [getProteinGroup, getStarchGroup, isVegetable].filter((test) => foods.some(test)).length;
}

function createProposal(option: MealOption, schedule: Schedule, night: number): Proposal | null {
  const { dish } = option;
  if (dish?.meal !== "dinner" || schedule.hasOption(option)) return null;
  const context: FillContext = { schedule, night, shouldSkip: (item) => schedule.isUsedUp(item) };
  const fills: Fill[] = [];
  const purchases: Food[] = [];
  for (const candidates of option.slots) {
    if (!fillSlot(candidates, fills, context)) purchases.push(getSlotPurchase(candidates.slot));
  }
  if (purchases.length === 0 || purchases.length > MAX_PURCHASES) return null;
  if (!purchases.every(isOrdinaryPurchase)) return null;

  const meal = createMeal(option, fills);
  const foods = [...purchases, ...fills.map(({ item }) => item.ingredient.food)];
  const score =
    estimateMealScore(schedule, meal, night) +
    FOOD_GROUP_BONUS * countFoodGroups(foods) -
    PURCHASE_PENALTY * purchases.length;
  return { dish, meal, purchases, score };
}

function isPlantOnly({ purchases }: Proposal): boolean {
  return purchases.every((food) => food.diet === "vegan");
}

function getRepetitionPenalty(proposal: Proposal, earlierProposals: readonly Proposal[]): number {
  let penalty = 0;
  for (const { dish, purchases } of earlierProposals) {
    if (dish === proposal.dish) penalty += REPEATED_DISH_PENALTY;
    const repeatedFoods = purchases.filter((food) => proposal.purchases.includes(food));
    penalty += REPEATED_FOOD_PENALTY * repeatedFoods.length;
  }
  return penalty;
}

/** Returns the best of `proposals`, best first, keeping the last positions for plant-only ones. */
function selectProposals(
  proposals: readonly Proposal[],
  earlierProposals: readonly Proposal[],
): Proposal[] {
  const selected: Proposal[] = [];
  for (let freeCount = SUGGESTIONS_PER_NIGHT; freeCount > 0; freeCount--) {
    const needsPlantOnly = PLANT_ONLY_PER_NIGHT - selected.filter(isPlantOnly).length >= freeCount;
    const shown = [...earlierProposals, ...selected];
    const [best] = proposals
      .filter((proposal) => !selected.includes(proposal))
      .filter((proposal) => !needsPlantOnly || isPlantOnly(proposal))
      .map((proposal) => ({
        proposal,
        score: proposal.score - getRepetitionPenalty(proposal, shown),
      }))
      .sort((first, second) => second.score - first.score);
    if (best) selected.push(best.proposal);
  }
  return selected;
}

/** Returns the suggestions for each of `openNights`, which are in ascending order. */
export function suggestPurchases(
  plannedSchedule: Schedule,
  openNights: readonly number[],
  options: readonly MealOption[],
): Map<number, PurchaseSuggestion[]> {
  const schedule = plannedSchedule.clone();
  const earlierProposals: Proposal[] = [];
  const suggestionsByNight = new Map<number, PurchaseSuggestion[]>();
  for (const night of openNights) {
    const proposals = selectProposals(
      options.flatMap((option) => createProposal(option, schedule, night) ?? []),
      earlierProposals,
    );
    suggestionsByNight.set(
      night,
      proposals.map(({ dish, meal, purchases }) => ({
        dishTitle: renderSuggestionTitle(dish, toAssignment(meal, schedule, night)),
        foodNames: purchases.map((food) => food.name),
      })),
    );
    earlierProposals.push(...proposals);
    // Later nights assume that the first suggestion was cooked, so they cannot count on its food.
    schedule.setMeal(night, proposals[0]?.meal);
  }
  return suggestionsByNight;
}
