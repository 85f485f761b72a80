/** One portion is one person's share of a food in one dish: 2 eggs, 75 g of rice. */
import { isFreshProduce } from "./catalogue";
import { PORTION_SIZES, type PortionSize } from "./data/portionSizes";
import { findItemFood } from "./findFood";
import { parseQuantity } from "./quantity";
import type { NamedItem } from "./types";

interface PortionedItem extends NamedItem {
  quantity: string;
  portions?: number;
}

/** A larger bare count of a food that has no piece weight is read as one pack: "20" green beans. */
const MAX_BARE_PACK_COUNT = 6;

const MAX_PORTIONS = 999;
const SHORT_LIFE_MAX_DAYS = 7;

function getPortionSize(item: NamedItem): PortionSize {
  const food = findItemFood(item);
  const roleSize = PORTION_SIZES[food?.role ?? "none"];
  const category = food?.category ?? item.category;
  const hasNoRole = !food || food.role === "none";
  const isSingleUse =
    roleSize.isSingleUse ??
    (hasNoRole && (category === "meat" || category === "fish" || category === "cooked"));
  return {
    portionGrams: food?.portionGrams ?? roleSize.portionGrams,
    pieceGrams: food?.pieceGrams ?? roleSize.pieceGrams,
    packGrams: food?.packGrams ?? roleSize.packGrams,
    isSingleUse: food?.isSingleUse ?? isSingleUse,
  };
}

/** Estimates how many portions `quantityText` holds, and in how many packs. */
function estimateStock(quantityText: string, size: PortionSize) {
  let quantity = parseQuantity(quantityText);
  if (quantity.unit === "piece" && size.pieceGrams === undefined) {
    const amount = quantity.amount > MAX_BARE_PACK_COUNT ? 1 : quantity.amount;
    quantity = { amount, unit: "pack", packCount: Math.max(1, Math.floor(amount)) };
  }
  const gramsByUnit = {
    gram: 1,
    portion: size.portionGrams,
    piece: size.pieceGrams ?? size.packGrams,
    pack: size.packGrams,
  };
  const portions = Math.round((quantity.amount * gramsByUnit[quantity.unit]) / size.portionGrams);
  return { portions: Math.min(Math.max(1, portions), MAX_PORTIONS), packCount: quantity.packCount };
}

/** Returns the stored `portions`, or else an estimate from `quantity`; an integer of at least 1. */
export function getPortions(item: PortionedItem): number {
  if (item.portions !== undefined) return Math.max(1, Math.round(item.portions));
  return estimateStock(item.quantity, getPortionSize(item)).portions;
}

/** A cook uses a whole pack of short-lived produce rather than leave half a dish's worth. */
function isRemnant(item: PortionedItem, portionsLeft: number, servings: number): boolean {
  if (item.portions !== undefined || portionsLeft > servings / 2) return false;
  const food = findItemFood(item);
  if (!food || !isFreshProduce(food) || food.role === "aromatic") return false;
  return Object.values(food.shelfDays).every((days) => days <= SHORT_LIFE_MAX_DAYS);
}

/**
 * Returns the portions of `item` that a dish for `servings` people leaves; 0 means used up.
 * A dish takes whole packs of a single-use food, and `servings` portions of any other.
 */
export function getPortionsLeftAfterDish(item: PortionedItem, servings: number): number {
  const size = getPortionSize(item);
  const portionsLeft = Math.max(0, getPortions(item) - servings);
  if (!size.isSingleUse) return isRemnant(item, portionsLeft, servings) ? 0 : portionsLeft;

  const stock = estimateStock(item.quantity, size);
  if (stock.packCount === 1) return 0;
  const portionsPerPack = stock.portions / stock.packCount;
  const packsLeft =
    Math.round(getPortions(item) / portionsPerPack) - Math.ceil(servings / portionsPerPack);
  return Math.min(portionsLeft, Math.round(Math.max(0, packsLeft) * portionsPerPack));
}
