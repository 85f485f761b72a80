/** Resolves words that change a food into another: cooked, tinned, dried, frozen, vegan. */
import { getFood, isKindOf, isMeatOrFish, listLineage } from "./catalogue";
import { createLazyMap } from "./lazy";
import { findPhraseEntry } from "./phrases";
import type { Food } from "./types";
import { isRawWord, isThawedWord } from "./vocabulary";
import { createWordTest, toWords } from "./words";

interface VariantRule {
  isMarker: (word: string) => boolean;
  /** First words of the variants' catalogue names, in order of preference. */
  prefixes: string[];
  /** True when the marker describes the nearest food only: "roasted garlic chicken" is raw. */
  isLocal?: boolean;
  /** Matches a word that overrules the marker: "raw" in "Leftover raw chicken". */
  isNegation?: (word: string) => boolean;
  /** The variant of every meat and fish. */
  meatSubstituteId?: string;
}

/** In order of precedence: frozen cooked shrimp is frozen shrimp. */
const VARIANT_RULES: VariantRule[] = [
  {
    isMarker: createWordTest("vegan plant nondairy"),
    prefixes: ["vegan"],
    meatSubstituteId: "meat-substitute",
  },
  {
    isMarker: createWordTest("vegetarian meatless mock"),
    prefixes: ["vegetarian"],
    meatSubstituteId: "quorn",
  },
  { isMarker: createWordTest("frozen"), prefixes: ["frozen"], isNegation: isThawedWord },
  {
    isMarker: createWordTest("canned can"),
    prefixes: ["canned"],
    isNegation: createWordTest("fresh live raw thawing defrosting"),
  },
  {
    isMarker: createWordTest("cooked precooked leftover leftovers"),
    prefixes: ["cooked"],
    isNegation: isRawWord,
  },
  { isMarker: createWordTest("dried dehydrated"), prefixes: ["dried"], isLocal: true },
  { isMarker: createWordTest("pickled fermented"), prefixes: ["pickled"], isLocal: true },
  {
    isMarker: createWordTest(`
      baked barbecued boiled braised chargrilled fried grilled mashed poached roast roasted
      rotisserie sauteed steamed stewed`),
    prefixes: ["cooked"],
    isLocal: true,
    isNegation: isRawWord,
  },
  {
    isMarker: createWordTest("jarred jar"),
    prefixes: ["jarred", "pickled"],
    isNegation: createWordTest("fresh raw"),
  },
  { isMarker: createWordTest("deli"), prefixes: ["deli"] },
  { isMarker: createWordTest("cured"), prefixes: ["cured"], isLocal: true },
  { isMarker: createWordTest("smoked"), prefixes: ["smoked"], isLocal: true },
  { isMarker: createWordTest("breaded battered"), prefixes: ["breaded"] },
  { isMarker: createWordTest("ground minced mince"), prefixes: ["ground"] },
  { isMarker: createWordTest("fresh raw"), prefixes: ["fresh"] },
];

const listNormalizedNames = createLazyMap((food: Food) =>
  [food.name, ...food.aliases].map((name) => toWords(name).join(" ")),
);

export function isVariantWord(word: string): boolean {
  return VARIANT_RULES.some((rule) => rule.isMarker(word));
}

/**
 * Finds the food whose name is one of `prefixes` followed by a name of `food` or of its nearest
 * family: "cooked" turns pork chops into "Cooked pork" and carrots into "Cooked vegetables".
 */
export function findVariant(food: Food, prefixes: readonly string[]): Food | undefined {
  for (const member of listLineage(food)) {
    const names = listNormalizedNames(member);
    const variant = prefixes
      .flatMap((prefix) => names.map((name) => findPhraseEntry(`${prefix} ${name}`)?.food))
      .find(Boolean);
    if (variant) return isKindOf(food, variant.id) ? food : variant;
  }
  return undefined;
}

/**
 * Applies the first variant rule that has a marker in `modifiers`. `localModifiers` are those of
 * them that no other food separates from `food`.
 */
export function applyVariant(
  food: Food,
  modifiers: readonly string[],
  localModifiers: readonly string[],
): Food {
  for (const rule of VARIANT_RULES) {
    const isMarked = (rule.isLocal ? localModifiers : modifiers).some(rule.isMarker);
    if (!isMarked || (rule.isNegation && modifiers.some(rule.isNegation))) continue;
    const variant =
      rule.meatSubstituteId && isMeatOrFish(food)
        ? getFood(rule.meatSubstituteId)
        : findVariant(food, rule.prefixes);
    if (variant) return variant;
  }
  return food;
}
