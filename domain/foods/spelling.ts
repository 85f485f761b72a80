/** Corrects typing slips in food words. */
import { createLazy } from "./lazy";
import { getPhraseIndex } from "./phrases";
import { isVariantWord } from "./variants";
import { isNeutralWord, isNonFoodWord } from "./vocabulary";

const MIN_TRANSPOSITION_LENGTH = 4;
/** Shorter words are too often one edit from another real word: "beach", "batter". */
const MIN_OMISSION_LENGTH = 6;
const MIN_SUBSTITUTION_LENGTH = 7;

/** Joining shorter words would turn "200 g in oil" into gin. */
const MIN_JOINED_PART_LENGTH = 3;

const getCatalogueWords = createLazy(
  () => new Set([...getPhraseIndex().keys()].join(" ").split(" ")),
);

/** Catalogue words and phrases by first letter. An omitted space is one edit: "creamcheese". */
const getCandidatesByInitial = createLazy(() => {
  const candidatesByInitial = new Map<string, string[]>();
  for (const candidate of new Set([...getCatalogueWords(), ...getPhraseIndex().keys()])) {
    const candidates = candidatesByInitial.get(candidate.charAt(0)) ?? [];
    candidates.push(candidate);
    candidatesByInitial.set(candidate.charAt(0), candidates);
  }
  return candidatesByInitial;
});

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
  if (Math.abs(typed.length - expected.length) > 2) return false;
  return (
    isOneEditApart(typed, expected) ||
    (expected.length >= MIN_SUBSTITUTION_LENGTH &&
      typed.at(-1) === expected.at(-1) &&
      collapseDoubleLetters(typed) === collapseDoubleLetters(expected))
  );
}

function correctWord(word: string): string[] {
  if (
    getCatalogueWords().has(word) ||
    isNeutralWord(word) ||
    isVariantWord(word) ||
    isNonFoodWord(word)
  )
    return [word];
  const candidates = getCandidatesByInitial().get(word.charAt(0)) ?? [];
  const [correction, ...others] = candidates.filter((expected) => isMisspelling(word, expected));
  return correction && others.length === 0 ? correction.split(" ") : [word];
}

/** Rejoins split words ("butter milk") and replaces each word that misspells exactly one other. */
export function correctSpelling(words: readonly string[]): string[] {
  const joinedWords: string[] = [];
  for (const word of words) {
    const previous = joinedWords.at(-1) ?? "";
    const isSplitWord =
      Math.min(previous.length, word.length) >= MIN_JOINED_PART_LENGTH &&
      getCatalogueWords().has(previous + word) &&
      !getPhraseIndex().has(`${previous} ${word}`);
    if (isSplitWord) joinedWords.pop();
    joinedWords.push(isSplitWord ? previous + word : word);
  }
  return joinedWords.flatMap(correctWord);
}
