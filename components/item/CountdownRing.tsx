import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { URGENCY_COLORS } from "@/components/pantry/urgencyColors";
import { AppText } from "@/components/ui/AppText";
import { useColors } from "@/context/ColorsContext";
import { DAYS_PER_WEEK } from "@/domain/dates";
import { formatDaysLeft, getUrgency } from "@/domain/freshness";
import { sizes } from "@/styles/metrics";

const STROKE_WIDTH = 9;
const CENTER = sizes.countdownRing / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** The ring is full with a week or more left, and empties as the days pass. */
export function CountdownRing({ daysLeft }: { daysLeft: number }) {
  const colors = useColors();
  const { fill } = URGENCY_COLORS[getUrgency(daysLeft)];
  const filledFraction = daysLeft < 0 ? 1 : Math.min(1, (daysLeft + 1) / (DAYS_PER_WEEK + 1));
  const label = daysLeft > 0 ? `${formatDaysLeft(daysLeft)} left` : formatDaysLeft(daysLeft);
  const [figure, ...unitWords] = label.split(" ");
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

  return (
    <View accessible role="img" aria-label={label} style={styles.ring}>
      <Svg width={sizes.countdownRing} height={sizes.countdownRing} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.border} />
        <Circle
          {...circle}
          stroke={colors[fill]}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * filledFraction, CIRCUMFERENCE]}
          transform={`rotate(-90 ${CENTER} ${CENTER})`}
        />
      </Svg>
      <AppText variant={daysLeft > 0 ? "hero" : "title"} color="heading" allowFontScaling={false}>
        {figure}
      </AppText>
      {unitWords.length > 0 && (
        <AppText variant="label" color="textSecondary" allowFontScaling={false}>
          {unitWords.join(" ")}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.countdownRing,
    height: sizes.countdownRing,
    alignItems: "center",
    justifyContent: "center",
  },
});
