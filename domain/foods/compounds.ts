/** Resolves names that hold two foods and that the catalogue does not list: "Tuna baguette". */
import { getFood, getFoods, isKindOf, isMeatOrFish, listLineage } from "./catalogue";
import type { DishRole, Food } from "./types";

type FoodTest = (food: Food) => boolean;

interface CompoundPattern {
  isModifier: FoodTest;
  isHead: FoodTest;
}

interface CompoundRule extends CompoundPattern {
  resultId: string;
}

function matchIds(...ids: string[]): FoodTest {
  return (food) => ids.includes(food.id);
}

function matchFamilies(...familyIds: string[]): FoodTest {
  return (food) => familyIds.some((familyId) => isKindOf(food, familyId));
}

function matchRoles(...roles: DishRole[]): FoodTest {
  return (food) => roles.includes(food.role);
}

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

const isPlantMilk = matchFamilies("plant-milk");

/** The bare word "soy" is an alias of soy sauce. */
const isPlantBase: FoodTest = (food) =>
  matchRoles("nut", "grain", "rice")(food) || matchFamilies("oats", "soy-sauce")(food);

/** Compounds whose head only names the modifier's class: "Aioli dip", "Salami sausage". */
const CLASSIFIER_PATTERNS: CompoundPattern[] = [
  {
    isModifier: matchRoles(
      "butter",
      "condiment",
      "cooking-sauce",
      "dip",
      "dressing",
      "soft-cheese",
      "sweet-spread",
    ),
    isHead: matchIds("sauce", "dip", "spread"),
  },
  { isModifier: matchFamilies("cheese"), isHead: matchIds("sliced-cheese", "shredded-cheese") },
  { isModifier: matchIds("salami", "pepperoni", "bologna"), isHead: matchIds("sausages") },
];

const DISH_IDS_BY_ROLE: Partial<Record<DishRole, string>> = {
  rice: "rice-dish",
  pasta: "pasta-dish",
  noodle: "noodle-dish",
  grain: "cooked-grains",
};

const COMPOUND_RULES: CompoundRule[] = [
  { isModifier: isPlantMilk, isHead: matchFamilies("milk"), resultId: "plant-milk" },
  { isModifier: isPlantMilk, isHead: matchFamilies("yogurt"), resultId: "plant-yogurt" },
  { isModifier: isPlantMilk, isHead: matchRoles("cream"), resultId: "plant-cream" },
  { isModifier: isSweetFlavor, isHead: matchFamilies("yogurt"), resultId: "flavored-yogurt" },
  { isModifier: isSweetFlavor, isHead: matchFamilies("milk"), resultId: "chocolate-milk" },
  { isModifier: isSweetFlavor, isHead: matchFamilies("squash"), resultId: "cordial" },
  { isModifier: isMeatOrFish, isHead: matchIds("juice"), resultId: "stock" },
  { isModifier: isPlantBase, isHead: matchFamilies("milk"), resultId: "plant-milk" },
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
    isHead: matchIds("salad-greens"),
    resultId: "prepared-salad",
  },
  {
    isModifier: isMeatOrFish,
    isHead: matchRoles("bread", "roll", "flatbread"),
    resultId: "sandwich",
  },
  {
    isModifier: isSavoryFilling,
    isHead: matchIds("chili-peppers"),
    resultId: "chili-con-carne",
  },
  { isModifier: isSavoryFilling, isHead: matchRoles("pasta"), resultId: "pasta-dish" },
  { isModifier: isSavoryFilling, isHead: matchRoles("rice"), resultId: "rice-dish" },
  { isModifier: isSavoryFilling, isHead: matchIds("noodles"), resultId: "noodle-dish" },
];

/** Returns the food named by `modifier` followed by `head`, which is `head` unless a rule applies. */
export function resolveCompound(modifier: Food, head: Food): Food {
  // "Cheddar cheese", "Penne pasta"
  if (isKindOf(modifier, head.id)) return modifier;
  const isMatch = ({ isModifier, isHead }: CompoundPattern) => isHead(head) && isModifier(modifier);
  if (CLASSIFIER_PATTERNS.some(isMatch)) return modifier;
  const rule = COMPOUND_RULES.find(isMatch);
  return (rule && getFood(rule.resultId)) ?? head;
}

/** Returns the cooked dish that `foods` make when one is a starch: "Chicken with rice". */
export function findStarchDish(foods: readonly Food[]): Food | undefined {
  const ingredients = foods.flatMap((food) =>
    food.role === "cooked-starch" ? getFoods(food.ingredientIds) : food,
  );
  const dishId = ingredients.map((food) => DISH_IDS_BY_ROLE[food.role]).find(Boolean);
  return dishId ? getFood(dishId) : undefined;
}

/** Returns the nearest food that both arguments are a kind of: fruit, for apples and pears. */
export function findCommonFamily(first: Food, second: Food): Food | undefined {
  return listLineage(first).find((family) => isKindOf(second, family.id));
}
