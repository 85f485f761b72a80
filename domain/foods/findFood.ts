import type { Category } from "../model";
import { getFood } from "./catalogue";
import { parseName } from "./parseName";
import type { DishRole, Food, NamedItem } from "./types";
import { findVariant } from "./variants";
import { isRawWord } from "./vocabulary";
import { createWordTest } from "./words";

const CATEGORY_EMOJI: Record<Category, string> = {
  produce: "🥬",
  dairy: "🥛",
  meat: "🥩",
  fish: "🐟",
  bakery: "🍞",
  cooked: "🥘",
  other: "🍽️",
};

const TIN_QUANTITY = /\b(?:tin|can)s?\b/i;
const READY_MEAT_ROLES: DishRole[] = ["deli-meat", "cooked-meat", "ready-seafood", "tinned-fish"];

/** Marks the name of a dish as the raw meat for it: "Chicken fajita strips". */
const isButcheryWord = createWordTest(
  "cook marinated seasoned strips pieces chunks cubes diced cut fillets breasts thighs meat",
);

/** Returns the catalogue food that `name` refers to, or undefined when that is in doubt. */
export function findFood(name: string): Food | undefined {
  return parseName(name).food;
}

/** Returns the raw meat or fish that one of `words` names. */
function findRawFood(words: readonly string[]): Food | undefined {
  return words.map(findFood).find((food) => food?.risk?.startsWith("raw-"));
}

/** Returns true when `food` is ready to eat, but the name's `words` describe raw meat or fish. */
function isDescribedAsRaw(food: Food, words: readonly string[]): boolean {
  if (food.role === "prepared-meal") return words.some(isButcheryWord);
  return READY_MEAT_ROLES.includes(food.role) && words.some(isRawWord);
}

/**
 * Like `findFood`, but the other fields settle an ambiguous name: "Rice" in the category "cooked"
 * is cooked, and "Tomatoes" with the quantity "2 tins" are tinned.
 */
export function findItemFood({ name, category, quantity = "" }: NamedItem): Food | undefined {
  const { food, words } = parseName(name);
  if (category === "other" && words.join(" ") === "pepper") return getFood("black-pepper");
  if (!food) return undefined;
  if (category === "cooked") {
    const isTinnedDish = food.form === "tinned" && food.role === "none";
    const isUnchanged = food.form === "cooked" || isTinnedDish || words.some(isRawWord);
    return isUnchanged ? food : (findVariant(food, ["cooked"]) ?? food);
  }
  if ((category === "meat" || category === "fish") && isDescribedAsRaw(food, words)) {
    return findRawFood(words);
  }
  const isTinned = food.form === "fresh" && TIN_QUANTITY.test(quantity) && !words.some(isRawWord);
  return isTinned ? (findVariant(food, ["canned"]) ?? food) : food;
}

export function getItemEmoji(item: NamedItem): string {
  return findItemFood(item)?.emoji ?? CATEGORY_EMOJI[item.category ?? "other"];
}
