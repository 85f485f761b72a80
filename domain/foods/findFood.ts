import type { Category } from "../model";
import { getFood } from "./catalogue";
import { parseName } from "./parseName";
import type { Food, NamedItem } from "./types";
import { findVariant } from "./variants";
import { isRawWord } from "./vocabulary";

const CATEGORY_EMOJI: Record<Category, string> = {
  produce: "🥬",
  dairy: "🥛",
  meat: "🥩",
  fish: "🐟",
  bakery: "🍞",
  cooked: "🥘",
  other: "🍽️",
};

/** Returns the catalogue food that `name` refers to, or undefined when that is in doubt. */
export function findFood(name: string): Food | undefined {
  return parseName(name).food;
}

/** Like `findFood`, but the category settles an ambiguous name: "Rice" in "cooked" is cooked. */
export function findItemFood({ name, category }: NamedItem): Food | undefined {
  const { food, words } = parseName(name);
  if (category === "other" && words.join(" ") === "pepper") return getFood("black-pepper");
  if (food && category === "cooked" && food.form !== "cooked" && !words.some(isRawWord)) {
    return findVariant(food, ["cooked"]) ?? food;
  }
  return food;
}

export function getItemEmoji(item: NamedItem): string {
  return findItemFood(item)?.emoji ?? CATEGORY_EMOJI[item.category ?? "other"];
}
