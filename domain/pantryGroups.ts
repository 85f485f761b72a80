import { addDaysToDate, DAYS_PER_WEEK, type LocalDate } from "./dates";
import { findFood, findItemFood, isKindOf } from "./foods";
import { AMBER_MAX_DAYS, RED_MAX_DAYS, sortByExpiry } from "./freshness";
import type { FoodItem, Location } from "./model";
import { normalizeForSearch } from "./text";

const GROUP_LIMITS = [
  { title: "Past date", maxDaysLeft: -1 },
  { title: "Use now", maxDaysLeft: RED_MAX_DAYS },
  { title: "Use soon", maxDaysLeft: AMBER_MAX_DAYS },
  { title: "Within a week", maxDaysLeft: DAYS_PER_WEEK },
];
const LAST_GROUP_TITLE = "Keeps a while";

export interface PantryFilter {
  location: Location | "all";
  query: string;
}

interface PantryGroup {
  title: string;
  items: FoodItem[];
}

/** A query matches an item by its words, or by its food: "courgette" also finds "Zucchini". */
export function filterItems(
  items: readonly FoodItem[],
  { location, query }: PantryFilter,
): FoodItem[] {
  const locatedItems = items.filter((item) => location === "all" || item.location === location);
  const queryWords = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  if (queryWords.length === 0) return locatedItems;

  const queryFood = findFood(query);
  return locatedItems.filter((item) => {
    const name = normalizeForSearch(item.name);
    if (queryWords.every((word) => name.includes(word))) return true;
    if (!queryFood) return false;
    const itemFood = findItemFood(item);
    return itemFood !== undefined && isKindOf(itemFood, queryFood.id);
  });
}

/** Returns the non-empty urgency groups, with groups and items in order of expiry. */
export function groupByUrgency(items: readonly FoodItem[], today: LocalDate): PantryGroup[] {
  const limits = GROUP_LIMITS.map(({ title, maxDaysLeft }) => ({
    title,
    lastDate: addDaysToDate(today, maxDaysLeft),
  }));
  const groups: PantryGroup[] = [];
  for (const item of sortByExpiry(items)) {
    const title =
      limits.find(({ lastDate }) => item.expiresOn <= lastDate)?.title ?? LAST_GROUP_TITLE;
    const lastGroup = groups.at(-1);
    if (lastGroup?.title === title) lastGroup.items.push(item);
    else groups.push({ title, items: [item] });
  }
  return groups;
}
