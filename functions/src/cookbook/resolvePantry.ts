import { findItemFood, type Food } from "@/domain/foods";
import { isNonFoodWord } from "@/domain/foods/vocabulary";
import { createWordTest, toWords } from "@/domain/foods/words";
import type { PantryEntry } from "@/domain/wire";
import { getCookbookFood } from "./slots";
import { getLabel } from "./text/names";
import type { Ingredient } from "./types";
import { UNLISTED_FOODS } from "./unlistedFoods";

const isTinWord = createWordTest("can canned jar pouch brine oil");
const isUncookedPulseWord = createWordTest("bag sack kg lb fresh raw uncooked soaked soaking");

/** One word cannot carry an instruction or a second food, so recipe text may repeat it. */
const SINGLE_WORD = /^\p{L}{2,20}$/u;

const RAW_FISH_IDS_BY_TINNED_ID = new Map([
  ["canned-tuna", "tuna-steaks"],
  ["sardines", "fish"],
]);

/**
 * "Tuna" and "Kidney beans" usually mean a tin, but are unsafe uncooked when they do not. Returns
 * the raw or dried food when the entry's location or quantity suggests that form.
 */
function resolveAmbiguousTin(entry: PantryEntry, food: Food): Food {
  if (food.form !== "tinned") return food;
  const words = toWords(`${entry.name} ${entry.quantity}`);
  if (words.some(isTinWord)) return food;

  const rawFishId = RAW_FISH_IDS_BY_TINNED_ID.get(food.id);
  if (rawFishId && entry.location === "fridge") return getCookbookFood(rawFishId);
  if (food.id === "beans" && entry.category === "produce") return getCookbookFood("green-beans");
  const isDriedPulse = food.role === "tinned-pulse" && words.some(isUncookedPulseWord);
  return isDriedPulse ? getCookbookFood("dried-beans") : food;
}

function resolveUnlistedEntry(entry: PantryEntry): Ingredient | undefined {
  const food = UNLISTED_FOODS.find(({ category }) => category === entry.category);
  if (!food || toWords(entry.name).some(isNonFoodWord)) return undefined;
  const name = entry.name.trim();
  return { entry, food, label: (SINGLE_WORD.test(name) ? name : food.name).toLowerCase() };
}

/** Returns undefined for an entry that is not a food, or that has no safe use. */
export function resolveEntry(entry: PantryEntry): Ingredient | undefined {
  const listedFood = findItemFood(entry);
  if (!listedFood) return resolveUnlistedEntry(entry);
  const food = resolveAmbiguousTin(entry, listedFood);
  return { entry, food, label: getLabel(food, entry.name) };
}

/** Resolves every usable entry, whatever its date. */
export function resolvePantry(pantry: readonly PantryEntry[]): Ingredient[] {
  return pantry.flatMap((entry) => resolveEntry(entry) ?? []);
}
