import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/context/ColorsContext";
import { formatDaysLeft, getUrgency } from "@/domain/freshness";
import { radii, sizes, spacing } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

import { URGENCY_COLORS } from "./urgencyColors";

export function CountdownBadge({ daysLeft }: { daysLeft: number }) {
  const colors = useColors();
  const { fill, text } = URGENCY_COLORS[getUrgency(daysLeft)];
  return (
    <View testID="countdown-badge" style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <AppText variant="label" color={text} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {formatDaysLeft(daysLeft)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.touchTarget,
    alignItems: "center",
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.round,
  },
});
