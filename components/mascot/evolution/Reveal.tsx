import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { useElapsedMs } from "@/hooks/mascot/useTimeline";

import { AnimatedPip } from "../AnimatedPip";
import { describePip } from "../describePip";
import type { PipArtProps } from "../PipArt";
import { LightOrb } from "./LightOrb";

const DURATION_MS = 500;

/** The new stage springs out of the ball of light with which `Transformation` ends. */
export function Reveal(props: Omit<PipArtProps, "mood">) {
  const pip: PipArtProps = { ...props, mood: "delighted" };
  const elapsedMs = useElapsedMs(DURATION_MS);

  const pipMotion = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(elapsedMs.get() / DURATION_MS, [0, 0.6, 1], [0.6, 1.1, 1]) }],
  }));

  const orbMotion = useAnimatedStyle(() => {
    const progress = elapsedMs.get() / DURATION_MS;
    return { opacity: 1 - progress, transform: [{ scale: 1 + 0.35 * progress }] };
  });

  return (
    <>
      <Animated.View accessible role="img" aria-label={describePip(pip)} style={pipMotion}>
        <AnimatedPip {...pip} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, orbMotion]}>
        <LightOrb size={pip.size} />
      </Animated.View>
    </>
  );
}
