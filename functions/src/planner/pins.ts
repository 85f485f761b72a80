import type { PinnedDay } from "@/domain/wire";
import { createMeal, type Schedule } from "./schedule";
import type { Fill, Meal, MealOption } from "./types";

/** Returns the fills of `option` that hold exactly the entries `entryIds`, or null if none do. */
function matchEntries(option: MealOption, entryIds: ReadonlySet<string>): Fill[] | null {
  const fills: Fill[] = [];
  for (const { slot, items } of option.slots) {
    const slotItems = items.filter((item) => entryIds.has(item.ingredient.entry.id));
    if (slotItems.length < slot.min || slotItems.length > slot.max) return null;
    // No other night may take an item away from a pinned meal.
    fills.push(...slotItems.map((item) => ({ slot, item, isRequired: true })));
  }
  const foodIds = new Set(fills.map(({ item }) => item.ingredient.food.id));
  return foodIds.size === entryIds.size ? fills : null;
}

function isCookable(
  { option, fills, lastNight }: Meal,
  schedule: Schedule,
  night: number,
): boolean {
  const isAvailable = ({ item }: Fill) =>
    option.type === "freeze" ? schedule.getUseCount(item) === 0 : !schedule.isUsedUp(item);
  return night <= lastNight && !schedule.hasOption(option) && fills.every(isAvailable);
}

/** Returns the meal that `pin` describes, or undefined when it cannot be cooked on `night`. */
export function resolvePin(
  pin: PinnedDay,
  options: readonly MealOption[],
  schedule: Schedule,
  night: number,
): Meal | undefined {
  const entryIds = new Set([...pin.itemIds, ...pin.keptIds]);
  for (const option of options) {
    const isNamed = pin.dishId ? option.id === pin.dishId : option.matchesTitle(pin.rescueTitle);
    const fills = isNamed ? matchEntries(option, entryIds) : null;
    const meal = fills && createMeal(option, fills);
    if (meal && isCookable(meal, schedule, night)) return meal;
  }
  return undefined;
}
