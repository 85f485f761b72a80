import { FOOD_GROUPS } from "./data";
import { isFreezerRefusal } from "./data/freezerRefusals";
import type { FoodGroup, FoodRow } from "./data/types";
import type { Food } from "./types";
import { foldText } from "./words";

function parseVarieties(names: string): string[][] {
  if (!names.includes(";")) return [];
  const varietyList = names.slice(names.indexOf(":") + 1).trim();
  return varietyList.split("; ").map((synonyms) => synonyms.split(", "));
}

function createFood([names, rowTraits]: FoodRow, defaults: FoodGroup["defaults"]): Food {
  const [name = "", ...aliases] = names.split(/[,;:] /);
  const { days: sourcedDays, ...traits } = { ...defaults, ...rowTraits };
  const days = { ...sourcedDays, ...sourcedDays?.own };
  // There is no freezer location, so frozen food in the fridge is in its freezer compartment.
  const fridge = traits.form === "frozen" ? days.frozen : (days.fridge ?? days.room);
  return {
    id: foldText(name).replace(/ /g, "-"),
    name,
    aliases,
    varieties: parseVarieties(names),
    form: "fresh",
    diet: "vegan",
    allergens: [],
    familyIds: [],
    ingredientIds: [],
    isGeneric: false,
    hasUnknownIngredients: false,
    shelfDays: days.room ? { fridge, pantry: days.room, counter: days.room } : { fridge },
    openedDays: days.opened,
    frozenDays: isFreezerRefusal(traits.freezing) ? undefined : days.frozen,
    usdaId: days.usdaId,
    ...traits,
  };
}

export const FOODS: readonly Food[] = FOOD_GROUPS.flatMap(({ defaults, rows }) =>
  rows.map((row) => createFood(row, defaults)),
);

const foodsById = new Map(FOODS.map((food) => [food.id, food]));

export function getFood(id: string): Food | undefined {
  return foodsById.get(id);
}

export function getFoods(ids: readonly string[]): Food[] {
  return ids.flatMap((id) => getFood(id) ?? []);
}

/** Returns `food` followed by every food that it is a kind of, nearest first. */
export function listLineage(food: Food): Food[] {
  const lineage = new Set([food]);
  // A Set's iterator also visits the members that are added during iteration.
  for (const member of lineage) getFoods(member.familyIds).forEach((family) => lineage.add(family));
  return [...lineage];
}

/** Returns true when `food` is the food `familyId` or a kind of it, as cheddar is of "cheese". */
export function isKindOf(food: Food, familyId: string): boolean {
  return (
    food.id === familyId || getFoods(food.familyIds).some((family) => isKindOf(family, familyId))
  );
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
