/** Scores how likely it is that two names describe the same item. */
import { isKindOf, listLineage } from "./catalogue";
import { findItemFood } from "./findFood";
import { parseName } from "./parseName";
import type { Food, NamedItem } from "./types";
import { isColorWord, isNeutralWord, isPreposition } from "./vocabulary";

/** The features of a name that are compared. */
export interface NameProfile {
  food: Food | undefined;
  /** `food` and its families, nearest first. */
  lineage: readonly Food[];
  /** Other foods in the name: strawberries, in "Strawberry jam". */
  flavors: readonly Food[];
  colors: readonly string[];
  words: readonly string[];
  /** `words` without packaging, amounts and other neutral words. */
  keywords: readonly string[];
}

/** Base scores. Word overlap adds up to 1, so it orders pairs within a tier only. */
const SAME_FOOD_SCORE = 6;
const FAMILY_SCORE = 4;
const SHARED_WORDS_SCORE = 2;

export function createNameProfile(item: NamedItem): NameProfile {
  const { head, phrases, words } = parseName(item.name);
  const food = findItemFood(item);
  const keywords = words.filter((word) => !isNeutralWord(word) && !isPreposition(word));
  return {
    food,
    lineage: food ? listLineage(food) : [],
    flavors: phrases.filter((phrase) => phrase !== head).map((phrase) => phrase.food),
    colors: words.filter(isColorWord),
    words,
    keywords: keywords.length > 0 ? keywords : words,
  };
}

function measureOverlap(first: readonly string[], second: readonly string[]): number {
  const sharedCount = first.filter((word) => second.includes(word)).length;
  return sharedCount / Math.max(first.length, second.length, 1);
}

function areRelated(first: Food, second: Food): boolean {
  return isKindOf(first, second.id) || isKindOf(second, first.id);
}

/** Returns true when both lists have members and no two of them are alike. */
function areDisjoint<Value>(
  first: readonly Value[],
  second: readonly Value[],
  areAlike: (first: Value, second: Value) => boolean,
): boolean {
  if (first.length === 0 || second.length === 0) return false;
  return !first.some((value) => second.some((other) => areAlike(value, other)));
}

function getBaseScore(first: NameProfile, second: NameProfile): number {
  if (first.food && second.food) {
    if (first.food === second.food) return SAME_FOOD_SCORE;
    if (first.lineage.includes(second.food) || second.lineage.includes(first.food)) {
      return FAMILY_SCORE;
    }
    return 0;
  }
  return measureOverlap(first.keywords, second.keywords) === 1 ? SHARED_WORDS_SCORE : 0;
}

/** Returns 0 for different items; otherwise a positive score that is higher for a likelier pair. */
export function scoreSimilarity(first: NameProfile, second: NameProfile): number {
  const baseScore = getBaseScore(first, second);
  if (baseScore === 0) return 0;
  if (areDisjoint(first.flavors, second.flavors, areRelated)) return 0;
  if (areDisjoint(first.colors, second.colors, Object.is)) return 0;
  return baseScore + measureOverlap(first.words, second.words);
}
