import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { Row } from "@/components/ui/Row";
import { StatTile } from "@/components/ui/StatTile";
import type { Meal } from "@/domain/mascotMeals";
import { formatCount } from "@/domain/text";
import { useCueCount } from "@/hooks/mascot/useTimeline";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

import { CHEER_MS, CHEW_MS, SETTLE_MS } from "./timing";

const STEP_COUNT = 12;
const STEP_TIMES_MS = Array.from(
  { length: STEP_COUNT },
  (_, index) => CHEW_MS + ((CHEER_MS - CHEW_MS) * (index + 0.5)) / STEP_COUNT,
);

/** Counts the points and money up while Pip chews, then lights the streak. */
export function MealTotals({ meal, elapsedMs }: { meal: Meal; elapsedMs: SharedValue<number> }) {
  const formatAmount = useMoneyFormat();
  const progress = useCueCount(STEP_TIMES_MS) / STEP_COUNT;
  const points = meal.pointsAfter - meal.pointsBefore;
  const summary = `${formatCount(points, "point")} for Pip, ${formatAmount(meal.valueSaved)} saved, ${meal.streak} day streak`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(summary);
  }, [summary]);

  const streakMotion = useAnimatedStyle(() => {
    const pulseAngle = interpolate(elapsedMs.get(), [CHEER_MS, SETTLE_MS], [0, Math.PI], "clamp");
    return { transform: [{ scale: 1 + 0.35 * Math.sin(pulseAngle) }] };
  });

  return (
    <Row accessible role="group" aria-label={summary} isWrapping>
      <View style={styles.sideColumn}>
        <StatTile
          icon="leaf"
          iconColor="success"
          value={`+${Math.round(points * progress)}`}
          label={points === 1 ? "point" : "points"}
        />
      </View>
      <StatTile
        icon="wallet"
        iconColor="primary"
        value={formatAmount(meal.valueSaved * progress)}
        label="saved"
      />
      <Animated.View style={[styles.sideColumn, streakMotion]}>
        <StatTile
          icon="flame"
          iconColor={progress === 1 ? "streak" : "outline"}
          value={String(meal.streak)}
          label="day streak"
        />
      </Animated.View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The minimum width keeps the columns still while the digits change.
  sideColumn: { minWidth: "25%" },
});
