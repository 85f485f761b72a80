import { AMBER_MAX_DAYS } from "@/domain/freshness";
import { acceptsFood, type Dish, type Slot } from "../cookbook";
import type { StockItem } from "./stock";

/** A stock item in a slot. It is also a valid `SlotFill`. */
export interface StockFill extends StockItem {
  slot: Slot;
}

/** An item with more days left than this is in no need of rescue. */
const LONG_LIFE_DAYS = 10;

export function usesUpLongLifeItem(item: StockItem): boolean {
  return item.isUsedUp && !item.isRequested && item.daysLeft > LONG_LIFE_DAYS;
}

/** Returns null when `slot` cannot reach its minimum or hold all its requested items. */
function chooseSlotItems(slot: Slot, stock: readonly StockItem[]): StockItem[] | null {
  const candidates = stock.filter(({ ingredient }) => acceptsFood(slot, ingredient.food));
  const chosen = candidates.filter((item) => item.isRequested);
  if (candidates.length < slot.min || chosen.length > slot.max) return null;

  const others = candidates
    .filter((item) => !item.isRequested)
    .sort((a, b) => Number(usesUpLongLifeItem(a)) - Number(usesUpLongLifeItem(b)));
  for (const item of others) {
    if (chosen.length === slot.max) break;
    const isRequired = chosen.length < slot.min;
    const isUrgent = item.daysLeft <= AMBER_MAX_DAYS;
    const improvesDish = chosen.length === 0 && !usesUpLongLifeItem(item);
    if (isRequired || isUrgent || improvesDish) chosen.push(item);
  }
  return chosen;
}

/**
 * Fills the slots of `dish` from `stock`, with the requested items first in the result. Returns
 * null when the dish lacks a required food or has no slot for a requested item.
 */
export function fillDish(dish: Dish, stock: readonly StockItem[]): StockFill[] | null {
  const acceptsRequested = stock
    .filter((item) => item.isRequested)
    .every(({ ingredient }) => dish.slots.some((slot) => acceptsFood(slot, ingredient.food)));
  if (!acceptsRequested) return null;

  const fills: StockFill[] = [];
  for (const slot of dish.slots) {
    const items = chooseSlotItems(slot, stock);
    if (!items) return null;
    fills.push(...items.map((item) => ({ ...item, slot })));
  }
  return fills.sort((first, second) => Number(second.isRequested) - Number(first.isRequested));
}
