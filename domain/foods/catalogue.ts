/** Access to the foods. Home looks up a few at launch, so each is created on first use. */
import { createFood } from "./createFood";
import { FOOD_GROUPS } from "./data";
import { createLazy, createLazyMap } from "./lazy";
import type { Food } from "./types";
import { foldText } from "./words";

const getEntries = createLazy(() =>
  FOOD_GROUPS.flatMap(({ defaults, rows }) =>
    rows.map((row) => ({
      /** The row's folded names, each preceded by a comma. */
      names: `,${foldText(row[0]).replace(/[,;:] /g, ",")}`,
      getFood: createLazy(() => createFood(row, defaults)),
    })),
  ),
);

export const listFoods = createLazy<readonly Food[]>(() =>
  getEntries().map((entry) => entry.getFood()),
);

/** Returns the foods with a name or alias whose folded text starts with `prefix`. */
export function listFoodsByPrefix(prefix: string): Food[] {
  const searchText = `,${prefix}`;
  return getEntries()
    .filter((entry) => entry.names.includes(searchText))
    .map((entry) => entry.getFood());
}

/** Returns every name and alias, folded and comma-separated. */
export const getCatalogueText = createLazy(() =>
  getEntries()
    .map((entry) => entry.names)
    .join(""),
);

export const getFood = createLazyMap((id: string): Food | undefined => {
  const [firstWord = ""] = id.split("-");
  return listFoodsByPrefix(firstWord).find((food) => food.id === id);
});

export function getFoods(ids: readonly string[]): Food[] {
  return ids.flatMap((id) => getFood(id) ?? []);
}

/** Returns `food` followed by every food that it is a kind of, nearest first. */
export const listLineage = createLazyMap((food: Food): readonly Food[] => {
  const lineage = new Set([food]);
  // A Set's iterator also visits the members that are added during iteration.
  for (const member of lineage) getFoods(member.familyIds).forEach((family) => lineage.add(family));
  return [...lineage];
});

/** Returns true when `food` is the food `familyId` or a kind of it, as cheddar is of "cheese". */
export function isKindOf(food: Food, familyId: string): boolean {
  return listLineage(food).some((member) => member.id === familyId);
}

/** Returns true when one food is the other or a kind of it. */
export function areRelated(first: Food, second: Food): boolean {
  return isKindOf(first, second.id) || isKindOf(second, first.id);
}

export function isMeatOrFish(food: Food): boolean {
  return food.category === "meat" || food.category === "fish" || food.role === "cooked-meat";
}

export function isFreshProduce(food: Food): boolean {
  return food.category === "produce" && food.form === "fresh";
}
