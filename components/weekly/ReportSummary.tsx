import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import type { WeekReport } from "@/domain/weekReport";
import { openPaywall } from "@/hooks/navigation";

import { CategoryTotals } from "./CategoryTotals";

/** The part of the detailed report above its item rows, or the offer that replaces the report. */
export function ReportSummary({ report, isPro }: { report: WeekReport; isPro: boolean }) {
  if (!isPro) {
    return (
      <Card>
        <AppText>
          Every rescued and wasted item, totals by category, and a spreadsheet to keep.
        </AppText>
        <Button
          label="Unlock with Crispling Pro"
          variant="secondary"
          icon="lock-open"
          onPress={() => openPaywall("report")}
        />
      </Card>
    );
  }

  if (report.rows.length === 0) {
    return (
      <Card>
        <AppText color="textSecondary" isCentered>
          No rescued or wasted items to list.
        </AppText>
      </Card>
    );
  }

  return <CategoryTotals totals={report.categories} />;
}
