import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import type { WeekReport } from "@/domain/weekReport";
import { useIsPro } from "@/hooks/useIsPro";
import { useReportExport } from "@/hooks/weekly/useReportExport";

interface WeeklyActionsProps {
  /** The selected week's report, which Export writes. */
  report: WeekReport | null;
  isCurrentWeek: boolean;
  isSharing: boolean;
  onShare(): void;
}

export function WeeklyActions({ report, isCurrentWeek, isSharing, onShare }: WeeklyActionsProps) {
  const isPro = useIsPro();
  const { requestExport, isExporting } = useReportExport(report);

  return (
    <Row isWrapping>
      <Button
        label="Export"
        accessibilityHint={isPro ? "Shares a CSV file" : "Needs Crispling Pro"}
        variant="secondary"
        icon={isPro ? "download-outline" : "lock-closed"}
        disabled={isPro && !report}
        isLoading={isExporting}
        onPress={requestExport}
        style={styles.export}
      />
      <Button
        label={isCurrentWeek ? "Share" : "Share this week"}
        icon={isCurrentWeek ? "share-social" : undefined}
        isLoading={isSharing}
        onPress={onShare}
        style={styles.share}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ export: { flexGrow: 1 }, share: { flexGrow: 4 } });
