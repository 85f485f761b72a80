import { getFood, type Food } from "@/domain/foods";
import type { Category } from "@/domain/model";

/**
 * Category, name in recipe text, and the catalogue food that supplies the other fields. Dairy and
 * "other" are absent, because no one method is safe for every food in them.
 */
const UNLISTED_FOOD_ROWS: [Category, string, string][] = [
  ["produce", "Fruit or veg", "vegetables"],
  ["meat", "Meat", "raw-meat"],
  ["fish", "Fish", "fish"],
  ["bakery", "Baked goods", "pastries"],
  ["cooked", "Leftovers", "leftovers"],
];

/** Generic foods, with ids `unlisted-<category>`, for items that the catalogue does not list. */
export const UNLISTED_FOODS: readonly Food[] = UNLISTED_FOOD_ROWS.flatMap(
  ([category, name, baseId]) => {
    const baseFood = getFood(baseId);
    if (!baseFood) return [];
    const id = `unlisted-${category}`;
    return { ...baseFood, id, name, category, aliases: [], role: "none", isGeneric: true };
  },
);
