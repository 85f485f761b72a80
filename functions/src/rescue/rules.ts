/** The rules that every recipe and combo must meet, whoever wrote it. */
import { findFood, findFoodMentions, type Food } from "@/domain/foods";
import { findStrayFoods, isMentioned, isReadyToEat, type Dish, type Ingredient } from "../cookbook";
import {
  hasShortCookingTime,
  hasUncookedRawFood,
  hasUnsafeAdvice,
  isCookingStep,
} from "./cookingRules";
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
  "short-cooking-time": hasShortCookingTime,
  "unsafe-advice": (proposal) => hasUnsafeAdvice(getFullText(proposal)),
};

/** Returns the name of the first rule that `proposal` breaks, or null when it meets them all. */
export function findViolation(proposal: Proposal): string | null {
  const [name] = Object.entries(VIOLATION_TESTS).find(([, isBroken]) => isBroken(proposal)) ?? [];
  return name ?? null;
}
