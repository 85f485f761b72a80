/** Finds the foods that recipe text calls for. */
import { getFood } from "./catalogue";
import { findPhrases, type Phrase } from "./phrases";
import type { Food } from "./types";
import { isCutWord } from "./vocabulary";
import { createWordTest, toWords } from "./words";

const CLAUSE_SEPARATORS = /[.,;:!?()\n–—]/;

/** Dropped before matching, so that "the chopped tomatoes" are not the tinned product. */
const isPreparationWord = createWordTest(`
  boiled chopped cooked crispy crushed diced fresh fried grated leftover mashed minced peeled pulled
  roast roasted shredded sliced slices stewed`);

/** In a recipe these words name its own result, a cut or an action, never an ingredient. */
const isNonIngredientWord = createWordTest(`
  caramel compote condiments dessert dip dough dressing drinks dripping extract fruit icing juice
  loaf marinade meat meatballs patties burgers pop pudding relish rose rub salad sauce seasoning
  seeds skewers kebabs smoothie snacks sole spread sprinkles stuffing sweets vegetables veg veggies
  vinaigrette pancakes crepes croutons custard milkshake lassi`);

/** Normalised phrases for a part of the dish that is being cooked: "fluff the grains". */
const BY_PRODUCT = /^(?:the grain|sized grain|natural sugar|\w+ pancake batter)$/;

/** Usually a verb; a food only after a determiner or preposition: "serve on toast". */
const isUsuallyVerb = createWordTest("toast roll wrap mince pickle chip crisps spice date");
const isNounMarker = createWordTest("the a some each your favourite favorite of on onto with over");

/** Usually a food; a verb only before its object: "squash the tomatoes". */
const isSometimesVerb = createWordTest("squash cream ice");
const isObjectMarker = createWordTest("the them it each together");

const isSeasoningWord = createWordTest("salt season pinch grind grinding");
const SEASONING_CONTEXT_WORDS = 3;

/** Dishes are skipped so that their names yield ingredients: "tomato soup" gives tomatoes. */
function isIngredient(food: Food): boolean {
  return food.category !== "cooked";
}

function resolveMention(phrase: Phrase, words: readonly string[]): Food | undefined {
  const { food, text, start, end } = phrase;
  if (isNonIngredientWord(text)) return undefined;
  if (BY_PRODUCT.test(`${words[start - 1]} ${text}`)) return undefined;
  if (isCutWord(text) && words[start - 1] === "into") return undefined;
  if (isUsuallyVerb(text) && !isNounMarker(words[start - 1])) return undefined;
  if (isSometimesVerb(text) && isObjectMarker(words[end])) return undefined;
  const context = words.slice(Math.max(0, start - SEASONING_CONTEXT_WORDS), start);
  const isSeasoning =
    text === "pepper" &&
    context.at(-1) !== "the" &&
    (context.some(isSeasoningWord) || words[end + 1] === "taste");
  return isSeasoning ? getFood("black-pepper") : food;
}

/** Returns each food that a recipe's title or step names, once, in reading order. */
export function findFoodMentions(text: string): Food[] {
  const foods = text.split(CLAUSE_SEPARATORS).flatMap((clause) => {
    const words = toWords(clause).filter((word) => !isPreparationWord(word));
    return findPhrases(words, isIngredient).flatMap(
      (phrase) => resolveMention(phrase, words) ?? [],
    );
  });
  return [...new Set(foods)];
}
