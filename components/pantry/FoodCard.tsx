import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Emoji } from "@/components/ui/Emoji";
import { Touchable } from "@/components/ui/Touchable";
import { createStylesHook, useColors } from "@/context/ColorsContext";
import { getItemEmoji } from "@/domain/foods";
import { formatDaysLeft, getUrgency } from "@/domain/freshness";
import type { FoodItem } from "@/domain/model";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { radii, shadows, sizes, spacing } from "@/styles/metrics";

import { CountdownBadge } from "./CountdownBadge";
import { URGENCY_COLORS } from "./urgencyColors";

interface FoodCardProps {
  item: Pick<FoodItem, "name" | "category">;
  daysLeft: number;
  /** Short facts shown after the badge. Empty strings are omitted. */
  details: readonly string[];
  /** Buttons at the end of the card, outside the area that `onPress` covers. */
  actions?: ReactNode;
  /** Content below the main row. */
  children?: ReactNode;
  onPress(): void;
}

/** The striped card of one food. */
export function FoodCard({ item, daysLeft, details, actions, children, onPress }: FoodCardProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const stripeColor = useColors()[URGENCY_COLORS[getUrgency(daysLeft)].fill];
  const facts = details.filter((detail) => detail !== "");

  return (
    <View style={[styles.card, { borderLeftColor: stripeColor }]}>
      <View style={hasLargeText ? styles.column : styles.row}>
        <Touchable
          aria-label={[item.name, formatDaysLeft(daysLeft), ...facts].join(", ")}
          onPress={() => onPress()}
          style={[styles.main, !hasLargeText && styles.fill]}
        >
          <Emoji symbol={getItemEmoji(item)} size={sizes.iconLarge} />
          <View style={styles.text}>
            <AppText variant="subtitle">{item.name}</AppText>
            <View style={styles.facts}>
              <CountdownBadge daysLeft={daysLeft} />
              <AppText variant="caption" color="textSecondary" style={styles.factText}>
                {facts.join(" · ")}
              </AppText>
            </View>
          </View>
        </Touchable>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: {
      borderRadius: radii.card,
      borderLeftWidth: sizes.stripe,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
    column: { padding: spacing.xs, paddingRight: 0 },
    fill: { flex: 1 },
    main: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      minHeight: sizes.itemRow,
      paddingVertical: spacing.sm,
      paddingLeft: spacing.sm,
      paddingRight: spacing.xs,
    },
    text: { flex: 1, gap: spacing.xxs },
    facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
    factText: { flexShrink: 1 },
  }),
);
