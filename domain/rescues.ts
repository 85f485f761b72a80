import { addDaysToDate, type LocalDate } from "./dates";
import { isAllowedByPreferences } from "./foods";
import { isPastDate } from "./freshness";
import type { FoodItem, ItemStatus, Kitchen, Rescue, RescueType } from "./model";
import { findItem, findItemEntry } from "./pantry";
import { toPantryEntry, type PantryEntry } from "./wire";

const MAX_OPEN_RESCUES = 20;
const RECENT_DISH_DAYS = 6;
const MAX_RECENT_TITLES = 10;

/** "missing" is an item that has left the pantry and whose history entry is archived. */
export type IngredientState = ItemStatus | "past-date" | "missing";

export function getIngredientState(
  kitchen: Kitchen,
  itemId: string,
  today: LocalDate,
): IngredientState {
  const item = findItem(kitchen, itemId);
  if (item) return isPastDate(item, today) ? "past-date" : "active";
  return findItemEntry(kitchen, itemId)?.item.status ?? "missing";
}

export function findOpenRescue(kitchen: Kitchen, rescueId: string): Rescue | undefined {
  return kitchen.openRescues.find((rescue) => rescue.id === rescueId);
}

export function removeOpenRescue(kitchen: Kitchen, rescueId: string): Kitchen {
  return { ...kitchen, openRescues: kitchen.openRescues.filter(({ id }) => id !== rescueId) };
}

/** Stores `rescue` as the newest open rescue, replacing one with the same id. */
export function storeOpenRescue(kitchen: Kitchen, rescue: Rescue): Kitchen {
  const { openRescues } = removeOpenRescue(kitchen, rescue.id);
  return { ...kitchen, openRescues: [...openRescues, rescue].slice(-MAX_OPEN_RESCUES) };
}

/** Returns the titles of the dishes of `type` that were cooked in the past week. */
export function listRecentTitles(kitchen: Kitchen, type: RescueType, today: LocalDate): string[] {
  if (type === "freeze") return [];
  const firstDate = addDaysToDate(today, -RECENT_DISH_DAYS);
  return kitchen.journal
    .filter((entry) => entry.kind === "rescue")
    .filter(({ date, rescue }) => date >= firstDate && rescue.type === type)
    .map(({ rescue }) => rescue.title)
    .slice(-MAX_RECENT_TITLES);
}

/** Whether every ingredient of `rescue` is still active, in date, and requested or allowed by the diet. */
export function isRescueCookable(kitchen: Kitchen, rescue: Rescue, today: LocalDate): boolean {
  return rescue.ingredients.every(({ id }) => {
    const item = findItem(kitchen, id);
    return item !== undefined && isCookable(item, kitchen, today, rescue.requestedIds);
  });
}

/** Returns the pantry to send to the server. The diet is applied here and never leaves the phone. */
export function listCookableEntries(
  kitchen: Kitchen,
  today: LocalDate,
  requestedIds: readonly string[] = [],
): PantryEntry[] {
  return kitchen.items
    .filter((item) => isCookable(item, kitchen, today, requestedIds))
    .map(toPantryEntry);
}

function isCookable(
  item: FoodItem,
  { preferences }: Kitchen,
  today: LocalDate,
  requestedIds: readonly string[],
): boolean {
  if (isPastDate(item, today)) return false;
  return requestedIds.includes(item.id) || isAllowedByPreferences(item, preferences);
}
