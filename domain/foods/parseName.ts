/** Finds the food that an item's name refers to. No match is preferred to a doubtful one. */
import { getFood, isKindOf, isMeatOrFish } from "./catalogue";
import { findCommonFamily, findStarchDish, isSweetFlavor, resolveCompound } from "./compounds";
import { createLazyMap } from "./lazy";
import { findPhrases, type Phrase } from "./phrases";
import type { Food } from "./types";
import { applyVariant, isVariantWord } from "./variants";
import {
  isColorWord,
  isCutWord,
  isLeadingHead,
  isNeutralWord,
  isNonFoodWord,
  isPreposition,
  isRawWord,
  isStandaloneAlias,
  isThawedWord,
  NON_FOOD_ENDING,
} from "./vocabulary";
import { toOrderedWords } from "./wordOrder";

/** Products whose flavour is often typed last: "Yogurt strawberry". */
const FLAVORED_PRODUCT_IDS = ["yogurt", "ice-cream", "jam", "drinks", "plant-milk"];

export interface ParsedName {
  food?: Food;
  /** The phrase that names the food, before another word made it a compound or a variant. */
  head?: Phrase;
  /** Every catalogue phrase in the name, `head` included. */
  phrases: readonly Phrase[];
  words: readonly string[];
}

function isDescriptiveWord(word: string): boolean {
  return isNeutralWord(word) || isColorWord(word) || isCutWord(word) || isVariantWord(word);
}

function isInPhrase(index: number, phrases: readonly Phrase[]): boolean {
  return phrases.some(({ start, end }) => start <= index && index < end);
}

/** Returns the words before the first preposition, skipping those of "Bone-in" or "Bowl with". */
function getSubject({ words, phrases }: ParsedName): readonly string[] {
  const end = words.findIndex(
    (word, index) =>
      isPreposition(word) &&
      !isInPhrase(index, phrases) &&
      (phrases.some((phrase) => phrase.end <= index) || !isNeutralWord(words[index - 1])),
  );
  return end === -1 ? words : words.slice(0, end);
}

/** Returns the phrase that names the food in `subject`, and the phrase that modifies it. */
function selectHead(
  subject: readonly string[],
  phrases: readonly Phrase[],
): { head?: Phrase; modifier?: Phrase } {
  const last = phrases.at(-1);
  if (!last || NON_FOOD_ENDING.test(subject.join(" "))) return {};
  // An unknown last word is the real head noun: "Apple corer".
  if (!subject.slice(last.end).every(isDescriptiveWord) && !isLeadingHead(last.text)) return {};
  if (isStandaloneAlias(last.text) && !subject.slice(0, last.start).every(isDescriptiveWord)) {
    return {};
  }

  const previous = phrases.at(-2);
  if (!previous) return { head: last };
  const isAlternative = subject[previous.end] === "or" && previous.food.role === last.food.role;
  if (isAlternative) return { head: previous };
  const isTrailingFlavor =
    isSweetFlavor(last.food) && FLAVORED_PRODUCT_IDS.some((id) => isKindOf(previous.food, id));
  return isTrailingFlavor ? { head: previous, modifier: last } : { head: last, modifier: previous };
}

/** Returns the variant markers that a description implies: "Peaches in syrup" are canned. */
function listPackagingMarkers(food: Food, description: string): string[] {
  const isPackedInLiquid =
    food.category === "fish"
      ? /^in (\w+ )?(oil|water|tomato sauce)$/.test(description)
      : isKindOf(food, "chicken") && description === "in water";
  if (isPackedInLiquid) return ["canned"];
  if (/^in (\w+ )?(brine|syrup|can)$/.test(description)) return ["canned"];
  return /^in (\w+ )?(jar|vinegar)$/.test(description) ? ["jarred"] : [];
}

function resolveFood(name: ParsedName): Pick<ParsedName, "food" | "head"> | undefined {
  const subject = getSubject(name);
  const description = name.words.slice(subject.length);
  const subjectPhrases = name.phrases.filter((phrase) => phrase.end <= subject.length);
  const { head, modifier } = selectHead(subject, subjectPhrases);
  if (!head) return undefined;

  const isList = modifier !== undefined && subject[modifier.end] === "and";
  const hasSideFood = name.phrases.length > subjectPhrases.length && description[0] !== "for";
  const dish = (isList || hasSideFood) && findStarchDish(name.phrases.map(({ food }) => food));
  const combineFoods = isList ? findCommonFamily : resolveCompound;
  const baseFood = dish || (modifier ? combineFoods(modifier.food, head.food) : head.food);
  if (!baseFood) return undefined;

  const listModifiers = (start: number) =>
    subject.filter((_, index) => index >= start && !isInPhrase(index, subjectPhrases));
  const modifiers = [...listModifiers(0), ...listPackagingMarkers(baseFood, description.join(" "))];
  const localStart = modifier && !isKindOf(modifier.food, baseFood.id) ? modifier.end : 0;
  return { food: applyVariant(baseFood, modifiers, listModifiers(localStart)), head };
}

/** Returns true when `phrase` only describes the food before it: "Veal mince", "Rice leftovers". */
function describesPrevious(phrase: Phrase, previous: Phrase | undefined): boolean {
  if (previous?.end !== phrase.start) return false;
  const isProtein = isMeatOrFish(previous.food) || previous.food.role === "plant-protein";
  return phrase.text === "leftovers" || (isProtein && isCutWord(phrase.text));
}

function findNamingPhrases(words: readonly string[]): Phrase[] {
  const isRaw = words.some(isRawWord);
  const isThawed = words.some(isThawedWord);
  return findPhrases(
    words,
    ({ form }) => !(isRaw && form === "cooked") && !(isThawed && form === "frozen"),
  ).filter((phrase, index, phrases) => !describesPrevious(phrase, phrases[index - 1]));
}

function parseUncachedName(text: string): ParsedName {
  const words = toOrderedWords(text);
  const phrases = findNamingPhrases(words);
  const name = { words, phrases };
  if (words.some((word, index) => isNonFoodWord(word) && !isInPhrase(index, phrases))) return name;
  const fallback =
    words.includes("leftover") && !words.some(isRawWord) ? { food: getFood("leftovers") } : {};
  return { ...name, ...(resolveFood(name) ?? fallback) };
}

export const parseName = createLazyMap(parseUncachedName);
