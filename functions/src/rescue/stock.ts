import { getPortions, getPortionsLeftAfterDish } from "@/domain/foods";
import { getDaysLeft, isPastDate, sortByExpiry } from "@/domain/freshness";
import type { Preparation } from "@/domain/model";
import type { GenerateRescueRequest } from "@/domain/wire";
import { resolvePantry, type Ingredient } from "../cookbook";

/** An in-date ingredient, with what one dish would do to it. */
export interface StockItem {
  ingredient: Ingredient;
  daysLeft: number;
  portions: number;
  isRequested: boolean;
  isUsedUp: boolean;
}

/**
 * Returns one in-date item for each food: requested items first, then by expiry date. Returns null
 * when a requested item is missing, past its date or of no use in a dish.
 */
export function createStock(request: GenerateRescueRequest, servings: number): StockItem[] | null {
  const { pantry, today } = request;
  const requestedIds = new Set(request.itemIds);
  const ingredients = resolvePantry(
    sortByExpiry(pantry.filter((entry) => !isPastDate(entry, today))),
  );
  const requested = ingredients.filter(({ entry }) => requestedIds.has(entry.id));
  if (requested.length === 0 || requested.length < requestedIds.size) return null;

  const itemsByFoodId = new Map<string, StockItem>();
  for (const ingredient of [...requested, ...ingredients]) {
    const { entry, food } = ingredient;
    if (itemsByFoodId.has(food.id)) continue;
    const isRequested = requestedIds.has(entry.id);
    itemsByFoodId.set(food.id, {
      ingredient,
      daysLeft: getDaysLeft(entry, today),
      portions: getPortions(entry),
      isRequested,
      isUsedUp: isRequested || getPortionsLeftAfterDish(entry, servings) === 0,
    });
  }
  return [...itemsByFoodId.values()];
}

/** Splits a dish's items into used up and kept. `requestedIds` may hold several packs of one food. */
export function splitItemIds(
  items: readonly StockItem[],
  requestedIds: readonly string[],
): Pick<Preparation, "itemIds" | "keptIds"> {
  const getId = ({ ingredient }: StockItem) => ingredient.entry.id;
  const usedUpIds = items.filter((item) => item.isUsedUp).map(getId);
  return {
    itemIds: [...new Set([...requestedIds, ...usedUpIds])],
    keptIds: items.filter((item) => !item.isUsedUp).map(getId),
  };
}
