/** The pantry as a plan sees it, while its dishes take portions night by night. */
import { getPortions, getPortionsLeftAfterDish } from "../foods";
import type { FoodItem, Kitchen } from "../model";
import { findItemEntry } from "../pantry";

export interface Stock {
  /** Active items, by their own ids and by the ids of the items that they continue. */
  itemsById: ReadonlyMap<string, FoodItem>;
  /** Has an entry only for an item that a dish has taken from. */
  portionsLeft: Map<FoodItem, number>;
}

export function createStock(kitchen: Kitchen): Stock {
  const itemsById = new Map(kitchen.items.map((item) => [item.id, item]));
  for (const item of kitchen.items) {
    let ancestorId = item.parentId;
    while (ancestorId !== undefined && !itemsById.has(ancestorId)) {
      itemsById.set(ancestorId, item);
      ancestorId = findItemEntry(kitchen, ancestorId)?.item.parentId;
    }
  }
  return { itemsById, portionsLeft: new Map() };
}

/** Omits the ids of items that have left the pantry. */
export function resolveItems(stock: Stock, itemIds: readonly string[]): FoodItem[] {
  return itemIds.flatMap((id) => stock.itemsById.get(id) ?? []);
}

export function getPortionsLeft(stock: Stock, item: FoodItem): number {
  return stock.portionsLeft.get(item) ?? getPortions(item);
}

/** Removes from `stock` the share of `item` that one dish for `servings` people takes. */
export function takePortions(stock: Stock, item: FoodItem, servings: number): void {
  // An estimate must not be passed as `portions`, because a stored count is rounded differently.
  const portions = stock.portionsLeft.get(item) ?? item.portions;
  stock.portionsLeft.set(item, getPortionsLeftAfterDish({ ...item, portions }, servings));
}
