import { toMoment } from "@/domain/kitchen";
import { completeRescue } from "@/domain/rescueCompletion";

import { buildRescue } from "./builders";

/** Returns `kitchen` after adding `items` and completing the rescue `rescueId` of them at `instant`. */
export function rescueItems(kitchen, items, { rescueId = "rescue-1", instant = new Date() } = {}) {
  const openRescues = [buildRescue(items, { id: rescueId })];
  return completeRescue(
    { ...kitchen, items: [...kitchen.items, ...items], openRescues },
    { rescueId, amountsUsed: {} },
    toMoment(instant),
  );
}
