import type { Category } from "../model";
import { FREEZER_METHODS } from "./data/freezerMethods";
import { FREEZER_REFUSALS, isFreezerRefusal } from "./data/freezerRefusals";
import { findItemFood } from "./findFood";
import { parseName } from "./parseName";
import type { Food, NamedItem } from "./types";
import { isThawedWord } from "./vocabulary";
import { createWordTest } from "./words";

export type FreezerAdvice =
  | { canFreeze: true; prepare: string; thaw: string; frozenDays: number; thawedDays: number }
  | { canFreeze: false; reason: string };

const UNKNOWN_FOOD_FROZEN_DAYS = 60;

const FREEZING_BY_CATEGORY: Record<Category, Food["freezing"]> = {
  produce: "slice",
  dairy: "unknown",
  meat: "raw-meat",
  fish: "raw-fish",
  bakery: "baked",
  cooked: "meal",
  other: "unknown",
};

const isTinWord = createWordTest("can canned");
const isOpenedWord = createWordTest("open opened half leftover");

function getFreezing(item: NamedItem, food: Food | undefined): Food["freezing"] {
  const { words } = parseName(item.name);
  if (words.some(isThawedWord) || words.includes("frozen")) return "already-frozen";
  const isSealedTin = words.some(isTinWord) && !words.some(isOpenedWord);
  if (isSealedTin && food?.freezing !== "fizzy") return "sealed-tin";
  if (food) return food.freezing;
  if (words.includes("dried")) return "long-life";
  return FREEZING_BY_CATEGORY[item.category ?? "other"];
}

/** Returns how to freeze and thaw `item`, or the reason not to. */
export function getFreezerAdvice(item: NamedItem): FreezerAdvice {
  const food = findItemFood(item);
  const freezing = getFreezing(item, food);
  if (isFreezerRefusal(freezing)) return { canFreeze: false, reason: FREEZER_REFUSALS[freezing] };
  const frozenDays = food?.frozenDays ?? UNKNOWN_FOOD_FROZEN_DAYS;
  return { canFreeze: true, ...FREEZER_METHODS[freezing], frozenDays };
}
