import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { useKitchen } from "@/context/KitchenContext";
import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import type { WeekReport } from "@/domain/weekReport";

import { openPaywall } from "../navigation";
import { useAsyncAction } from "../useAsyncAction";
import { useIsPro } from "../useIsPro";

const EXPORT_FAILED_MESSAGE = "Couldn't export that. Check your phone's free space and try again.";

interface ReportExport {
  /** Shares the CSV. A free user gets the Paywall, and the CSV as soon as they have subscribed. */
  requestExport(): void;
  isExporting: boolean;
}

export function useReportExport(report: WeekReport | null): ReportExport {
  const { sharing, crashReporter } = useServices();
  const currency = useKitchen((kitchen) => kitchen.device.currency);
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const isAwaitingPurchaseRef = useRef(false);

  const [exportReport, isExporting] = useAsyncAction(async () => {
    if (!report) return;
    try {
      const { formatWeekCsv } = await import("@/domain/weekCsv");
      const fileName = `crispling-week-${report.weekStart}.csv`;
      await sharing.shareCsv(fileName, formatWeekCsv(report.rows, currency));
    } catch (error) {
      showToast({ tone: "error", message: EXPORT_FAILED_MESSAGE });
      void crashReporter.reportError(error);
    }
  });

  const resumeExport = useEffectEvent(() => {
    if (isAwaitingPurchaseRef.current && isPro) void exportReport();
    isAwaitingPurchaseRef.current = false;
  });

  useEffect(() => {
    if (isFocused) resumeExport();
  }, [isFocused]);

  function requestExport() {
    if (isPro) return void exportReport();
    isAwaitingPurchaseRef.current = true;
    openPaywall("report");
  }

  return { requestExport, isExporting };
}
