import { StyleSheet, useWindowDimensions, View } from "react-native";

import { CurrentPip } from "@/components/mascot/CurrentPip";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { StatTile } from "@/components/ui/StatTile";
import { createStylesHook } from "@/context/ColorsContext";
import { useKitchen } from "@/context/KitchenContext";
import { getWeekStart, type LocalDate } from "@/domain/dates";
import { getRunningStreak } from "@/domain/mascot";
import type { WeekStats } from "@/domain/weekStats";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { sizes, spacing } from "@/styles/metrics";

import { OUTCOME_STYLES } from "./outcomeStyles";
import { getAmountVariant } from "./weekText";

/** Pip, the screen's margins and the card's padding. */
const WIDTH_BESIDE_AMOUNT = sizes.avatar + 4 * spacing.lg;

export function WeekTotals({ stats, today }: { stats: WeekStats; today: LocalDate }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const formatAmount = useMoneyFormat();
  const streak = useKitchen((kitchen) => getRunningStreak(kitchen.mascot, today));
  const amountText = formatAmount(stats.moneySaved);
  const amountWidth = Math.min(width, sizes.maxContentWidth) - WIDTH_BESIDE_AMOUNT;
  const amountVariant = getAmountVariant(amountText, amountWidth / fontScale);
  const hasRoomForPip = amountVariant !== "figure";

  return (
    <Card style={styles.card}>
      <Row style={styles.savings}>
        <View accessible role="group" aria-label={`${amountText} saved`} style={styles.amount}>
          <AppText variant="captionBold" color="textSecondary">
            Money saved
          </AppText>
          <AppText variant={amountVariant} color="heading">
            {amountText}
          </AppText>
        </View>
        {hasRoomForPip && (
          <CurrentPip size={sizes.avatar} mood={stats.itemsRescued > 0 ? "delighted" : "curious"} />
        )}
      </Row>
      <Row isWrapping style={styles.counts}>
        <StatTile {...OUTCOME_STYLES.rescued} value={String(stats.itemsRescued)} label="rescued" />
        <StatTile {...OUTCOME_STYLES.wasted} value={String(stats.itemsWasted)} label="wasted" />
        <StatTile
          icon="flame"
          iconColor={streak > 0 ? "streak" : "outline"}
          value={String(streak)}
          label={stats.weekStart === getWeekStart(today) ? "day streak" : "day streak now"}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: { gap: spacing.sm, paddingVertical: spacing.md },
    savings: { gap: 0 },
    amount: { flex: 1 },
    counts: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  }),
);
