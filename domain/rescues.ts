import type { LocalDate } from "./dates";
import { isPastDate } from "./freshness";
import type { ItemStatus, Kitchen, Rescue } from "./model";
import { findItem, findItemEntry } from "./pantry";

const MAX_OPEN_RESCUES = 20;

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
