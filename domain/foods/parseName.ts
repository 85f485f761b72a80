/** Finds the food that an item's name refers to. No match is preferred to a doubtful one. */
import { getFood, isKindOf } from "./catalogue";
import { findCommonFamily, findStarchDish, isSweetFlavor, resolveCompound } from "./compounds";
import { findPhrases, getFoodsByPhrase, type Phrase } from "./phrases";
import { correctSpelling } from "./spelling";
import type { Food } from "./types";
import { applyVariant, isVariantWord } from "./variants";
import {
  isColorWord,
  isNeutralWord,
  isNonFoodWord,
  isPreposition,
  isStandaloneAlias,
  isWeakHead,
} from "./vocabulary";
import { toWords } from "./words";

const CLAUSE_SEPARATORS = /[()[\],;:–—]| - /;
const MAX_CACHED_NAMES = 10_000;

/** Products whose flavour is often typed last: "Yogurt strawberry". */
const FLAVORED_PRODUCT_IDS = ["yogurt", "ice-cream", "jam", "drinks", "plant-milk"];

export interface ParsedName {
  food: Food | undefined;
  /** The phrase that names the food, before any word changed it to a cooked or other variant. */
  head: Phrase | undefined;
  /** Every catalogue phrase in the name, `head` included. */
  phrases: readonly Phrase[];
  words: readonly string[];
}

function isDescriptiveWord(word: string): boolean {
  return isNeutralWord(word) || isColorWord(word) || isVariantWord(word);
}

/** Returns the words of `name` in spoken order: "Milk, almond" becomes "almond milk". */
function orderWords(name: string): string[] {
  const clauses = name.split(CLAUSE_SEPARATORS).map((text) => toWords(text).map(correctSpelling));
  const [main = [], ...qualifiers] = clauses.filter((words) => words.length > 0);
  return qualifiers.reduce((words, qualifier) => {
    const appended = [...words, ...qualifier];
    const isInOrder =
      isPreposition(qualifier[0]) ||
      getFoodsByPhrase().has(appended.join(" ")) ||
      words.every(isNeutralWord);
    const prepended = [...qualifier, ...words];
    return isInOrder && !getFoodsByPhrase().has(prepended.join(" ")) ? appended : prepended;
  }, main);
}

function isInPhrase(index: number, phrases: readonly Phrase[]): boolean {
  return phrases.some(({ start, end }) => start <= index && index < end);
}

/** Returns the index of the preposition that follows the first food, or else the word count. */
function findSubjectEnd(words: readonly string[], phrases: readonly Phrase[]): number {
  const index = words.findIndex(
    (word, wordIndex) =>
      isPreposition(word) &&
      !isInPhrase(wordIndex, phrases) &&
      phrases.some((phrase) => phrase.end <= wordIndex),
  );
  return index === -1 ? words.length : index;
}

/** Returns the phrase that names the food, and the phrase that modifies it. */
function selectHead(words: readonly string[], phrases: readonly Phrase[]): (Phrase | undefined)[] {
  const last = phrases.at(-1);
  const previous = phrases.at(-2);
  if (!last || !previous) return [last];
  const isAlternative =
    words[previous.end] === "or" && previous.food.category === last.food.category;
  const isCutOfPrevious = isWeakHead(last.text) && previous.end === last.start;
  if (isAlternative || isCutOfPrevious) return [previous];
  const isTrailingFlavor =
    isSweetFlavor(last.food) && FLAVORED_PRODUCT_IDS.some((id) => isKindOf(previous.food, id));
  return isTrailingFlavor ? [previous, last] : [last, previous];
}

function resolveFood(
  words: readonly string[],
  phrases: readonly Phrase[],
): Pick<ParsedName, "food" | "head"> | undefined {
  const subject = words.slice(0, findSubjectEnd(words, phrases));
  const subjectPhrases = phrases.filter((phrase) => phrase.end <= subject.length);
  const [head, modifier] = selectHead(words, subjectPhrases);
  // An unknown last word is the real head noun: "Chicken seasoning rub", "Apple corer".
  if (!head || !subject.slice(subjectPhrases.at(-1)?.end).every(isDescriptiveWord))
    return undefined;
  if (isStandaloneAlias(head.text) && !subject.slice(0, head.start).every(isDescriptiveWord)) {
    return undefined;
  }

  const isList = modifier !== undefined && words[modifier.end] === "and";
  const hasSideFood = phrases.length > subjectPhrases.length && words[subject.length] !== "for";
  const dish = (isList || hasSideFood) && findStarchDish(phrases.map((phrase) => phrase.food));
  const combine = isList ? findCommonFamily : resolveCompound;
  const baseFood = dish || (modifier ? combine(modifier.food, head.food) : head.food);
  if (!baseFood) return undefined;

  const namingPhrases = subjectPhrases.filter((phrase) => !isWeakHead(phrase.text));
  const listModifiers = (start: number) =>
    subject.filter((_, index) => index >= start && !isInPhrase(index, namingPhrases));
  const food = applyVariant(baseFood, listModifiers(0), listModifiers(modifier?.end ?? 0));
  return { food, head };
}

function parseUncachedName(name: string): ParsedName {
  const words = orderWords(name);
  const phrases = findPhrases(words);
  const unmatched = { food: undefined, head: undefined, phrases, words };
  if (words.some((word, index) => isNonFoodWord(word) && !isInPhrase(index, phrases))) {
    return unmatched;
  }
  const fallback = words.includes("leftover") ? { food: getFood("leftovers") } : undefined;
  return { ...unmatched, ...(resolveFood(words, phrases) ?? fallback) };
}

const parsedNames = new Map<string, ParsedName>();

export function parseName(name: string): ParsedName {
  let parsed = parsedNames.get(name);
  if (!parsed) {
    if (parsedNames.size >= MAX_CACHED_NAMES) parsedNames.clear();
    parsed = parseUncachedName(name);
    parsedNames.set(name, parsed);
  }
  return parsed;
}
