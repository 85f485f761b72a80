/** Resolves names that hold two foods and that the catalogue does not list: "Tuna baguette". */
import { getFood, isKindOf, listLineage } from "./catalogue";
import type { DishRole, Food } from "./types";

type FoodTest = (food: Food) => boolean;

interface CompoundRule {
  isModifier: FoodTest;
  isHead: FoodTest;
  resultId: string;
}

function matchFamilies(...familyIds: string[]): FoodTest {
  return (food) => familyIds.some((familyId) => isKindOf(food, familyId));
}

function matchRoles(...roles: DishRole[]): FoodTest {
  return (food) => roles.includes(food.role);
}

const isMeatOrFish: FoodTest = (food) =>
  food.category === "meat" || food.category === "fish" || food.role === "cooked-meat";

const isSavoryFilling: FoodTest = (food) =>
  isMeatOrFish(food) ||
  food.id === "vegetables" ||
  matchFamilies("sauce", "cheese", "mushrooms", "tomatoes", "peanuts", "leftovers")(food);

export const isSweetFlavor = matchFamilies(
  "fruit",
  "vanilla-extract",
  "honey",
  "chocolate",
  "chocolate-syrup",
  "candy",
  "coffee",
);

const COMPOUND_RULES: CompoundRule[] = [
  { isModifier: isSweetFlavor, isHead: matchFamilies("yogurt"), resultId: "flavored-yogurt" },
  { isModifier: isSweetFlavor, isHead: matchFamilies("milk"), resultId: "chocolate-milk" },
  { isModifier: isSweetFlavor, isHead: matchFamilies("squash"), resultId: "cordial" },
  { isModifier: matchRoles("nut", "grain"), isHead: matchFamilies("milk"), resultId: "plant-milk" },
  { isModifier: matchRoles("nut"), isHead: matchFamilies("butter"), resultId: "nut-butter" },
  {
    isModifier: matchFamilies("chocolate", "candy", "marshmallows"),
    isHead: matchFamilies("fruit", "dried-fruit", "nuts", "eggs", "mint"),
    resultId: "candy",
  },
  {
    isModifier: matchRoles("plant-protein"),
    isHead: matchFamilies("raw-meat", "deli-meat", "bacon", "breaded-chicken"),
    resultId: "quorn",
  },
  {
    isModifier: (food) => !matchFamilies("leafy-greens", "herbs")(food),
    isHead: (food) => food.id === "salad-greens",
    resultId: "prepared-salad",
  },
  {
    isModifier: isMeatOrFish,
    isHead: matchRoles("bread", "roll", "flatbread"),
    resultId: "sandwich",
  },
  {
    isModifier: isSavoryFilling,
    isHead: (food) => food.id === "chili-peppers",
    resultId: "chili-con-carne",
  },
  { isModifier: isSavoryFilling, isHead: matchRoles("pasta"), resultId: "pasta-dish" },
  { isModifier: isSavoryFilling, isHead: matchRoles("rice"), resultId: "rice-dish" },
  { isModifier: isSavoryFilling, isHead: (food) => food.id === "noodles", resultId: "noodle-dish" },
];

/** Returns the food named by `modifier` followed by `head`, which is `head` unless a rule applies. */
export function resolveCompound(modifier: Food, head: Food): Food {
  // "Cheddar cheese", "Penne pasta"
  if (isKindOf(modifier, head.id)) return modifier;
  const rule = COMPOUND_RULES.find(
    ({ isModifier, isHead }) => isHead(head) && isModifier(modifier),
  );
  return (rule && getFood(rule.resultId)) ?? head;
}

/** Returns the cooked dish that `foods` make when one is a starch: "Chicken with rice". */
export function findStarchDish(foods: readonly Food[]): Food | undefined {
  const starch = foods.find(matchRoles("rice", "pasta", "noodle"));
  return starch && getFood(`${starch.role}-dish`);
}

/** Returns the nearest food that both arguments are a kind of: fruit, for apples and pears. */
export function findCommonFamily(first: Food, second: Food): Food | undefined {
  return listLineage(first).find((family) => isKindOf(second, family.id));
}
