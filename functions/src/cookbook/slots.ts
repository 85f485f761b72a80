import { getFood, listFoods, type Food } from "@/domain/foods";
import type { Slot } from "./types";
import { UNLISTED_FOODS } from "./unlistedFoods";

/**
 * Whitespace-separated terms: a food id adds that food, `@role` adds every food of the role, and
 * `-id` removes a food. An array is the union of its selectors.
 */
export type FoodSelector = string | readonly FoodSelector[];

/** Returns the catalogue or unlisted food with `id`, and throws when there is none. */
export function getCookbookFood(id: string): Food {
  const food = getFood(id) ?? UNLISTED_FOODS.find((unlistedFood) => unlistedFood.id === id);
  if (!food) throw new Error(`Unknown food id "${id}"`);
  return food;
}

function listTermFoodIds(term: string): string[] {
  if (!term.startsWith("@")) return [term];
  const role = term.slice(1);
  const foods = listFoods().filter((food) => food.role === role);
  if (foods.length === 0) throw new Error(`No food has the role "${role}"`);
  return foods.map((food) => food.id);
}

/** Returns the ids that `selector` matches, in its order. */
export function selectFoodIds(selector: FoodSelector): string[] {
  if (typeof selector !== "string") return selector.flatMap(selectFoodIds);
  const terms = selector.trim().split(/\s+/);
  return terms
    .filter((term) => !term.startsWith("-"))
    .flatMap(listTermFoodIds)
    .filter((id) => !terms.includes(`-${id}`));
}

export function acceptsFood(slot: Slot, food: Food): boolean {
  return slot.foodIds.has(food.id);
}

/** Returns the food to suggest buying for an empty `slot`: its first that is not generic. */
export function getSlotPurchase(slot: Slot): Food {
  const foods = [...slot.foodIds].map(getCookbookFood);
  const purchase = foods.find((food) => !food.isGeneric) ?? foods[0];
  if (!purchase) throw new Error(`Slot "${slot.key}" accepts no food`);
  return purchase;
}
