import { StyleSheet, View } from "react-native";
import { Rect, Svg } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/context/ColorsContext";
import { formatLocalDate, type LocalDate } from "@/domain/dates";
import { formatCount } from "@/domain/text";
import type { DayTotal } from "@/domain/weekReport";
import { useIsCompact } from "@/hooks/useIsCompact";
import { radii, spacing } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

const BAR_WIDTH = 26;
const TRACK_HEIGHT = 96;
const MIN_BAR_HEIGHT = 2 * radii.sm;

/** Keeps a single rescue from filling the whole track. */
const MIN_AXIS_MAXIMUM = 2;

/** A bar chart in which each day is one element for a screen reader. */
export function RescueChart({ days, today }: { days: readonly DayTotal[]; today: LocalDate }) {
  const isCompact = useIsCompact();
  const axisMaximum = Math.max(MIN_AXIS_MAXIMUM, ...days.map((day) => day.rescueCount));

  return (
    <View style={styles.chart}>
      {days.map(({ date, rescueCount }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={`${formatLocalDate(date, { weekday: "long" })}: ${formatCount(rescueCount, "rescue")}`}
          style={styles.day}
        >
          <AppText variant="captionBold" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {rescueCount > 0 || date <= today ? rescueCount : ""}
          </AppText>
          <Bar fraction={rescueCount / axisMaximum} />
          <AppText
            variant="label"
            color={date === today ? "primary" : "textSecondary"}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            numberOfLines={1}
          >
            {formatLocalDate(date, { weekday: isCompact ? "narrow" : "short" })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function Bar({ fraction }: { fraction: number }) {
  const colors = useColors();
  const height = Math.max(MIN_BAR_HEIGHT, fraction * TRACK_HEIGHT);
  return (
    <Svg aria-hidden width={BAR_WIDTH} height={TRACK_HEIGHT}>
      <Rect width={BAR_WIDTH} height={TRACK_HEIGHT} rx={radii.sm} fill={colors.surfaceMuted} />
      {fraction > 0 && (
        <Rect
          y={TRACK_HEIGHT - height}
          width={BAR_WIDTH}
          height={height}
          rx={radii.sm}
          fill={colors.success}
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end" },
  day: { flex: 1, alignItems: "center", gap: spacing.xs },
});
