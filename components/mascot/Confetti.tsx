import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { useElapsedMs } from "@/hooks/mascot/useTimeline";
import { mascotColors } from "@/styles/mascotColors";

const DURATION_MS = 1300;
const PIECE_COUNT = 16;
const PIECE_SIZE = 14;
const PIECE_COLORS = [
  mascotColors.leaf,
  mascotColors.gold,
  mascotColors.skin,
  mascotColors.blue,
  mascotColors.lilacDark,
];

/** Leaf-shaped pieces that burst on mount, out to `radius`. The parent must centre its children. */
export const Confetti = memo(function Confetti({ radius }: { radius: number }) {
  const elapsedMs = useElapsedMs(DURATION_MS);
  return Array.from({ length: PIECE_COUNT }, (_, index) => (
    <Piece key={index} index={index} radius={radius} elapsedMs={elapsedMs} />
  ));
});

interface PieceProps {
  index: number;
  radius: number;
  elapsedMs: SharedValue<number>;
}

function Piece({ index, radius, elapsedMs }: PieceProps) {
  const angle = (2 * Math.PI * index) / PIECE_COUNT;
  const maxDistance = radius * (1 - 0.14 * (index % 3));

  const motion = useAnimatedStyle(() => {
    const progress = elapsedMs.get() / DURATION_MS;
    const distance = maxDistance * (1 - (1 - progress) ** 4);
    const fallDistance = 0.25 * radius * progress ** 2;
    return {
      opacity: interpolate(progress, [0, 0.05, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: distance * Math.cos(angle) },
        { translateY: distance * Math.sin(angle) + fallDistance },
        { rotate: `${(angle + 5 * progress).toFixed(2)}rad` },
      ],
    };
  });

  const backgroundColor = PIECE_COLORS[index % PIECE_COLORS.length];
  return <Animated.View style={[styles.piece, { backgroundColor }, motion]} />;
}

const styles = StyleSheet.create({
  piece: {
    position: "absolute",
    width: PIECE_SIZE,
    height: PIECE_SIZE,
    borderTopLeftRadius: PIECE_SIZE,
    borderBottomRightRadius: PIECE_SIZE,
  },
});
