/** Recognises catalogue foods that a recipe makes from its own ingredients, such as guacamole. */
import { findFoodMentions, isKindOf, type Food } from "@/domain/foods";
import type { Ingredient } from "../cookbook";

const SOURCE_IDS_BY_RESULT_ID = new Map([
  ["applesauce", ["apples"]],
  ["baba-ganoush", ["eggplant"]],
  ["bread-rolls", ["tortillas"]],
  ["breadcrumbs", ["bread"]],
  ["frozen-fries", ["potatoes", "sweet-potatoes"]],
  ["guacamole", ["avocados"]],
  ["hummus", ["chickpeas"]],
  ["jam", ["fruit"]],
  ["noodles", ["pasta", "zucchini"]],
  ["pancake-batter", ["eggs"]],
  ["pesto", ["basil"]],
  ["potato-chips", ["potatoes", "sweet-potatoes", "kale"]],
  ["salsa", ["tomatoes", "mangoes"]],
  ["tomato-sauce", ["tomatoes", "canned-tomatoes"]],
  ["tortilla-chips", ["tortillas", "corn-tortillas"]],
  ["tzatziki", ["cucumber"]],
]);

/** Captures what a step takes as a ready-made ingredient: "serve with salsa", "2 tbsp pesto". */
const READY_MADE_INGREDIENT =
  /\b(?:with|add|in|over|and|some|of|tbsp|tsp|ml|g|\d+(?:ml|g)?|bought|jarred) (?!the\b)(?=(\w+(?: \w+)?))/gi;

/** Returns true when `ingredients` can make `food` and no step takes it ready-made. */
export function isHomemade(
  food: Food,
  ingredients: readonly Ingredient[],
  steps: readonly string[],
): boolean {
  const sourceIds = SOURCE_IDS_BY_RESULT_ID.get(food.id) ?? [];
  const hasSource = ingredients.some((ingredient) =>
    sourceIds.some((id) => isKindOf(ingredient.food, id)),
  );
  if (!hasSource) return false;
  return ![...steps.join(". ").matchAll(READY_MADE_INGREDIENT)].some(([, name = ""]) =>
    findFoodMentions(name).includes(food),
  );
}
