import { listFoods } from "./catalogue";
import { COMMON_FOOD_IDS } from "./data/commonFoods";
import { createLazy } from "./lazy";
import { findPhraseEntry } from "./phrases";
import { correctSpelling } from "./spelling";
import type { Food } from "./types";
import { foldText, toWords } from "./words";

export interface FoodSuggestion {
  /** The name or alias that matched, in sentence case. */
  name: string;
  food: Food;
}

interface SearchEntry extends FoodSuggestion {
  searchText: string;
  /** Lower ranks are suggested first. */
  rank: number;
}

const UNCOMMON_RANK = COMMON_FOOD_IDS.length;
const ALIAS_PENALTY = UNCOMMON_RANK * 0.75;
const LATER_WORD_PENALTY = UNCOMMON_RANK;

/** Every word gets a leading space, so that a substring search matches word prefixes only. */
function toSearchText(text: string): string {
  const words = foldText(text)
    .replace(/yogh/g, "yog")
    .split(/[\s,.-]+/);
  return words
    .filter(Boolean)
    .map((word) => ` ${word}`)
    .join("");
}

const getSearchEntries = createLazy(() =>
  listFoods().flatMap((food): SearchEntry[] => {
    const commonIndex = COMMON_FOOD_IDS.indexOf(food.id);
    const foodRank = commonIndex === -1 ? UNCOMMON_RANK : commonIndex;
    return [food.name, ...food.aliases].map((name, index) => ({
      name: name.charAt(0).toUpperCase() + name.slice(1),
      food,
      searchText: toSearchText(name),
      rank: foodRank + (index === 0 ? 0 : ALIAS_PENALTY),
    }));
  }),
);

function rankEntry({ searchText, rank }: SearchEntry, queryText: string): number {
  if (searchText === queryText || searchText === `${queryText}s`) return -1;
  return searchText.startsWith(queryText) ? rank : rank + LATER_WORD_PENALTY;
}

function suggestCorrection(query: string): FoodSuggestion[] {
  const food = findPhraseEntry(correctSpelling(toWords(query)).join(" "))?.food;
  return food ? [{ name: food.name, food }] : [];
}

/**
 * Returns up to `limit` distinct foods with a word that starts with `query`, best first. If there
 * are none, it returns the food that `query` misspells.
 */
export function suggestFoods(query: string, limit: number): FoodSuggestion[] {
  const queryText = toSearchText(query);
  if (queryText === "") return [];
  const matches = getSearchEntries()
    .filter((entry) => entry.searchText.includes(queryText))
    .sort((first, second) => rankEntry(first, queryText) - rankEntry(second, queryText));

  if (matches.length === 0) return suggestCorrection(query).slice(0, limit);

  const suggestions = new Map<Food, FoodSuggestion>();
  for (const { name, food } of matches) {
    if (suggestions.size >= limit) break;
    if (!suggestions.has(food)) suggestions.set(food, { name, food });
  }
  return [...suggestions.values()];
}
