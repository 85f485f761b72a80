/** Parses an item's free-text quantity. */
import { createWordTest, foldText, toWords } from "./words";

export interface Quantity {
  amount: number;
  unit: "gram" | "piece" | "pack" | "portion";
  /** Number of separate packs that hold `amount`; at least 1. */
  packCount: number;
}

/** A millilitre counts as a gram. */
const GRAMS_BY_UNIT = new Map(
  Object.entries({
    g: 1,
    gr: 1,
    gram: 1,
    kg: 1000,
    kilo: 1000,
    kilogram: 1000,
    oz: 28,
    ounce: 28,
    lb: 454,
    pound: 454,
    ml: 1,
    cl: 10,
    dl: 100,
    l: 1000,
    ltr: 1000,
    liter: 1000,
    litre: 1000,
    pt: 500,
    pint: 500,
    qt: 950,
    quart: 950,
    gal: 3800,
    gallon: 3800,
    tsp: 5,
    tbsp: 15,
    cup: 180,
    glass: 200,
    handful: 40,
    clove: 5,
    sprig: 2,
    leaf: 10,
    slice: 30,
    rasher: 25,
    stalk: 50,
    stick: 80,
  }),
);

const NUMBERS_BY_WORD = new Map(
  Object.entries({
    one: 1,
    two: 2,
    three: 3,
    four: 4,
    five: 5,
    six: 6,
    seven: 7,
    eight: 8,
    nine: 9,
    ten: 10,
    eleven: 11,
    twelve: 12,
    dozen: 12,
    doz: 12,
    couple: 2,
    pair: 2,
    few: 3,
    several: 4,
    half: 1 / 2,
    part: 1 / 2,
    third: 1 / 3,
    quarter: 1 / 4,
    little: 1 / 4,
    empty: 1 / 8,
  }),
);

const isPackWord = createWordTest(`
  bag basket block bottle bowl box bunch bundle can carton case container crate jar jug loaf net
  pack package packet pk pkg pot pouch punnet sack tray tub tube`);
const isPortionWord = createWordTest("portion serving serves plate");
const isScalingWord = createWordTest("x full left");

const TOKENS = /\d+\/\d+|\d*[.,]?\d+%?|[a-z]+/g;

/** Rewrites the notations whose digit groups must not be multiplied together. */
function normalizeNumbers(text: string): string {
  return (
    foldText(text.replace(/[¼-¾⅐-⅞]/g, " $&"))
      .replace(/⁄/g, "/")
      // Thousands separator: "1,000 g"
      .replace(/([1-9]\d*)[.,](\d{3})(?= ?(?:g|grams|ml)\b)/g, "$1$2")
      // Mixed number: "1 1/2"
      .replace(/(\d+) +(\d+)\/([1-9]\d*)/g, (_, whole, numerator, denominator) =>
        String(Number(whole) + Number(numerator) / Number(denominator)),
      )
      // Range or remainder: "5-6", "4 of 12"
      .replace(/((?:^|[ ~])\d+) ?(?:-|–|to|or|of|out of) ?\d+/, "$1")
      // Restated count: "12 (1 dozen)"
      .replace(/^(\d+|.*dozen) ?\((?:\d+|.*dozen)\)$/, "$1")
      // Multipack: "6-pack"
      .replace(/(?:^| )([3-9]|\d\d)[ -]?(?:pack|pk)\b/, " pack of $1")
  );
}

function parseNumber(token: string): number | undefined {
  if (!/\d/.test(token)) return NUMBERS_BY_WORD.get(token);
  if (token.endsWith("%")) return parseFloat(token) / 100;
  const [numerator, denominator] = token.replace(",", ".").split("/");
  return Number(numerator) / (Number(denominator) || 1);
}

function multiplyNumbers(tokens: readonly string[]): number {
  return tokens.reduce((product, token) => product * (parseNumber(token) ?? 1), 1);
}

/** Returns the tokens of a weight that count: "(454 g)" after "1 lb" only restates it. */
function listWeightFactors(tokens: readonly string[], unitIndex: number): readonly string[] {
  const isScaled = tokens.slice(unitIndex).some(isScalingWord);
  return isScaled ? tokens : tokens.slice(0, unitIndex);
}

function countPacks(tokens: readonly string[], isWeight: boolean): number {
  const packIndex = tokens.findIndex((token) => isPackWord(token) || (isWeight && token === "x"));
  const countTokens = tokens.slice(0, packIndex + 1);
  // In "500 g pack" the number is a weight, not a count.
  if (countTokens.some((token) => GRAMS_BY_UNIT.has(token))) return 1;
  return Math.max(1, Math.floor(multiplyNumbers(countTokens)));
}

/** Numbers multiply ("2 x 400 g", "half a dozen"). Text without a number or unit is one pack. */
export function parseQuantity(text: string): Quantity {
  const tokens = (normalizeNumbers(text.trim()).match(TOKENS) ?? []).map(
    (token) => toWords(token)[0] ?? token,
  );
  const unitIndex = tokens.findIndex((token) => GRAMS_BY_UNIT.has(token));
  const unitGrams = GRAMS_BY_UNIT.get(tokens[unitIndex] ?? "");
  const packCount = countPacks(tokens, unitGrams !== undefined);
  if (unitGrams) {
    const amount = multiplyNumbers(listWeightFactors(tokens, unitIndex)) * unitGrams;
    return { amount, unit: "gram", packCount };
  }

  const amount = multiplyNumbers(tokens);
  if (tokens.some(isPortionWord)) return { amount, unit: "portion", packCount };
  const packIndex = tokens.findIndex(isPackWord);
  const isPieceCount =
    packIndex === -1
      ? tokens.some((token) => parseNumber(token) !== undefined)
      : multiplyNumbers(tokens.slice(packIndex)) > 1;
  return { amount, unit: isPieceCount ? "piece" : "pack", packCount };
}
