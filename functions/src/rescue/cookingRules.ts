/** Tests recipe text for cooking and for unsafe food handling. */
import { isMentioned, sumStatedMinutes, type Ingredient } from "../cookbook";

interface Method {
  steps: readonly string[];
  ingredients: readonly Ingredient[];
}

/** Even thin strips of poultry, or crumbled mince, are not done in less. */
const MIN_POULTRY_AND_MINCE_MINUTES = 4;

const COOKING_VERB =
  /\b(?:bake|boil|braise|cook|fry|grill|heat|microwave|oven|poach|preheat|reheat|roast|saut[eé]|scramble|sear|simmer|steam|toast (?:the|\d+))(?![a-z])/i;
/** Phrases that contain a cooking verb but do not ask for cooking. */
const NON_COOKING_PHRASE =
  /\b(?:no[ -](?:need to )?(?:cook|bake|heat)|pot roast|roast (?:chicken|turkey|beef|pork|lamb|potato))/gi;

/** Shows that a step cooks, though it has no cooking verb: "cover until the eggs are set". */
const DONENESS_TEST = /\buntil\b[^.]*\b(?:set|opaque|cooked|scrambled|no longer pink)\b/i;

const UNSAFE_ADVICE_PATTERNS = [
  /\brare\b|\b(?:still|slightly|a little) (?:pink|translucent)\b/i,
  /\b(?:with|over) (?:a|the) raw\b|\brunny yolk|\byolks? (?:\w+ ){0,2}runny/i,
  /\b(?:rinse|wash) (?:the )?(?:raw )?(?:chicken|turkey|duck|pork|beef|lamb|meat)(?!'s| tomato)\b/i,
  /\b(?:centre|center|middle|inside) (?:\w+ )?raw\b|\braw (?:in the (?:centre|center|middle)|inside)/i,
  /\bmou?ldy\b|\b(?:any|off the) mou?ld\b/i,
  /\b(?:room temperature|the counter)\b[^.]*\b(?:overnight|hours)|\b(?:overnight|hours) (?:at room temperature|on the counter)/i,
];

export function isCookingStep(step: string): boolean {
  return COOKING_VERB.test(step.replace(NON_COOKING_PHRASE, ""));
}

/** Returns true when a raw risky food is first named after the last step that uses heat. */
export function hasUncookedRawFood({ steps, ingredients }: Method): boolean {
  const lastIndex = steps.findLastIndex((step) => isCookingStep(step) || DONENESS_TEST.test(step));
  const cookedText = steps.slice(0, lastIndex + 1).join(" ");
  return ingredients.some(
    (ingredient) =>
      ingredient.food.risk?.startsWith("raw-") && !isMentioned(ingredient, cookedText),
  );
}

/** Returns true when poultry or mince is listed and all the stated times add up to too little. */
export function hasShortCookingTime({ steps, ingredients }: Method): boolean {
  const minutes = sumStatedMinutes(steps.join(" "));
  return (
    minutes > 0 &&
    minutes < MIN_POULTRY_AND_MINCE_MINUTES &&
    ingredients.some(({ food }) => food.risk === "raw-poultry" || food.risk === "raw-mince")
  );
}

export function hasUnsafeAdvice(text: string): boolean {
  return UNSAFE_ADVICE_PATTERNS.some((pattern) => pattern.test(text));
}
