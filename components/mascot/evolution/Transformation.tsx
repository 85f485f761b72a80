import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { interpolate, useAnimatedStyle, useReducedMotion } from "react-native-reanimated";

import { useElapsedMs } from "@/hooks/mascot/useTimeline";

import { PipArt, type PipArtProps } from "../PipArt";
import { LightOrb } from "./LightOrb";

const DURATION_MS = 2200;
const WOBBLE_COUNT = 9;

interface TransformationProps extends Omit<PipArtProps, "mood"> {
  /** Must keep its identity between renders. */
  onEnd(): void;
}

/** The old stage wobbles ever faster while a ball of light grows to cover it. */
export function Transformation({ onEnd, ...pip }: TransformationProps) {
  const elapsedMs = useElapsedMs(DURATION_MS);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const timer = setTimeout(onEnd, DURATION_MS);
    return () => clearTimeout(timer);
  }, [onEnd]);

  const pipMotion = useAnimatedStyle(() => {
    const progress = elapsedMs.get() / DURATION_MS;
    const degrees = 11 * progress * Math.sin(2 * Math.PI * WOBBLE_COUNT * progress ** 2);
    return {
      transform: [
        { rotate: `${degrees.toFixed(2)}deg` },
        { scale: interpolate(progress, [0, 0.7, 1], [1, 1.06, 0.6]) },
      ],
    };
  });

  const orbMotion = useAnimatedStyle(() => {
    const growth = interpolate(elapsedMs.get() / DURATION_MS, [0.6, 0.97], [0, 1], "clamp");
    return { opacity: growth, transform: [{ scale: 0.4 + 0.6 * growth }] };
  });

  const oldPip = <PipArt {...pip} mood="curious" />;
  if (isMotionReduced) return oldPip;
  return (
    <>
      <Animated.View style={pipMotion}>{oldPip}</Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, orbMotion]}>
        <LightOrb size={pip.size} />
      </Animated.View>
    </>
  );
}
