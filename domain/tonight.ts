import { toLocalDate, type LocalDate } from "./dates";
import { findItemFood, isAllowedByPreferences } from "./foods";
import { AMBER_MAX_DAYS, compareByExpiry, filterDueWithin, sortByExpiry } from "./freshness";
import type { FoodItem, Kitchen, Rescue } from "./model";
import { isRescueCookable } from "./rescues";

/** Bounds the catalogue lookups that Home makes at launch. */
const MAX_CANDIDATE_COUNT = 12;

type TonightProposal =
  | { kind: "open-rescue"; rescue: Rescue }
  | { kind: "urgent-item"; item: FoodItem; otherItems: FoodItem[] };

/** Proposes today's latest unfinished rescue, or else the most valuable of the soonest items. */
export function getTonightProposal(kitchen: Kitchen, today: LocalDate): TonightProposal | null {
  const rescue = kitchen.openRescues.findLast(
    (candidate) =>
      toLocalDate(new Date(candidate.createdAt)) >= today &&
      isRescueCookable(kitchen, candidate, today),
  );
  if (rescue) return { kind: "open-rescue", rescue };

  const [item, ...otherItems] = listRescueCandidates(kitchen, AMBER_MAX_DAYS, today);
  return item ? { kind: "urgent-item", item, otherItems } : null;
}

/** Returns in-date items that a dish could use and the diet allows, by expiry and then by value. */
export function listRescueCandidates(
  kitchen: Pick<Kitchen, "items" | "preferences">,
  maxDaysLeft: number,
  today: LocalDate,
): FoodItem[] {
  return sortByExpiry(filterDueWithin(kitchen.items, maxDaysLeft, today))
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(
      (item) =>
        findItemFood(item)?.role !== "none" && isAllowedByPreferences(item, kitchen.preferences),
    )
    .sort((first, second) => compareByExpiry(first, second) || second.estValue - first.estValue);
}
