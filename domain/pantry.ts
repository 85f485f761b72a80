import type { Timestamp } from "./dates";
import type { Moment } from "./kitchen";
import { MAX_PANTRY_ITEMS } from "./limits";
import type { FoodItem, HistoryEntry, ItemFields, ItemStatus, ItemSummary, Kitchen } from "./model";

/** The statuses that the user can set directly. Only a rescue sets "rescued". */
export type ClosingStatus = Exclude<ItemStatus, "active" | "rescued">;

export type ItemEntry = Extract<HistoryEntry, { kind: "item" }>;

export class PantryFullError extends Error {
  constructor() {
    super(`Item count would exceed MAX_PANTRY_ITEMS=${MAX_PANTRY_ITEMS}`);
    this.name = "PantryFullError";
  }
}

export function createItem(
  fields: ItemFields,
  origin: { id: string; scanId: string | null; addedAt: Timestamp },
): FoodItem {
  const { name, category, quantity, location, expiresOn, dateSource, estValue } = fields;
  return {
    ...origin,
    name,
    category,
    quantity,
    location,
    expiresOn,
    dateSource,
    estValue,
    status: "active",
    statusAt: null,
  };
}

export function toItemSummary({ id, name, category, quantity }: ItemSummary): ItemSummary {
  return { id, name, category, quantity };
}

export function findItem(kitchen: Kitchen, itemId: string): FoodItem | undefined {
  return kitchen.items.find((item) => item.id === itemId);
}

/** Returns the journal entry that closed `itemId`; undefined once that entry is archived. */
export function findItemEntry(kitchen: Kitchen, itemId: string): ItemEntry | undefined {
  return kitchen.journal.findLast(
    (entry): entry is ItemEntry => entry.kind === "item" && entry.item.id === itemId,
  );
}

export function createItemEntry(
  item: FoodItem,
  status: Exclude<ItemStatus, "active">,
  moment: Moment,
): ItemEntry {
  return { kind: "item", date: moment.today, item: { ...item, status, statusAt: moment.now } };
}

/**
 * Adds `items`, skipping ids that are already present, so that a repeated call has one effect.
 * Throws `PantryFullError` past `MAX_PANTRY_ITEMS`.
 */
export function insertItems(kitchen: Kitchen, items: readonly FoodItem[]): Kitchen {
  const existingIds = new Set(kitchen.items.map((item) => item.id));
  const allItems = [...kitchen.items, ...items.filter((item) => !existingIds.has(item.id))];
  if (allItems.length + kitchen.freezer.length > MAX_PANTRY_ITEMS) throw new PantryFullError();
  return { ...kitchen, items: allItems };
}

export type ItemChanges = Partial<ItemFields & Pick<FoodItem, "openedOn">>;

/** Applies `changes` to an active item. A new `quantity` discards the stored portion count. */
export function patchItem(kitchen: Kitchen, itemId: string, changes: ItemChanges): Kitchen {
  const items = kitchen.items.map((item) => {
    if (item.id !== itemId) return item;
    const patchedItem = { ...item, ...changes };
    if (patchedItem.quantity !== item.quantity) delete patchedItem.portions;
    return patchedItem;
  });
  return { ...kitchen, items };
}

/** Moves an active item to the history. Has no effect if `itemId` is not active. */
export function closeItem(
  kitchen: Kitchen,
  itemId: string,
  status: ClosingStatus,
  moment: Moment,
): Kitchen {
  const item = findItem(kitchen, itemId);
  if (!item) return kitchen;
  return {
    ...kitchen,
    items: kitchen.items.filter((other) => other !== item),
    journal: [...kitchen.journal, createItemEntry(item, status, moment)],
  };
}

/** Reverses `closeItem`. A rescued item cannot be reopened, because its value has been counted. */
export function reopenItem(kitchen: Kitchen, itemId: string): Kitchen {
  const entry = findItemEntry(kitchen, itemId);
  if (!entry || entry.item.status === "rescued") return kitchen;
  return {
    ...kitchen,
    items: [...kitchen.items, { ...entry.item, status: "active", statusAt: null }],
    journal: kitchen.journal.filter((other) => other !== entry),
  };
}
