/** Corrects typos in food words. */
import { getCatalogueText } from "./catalogue";
import { createLazyMap } from "./lazy";
import { findPhraseEntry, listNeighborPhrases } from "./phrases";
import { isVariantWord } from "./variants";
import { isNeutralWord, isNonFoodWord } from "./vocabulary";
import { toWords } from "./words";

const MIN_TRANSPOSITION_LENGTH = 4;
/** Shorter words are too often one edit from another real word: "beach", "batter". */
const MIN_OMISSION_LENGTH = 6;
const MIN_SUBSTITUTION_LENGTH = 7;
const MIN_PHONETIC_MATCH_LENGTH = 5;
/** The first vowel tells words apart ("bitter", "butter"), so the first letters must agree. */
const EXACT_PHONETIC_LENGTH = 3;

/** Joining shorter words would turn "200 g in oil" into gin. */
const MIN_JOINED_PART_LENGTH = 3;

/** Returns the normalised words of the catalogue that start with the letter `initial`. */
const getCatalogueWords = createLazyMap((initial: string) => {
  if (!/[a-z]/.test(initial)) return new Set<string>();
  const spellings = new Set(getCatalogueText().match(new RegExp(`\\b${initial}[a-z]*`, "g")));
  return new Set(toWords([...spellings].join(" ")));
});

function isCatalogueWord(word: string): boolean {
  return getCatalogueWords(word.charAt(0)).has(word);
}

function isKnownWord(word: string): boolean {
  return isNeutralWord(word) || isCatalogueWord(word) || isVariantWord(word) || isNonFoodWord(word);
}

/** Reduces `word` to its sound: a doubled letter counts once, and later vowels are all alike. */
function toPhoneticKey(word: string): string {
  const collapsed = word.replace(/([^aeiou])\1/g, "$1");
  return (
    collapsed.slice(0, EXACT_PHONETIC_LENGTH) +
    collapsed.slice(EXACT_PHONETIC_LENGTH).replace(/[aeiou]+(?=[^aeiou])/g, "a")
  );
}

function isOneEditApart(typed: string, expected: string): boolean {
  let index = 0;
  while (index < typed.length && typed[index] === expected[index]) index++;
  const typedRest = typed.slice(index);
  const expectedRest = expected.slice(index);
  const transposedRest = typedRest.charAt(1) + typedRest.charAt(0) + typedRest.slice(2);
  if (transposedRest === expectedRest) return expected.length >= MIN_TRANSPOSITION_LENGTH;
  if (typedRest === expectedRest.slice(1) || typedRest.slice(1) === expectedRest) {
    return expected.length >= MIN_OMISSION_LENGTH;
  }
  return typedRest.slice(1) === expectedRest.slice(1) && expected.length >= MIN_SUBSTITUTION_LENGTH;
}

function isMisspelling(typed: string, expected: string): boolean {
  if (Math.abs(typed.length - expected.length) > 2) return false;
  return (
    isOneEditApart(typed, expected) ||
    (expected.length >= MIN_PHONETIC_MATCH_LENGTH &&
      typed.at(-1) === expected.at(-1) &&
      toPhoneticKey(typed) === toPhoneticKey(expected))
  );
}

const correctWord = createLazyMap((word: string): string[] => {
  if (isKnownWord(word)) return [word];
  // Phrases are candidates too, since an omitted space is one edit: "creamcheese".
  const phrases = listNeighborPhrases(word).filter((phrase) => phrase.includes(" "));
  const candidates = [...getCatalogueWords(word.charAt(0)), ...phrases];
  const [correction, ...others] = candidates.filter((expected) => isMisspelling(word, expected));
  return correction && others.length === 0 ? correction.split(" ") : [word];
});

/** Rejoins split words ("butter milk") and replaces each word that misspells exactly one other. */
export function correctSpelling(words: readonly string[]): string[] {
  if (findPhraseEntry(words.join(" "))) return [...words];
  const joinedWords: string[] = [];
  for (const word of words) {
    const previous = joinedWords.at(-1) ?? "";
    const isSplitWord =
      Math.min(previous.length, word.length) >= MIN_JOINED_PART_LENGTH &&
      isCatalogueWord(previous + word) &&
      !findPhraseEntry(`${previous} ${word}`);
    if (isSplitWord) joinedWords.pop();
    joinedWords.push(isSplitWord ? previous + word : word);
  }
  return joinedWords.flatMap(correctWord);
}
