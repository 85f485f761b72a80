/** Resolves words that change a food into another: cooked, tinned, dried, frozen, vegan. */
import { isKindOf, listLineage } from "./catalogue";
import { getFoodsByPhrase } from "./phrases";
import type { Food } from "./types";
import { isRawWord } from "./vocabulary";
import { createWordTest, toWords } from "./words";

interface VariantRule {
  isMarker: (word: string) => boolean;
  /** First words of the variants' catalogue names, in order of preference. */
  prefixes: string[];
  /** True when the marker describes the nearest food only: "roasted garlic chicken" is raw. */
  isLocal?: boolean;
  /** True when the marker holds even if the name also says "raw" or "thawed". */
  appliesToRaw?: boolean;
}

/** In order of precedence: frozen cooked shrimp is frozen shrimp. */
const VARIANT_RULES: VariantRule[] = [
  { isMarker: createWordTest("vegan plant nondairy"), prefixes: ["vegan"], appliesToRaw: true },
  {
    isMarker: createWordTest("vegetarian meatless mock"),
    prefixes: ["vegetarian"],
    appliesToRaw: true,
  },
  { isMarker: createWordTest("frozen frzn"), prefixes: ["frozen"] },
  { isMarker: createWordTest("canned can brine"), prefixes: ["canned"] },
  { isMarker: createWordTest("cooked precooked leftover leftovers"), prefixes: ["cooked"] },
  { isMarker: createWordTest("dried dehydrated"), prefixes: ["dried"], isLocal: true },
  { isMarker: createWordTest("pickled fermented"), prefixes: ["pickled"], isLocal: true },
  {
    isMarker: createWordTest(`
      baked barbecued boiled braised chargrilled fried grilled mashed poached roast roasted
      rotisserie sauteed steamed stewed`),
    prefixes: ["cooked"],
    isLocal: true,
  },
  { isMarker: createWordTest("jarred jar"), prefixes: ["jarred", "pickled"] },
  { isMarker: createWordTest("deli"), prefixes: ["deli"] },
  { isMarker: createWordTest("cured"), prefixes: ["cured"], isLocal: true },
  { isMarker: createWordTest("smoked"), prefixes: ["smoked"], isLocal: true },
  { isMarker: createWordTest("breaded battered"), prefixes: ["breaded"], appliesToRaw: true },
  { isMarker: createWordTest("ground minced mince"), prefixes: ["ground"], appliesToRaw: true },
  { isMarker: createWordTest("fresh raw"), prefixes: ["fresh"], appliesToRaw: true },
];

export function isVariantWord(word: string): boolean {
  return VARIANT_RULES.some((rule) => rule.isMarker(word));
}

/**
 * Finds the food whose name is one of `prefixes` followed by a name of `food` or of its nearest
 * family: "cooked" turns pork chops into "Cooked pork" and carrots into "Cooked vegetables".
 */
export function findVariant(food: Food, prefixes: readonly string[]): Food | undefined {
  for (const member of listLineage(food)) {
    const names = [member.name, ...member.aliases].map((name) => toWords(name).join(" "));
    const variant = prefixes
      .flatMap((prefix) => names.map((name) => getFoodsByPhrase().get(`${prefix} ${name}`)))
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
  const isRaw = modifiers.some(isRawWord);
  for (const rule of VARIANT_RULES) {
    if (isRaw && !rule.appliesToRaw) continue;
    const isMarked = (rule.isLocal ? localModifiers : modifiers).some(rule.isMarker);
    const variant = isMarked ? findVariant(food, rule.prefixes) : undefined;
    if (variant) return variant;
  }
  return food;
}
