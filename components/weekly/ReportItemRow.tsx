import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Emoji } from "@/components/ui/Emoji";
import { useColors } from "@/context/ColorsContext";
import { formatLocalDate } from "@/domain/dates";
import { getItemEmoji } from "@/domain/foods";
import { OUTCOME_LABELS, type ReportRow } from "@/domain/weekReport";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { radii, sizes, spacing } from "@/styles/metrics";

import { OUTCOME_STYLES } from "./outcomeStyles";

export const ReportItemRow = memo(function ReportItemRow({ row }: { row: ReportRow }) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const formatAmount = useMoneyFormat();
  const { date, outcome, item, rescueTitle } = row;
  const { iconColor: outcomeColor } = OUTCOME_STYLES[outcome];
  const amountText = formatAmount(item.estValue);
  const details = [formatLocalDate(date, { weekday: "short" }), rescueTitle || item.quantity];

  return (
    <Card
      accessible
      role="group"
      aria-label={[item.name, outcome, amountText, ...details].filter(Boolean).join(", ")}
      style={[styles.row, { borderLeftColor: colors[outcomeColor] }]}
    >
      <Emoji symbol={getItemEmoji(item)} size={sizes.iconLarge} />
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="bodyBold" style={styles.wrappingText}>
            {item.name}
          </AppText>
          <AppText variant="bodyBold">{amountText}</AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={hasLargeText ? undefined : 1}
            style={hasLargeText ? styles.wrappingText : styles.text}
          >
            {details.filter(Boolean).join(" · ")}
          </AppText>
          <AppText variant="captionBold" color={outcomeColor}>
            {OUTCOME_LABELS[outcome]}
          </AppText>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    borderLeftWidth: sizes.stripe,
  },
  text: { flex: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  wrappingText: { flexShrink: 1 },
});
