/** Compares the foods that recipe text names with the recipe's ingredients. */
import { findFoodMentions, isKindOf, type Food } from "@/domain/foods";
import { createWordTest, toWords } from "@/domain/foods/words";
import type { Ingredient } from "../types";
import { shortenLabel } from "./names";

const STAPLE_IDS = new Set(["salt", "oil", "olive-oil", "water"]);

/** A cut by which steps may call a meat or fish: "the thighs". */
const isCutName = createWordTest("breast chop cutlet fillet thigh");

/** Catalogue foods that a cook takes from another food. */
const SOURCE_IDS_BY_PART_ID = new Map([
  ["lemon-juice", "lemons"],
  ["lime-juice", "limes"],
  ["orange-juice", "oranges"],
  ["egg-whites", "eggs"],
  ["egg-yolks", "eggs"],
]);

/** Returns the foods that a mention of `ingredient` can be read as: cooked chicken is "chicken". */
function listReadings({ food, label }: Ingredient): Food[] {
  return [food, ...findFoodMentions(`${label}, ${shortenLabel(label)}`)];
}

function refersTo(mention: Food, reading: Food): boolean {
  if (isKindOf(reading, mention.id)) return true;
  if (SOURCE_IDS_BY_PART_ID.get(mention.id) === reading.id) return true;
  // "The milk" can mean oat milk, but "the butter" cannot mean peanut butter.
  return reading.role === mention.role && reading.id.endsWith(`-${mention.id}`);
}

/** Returns those of `mentions` that are neither in `ingredients` nor salt, oil or water. */
export function findStrayFoods(
  mentions: readonly Food[],
  ingredients: readonly Ingredient[],
): Food[] {
  const readings = ingredients.flatMap(listReadings);
  return mentions.filter(
    (mention) =>
      !STAPLE_IDS.has(mention.id) && !readings.some((reading) => refersTo(mention, reading)),
  );
}

/** Returns true when `text` names `ingredient`, by its own name or that of its family. */
export function isMentioned(ingredient: Ingredient, text: string): boolean {
  const words = new Set(toWords(text));
  if (toWords(shortenLabel(ingredient.label)).every((word) => words.has(word))) return true;
  if (toWords(ingredient.label).some((word) => isCutName(word) && words.has(word))) return true;
  const readings = listReadings(ingredient);
  return findFoodMentions(text).some((mention) =>
    readings.some((reading) => refersTo(mention, reading)),
  );
}
