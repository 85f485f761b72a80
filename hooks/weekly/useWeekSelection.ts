import { useState } from "react";

import { useKitchenState } from "@/context/KitchenContext";
import {
  addDaysToDate,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStart,
  toLocalDate,
  type LocalDate,
} from "@/domain/dates";
import type { KitchenRecord } from "@/store/storageFormat";

export interface WeekSelection {
  weekStart: LocalDate;
  /** 0 for the current week. */
  weeksAgo: number;
  /** The `weeksAgo` of the kitchen's first week. */
  maxWeeksAgo: number;
  setWeeksAgo(weeksAgo: number): void;
}

export function useWeekSelection(today: LocalDate): WeekSelection {
  const firstDate = useKitchenState(getFirstDate);
  const [requestedWeeksAgo, setWeeksAgo] = useState(0);

  const currentWeekStart = getWeekStart(today);
  const dayCount = countDaysBetween(getWeekStart(firstDate), currentWeekStart);
  const maxWeeksAgo = Math.max(0, dayCount / DAYS_PER_WEEK);
  const weeksAgo = Math.min(requestedWeeksAgo, maxWeeksAgo);
  const weekStart = addDaysToDate(currentWeekStart, -weeksAgo * DAYS_PER_WEEK);
  return { weekStart, weeksAgo, maxWeeksAgo, setWeeksAgo };
}

/** History can be dated before `createdAt`, after a change of time zone or of the clock. */
function getFirstDate({ kitchen, shards }: KitchenRecord): LocalDate {
  return [
    toLocalDate(new Date(kitchen.device.createdAt)),
    ...shards.map((shard) => shard.firstDate),
    ...kitchen.journal.map((entry) => entry.date),
  ].reduce((earliest, date) => (date < earliest ? date : earliest));
}
