/** What a plan saves, and what it leaves to spoil. */
import type { LocalDate, Timestamp } from "../dates";
import { getFreezerAdvice, isAllowedByPreferences } from "../foods";
import { isPastDate, sortByExpiry } from "../freshness";
import type { FoodItem, Kitchen, Plan, Rescue } from "../model";
import { sumMoney } from "../money";
import { findItemEntry } from "../pantry";
import { getEndDate } from "./days";
import type { Night } from "./review";

/** An item is "at risk" when it expires by the plan's last day. */
export interface Outlook {
  /** Includes the items that cooked nights used up, so cooking does not change the figures. */
  atRiskCount: number;
  /** At-risk items that the plan finishes. */
  usedUpCount: number;
  /** At-risk items that the plan takes only some of. They add nothing to `valueSaved`. */
  partlyUsedCount: number;
  valueSaved: number;
  /** At-risk items that no coming dish needs, soonest first. */
  spareItems: FoodItem[];
  /** Items that the planner has not seen. Empty unless there is an open night for them. */
  newItemsForOpenNights: FoodItem[];
  /** Spare items that were added after the plan's dishes were chosen. */
  newSpareItems: FoodItem[];
}

export function getOutlook(
  plan: Plan,
  nights: readonly Night[],
  kitchen: Kitchen,
  today: LocalDate,
): Outlook {
  const endDate = getEndDate(plan);
  const isAtRisk = (item: FoodItem) => item.expiresOn <= endDate;
  const isUsable = (item: FoodItem) =>
    !isPastDate(item, today) && isAllowedByPreferences(item, kitchen.preferences);
  const atRiskItems = sortByExpiry(kitchen.items.filter(isAtRisk).filter(isUsable));

  const readyDays = nights.filter(({ state }) => state === "ready").map(({ day }) => day);
  const cookedRescues = listCookedRescues(plan, kitchen);
  const finishedIds = new Set(readyDays.flatMap((day) => day.itemIds));
  const neededIds = new Set(readyDays.flatMap((day) => day.keptIds));
  const startedIds = new Set(cookedRescues.flatMap((rescue) => rescue.keptIds));

  const rescuedItems = cookedRescues
    .flatMap((rescue) => rescue.itemIds)
    .flatMap((id) => findItemEntry(kitchen, id)?.item ?? [])
    .filter(isAtRisk);
  const usedUpItems = [...rescuedItems, ...atRiskItems.filter(({ id }) => finishedIds.has(id))];
  const remainingItems = atRiskItems.filter(({ id }) => !finishedIds.has(id));
  // Freezing an item that a coming dish takes some of would break that dish.
  const spareItems = remainingItems.filter(({ id }) => !neededIds.has(id));

  const hasOpenNight = nights.some(({ state, day }) => state === "open" && day.date >= today);

  return {
    atRiskCount: usedUpItems.length + remainingItems.length,
    usedUpCount: usedUpItems.length,
    partlyUsedCount: remainingItems.filter(({ id }) => neededIds.has(id) || startedIds.has(id))
      .length,
    valueSaved: sumMoney(usedUpItems.map((item) => item.estValue)),
    spareItems,
    newItemsForOpenNights: hasOpenNight
      ? filterAddedAfter(kitchen.items, plan.plannedAt).filter(isUsable)
      : [],
    newSpareItems: filterAddedAfter(spareItems, plan.rebuiltAt ?? plan.plannedAt),
  };
}

function filterAddedAfter(items: readonly FoodItem[], time: Timestamp | undefined): FoodItem[] {
  return items.filter((item) => time !== undefined && item.addedAt > time);
}

/** `plan.freezeIds` lacks what became spare after planning, such as the food of a missed night. */
export function isFreezerSave(spareItem: FoodItem, plan: Plan): boolean {
  return plan.freezeIds.includes(spareItem.id) || getFreezerAdvice(spareItem).canFreeze;
}

/** Omits rescues whose history entries are archived. */
function listCookedRescues(plan: Plan, kitchen: Kitchen): Rescue[] {
  const rescueIds = new Set(plan.days.map((day) => day.rescueId));
  return kitchen.journal.flatMap((entry) =>
    entry.kind === "rescue" && rescueIds.has(entry.rescue.id) ? entry.rescue : [],
  );
}
