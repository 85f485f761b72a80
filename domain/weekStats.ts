import { addDaysToDate, DAYS_PER_WEEK, getWeekStart, type LocalDate } from "./dates";
import type { FoodItem, HistoryEntry, ItemStatus } from "./model";
import { sumMoney } from "./money";

/** Inclusive at both ends. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface WeekStats {
  weekStart: LocalDate;
  moneySaved: number;
  itemsRescued: number;
  itemsWasted: number;
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const firstDate = getWeekStart(date);
  return { firstDate, lastDate: addDaysToDate(firstDate, DAYS_PER_WEEK - 1) };
}

export function filterByDateRange(
  entries: readonly HistoryEntry[],
  range: DateRange,
): HistoryEntry[] {
  return entries.filter(({ date }) => date >= range.firstDate && date <= range.lastDate);
}

export function listItemsByStatus(
  entries: readonly HistoryEntry[],
  status: ItemStatus,
): FoodItem[] {
  return entries.flatMap((entry) =>
    entry.kind === "item" && entry.item.status === status ? entry.item : [],
  );
}

/** Returns the totals of the week that contains `date`. */
export function getWeekStats(entries: readonly HistoryEntry[], date: LocalDate): WeekStats {
  const range = getWeekRange(date);
  const weekEntries = filterByDateRange(entries, range);
  const rescuedItems = listItemsByStatus(weekEntries, "rescued");
  return {
    weekStart: range.firstDate,
    moneySaved: sumMoney(rescuedItems.map((item) => item.estValue)),
    itemsRescued: rescuedItems.length,
    itemsWasted: listItemsByStatus(weekEntries, "wasted").length,
  };
}
