import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { createStylesHook } from "@/context/ColorsContext";
import { STAGE_NAMES } from "@/domain/mascot";
import { describeGrowth, getGrowthRatio } from "@/domain/mascotGrowth";
import type { Stage } from "@/domain/model";
import { useIsPro } from "@/hooks/useIsPro";
import { radii, spacing } from "@/styles/metrics";

const TRACK_HEIGHT = 12;

interface GrowthMeterProps {
  stage: Stage;
  points: number;
  title?: string;
  /** Replaces the static fill of the track. `style` has everything but the width. */
  renderFill?(style: ViewStyle): ReactNode;
}

/** Progress from `stage` to the next. */
export function GrowthMeter({
  stage,
  points,
  title = STAGE_NAMES[stage],
  renderFill,
}: GrowthMeterProps) {
  const styles = useStyles();
  const caption = describeGrowth(points, stage, useIsPro());
  const percent = Math.round(getGrowthRatio(points, stage) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${title}, ${caption}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.meter}
    >
      <View style={styles.labels}>
        <AppText variant="bodyBold" color="heading">
          {title}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {caption}
        </AppText>
      </View>
      <View style={styles.track}>
        {renderFill?.(styles.fill) ?? <View style={[styles.fill, { width: `${percent}%` }]} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    meter: { gap: spacing.xs },
    labels: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "baseline",
      justifyContent: "space-between",
      columnGap: spacing.sm,
    },
    track: {
      height: TRACK_HEIGHT,
      overflow: "hidden",
      borderRadius: radii.round,
      borderWidth: 1,
      borderColor: colors.chipBorder,
      backgroundColor: colors.surfaceMuted,
    },
    fill: { flex: 1, borderRadius: radii.round, backgroundColor: colors.pillGreen },
  }),
);
