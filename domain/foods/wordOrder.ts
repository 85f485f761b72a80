/** Restores the spoken order of a name that was typed in shopping-list order. */
import { findPhraseEntry } from "./phrases";
import { correctSpelling } from "./spelling";
import { isNeutralWord, isPreposition } from "./vocabulary";
import { toWords } from "./words";

const CLAUSE_SEPARATORS = /[()[\],;:–—]| - /;

function isCataloguePhrase(words: readonly string[]): boolean {
  return findPhraseEntry(words.join(" ")) !== undefined;
}

function attachQualifier(words: string[], qualifier: string[]): string[] {
  const prepended = [...qualifier, ...words];
  const appended = [...words, ...qualifier];
  if (isCataloguePhrase(prepended)) return prepended;
  const isInOrder =
    qualifier.some(isPreposition) || isCataloguePhrase(appended) || words.every(isNeutralWord);
  return isInOrder ? appended : prepended;
}

/** "Milk, almond" becomes "almond milk", and "Oil olive" becomes "olive oil". */
export function toOrderedWords(name: string): string[] {
  const [main = [], ...qualifiers] = name
    .split(CLAUSE_SEPARATORS)
    .map((clause) => correctSpelling(toWords(clause)))
    .filter((words) => words.length > 0);
  const rotated = [...main.slice(1), ...main.slice(0, 1)];
  const isReversed = !isCataloguePhrase(main) && isCataloguePhrase(rotated);
  return qualifiers.reduce(attachQualifier, isReversed ? rotated : main);
}
