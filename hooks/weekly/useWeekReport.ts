import { useMemo } from "react";

import type { LocalDate } from "@/domain/dates";
import { createWeekReport, type WeekReport } from "@/domain/weekReport";
import { getWeekRange } from "@/domain/weekStats";

import { useHistory } from "../useHistory";

interface WeekReportState {
  /** Null while the history is loading or has failed, since partial totals would be wrong. */
  report: WeekReport | null;
  hasFailed: boolean;
  retryLoad(): void;
}

/** Loads the report of the week that contains `date`. */
export function useWeekReport(date: LocalDate): WeekReportState {
  const { status, entries, retryLoad } = useHistory(getWeekRange(date));
  const report = useMemo(
    () => (status === "ready" ? createWeekReport(entries, date) : null),
    [status, entries, date],
  );
  return { report, hasFailed: status === "failed", retryLoad };
}
