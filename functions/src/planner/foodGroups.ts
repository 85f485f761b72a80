/** Classifications of foods that only the planner needs. */
import { isKindOf, type DishRole, type Food } from "@/domain/foods";

const STARCH_ROLES: ReadonlySet<DishRole> = new Set([
  "potato",
  "bread",
  "roll",
  "flatbread",
  "pastry",
  "pasta",
  "filled-pasta",
  "noodle",
  "rice",
  "grain",
  "cooked-starch",
]);

const MEATLESS_PROTEIN_ROLES: ReadonlySet<DishRole> = new Set([
  "egg",
  "plant-protein",
  "tinned-pulse",
  "dried-pulse",
  "grilling-cheese",
]);

const MEAT_FAMILY_IDS = ["chicken", "turkey", "beef", "pork", "lamb"];

/** Least share of a full portion per person with which a food can be a main component. */
const MIN_PORTION_SHARE = { staple: 0.8, meatOrFish: 0.7, other: 0.5 };

export function getStarchGroup(food: Food): string | null {
  return STARCH_ROLES.has(food.role) ? food.role : null;
}

export function isVegetable(food: Food): boolean {
  return food.role === "tomato-base" || (food.category === "produce" && food.role !== "potato");
}

export function getProteinGroup(food: Food): string | null {
  if (food.category === "fish" || food.role === "tinned-fish") return "fish";
  if (MEATLESS_PROTEIN_ROLES.has(food.role)) return food.role;
  const familyId = MEAT_FAMILY_IDS.find(
    (id) => isKindOf(food, id) || food.ingredientIds.includes(id),
  );
  return familyId ?? (food.category === "meat" ? "meat" : null);
}

/** Returns the fewest portions of `food` that make a main component for `servings` people. */
export function getMinMainPortions(food: Food, servings: number): number {
  if (STARCH_ROLES.has(food.role) || food.role === "egg" || food.role === "prepared-meal") {
    return Math.round(servings * MIN_PORTION_SHARE.staple);
  }
  if (food.category === "meat" || food.category === "fish") {
    return Math.round(servings * MIN_PORTION_SHARE.meatOrFish);
  }
  return Math.round(servings * MIN_PORTION_SHARE.other);
}
