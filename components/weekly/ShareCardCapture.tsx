import { useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import { getWeekStart, type LocalDate } from "@/domain/dates";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useWeekReport } from "@/hooks/weekly/useWeekReport";

import { ShareCard } from "./ShareCard";

/**
 * Draws the current week's card when it mounts, captures it and opens the share sheet. Mount it
 * beneath an opaque view: iOS captures a covered view, but not a hidden or transparent one.
 */
export function ShareCardCapture({ today, onFinish }: { today: LocalDate; onFinish(): void }) {
  const { sharing, crashReporter } = useServices();
  const { report, hasFailed } = useWeekReport(today);
  const showToast = useToast();
  const cardRef = useRef<View>(null);

  function finishWithError() {
    showToast({ tone: "error", message: "Couldn't make your card. Please try again." });
    onFinish();
  }

  const [shareCard] = useAsyncAction(async () => {
    try {
      const { captureRef } = await import("react-native-view-shot");
      // Unlike the default temporary file, a data URI leaves nothing for an erasure to miss.
      const dataUri = await captureRef(cardRef, { format: "png", result: "data-uri" });
      await sharing.shareImage(`crispling-week-${getWeekStart(today)}.png`, dataUri);
      onFinish();
    } catch (error) {
      void crashReporter.reportError(error);
      finishWithError();
    }
  });

  const handleLoadFailure = useEffectEvent(finishWithError);
  useEffect(() => {
    if (hasFailed) handleLoadFailure();
  }, [hasFailed]);

  if (!report) return null;
  return (
    <View
      ref={cardRef}
      testID="share-card"
      aria-hidden
      collapsable={false}
      onLayout={shareCard}
      style={styles.frame}
    >
      <ShareCard report={report} today={today} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { position: "absolute" } });
