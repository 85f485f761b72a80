import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { Emoji } from "@/components/ui/Emoji";
import { getItemEmoji } from "@/domain/foods";
import type { ItemSummary, Stage } from "@/domain/model";

import { MOUTH_Y, toViewY } from "../art/geometry";
import { CHEW_MS, FIRST_FLIGHT_MS, FLIGHT_DURATION_MS } from "./timing";

const EMOJI_SIZE = 46;
const BOX_SIZE = 64;
const OPEN_MOUTH_CENTER_Y = MOUTH_Y + 10;

/** Start positions relative to the mouth, in Pip sizes. Foods beyond these are not drawn. */
const ORIGINS = [
  { x: -0.46, y: -0.42 },
  { x: 0.46, y: -0.42 },
  { x: -0.24, y: -0.7 },
  { x: 0.24, y: -0.7 },
  { x: -0.5, y: -0.08 },
  { x: 0.5, y: -0.08 },
];

interface FlyingFoodsProps {
  foods: readonly ItemSummary[];
  stage: Stage;
  pipSize: number;
  elapsedMs: SharedValue<number>;
}

/** Emoji that fly into Pip's mouth one after another; the last arrives at `CHEW_MS`. */
export const FlyingFoods = memo(function FlyingFoods({ foods, ...props }: FlyingFoodsProps) {
  const flightCount = Math.min(foods.length, ORIGINS.length);
  const staggerMs = (CHEW_MS - FLIGHT_DURATION_MS - FIRST_FLIGHT_MS) / flightCount;
  return ORIGINS.map((origin, index) => {
    const food = foods[index];
    const startMs = FIRST_FLIGHT_MS + (index + 1) * staggerMs;
    return (
      food && <Flight key={food.id} {...props} food={food} origin={origin} startMs={startMs} />
    );
  });
});

interface FlightProps extends Omit<FlyingFoodsProps, "foods"> {
  food: ItemSummary;
  origin: { x: number; y: number };
  startMs: number;
}

function Flight({ food, origin, startMs, stage, pipSize, elapsedMs }: FlightProps) {
  const motion = useAnimatedStyle(() => {
    const progress = interpolate(
      elapsedMs.get(),
      [startMs, startMs + FLIGHT_DURATION_MS],
      [0, 1],
      "clamp",
    );
    const arcHeight = 0.25 * Math.sin(Math.PI * progress);
    return {
      opacity: progress < 1 ? 1 : 0,
      transform: [
        { translateX: pipSize * origin.x * (1 - progress) },
        { translateY: pipSize * (origin.y * (1 - progress) - arcHeight) },
        { scale: interpolate(progress, [0, 0.7, 1], [1, 0.95, 0.35]) },
        { rotate: `${Math.round(-300 * origin.x * progress)}deg` },
      ],
    };
  });

  const position = {
    left: (pipSize - BOX_SIZE) / 2,
    top: toViewY(OPEN_MOUTH_CENTER_Y, stage, pipSize) - BOX_SIZE / 2,
  };
  return (
    <Animated.View style={[styles.food, position, motion]}>
      <Emoji symbol={getItemEmoji(food)} size={EMOJI_SIZE} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  food: {
    position: "absolute",
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
