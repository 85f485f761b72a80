import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { createStylesHook } from "@/context/ColorsContext";
import type { Outlook } from "@/domain/plans/outlook";
import { formatCount } from "@/domain/text";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { opacities, radii, spacing } from "@/styles/metrics";

const MIN_SENTENCE_WIDTH = 140;

export function PlanSummary({ outlook }: { outlook: Outlook }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const formatAmount = useMoneyFormat();
  const { atRiskCount, usedUpCount, partlyUsedCount, valueSaved } = outlook;
  const usedCount = usedUpCount + partlyUsedCount;

  if (atRiskCount === 0) return <Notice tone="success" message="Nothing is about to spoil." />;

  const segments = [
    { count: usedUpCount, label: "used up", style: styles.usedUp },
    { count: partlyUsedCount, label: "partly used", style: styles.partlyUsed },
    { count: atRiskCount - usedCount, label: "left over", style: styles.leftOver },
  ].filter(({ count }) => count > 0);

  return (
    <Card accessible style={styles.card}>
      <Row isWrapping>
        <AppText variant="subtitle" color="heading" style={styles.sentence}>
          {`Uses ${usedCount} of ${formatCount(atRiskCount, "item")}\n`}
          <AppText color="textSecondary">
            {atRiskCount === 1 ? "before it spoils" : "before they spoil"}
          </AppText>
        </AppText>
        <View style={!hasLargeText && styles.amount}>
          <AppText variant="label" color="textSecondary">
            saves
          </AppText>
          <AppText variant="title" color="success">
            {formatAmount(valueSaved)}
          </AppText>
        </View>
      </Row>
      <View aria-hidden style={styles.bar}>
        {segments.map(({ count, label, style }) => (
          <View key={label} style={[styles.swatch, style, { flexGrow: count }]} />
        ))}
      </View>
      <Row isWrapping style={styles.legend}>
        {segments.map(({ count, label, style }) => (
          <Row key={label} style={styles.legendEntry}>
            <View style={[styles.swatch, style]} />
            <AppText variant="label" color="textSecondary">
              {count} {label}
            </AppText>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: { gap: spacing.sm, paddingVertical: spacing.md },
    sentence: { flexGrow: 1, flexBasis: MIN_SENTENCE_WIDTH },
    amount: { alignItems: "flex-end" },
    bar: { flexDirection: "row", gap: spacing.xxs },
    swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
    usedUp: { backgroundColor: colors.success },
    partlyUsed: { backgroundColor: colors.success, opacity: opacities.disabled },
    leftOver: { backgroundColor: colors.warning },
    legend: { columnGap: spacing.md, rowGap: 0 },
    legendEntry: { gap: spacing.xs },
  }),
);
