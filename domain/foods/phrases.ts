/** Index of every catalogue name and alias, by normalised words. */
import { FOODS } from "./catalogue";
import { createLazy } from "./lazy";
import type { Food } from "./types";
import { toWords } from "./words";

const MAX_PHRASE_WORDS = 4;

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

export const getPhraseIndex = createLazy(() => {
  const index = new Map<string, PhraseEntry>();
  for (const food of FOODS) {
    for (const name of [food.name, ...food.aliases]) {
      const varietyIndex = food.varieties.findIndex((synonyms) => synonyms.includes(name));
      index.set(toWords(name).join(" "), { food, varietyIndex });
    }
  }
  return index;
});

type FoodFilter = (food: Food) => boolean;

function findPhraseEndingAt(words: readonly string[], end: number, accepts: FoodFilter) {
  for (let start = Math.max(0, end - MAX_PHRASE_WORDS); start < end; start++) {
    const text = words.slice(start, end).join(" ");
    const entry = getPhraseIndex().get(text);
    if (entry && accepts(entry.food)) return { ...entry, text, start, end };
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
