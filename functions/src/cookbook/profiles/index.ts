import type { Food } from "@/domain/foods";
import { getCookbookFood, selectFoodIds } from "../slots";
import { countPieces } from "../text/amounts";
import type { Ingredient } from "../types";
import { CUPBOARD_PROFILES } from "./cupboard";
import { FRUIT_PROFILES } from "./fruit";
import { PROTEIN_PROFILES } from "./proteins";
import type { CookingMethod, CookingProfile, InstructionStyle, ProfileRow } from "./types";
import { VEGETABLE_PROFILES } from "./vegetables";

const DEFAULT_PROFILE: CookingProfile = { amount: "100 g" };

export const PROFILE_ROWS: readonly ProfileRow[] = [
  ...VEGETABLE_PROFILES,
  ...FRUIT_PROFILES,
  ...PROTEIN_PROFILES,
  ...CUPBOARD_PROFILES,
];

function mergeProfiles(rows: readonly ProfileRow[]): Map<string, CookingProfile> {
  const profiles = new Map<string, CookingProfile>();
  for (const [selector, fields] of rows) {
    for (const id of selectFoodIds(selector)) {
      profiles.set(id, { ...DEFAULT_PROFILE, ...profiles.get(id), ...fields });
    }
  }
  return profiles;
}

const profilesByFoodId = mergeProfiles(PROFILE_ROWS);

export function getProfile(food: Food): CookingProfile {
  return profilesByFoodId.get(food.id) ?? DEFAULT_PROFILE;
}

/** Returns true when recipes count `food` in whole pieces. */
export function isCountable(food: Food): boolean {
  return countPieces(getProfile(food).amount, 1) !== null;
}

/** Returns the food whose instructions suit the item: "Grated cheddar" needs no grating. */
function getPreparedFood({ entry, food }: Ingredient): Food {
  if (food.role !== "melting-cheese" && food.role !== "hard-cheese") return food;
  if (/grated|shredded/i.test(entry.name)) return getCookbookFood("shredded-cheese");
  return /slice/i.test(`${entry.name} ${entry.quantity}`) ? getCookbookFood("sliced-cheese") : food;
}

/** Returns "" when `ingredient` needs no preparation in that style. "cook" is `start` or `heat`. */
export function getInstruction(ingredient: Ingredient, style: InstructionStyle): string {
  const profile = getProfile(getPreparedFood(ingredient));
  if (style === "cook") return profile.start ?? profile.heat ?? "";
  const defaultsToCut = style === "dice" || style === "chunk" || style === "raw";
  return profile[style] ?? (defaultsToCut ? profile.cut : undefined) ?? "";
}

export function getCookingMinutes(food: Food, method: CookingMethod): number {
  const minutes = getProfile(food)[method];
  if (minutes === undefined) throw new Error(`Food "${food.id}" has no "${method}" time`);
  return minutes;
}
