/** The rules that every recipe and combo must meet, whoever wrote it. */
import { findFood, findFoodMentions, type Food } from "@/domain/foods";
import { findStrayFoods, isMentioned, isReadyToEat, type Dish, type Ingredient } from "../cookbook";
import { isHomemade } from "./homemadeFoods";

export interface Proposal {
  type: Dish["type"];
  title: string;
  steps: readonly string[];
  ingredients: readonly Ingredient[];
}

const RECIPE_STEP_COUNT = 3;
const TITLE_LENGTH = { min: 3, max: 80 };
const STEP_LENGTH = { min: 10, max: 360 };

/** Links, addresses, markup, control characters, and the prompt's item aliases. */
const NON_RECIPE_TEXT = /:\/\/|\w\.[a-z]{2,}\b|[<>{}[\]*#@`\p{Cc}]|\bi\d+\b/u;
const ALLERGEN_CLAIM =
  /\b(?:gluten|wheat|dairy|(?:pea)?nut|egg|soy)[ -](?:free|friendly|safe)|\ballerg|\bco?eliac/i;
const COOKING_VERB =
  /\b(?:bake|boil|braise|cook|fry|grill|heat|microwave|oven|poach|preheat|reheat|roast|saut[eé]|scramble|sear|simmer|steam)(?![a-z])/i;
/** Phrases that contain a cooking verb but do not ask for cooking. */
const NON_COOKING_PHRASE =
  /\b(?:no[ -](?:need to )?(?:cook|bake|heat)|pot roast|roast (?:chicken|turkey|beef|pork|lamb|potato))/gi;

/** Shows that a step cooks, though it has no cooking verb: "cover until the eggs are set". */
const DONENESS_TEST = /\buntil\b[^.]*\b(?:set|opaque|cooked|scrambled|no longer pink)\b/i;

const UNSAFE_ADVICE_PATTERNS = [
  /\brare\b|\b(?:still|slightly|a little) (?:pink|translucent)\b/i,
  /\b(?:with|over) (?:a|the) raw\b|\brunny yolk|\byolks? (?:\w+ ){0,2}runny/i,
  /\b(?:rinse|wash) (?:the )?(?:raw )?(?:chicken|turkey|duck|pork|beef|lamb|meat)(?!'s| tomato)\b/i,
  /\bmou?ldy\b|\b(?:any|off the) mou?ld\b/i,
  /\b(?:room temperature|the counter)\b[^.]*\b(?:overnight|hours)|\b(?:overnight|hours) (?:at room temperature|on the counter)/i,
];

/** Captures a side dish that the steps did not make: "serve with a green salad". */
const SIDE_DISH = /\bserve\b[^.,;]*?\b(?:with|over|alongside) (?!the\b)([^.,;]+)/gi;

function isWithinLength(text: string, { min, max }: { min: number; max: number }): boolean {
  return text.length >= min && text.length <= max;
}

function getFullText({ title, steps }: Proposal): string {
  return [title, ...steps].join(". ");
}

/** `findFoodMentions` skips the names of dishes, since a recipe may name its own result. */
function findSideDishes(text: string): Food[] {
  return [...text.matchAll(SIDE_DISH)].flatMap(([, name = ""]) =>
    findFoodMentions(name).length === 0 ? (findFood(name) ?? []) : [],
  );
}

function hasStrayFood(proposal: Proposal): boolean {
  const text = getFullText(proposal);
  const mentions = [...findFoodMentions(text), ...findSideDishes(text)];
  const { ingredients, steps } = proposal;
  return findStrayFoods(mentions, ingredients).some(
    (food) => !isHomemade(food, ingredients, steps),
  );
}

function isCookingStep(step: string): boolean {
  return COOKING_VERB.test(step.replace(NON_COOKING_PHRASE, ""));
}

/** Returns true when a raw risky food is first named after the last step that uses heat. */
function hasUncookedRawFood({ steps, ingredients }: Proposal): boolean {
  const lastIndex = steps.findLastIndex((step) => isCookingStep(step) || DONENESS_TEST.test(step));
  const cookedText = steps.slice(0, lastIndex + 1).join(" ");
  return ingredients.some(
    (ingredient) =>
      ingredient.food.risk?.startsWith("raw-") && !isMentioned(ingredient, cookedText),
  );
}

/** Each test returns true when the proposal breaks the rule. */
const VIOLATION_TESTS: Record<string, (proposal: Proposal) => boolean> = {
  "step-count": ({ type, steps }) =>
    steps.length > RECIPE_STEP_COUNT || steps.length < (type === "recipe" ? RECIPE_STEP_COUNT : 1),
  length: ({ title, steps }) =>
    !isWithinLength(title, TITLE_LENGTH) ||
    !steps.every((step) => isWithinLength(step, STEP_LENGTH)),
  "non-recipe-text": (proposal) => NON_RECIPE_TEXT.test(getFullText(proposal)),
  "allergen-claim": (proposal) => ALLERGEN_CLAIM.test(getFullText(proposal)),
  "stray-food": hasStrayFood,
  "unused-item": ({ steps, ingredients }) =>
    !ingredients.every((ingredient) => isMentioned(ingredient, steps.join(" "))),
  "raw-food-in-combo": ({ type, ingredients }) =>
    type === "combo" && !ingredients.every(({ food }) => isReadyToEat(food)),
  "cooking-in-combo": ({ type, steps }) => type === "combo" && steps.some(isCookingStep),
  "raw-food-not-cooked": hasUncookedRawFood,
  "unsafe-advice": (proposal) =>
    UNSAFE_ADVICE_PATTERNS.some((pattern) => pattern.test(getFullText(proposal))),
};

/** Returns the name of the first rule that `proposal` breaks, or null when it meets them all. */
export function findViolation(proposal: Proposal): string | null {
  const [name] = Object.entries(VIOLATION_TESTS).find(([, isBroken]) => isBroken(proposal)) ?? [];
  return name ?? null;
}
