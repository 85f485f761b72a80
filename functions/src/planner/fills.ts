/** Greedy assignment of items to the slots of one meal. */
import type { Schedule } from "./schedule";
import { isLongLifePack } from "./score";
import type { Fill, MealOption, SlotCandidates, StockItem } from "./types";

export interface FillContext {
  schedule: Schedule;
  night: number;
  /** Returns true to pass over a candidate that the slot would otherwise get. */
  shouldSkip: (item: StockItem) => boolean;
}

function addsFoodGroup({ item }: Fill, fills: readonly Fill[]): boolean {
  if (item.starchGroup) return !fills.some((fill) => fill.item.starchGroup);
  return item.proteinGroup !== null && !fills.some((fill) => fill.item.proteinGroup);
}

function repeatsBase({ item }: Fill, fills: readonly Fill[]): boolean {
  const { role } = item.ingredient.food;
  const isBase = role === "onion" || role === "tomato";
  return isBase && fills.some((fill) => fill.item.ingredient.food.role === role);
}

/** Decides on an optional `fill`. Food that is not at risk goes in only where the meal gains by it. */
function isWorthAdding(fill: Fill, fills: readonly Fill[], isSlotEmpty: boolean): boolean {
  const { slot, item } = fill;
  if (item.isAtRisk) return true;
  if (repeatsBase(fill, fills)) return false;
  if (slot.part === "accent") return isSlotEmpty || !isLongLifePack(item);
  return isSlotEmpty && (!isLongLifePack(item) || addsFoodGroup(fill, fills));
}

/** Appends the best available items for one slot to `fills`. Returns false if it needs more. */
export function fillSlot(
  { slot, items }: SlotCandidates,
  fills: Fill[],
  { schedule, night, shouldSkip }: FillContext,
): boolean {
  let fillCount = fills.reduce((count, fill) => count + Number(fill.slot === slot), 0);
  for (const item of items) {
    if (fillCount === slot.max) break;
    const fill = { slot, item, isRequired: fillCount < slot.min };
    if (!schedule.allowsFill(fill, night)) continue;
    if (fills.some((other) => other.item.ingredient.food === item.ingredient.food)) continue;
    if (!fill.isRequired && !isWorthAdding(fill, fills, fillCount === 0)) continue;
    if (shouldSkip(item)) continue;
    fills.push(fill);
    fillCount++;
  }
  return fillCount >= slot.min;
}

/** Returns `initialFills` extended over every slot, or null when a slot stays below its minimum. */
export function fillOption(
  option: MealOption,
  context: FillContext,
  initialFills: readonly Fill[] = [],
): Fill[] | null {
  const fills = [...initialFills];
  if (!option.slots.every((candidates) => fillSlot(candidates, fills, context))) return null;
  const freezesUsedItem =
    option.type === "freeze" && fills.some(({ item }) => context.schedule.getUseCount(item) > 0);
  return freezesUsedItem ? null : fills;
}
