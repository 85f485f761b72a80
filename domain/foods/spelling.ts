/** Corrects typing slips in food words. */
import { createLazy } from "./lazy";
import { getFoodsByPhrase } from "./phrases";
import { isVariantWord } from "./variants";
import { isNeutralWord } from "./vocabulary";

const MIN_TRANSPOSITION_LENGTH = 4;
/** Shorter words are too often one edit from another real word: "beach", "batter". */
const MIN_OMISSION_LENGTH = 6;
const MIN_SUBSTITUTION_LENGTH = 7;

const getCatalogueWords = createLazy(
  () => new Set([...getFoodsByPhrase().keys()].flatMap((phrase) => phrase.split(" "))),
);

function collapseDoubleLetters(word: string): string {
  return word.replace(/(.)\1/g, "$1");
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
  if (typed[0] !== expected[0] || Math.abs(typed.length - expected.length) > 2) return false;
  return (
    isOneEditApart(typed, expected) ||
    (expected.length >= MIN_SUBSTITUTION_LENGTH &&
      collapseDoubleLetters(typed) === collapseDoubleLetters(expected))
  );
}

/** Returns the only catalogue word that the normalised `word` misspells, or else `word`. */
export function correctSpelling(word: string): string {
  if (getCatalogueWords().has(word) || isNeutralWord(word) || isVariantWord(word)) return word;
  const [correction, ...others] = [...getCatalogueWords()].filter((expected) =>
    isMisspelling(word, expected),
  );
  return correction && others.length === 0 ? correction : word;
}
