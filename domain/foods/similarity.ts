/** Scores how likely it is that two names describe the same item. */
import { areRelated, getFoods } from "./catalogue";
import type { NameProfile } from "./nameProfile";
import type { Food } from "./types";

/** Base scores. Word overlap adds at most 1, so it only orders pairs that share a base score. */
const SAME_FOOD_SCORE = 8;
const TYPICAL_KIND_SCORE = 6;
const KIND_SCORE = 4;
const SHARED_WORDS_SCORE = 2;

/** Families so broad that membership is no evidence: "Sauce" is rarely the mustard. */
const BROAD_FAMILY_IDS = ["vegetables", "fruit", "drinks", "sauce", "spices"];

function countShared(first: readonly string[], second: readonly string[]): number {
  return first.filter((word) => second.includes(word)).length;
}

function coversFoods(foods: readonly Food[], requiredFoods: readonly Food[]): boolean {
  return requiredFoods.every((required) => foods.some((food) => areRelated(food, required)));
}

/** Scores `general` as a vaguer name for `specific`: "Cheese" for "Cheddar". */
function scoreKind(specific: NameProfile, general: NameProfile): number {
  const { food } = specific;
  const family = general.food;
  if (!food || !family || !specific.lineage.includes(family)) return 0;
  // A named variety is not vague: "Sprite" is a soda, but not the cola.
  if (general.attributes.has(family.id)) return 0;
  // A tub of cream cheese is never reported as just "Cheese".
  if (food.role === "soft-cheese") return 0;
  const needsSharedWord = BROAD_FAMILY_IDS.includes(family.id) || food.form !== family.form;
  if (needsSharedWord && countShared(specific.keywords, general.keywords) === 0) return 0;
  const contents = [...specific.flavors, ...getFoods(food.ingredientIds)];
  if (!coversFoods(contents, general.flavors)) return 0;
  return food.role === family.role ? TYPICAL_KIND_SCORE : KIND_SCORE;
}

/** One name must contain the other and end in the same noun: "Kvass" and "Ochakovo kvass". */
function scoreWords({ keywords: first }: NameProfile, { keywords: second }: NameProfile): number {
  const sharedCount = countShared(first, second);
  const isContained = sharedCount >= Math.min(first.length, second.length);
  return isContained && first.at(-1) === second.at(-1) ? SHARED_WORDS_SCORE : 0;
}

function getBaseScore(first: NameProfile, second: NameProfile): number {
  if (!first.food && !second.food) return scoreWords(first, second);
  if (first.food === second.food) return SAME_FOOD_SCORE;
  return Math.max(scoreKind(first, second), scoreKind(second, first));
}

function hasConflict(first: NameProfile, second: NameProfile): boolean {
  for (const [attribute, value] of first.attributes) {
    if ((second.attributes.get(attribute) ?? value) !== value) return true;
  }
  return !coversFoods(first.flavors, second.flavors) && !coversFoods(second.flavors, first.flavors);
}

/** Returns 0 for different items; otherwise a positive score that is higher for a likelier pair. */
export function scoreSimilarity(first: NameProfile, second: NameProfile): number {
  const baseScore = getBaseScore(first, second);
  if (baseScore === 0 || hasConflict(first, second)) return 0;
  const wordCount = Math.max(first.words.length, second.words.length);
  return baseScore + countShared(first.words, second.words) / wordCount;
}
