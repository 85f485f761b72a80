/** The names by which recipe text calls a food. All derive from the catalogue. */
import pluralize from "pluralize";
import type { Food } from "@/domain/foods";
import { toWords } from "@/domain/foods/words";

/** Brands, slang and fragments, which identify a food but read badly in a sentence. */
const UNUSABLE_ALIASES = new Set(
  `avo, cukes, spuds, cauli, cherry toms, roma, gala, brussels, mozz, parm, PB, OJ, guac, beanz,
  marge, spread, brats, franks, chicken drums, bangers, rashers, semi-skimmed, soy, salad, toast,
  loaf, dough, meal, dinner, lunch, entree, bake, meal prep, cooked food, cooked dish, prepared food,
  leftover food, chinese food, poultry, sweet chili, stone fruit, veggies, lurpak, kerrygold, flora,
  country crock, fage, chobani, activia, yoplait, petits filous, alpro, oatly, almond breeze,
  lactaid, cathedral city, kraft singles, velveeta, laughing cow, dairylea, philadelphia, hellmanns,
  kewpie, miracle whip, tropicana, oxo, bouillon, bouillon powder, stock powder, cuties, ritz,
  easy peelers, maris piper, yukon gold, russet, granny smith, pink lady, honeycrisp, braeburn,
  golden delicious, bramley, kalamata, medjool, doritos, baby bella, king oyster, cos, galia,
  little gem, baby gem, cheese blend, crudites, snack tomatoes,
  stir fry mix, salad mix, spring mix`.split(/,\s+/),
);

/** Aliases for foods whose catalogue name is a brand, used unless the item names that brand. */
const UNBRANDED_NAMES = new Map([["quorn", "vegetarian meat"]]);

const PROPER_NOUNS =
  /\b(?:greek|swiss|brussels|english|french|italian|thai|chinese|polish|spanish|american|mexican|vienna|parma|serrano|dijon|caesar|jerusalem|monterey|worcester|quorn|marmite|vegemite|nutella|tabasco|boursin|babybel)/g;

/** Words for a food's form or cut, which a title leaves out. */
const LEADING_QUALIFIERS =
  /^(?:(?:tinned|frozen|cooked|leftover|fresh|raw|ground|minced|diced|chopped|crushed|peeled|boneless|skinless|shredded|grated|sliced|stewing|braising|mixed|plain|natural|flavoured|deli|rotisserie|whole(?! wheat)|baby(?= spinach)|low-fat|semi-skimmed|skim|skimmed|leafy|hard-boiled|microwave|instant) )+(?!meat$)/;
const TRAILING_QUALIFIERS =
  / (?:breasts?|thigh fillets|thighs|fillets?|tenders|cutlets|mince|slices|dish|on the cob)$|(?<=chilli) peppers?$|(?<=tuna|pork|lamb) (?:steaks?|chops?|tenderloin)$/;

/** Names that keep their final "s" before another noun. */
const INVARIANT_NAMES = /(?:greens|us|ss|oats|leftovers|fries|pois|frais|goods|molasses)$/;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Converts a catalogue name to the app's British spelling, cased for the middle of a sentence. */
function formatName(name: string): string {
  return name
    .replace(/^\p{Lu}(?!\p{Lu})/u, (letter) => letter.toLowerCase())
    .replace(PROPER_NOUNS, capitalizeText)
    .replace(/\bchili\b/, "chilli")
    .replace("canned", "tinned")
    .replace("flavored", "flavoured")
    .replace("yogurt", "yoghurt")
    .replace(/^(?:low-fat|semi-skimmed|skim|skimmed) (?=milk)/, "")
    .replace("lambs ", "lamb's ")
    .replace("shepherds", "shepherd's")
    .replace(/^goat (?=cheese|milk)/, "goat's ")
    .replace(/^raw /, "");
}

function listUsableAliases(food: Food): string[] {
  return food.aliases.filter((alias) => !UNUSABLE_ALIASES.has(alias));
}

/** Returns every label that `getLabel` can give `food`. */
export function listLabels(food: Food): string[] {
  return [food.name, ...listUsableAliases(food)].map(formatName);
}

/** Returns the name or alias of `food` that `itemName` uses: "courgette" for "2 Courgettes". */
export function getLabel(food: Food, itemName: string): string {
  const itemWords = new Set(toWords(itemName));
  const isInItemName = (name: string) => toWords(name).every((word) => itemWords.has(word));
  if (isInItemName(food.name)) return formatName(food.name);
  const [longestAlias] = listUsableAliases(food)
    .filter(isInItemName)
    .sort((first, second) => second.length - first.length);
  return formatName(longestAlias ?? UNBRANDED_NAMES.get(food.id) ?? food.name);
}

/** Returns `label` as a title gives it: "chicken" for "boneless chicken thighs". */
export function shortenLabel(label: string): string {
  return label.replace(LEADING_QUALIFIERS, "").replace(TRAILING_QUALIFIERS, "");
}

export function getLastWord(name: string): string {
  return name.slice(name.lastIndexOf(" ") + 1);
}

export function toSingular(name: string): string {
  if (!name.endsWith("s") || INVARIANT_NAMES.test(name)) return name;
  if (/(?:cook|brown|smooth)ies$/.test(name)) return name.slice(0, -1);
  return name.endsWith("chillies") ? name.slice(0, -2) : pluralize.singular(name);
}

export function toPlural(name: string): string {
  return /(?:s|zucchini|squash|fruit)$/.test(name) ? name : pluralize.plural(name);
}
