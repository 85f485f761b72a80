/** Index of every catalogue name and alias, by normalised words. */
import { listFoodsByPrefix } from "./catalogue";
import { createLazyMap } from "./lazy";
import type { Food } from "./types";
import { foldText, toWords } from "./words";

const MAX_PHRASE_WORDS = 4;
const SHARD_PREFIX = /^[a-z]{1,3}/;

interface PhraseEntry {
  food: Food;
  /** Index in `food.varieties`; -1 for a name that covers every variety. */
  varietyIndex: number;
}

/** An occurrence of a food's name in a list of words, from `start` up to but excluding `end`. */
export interface Phrase extends PhraseEntry {
  text: string;
  start: number;
  end: number;
}

/** Normalising every name takes tens of milliseconds, so the index is built a shard at a time. */
const getShard = createLazyMap((prefix: string) => {
  const shard = new Map<string, PhraseEntry>();
  for (const food of listFoodsByPrefix(prefix)) {
    for (const name of [food.name, ...food.aliases]) {
      if (!foldText(name).startsWith(prefix)) continue;
      const varietyIndex = food.varieties.findIndex((synonyms) => synonyms.includes(name));
      shard.set(toWords(name).join(" "), { food, varietyIndex });
    }
  }
  return shard;
});

function findShard(text: string): ReadonlyMap<string, PhraseEntry> | undefined {
  const prefix = SHARD_PREFIX.exec(text)?.[0];
  return prefix ? getShard(prefix) : undefined;
}

/** `text` is normalised words joined by spaces. */
export function findPhraseEntry(text: string): PhraseEntry | undefined {
  return findShard(text)?.get(text);
}

/** Returns the phrases that begin with the same letters as `word`. */
export function listNeighborPhrases(word: string): string[] {
  return [...(findShard(word)?.keys() ?? [])];
}

type FoodFilter = (food: Food) => boolean;

function findPhraseEndingAt(words: readonly string[], end: number, accepts: FoodFilter) {
  for (let start = Math.max(0, end - MAX_PHRASE_WORDS); start < end; start++) {
    const text = words.slice(start, end).join(" ");
    const entry = findPhraseEntry(text);
    if (entry && accepts(entry.food)) return { text, start, end, ...entry };
  }
  return undefined;
}

/**
 * Returns the non-overlapping phrases in `words`, in reading order. English compounds end in
 * their head noun, so the search runs from the last word and takes the longest phrase first.
 */
export function findPhrases(words: readonly string[], accepts: FoodFilter): Phrase[] {
  const phrases: Phrase[] = [];
  let end = words.length;
  while (end > 0) {
    const phrase = findPhraseEndingAt(words, end, accepts);
    if (phrase) phrases.push(phrase);
    end = phrase ? phrase.start : end - 1;
  }
  return phrases.reverse();
}
