import { useState } from "react";
import { FlatList, StyleSheet, View, type ListRenderItem } from "react-native";

import { DrawerHeader } from "@/components/shell/DrawerHeader";
import { PipEmptyState } from "@/components/shell/PipEmptyState";
import { Screen } from "@/components/shell/Screen";
import { Button } from "@/components/ui/Button";
import { Heading } from "@/components/ui/Heading";
import { Spinner } from "@/components/ui/Spinner";
import type { ReportRow } from "@/domain/weekReport";
import { useToday } from "@/hooks/useClock";
import { useIsPro } from "@/hooks/useIsPro";
import { useWeekReport } from "@/hooks/weekly/useWeekReport";
import { useWeekSelection } from "@/hooks/weekly/useWeekSelection";
import { spacing } from "@/styles/metrics";

import { DailyRescues } from "./DailyRescues";
import { ReportItemRow } from "./ReportItemRow";
import { ReportSummary } from "./ReportSummary";
import { ShareCardCapture } from "./ShareCardCapture";
import { WeeklyActions } from "./WeeklyActions";
import { WeekSwitcher } from "./WeekSwitcher";
import { WeekTotals } from "./WeekTotals";

const renderRow: ListRenderItem<ReportRow> = ({ item }) => <ReportItemRow row={item} />;

export function WeeklyScreen() {
  const today = useToday();
  const isPro = useIsPro();
  const selection = useWeekSelection(today);
  const { report, hasFailed, retryLoad } = useWeekReport(selection.weekStart);
  const [isSharing, setIsSharing] = useState(false);

  const overview = (
    <View style={styles.overview}>
      <WeekSwitcher {...selection} />
      {report && (
        <>
          <WeekTotals stats={report} today={today} />
          <DailyRescues days={report.days} today={today} />
          <Heading>Detailed report</Heading>
          <ReportSummary report={report} isPro={isPro} />
        </>
      )}
      {!report && !hasFailed && <Spinner label="Adding up the week…" />}
      {hasFailed && (
        <PipEmptyState
          mood="worried"
          title="Couldn't load this week"
          message="Your history couldn't be read just now."
        >
          <Button label="Try again" onPress={retryLoad} />
        </PipEmptyState>
      )}
    </View>
  );

  return (
    <View style={styles.container}>
      {isSharing && <ShareCardCapture today={today} onFinish={() => setIsSharing(false)} />}
      <Screen
        header={<DrawerHeader />}
        isScrollable={false}
        footer={
          <WeeklyActions
            report={report}
            isCurrentWeek={selection.weeksAgo === 0}
            isSharing={isSharing}
            onShare={() => setIsSharing(true)}
          />
        }
      >
        <FlatList
          data={isPro ? report?.rows : null}
          renderItem={renderRow}
          ListHeaderComponent={overview}
          contentContainerStyle={styles.list}
        />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  overview: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  list: { paddingBottom: spacing.lg },
});
