/** Extracts the features by which two item names are compared. */
import { areRelated, getFoods, isFreshProduce, isKindOf, listLineage } from "./catalogue";
import { findItemFood } from "./findFood";
import { parseName, type ParsedName } from "./parseName";
import type { Food, NamedItem } from "./types";
import { isNeutralWord, isPreposition } from "./vocabulary";

export interface NameProfile {
  food: Food | undefined;
  /** `food` and every more general food that the item could be reported as. */
  lineage: readonly Food[];
  /** Other foods in the name: strawberries, in "Strawberry jam". */
  flavors: readonly Food[];
  /**
   * Stated values by attribute; a variety is keyed by its food's id. Two items differ if they
   * state different values for one attribute.
   */
  attributes: ReadonlyMap<string, string>;
  words: readonly string[];
  /** `words` without packaging, amounts and other neutral words. */
  keywords: readonly string[];
}

const ATTRIBUTES_BY_WORD = new Map<string, [attribute: string, value: string]>([
  ["red", ["color", "red"]],
  ["purple", ["color", "red"]],
  ["green", ["color", "green"]],
  ["yellow", ["color", "yellow"]],
  // A brown onion is a yellow onion.
  ["brown", ["color", "yellow"]],
  ["orange", ["color", "orange"]],
  ["white", ["color", "white"]],
  ["black", ["color", "black"]],
  ["dark", ["color", "black"]],
  ["salted", ["salt", "salted"]],
  ["unsalted", ["salt", "unsalted"]],
  ["plain", ["flavor", "plain"]],
  ["natural", ["flavor", "plain"]],
]);

/** "Grated cheddar" may also be reported as "Grated cheese". */
const CHEESE_IDS_BY_CUT = new Map([
  ["grated", "shredded-cheese"],
  ["shredded", "shredded-cheese"],
  ["slice", "sliced-cheese"],
  ["sliced", "sliced-cheese"],
]);

/** Foods that are often reported under a vaguer name, though they are not a kind of that food. */
const GENERIC_IDS_BY_ID = new Map([
  ["noodle-dish", ["cooked-noodles"]],
  ["pasta-dish", ["cooked-pasta"]],
  ["prosciutto", ["ham"]],
  ["rice-dish", ["cooked-rice"]],
]);

function listAlternativeFoods(food: Food, { head, words }: ParsedName): Food[] {
  const lineage = [...listLineage(food), ...getFoods(GENERIC_IDS_BY_ID.get(food.id) ?? [])];
  if (head && food.id === "flavored-yogurt") return [...lineage, head.food];
  if (!isKindOf(food, "cheese")) return lineage;
  return [...lineage, ...getFoods(words.flatMap((word) => CHEESE_IDS_BY_CUT.get(word) ?? []))];
}

function readAttributes(food: Food | undefined, { phrases, words }: ParsedName) {
  const attributes = new Map<string, string>();
  for (const word of words) {
    const attribute = ATTRIBUTES_BY_WORD.get(word);
    if (attribute) attributes.set(...attribute);
  }
  if (food?.id === "flavored-yogurt") attributes.set("flavor", "sweet");
  for (const phrase of phrases) {
    if (phrase.varietyIndex >= 0) attributes.set(phrase.food.id, String(phrase.varietyIndex));
  }
  return attributes;
}

function listFlavors(food: Food, { phrases }: ParsedName): Food[] {
  // In the name of fresh produce, another food is only a variety: "Salad tomatoes".
  if (isFreshProduce(food) && !food.isGeneric) return [];
  return phrases.map((phrase) => phrase.food).filter((other) => !areRelated(food, other));
}

export function createNameProfile(item: NamedItem): NameProfile {
  const name = parseName(item.name);
  const food = findItemFood(item);
  const words = name.words.length > 0 ? name.words : [item.name.trim()];
  const keywords = words.filter((word) => !isNeutralWord(word) && !isPreposition(word));
  return {
    food,
    lineage: food ? listAlternativeFoods(food, name) : [],
    flavors: food ? listFlavors(food, name) : [],
    attributes: readAttributes(food, name),
    words,
    keywords: keywords.length > 0 ? keywords : words,
  };
}
