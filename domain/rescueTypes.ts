import { findItemFood, getFreezerAdvice } from "./foods";
import type { FoodItem, RescueType } from "./model";

const PREFERRED_ORDER: readonly RescueType[] = ["recipe", "combo", "freeze"];

/** Returns the user-facing reason why `type` makes no sense for `item`, or null if it does. */
export function getUnsuitableReason(item: FoodItem, type: RescueType): string | null {
  if (type === "combo") {
    const isRaw = findItemFood(item)?.risk?.startsWith("raw-") ?? false;
    return isRaw ? "It has to be cooked through to be safe, and a combo uses no heat." : null;
  }
  if (type === "freeze") {
    if (item.thawedOn) return "It has been frozen once already, so it's best eaten now.";
    const advice = getFreezerAdvice(item);
    return advice.canFreeze ? null : advice.reason;
  }
  return null;
}

/** Returns the types that suit `item`, in the order in which to try them: eating before freezing. */
export function listSuitableTypes(item: FoodItem): RescueType[] {
  return PREFERRED_ORDER.filter((type) => getUnsuitableReason(item, type) === null);
}
