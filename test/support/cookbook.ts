import { addDaysToDate } from "@/domain/dates";
import { findFood } from "@/domain/foods";
import type { GenerateRescueRequest, PantryEntry } from "@/domain/wire";

export const RESCUE_DATE = "2026-06-05";

/** Returns a pantry entry whose id is its name. */
export function createEntry(
  name: string,
  quantity = "1 pack",
  daysLeft = 5,
  overrides: Partial<PantryEntry> = {},
): PantryEntry {
  return {
    id: name,
    name,
    category: findFood(name)?.category ?? "other",
    quantity,
    location: "fridge",
    expiresOn: addDaysToDate(RESCUE_DATE, daysLeft),
    estValue: 2,
    ...overrides,
  };
}

/** Returns a request for a recipe that rescues the first entry of `pantry`. */
export function createRequest(
  pantry: PantryEntry[],
  overrides: Partial<GenerateRescueRequest> = {},
): GenerateRescueRequest {
  const itemIds = pantry.slice(0, 1).map((entry) => entry.id);
  return { type: "recipe", itemIds, pantry, today: RESCUE_DATE, useAi: true, ...overrides };
}
