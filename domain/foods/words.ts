/** Converts free text to the normalised words that every catalogue lookup compares. */
import { createLazy } from "./lazy";

const NON_ASCII = /[^ -~]/;
const COMBINING_MARKS = /[\u0300-\u036f\ufe0f]/g;
const APOSTROPHES = /['`‘’]/g;
/** Whitespace, digits and punctuation. Letters of any script, and emoji, are word characters. */
const WORD_SEPARATORS = /[\s!-@[-`{-¿×\u2000-\u206f€]+/;

/** Notations whose meaning would be lost by splitting them into words. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  [/[&+]/g, " and "],
  [/dairy[ -]free|non[ -]dairy/g, "nondairy"],
  [/meat[ -]free/g, "meatless"],
  [/non[ -]veg/g, "nonveg"],
  [/\b[12] ?% milk/g, "low fat milk"],
];

/** Irregular plurals, regional spellings and abbreviations. */
const CANONICAL_WORDS = new Map(
  Object.entries({
    bbq: "barbecue",
    cantelope: "cantaloupe",
    chile: "chili",
    chilli: "chili",
    chilly: "chili",
    chily: "chili",
    choc: "chocolate",
    chkn: "chicken",
    chx: "chicken",
    dbl: "double",
    filet: "fillet",
    flavour: "flavor",
    flavoured: "flavored",
    frzn: "frozen",
    grnd: "ground",
    halves: "half",
    humus: "hummus",
    leaves: "leaf",
    loaves: "loaf",
    n: "and",
    soya: "soy",
    tin: "can",
    tinned: "canned",
    yog: "yogurt",
    yoghourt: "yogurt",
    yoghurt: "yogurt",
  }),
);

/** Plurals whose singular has another meaning. */
const INVARIANT_WORDS = new Set(["greens", "sweets", "leftovers", "preserves", "cos", "crisps"]);

/** Lower-cases `text` and removes its accents and apostrophes. */
export function foldText(text: string): string {
  const unaccented = NON_ASCII.test(text)
    ? text.replace(/™/g, "").normalize("NFKD").replace(COMBINING_MARKS, "")
    : text;
  return unaccented.toLowerCase().replace(APOSTROPHES, "");
}

/** Returns a stem that the singular and the plural share: "cooky" for "cookie" and "cookies". */
function stemWord(word: string): string {
  if (word.length > 4 && word.endsWith("ie")) return `${word.slice(0, -2)}y`;
  if (!word.endsWith("s") || word.length < 3 || INVARIANT_WORDS.has(word)) return word;
  if (word.length > 5 && word.endsWith("ies")) return `${word.slice(0, -3)}y`;
  if (/(?:[^r]o|[^io]ch|wich|sh|ss|x)es$/.test(word)) return word.slice(0, -2);
  return word.endsWith("ss") ? word : word.slice(0, -1);
}

function normalizeWord(word: string): string {
  const stem = CANONICAL_WORDS.get(word) ?? stemWord(word);
  return CANONICAL_WORDS.get(stem) ?? stem;
}

/** Splits `text` into lower-case, unaccented, singular words. Numbers are dropped. */
export function toWords(text: string): string[] {
  return REWRITES.reduce(
    (folded, [pattern, replacement]) => folded.replace(pattern, replacement),
    foldText(text),
  )
    .split(WORD_SEPARATORS)
    .filter(Boolean)
    .map(normalizeWord);
}

/** Returns a test of whether a normalised word is in the whitespace-separated `wordList`. */
export function createWordTest(wordList: string): (word: string | undefined) => boolean {
  const getWords = createLazy(() => new Set(toWords(wordList)));
  return (word) => word !== undefined && getWords().has(word);
}
