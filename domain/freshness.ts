import { addDaysToDate, countDaysBetween, type LocalDate } from "./dates";

/** An item is flagged, and counted by the bell, at or below this many days left. */
export const EXPIRING_SOON_DAYS = 2;
export const RED_MAX_DAYS = 1;
export const AMBER_MAX_DAYS = 3;

const MONTH_LABEL_MIN_DAYS = 60;
const YEAR_LABEL_MIN_DAYS = 730;
const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

export type Urgency = "past" | "red" | "amber" | "green";

interface Dated {
  expiresOn: LocalDate;
}

export function getDaysLeft(item: Dated, today: LocalDate): number {
  return countDaysBetween(today, item.expiresOn);
}

export function isPastDate(item: Dated, today: LocalDate): boolean {
  return item.expiresOn < today;
}

export function getUrgency(daysLeft: number): Urgency {
  if (daysLeft < 0) return "past";
  if (daysLeft <= RED_MAX_DAYS) return "red";
  if (daysLeft <= AMBER_MAX_DAYS) return "amber";
  return "green";
}

export function formatDaysLeft(daysLeft: number): string {
  if (daysLeft < 0) return "Past date";
  if (daysLeft === 0) return "Today";
  if (daysLeft === 1) return "1 day";
  if (daysLeft < MONTH_LABEL_MIN_DAYS) return `${daysLeft} days`;
  if (daysLeft < YEAR_LABEL_MIN_DAYS) return `${Math.floor(daysLeft / DAYS_PER_MONTH)} months`;
  return `${Math.floor(daysLeft / DAYS_PER_YEAR)} years`;
}

export function compareByExpiry(first: Dated, second: Dated): number {
  return compareStrings(first.expiresOn, second.expiresOn);
}

/** Returns a copy of `items`, soonest expiry first, then by name. */
export function sortByExpiry<Item extends Dated & { name: string }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort(
    (first, second) => compareByExpiry(first, second) || compareStrings(first.name, second.name),
  );
}

/** Compares by code unit. `localeCompare` is too slow on Hermes for thousands of items. */
function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns the in-date items with at most `maxDaysLeft` days left. */
export function filterDueWithin<Item extends Dated>(
  items: readonly Item[],
  maxDaysLeft: number,
  today: LocalDate,
): Item[] {
  const lastDate = addDaysToDate(today, maxDaysLeft);
  return items.filter((item) => item.expiresOn >= today && item.expiresOn <= lastDate);
}

export function countExpiringSoon(items: readonly Dated[], today: LocalDate): number {
  return filterDueWithin(items, EXPIRING_SOON_DAYS, today).length;
}
