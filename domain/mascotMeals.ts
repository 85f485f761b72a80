import type { LocalDate } from "./dates";
import { findItemFood } from "./foods";
import { MAX_POINTS_PER_RESCUE } from "./mascot";
import type { HistoryEntry, ItemSummary, Kitchen } from "./model";
import { normalizeForSearch } from "./text";
import { listItemsByStatus } from "./weekStats";

/** A rescue is celebrated only within this time of its completion. */
const MAX_MEAL_AGE_MS = 60_000;

/** What one completed rescue gave Pip. */
export interface Meal {
  title: string;
  foods: ItemSummary[];
  valueSaved: number;
  pointsBefore: number;
  pointsAfter: number;
  streak: number;
}

interface FavoriteFood {
  /** The most recently rescued item of this food. */
  item: ItemSummary;
  count: number;
}

/**
 * Returns null unless `rescueId` is the latest rescue, it was completed just before `now`, and
 * `points` is an amount that it can have earned.
 */
export function findLatestMeal(
  { journal, mascot }: Kitchen,
  rescueId: string | undefined,
  points: number,
  now: Date,
): Meal | null {
  const rescue = journal.findLast((entry) => entry.kind === "rescue")?.rescue;
  if (!rescue?.doneAt || rescue.id !== rescueId) return null;
  if (now.getTime() - Date.parse(rescue.doneAt) > MAX_MEAL_AGE_MS) return null;
  const maxPoints = Math.min(MAX_POINTS_PER_RESCUE, mascot.feedPoints);
  if (!Number.isInteger(points) || points < 1 || points > maxPoints) return null;

  const rescuedFoods = rescue.ingredients.filter(({ id }) => rescue.itemIds.includes(id));
  return {
    title: rescue.title,
    foods: rescuedFoods.length > 0 ? rescuedFoods : rescue.ingredients,
    valueSaved: rescue.valueSaved,
    pointsBefore: mascot.feedPoints - points,
    pointsAfter: mascot.feedPoints,
    streak: mascot.streak,
  };
}

export function collectFedDates(entries: readonly HistoryEntry[]): Set<LocalDate> {
  return new Set(entries.filter(({ kind }) => kind === "rescue").map(({ date }) => date));
}

/** Returns up to `limit` foods, most often rescued first. Synonyms count as one food. */
export function listFavoriteFoods(entries: readonly HistoryEntry[], limit: number): FavoriteFood[] {
  const favoritesByFood = new Map<string, FavoriteFood>();
  for (const item of listItemsByStatus(entries, "rescued")) {
    const key = findItemFood(item)?.id ?? normalizeForSearch(item.name);
    favoritesByFood.set(key, { item, count: (favoritesByFood.get(key)?.count ?? 0) + 1 });
  }
  return [...favoritesByFood.values()]
    .sort((first, second) => second.count - first.count)
    .slice(0, limit);
}
