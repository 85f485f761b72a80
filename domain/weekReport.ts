import { DAYS_PER_WEEK, listDates, type LocalDate } from "./dates";
import { CATEGORIES, type Category, type FoodItem, type HistoryEntry } from "./model";
import { sumMoney } from "./money";
import { filterByDateRange, getWeekRange, getWeekStats, type WeekStats } from "./weekStats";

export const OUTCOME_LABELS = { rescued: "Rescued", wasted: "Wasted" };
export type Outcome = keyof typeof OUTCOME_LABELS;

export interface ReportRow {
  date: LocalDate;
  outcome: Outcome;
  item: FoodItem;
  /** Title of the rescue that used the item; empty for a wasted item. */
  rescueTitle: string;
}

export interface DayTotal {
  date: LocalDate;
  rescueCount: number;
}

interface OutcomeTotal {
  itemCount: number;
  value: number;
}

export interface CategoryTotal extends Record<Outcome, OutcomeTotal> {
  category: Category;
}

export interface WeekReport extends WeekStats {
  /** Monday to Sunday. */
  days: DayTotal[];
  /** The categories that have a row, highest combined value first. */
  categories: CategoryTotal[];
  /** One for each rescued or wasted item, oldest first. */
  rows: ReportRow[];
}

/** Returns the report of the week that contains `date`. */
export function createWeekReport(entries: readonly HistoryEntry[], date: LocalDate): WeekReport {
  const weekEntries = filterByDateRange(entries, getWeekRange(date));
  const stats = getWeekStats(weekEntries, date);
  const rows = listReportRows(weekEntries);
  return {
    ...stats,
    days: listDayTotals(weekEntries, stats.weekStart),
    categories: listCategoryTotals(rows),
    rows,
  };
}

export function getCombinedValue({ rescued, wasted }: CategoryTotal): number {
  return sumMoney([rescued.value, wasted.value]);
}

function listReportRows(entries: readonly HistoryEntry[]): ReportRow[] {
  const titlesByItemId = new Map(
    entries
      .filter((entry) => entry.kind === "rescue")
      .flatMap(({ rescue }) => rescue.itemIds.map((itemId) => [itemId, rescue.title])),
  );
  const rows = entries
    .filter((entry) => entry.kind === "item")
    .flatMap(({ date, item }) =>
      item.status === "rescued" || item.status === "wasted"
        ? { date, outcome: item.status, item, rescueTitle: titlesByItemId.get(item.id) ?? "" }
        : [],
    );
  // Entries are in event order, which is not date order after travelling west.
  return rows.sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}

function listDayTotals(entries: readonly HistoryEntry[], weekStart: LocalDate): DayTotal[] {
  return listDates(weekStart, DAYS_PER_WEEK).map((date) => ({
    date,
    rescueCount: entries.filter((entry) => entry.kind === "rescue" && entry.date === date).length,
  }));
}

function listCategoryTotals(rows: readonly ReportRow[]): CategoryTotal[] {
  return CATEGORIES.flatMap((category) => {
    const categoryRows = rows.filter((row) => row.item.category === category);
    if (categoryRows.length === 0) return [];
    return {
      category,
      rescued: getOutcomeTotal(categoryRows, "rescued"),
      wasted: getOutcomeTotal(categoryRows, "wasted"),
    };
  }).sort((first, second) => getCombinedValue(second) - getCombinedValue(first));
}

function getOutcomeTotal(rows: readonly ReportRow[], outcome: Outcome): OutcomeTotal {
  const values = rows.filter((row) => row.outcome === outcome).map((row) => row.item.estValue);
  return { itemCount: values.length, value: sumMoney(values) };
}
