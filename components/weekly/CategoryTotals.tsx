import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Heading } from "@/components/ui/Heading";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { createStylesHook, useColors } from "@/context/ColorsContext";
import { CATEGORY_LABELS } from "@/domain/labels";
import { getCombinedValue, type CategoryTotal } from "@/domain/weekReport";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { radii, sizes, spacing } from "@/styles/metrics";

import { OUTCOME_STYLES } from "./outcomeStyles";

const OUTCOMES = ["rescued", "wasted"] as const;

export function CategoryTotals({ totals }: { totals: readonly CategoryTotal[] }) {
  const maxValue = Math.max(...totals.map(getCombinedValue));
  return (
    <Card>
      <Heading variant="subtitle">By category</Heading>
      {totals.map((total) => (
        <CategoryBar key={total.category} total={total} maxValue={maxValue} />
      ))}
    </Card>
  );
}

function CategoryBar({ total, maxValue }: { total: CategoryTotal; maxValue: number }) {
  const styles = useStyles();
  const colors = useColors();
  const formatAmount = useMoneyFormat();
  const label = CATEGORY_LABELS[total.category];
  const segments = OUTCOMES.filter((outcome) => total[outcome].itemCount > 0).map((outcome) => ({
    outcome,
    ...total[outcome],
    ...OUTCOME_STYLES[outcome],
  }));
  const description = segments
    .map(({ outcome, itemCount, value }) => `${itemCount} ${outcome}, ${formatAmount(value)}`)
    .join("; ");

  return (
    <View accessible role="group" aria-label={`${label}: ${description}`} style={styles.category}>
      <Row isWrapping style={styles.figures}>
        <AppText variant="bodyBold" style={styles.label}>
          {label}
        </AppText>
        {segments.map(({ outcome, value, icon, iconColor }) => (
          <Row key={outcome} style={styles.figure}>
            <Icon name={icon} color={iconColor} size={sizes.iconSmall} />
            <AppText variant="captionBold">{formatAmount(value)}</AppText>
          </Row>
        ))}
      </Row>
      <View style={styles.track}>
        {segments.map(({ outcome, value, iconColor }) => (
          <View
            key={outcome}
            style={{
              width: `${maxValue > 0 ? (100 * value) / maxValue : 0}%`,
              backgroundColor: colors[iconColor],
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    category: { gap: spacing.xs },
    figures: { justifyContent: "flex-end", columnGap: spacing.md, rowGap: 0 },
    label: { flexGrow: 1 },
    figure: { gap: spacing.xs },
    track: {
      flexDirection: "row",
      gap: spacing.xxs,
      height: spacing.sm,
      overflow: "hidden",
      borderRadius: radii.round,
      backgroundColor: colors.surfaceMuted,
    },
  }),
);
