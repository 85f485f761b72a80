/** Applies the user's diet, allergens and avoided foods. A doubtful item is not allowed. */
import type { Allergen, Diet, Preferences } from "../model";
import { areRelated, getFoods, isFreshProduce, isKindOf } from "./catalogue";
import { findItemFood } from "./findFood";
import { parseName, type ParsedName } from "./parseName";
import type { DietClass, Food, NamedItem } from "./types";

type Restrictions = Pick<Preferences, "diet" | "avoidedAllergens" | "avoidedFoods">;

/** What an item may contain, judged by its whole name. */
interface Composition {
  food: Food;
  /** Every food in the name, and the foods that those are made from. */
  ingredients: Food[];
  allergens: Allergen[];
  /** Index in `DIET_ORDER` of the strictest diet that allows the item. */
  dietLevel: number;
  words: readonly string[];
}

const DIET_ORDER: readonly DietClass[] = ["vegan", "vegetarian", "pescatarian", "omnivore"];

/** Claims in a name that overrule the catalogue's tags. Patterns match normalised words. */
const LABELS: { pattern: RegExp; diet?: Diet; freeFrom: Allergen[] }[] = [
  {
    pattern: /\b(vegan|plant based)\b/,
    diet: "vegan",
    freeFrom: ["milk", "egg", "fish", "shellfish"],
  },
  {
    pattern: /\b(vegetarian|meatless)\b/,
    diet: "vegetarian",
    freeFrom: ["fish", "shellfish"],
  },
  { pattern: /\bgluten free\b/, freeFrom: ["gluten"] },
];

/** Avoided foods that also stand for allergens, by normalised name. */
const ALLERGENS_BY_TERM = new Map<string, Allergen[]>([
  ["dairy", ["milk"]],
  ["lactose", ["milk"]],
  ["milk", ["milk"]],
  ["egg", ["egg"]],
  ["fish", ["fish"]],
  ["shellfish", ["shellfish"]],
  ["seafood", ["fish", "shellfish"]],
  ["nut", ["tree-nut", "peanut"]],
  ["tree nut", ["tree-nut"]],
  ["peanut", ["peanut"]],
  ["gluten", ["gluten"]],
  ["wheat", ["gluten"]],
  ["soy", ["soy"]],
  ["sesame", ["sesame"]],
  ["mustard", ["mustard"]],
  ["celery", ["celery"]],
]);

/** Avoided foods that mean other or more foods than `findFood` gives, by normalised name. */
const FOOD_IDS_BY_TERM = new Map([
  ["red meat", ["beef", "pork", "lamb", "venison", "goat-meat"]],
  ["tuna", ["tuna-steaks"]],
  ["alcohol", ["beer", "wine", "hard-cider", "spirits", "liqueur", "mirin"]],
  ["spicy", ["chili-peppers"]],
  ["spicy food", ["chili-peppers"]],
]);

const LIST_SEPARATORS = /[,;]| and /;

function getDietLevel(diet: DietClass | null | undefined): number {
  return DIET_ORDER.indexOf(diet ?? "omnivore");
}

export function hasRestrictions({ diet, avoidedAllergens, avoidedFoods }: Restrictions): boolean {
  return diet !== null || avoidedAllergens.length > 0 || avoidedFoods.length > 0;
}

/** Returns `foods` and, recursively, the foods that they are made from. */
function addIngredients(foods: readonly Food[]): Food[] {
  const expanded = new Set(foods);
  for (const food of expanded) getFoods(food.ingredientIds).forEach((other) => expanded.add(other));
  return [...expanded];
}

/** Lists the foods in a name, except those that it rules out: "egg-free", "vegan sausages". */
function listNamedFoods(food: Food, { head, phrases, words }: ParsedName): Food[] {
  const isSubstitute =
    head && food.form === "fresh" && getDietLevel(food.diet) < getDietLevel(head.food.diet);
  const presentPhrases = phrases.filter(
    (phrase) =>
      words[phrase.end] !== "free" && !(isSubstitute && areRelated(phrase.food, head.food)),
  );
  // A family's tags cover its worst member, so they must not taint "Sriracha sauce".
  const otherFoods = presentPhrases
    .map((phrase) => phrase.food)
    .filter((other) => !isKindOf(food, other.id));
  return [food, ...otherFoods];
}

function getComposition(food: Food, name: ParsedName): Composition {
  const namedFoods = listNamedFoods(food, name);
  const text = name.words.join(" ");
  // In a list of foods a claim may cover only one of them: "Ham with vegan mayo".
  const labels = /\b(with|and)\b/.test(text)
    ? []
    : LABELS.filter(({ pattern }) => pattern.test(text));
  return {
    food,
    ingredients: addIngredients(namedFoods),
    allergens: namedFoods
      .flatMap((namedFood) => namedFood.allergens)
      .filter((allergen) => !labels.some((label) => label.freeFrom.includes(allergen))),
    dietLevel: Math.min(
      Math.max(...namedFoods.map((namedFood) => getDietLevel(namedFood.diet))),
      ...labels.map((label) => getDietLevel(label.diet)),
    ),
    words: name.words.filter((_, index) => name.words[index + 1] !== "free"),
  };
}

function containsAvoidedFood(composition: Composition, avoidedName: string): boolean {
  const { food, ingredients, allergens, words } = composition;
  const avoided = parseName(avoidedName);
  const term = avoided.words.join(" ");
  const avoidedFoods = getFoods(
    FOOD_IDS_BY_TERM.get(term) ?? (avoided.food ? [avoided.food.id] : []),
  );
  const hasAvoidedFood = avoidedFoods.some(
    (avoidedFood) =>
      ingredients.some((ingredient) => isKindOf(ingredient, avoidedFood.id)) ||
      // "Mince" may be pork.
      (food.isGeneric && isKindOf(avoidedFood, food.id)),
  );
  if (hasAvoidedFood) return true;

  const avoidedAllergens = ALLERGENS_BY_TERM.get(term);
  if (avoidedAllergens) return allergens.some((allergen) => avoidedAllergens.includes(allergen));
  // Fresh produce is a single food, whatever its name says: "Cherry tomatoes".
  if (avoided.food && isFreshProduce(food)) return false;
  return term !== "" && avoided.words.every((word) => words.includes(word));
}

/** While any restriction is set, a food that the catalogue does not know is not allowed. */
export function isAllowedByPreferences(item: NamedItem, preferences: Restrictions): boolean {
  if (!hasRestrictions(preferences)) return true;
  const { diet, avoidedAllergens, avoidedFoods } = preferences;
  const food = findItemFood(item);
  if (!food) return false;
  if (food.hasUnknownIngredients && avoidedAllergens.length + avoidedFoods.length > 0) return false;

  const composition = getComposition(food, parseName(item.name));
  return (
    composition.dietLevel <= getDietLevel(diet) &&
    !composition.allergens.some((allergen) => avoidedAllergens.includes(allergen)) &&
    !avoidedFoods
      .flatMap((entry) => entry.split(LIST_SEPARATORS))
      .some((avoidedName) => containsAvoidedFood(composition, avoidedName))
  );
}
