/** Applies the user's diet, allergens and avoided foods. A doubtful item is not allowed. */
import type { Allergen, Diet, Preferences } from "../model";
import { getFoods } from "./catalogue";
import { findItemFood } from "./findFood";
import { parseName, type ParsedName } from "./parseName";
import type { DietClass, Food, NamedItem } from "./types";

type Restrictions = Pick<Preferences, "diet" | "avoidedAllergens" | "avoidedFoods">;

/** What an item may contain, judged by its whole name. */
interface Composition {
  /** Every food in the name, with its families and usual ingredients. */
  foods: Food[];
  allergens: Allergen[];
  /** Index in `DIET_ORDER` of the strictest diet that allows the item. */
  dietLevel: number;
  words: readonly string[];
}

const DIET_ORDER: readonly DietClass[] = ["vegan", "vegetarian", "pescatarian", "omnivore"];

/** Claims in a name that overrule the catalogue's tags. Patterns match normalised words. */
const LABELS: { pattern: RegExp; diet?: Diet; freeFrom: Allergen[] }[] = [
  {
    pattern: /(?<!non )\b(vegan|plant based)\b/,
    diet: "vegan",
    freeFrom: ["milk", "egg", "fish", "shellfish"],
  },
  {
    pattern: /(?<!non )\b(vegetarian|meatless)\b/,
    diet: "vegetarian",
    freeFrom: ["fish", "shellfish"],
  },
  { pattern: /\bnondairy\b/, freeFrom: ["milk"] },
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

export function hasRestrictions({ diet, avoidedAllergens, avoidedFoods }: Restrictions): boolean {
  return diet !== null || avoidedAllergens.length > 0 || avoidedFoods.length > 0;
}

function expandFoods(foods: readonly Food[]): Food[] {
  const expanded = new Set(foods);
  for (const food of expanded) {
    getFoods([...food.familyIds, ...food.ingredientIds]).forEach((other) => expanded.add(other));
  }
  return [...expanded];
}

function getComposition(food: Food, { head, phrases, words }: ParsedName): Composition {
  const otherPhrases = phrases.filter((phrase) => phrase !== head && words[phrase.end] !== "free");
  const namedFoods = [food, ...otherPhrases.map((phrase) => phrase.food)];
  const labels = LABELS.filter((label) => label.pattern.test(words.join(" ")));
  return {
    foods: expandFoods(namedFoods),
    allergens: namedFoods
      .flatMap((namedFood) => namedFood.allergens)
      .filter((allergen) => !labels.some((label) => label.freeFrom.includes(allergen))),
    dietLevel: Math.min(
      Math.max(...namedFoods.map((namedFood) => DIET_ORDER.indexOf(namedFood.diet))),
      ...labels.map((label) => DIET_ORDER.indexOf(label.diet ?? "omnivore")),
    ),
    words,
  };
}

function containsAvoidedFood(composition: Composition, avoidedName: string): boolean {
  const avoided = parseName(avoidedName);
  const term = avoided.words.join(" ");
  const avoidedIds = FOOD_IDS_BY_TERM.get(term) ?? [avoided.food?.id];
  const avoidedAllergens = ALLERGENS_BY_TERM.get(term) ?? [];
  const isNamed = (word: string) =>
    composition.words.some(
      (other, index) => other === word && composition.words[index + 1] !== "free",
    );
  return (
    composition.foods.some((food) => avoidedIds.includes(food.id)) ||
    composition.allergens.some((allergen) => avoidedAllergens.includes(allergen)) ||
    (avoided.words.length > 0 && avoided.words.every(isNamed))
  );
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
    composition.dietLevel <= DIET_ORDER.indexOf(diet ?? "omnivore") &&
    !composition.allergens.some((allergen) => avoidedAllergens.includes(allergen)) &&
    !avoidedFoods.some((avoidedName) => containsAvoidedFood(composition, avoidedName))
  );
}
