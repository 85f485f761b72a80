import { addMonths } from "date-fns/addMonths";

import {
  addDaysToDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStart,
  listDates,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from "./dates";

interface CalendarMonth {
  firstDate: LocalDate;
  /** Rows from Monday to Sunday. A day of an adjacent month is null. */
  weeks: (LocalDate | null)[][];
}

function getMonthStart(date: LocalDate, monthOffset: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthOffset)).replace(/\d\d$/, "01");
}

/** Returns the month that is `monthOffset` months after the one containing `date`. */
export function getCalendarMonth(date: LocalDate, monthOffset: number): CalendarMonth {
  const firstDate = getMonthStart(date, monthOffset);
  const nextMonthStart = getMonthStart(firstDate, 1);
  const gridStart = getWeekStart(firstDate);
  const weekCount = Math.ceil(countDaysBetween(gridStart, nextMonthStart) / DAYS_PER_WEEK);
  const weeks = Array.from({ length: weekCount }, (_, weekIndex) =>
    listDates(addDaysToDate(gridStart, weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK).map((day) =>
      day >= firstDate && day < nextMonthStart ? day : null,
    ),
  );
  return { firstDate, weeks };
}
