import type { LocalDate } from "./dates";
import { AMBER_MAX_DAYS, filterDueWithin, isPastDate, sortByExpiry } from "./freshness";
import type { FoodItem } from "./model";

const HOME_ITEM_COUNT = 5;

interface HomeLists {
  pastDate: FoodItem[];
  expiringSoon: FoodItem[];
  upNext: FoodItem[];
}

/** Splits the five soonest in-date items into red or amber ones and the rest. */
export function getHomeLists(items: readonly FoodItem[], today: LocalDate): HomeLists {
  const soonestItems = sortByExpiry(items.filter((item) => !isPastDate(item, today))).slice(
    0,
    HOME_ITEM_COUNT,
  );
  const expiringSoon = filterDueWithin(soonestItems, AMBER_MAX_DAYS, today);
  return {
    pastDate: items.filter((item) => isPastDate(item, today)),
    expiringSoon,
    upNext: soonestItems.slice(expiringSoon.length),
  };
}
