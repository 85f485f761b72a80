import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

/** Calendar date as `YYYY-MM-DD`, without a time zone. String comparison is chronological. */
export type LocalDate = string;

/** Instant in ISO 8601 format, in UTC. */
export type Timestamp = string;

export const DAYS_PER_WEEK = 7;

/** Returns the calendar date of `instant` in the runtime's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: "date" });
}

/** Returns the start of `date` in the runtime's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns `endDate - startDate` in whole days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** Returns `dayCount` consecutive dates, beginning with `startDate`. */
export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(startDate, index));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return toLocalDate(startOfISOWeek(parseISO(date)));
}

/** Formats `date` for display in the device's locale. */
export function formatLocalDate(date: LocalDate, options: Intl.DateTimeFormatOptions): string {
  return parseISO(date).toLocaleDateString(undefined, options);
}

/** Formats `date` as in "Fri, 8 Jan", adding the year when it differs from that of `today`. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  const year = isSameYear(parseISO(date), parseISO(today)) ? undefined : "numeric";
  return formatLocalDate(date, { weekday: "short", day: "numeric", month: "short", year });
}
