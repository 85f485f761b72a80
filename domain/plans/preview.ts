import { DAYS_PER_WEEK, listDates, type LocalDate } from "../dates";
import { findItemFood, isAllowedByPreferences } from "../foods";
import { filterDueWithin, isPastDate, sortByExpiry } from "../freshness";
import type { FoodItem, Kitchen } from "../model";
import { sumMoney } from "../money";

const PREVIEW_NIGHT_COUNT = 5;

export interface PreviewNight {
  date: LocalDate;
  /** Undefined when no urgent item is left that is in date on `date`. */
  item: FoodItem | undefined;
}

interface PlanPreview {
  atRiskCount: number;
  atRiskValue: number;
  nights: PreviewNight[];
}

/** For free users: gives each of the first nights the most valuable of its soonest items. */
export function getPlanPreview(
  { items, preferences }: Pick<Kitchen, "items" | "preferences">,
  today: LocalDate,
): PlanPreview {
  const atRiskItems = sortByExpiry(filterDueWithin(items, DAYS_PER_WEEK - 1, today)).filter(
    (item) => isAllowedByPreferences(item, preferences),
  );

  let candidates = atRiskItems.filter((item) => findItemFood(item)?.role !== "none");
  const nights: PreviewNight[] = [];
  for (const date of listDates(today, PREVIEW_NIGHT_COUNT)) {
    const inDateItems = candidates.filter((candidate) => !isPastDate(candidate, date));
    const [item] = inDateItems
      .filter(({ expiresOn }) => expiresOn === inDateItems[0]?.expiresOn)
      .sort((first, second) => second.estValue - first.estValue);
    nights.push({ date, item });
    candidates = inDateItems.filter((candidate) => candidate !== item);
  }

  return {
    atRiskCount: atRiskItems.length,
    atRiskValue: sumMoney(atRiskItems.map((item) => item.estValue)),
    nights,
  };
}
