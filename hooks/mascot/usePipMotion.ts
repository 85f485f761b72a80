import { useEffect } from "react";
import {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import type { Mood } from "@/domain/mascotMood";
import type { Stage } from "@/domain/model";

import { useIsOnScreen } from "./useIsOnScreen";

const LOOP_MS = 12_000;
const HOP_MS = 700;

/** Cycles in each loop. Whole numbers keep the motion continuous when the loop restarts. */
const CYCLES = { breath: 4, sleepingBreath: 2, sway: 3, flap: 6, chew: 48 };

/** Loop phases at which the eyes are fully closed. */
const BLINK_PHASES = [0.2, 0.55, 0.58, 0.9];
const BLINK_HALF_WIDTH = 0.009;

/** Keyframes of the hop: rest, crouch, apex, landing, rest. */
const HOP_PHASES = [0, 0.18, 0.48, 0.78, 1];
const HOP_STRETCHES = [0, -0.12, 0.07, -0.08, 0];

function oscillate(phase: number, cycleCount: number): number {
  "worklet";
  return Math.sin(2 * Math.PI * cycleCount * phase);
}

/**
 * Returns the animated style of each layer. Every transform is the identity at phase 0, so the
 * first frame equals the static drawing. Pip hops whenever `mood` becomes "delighted".
 */
export function usePipMotion(stage: Stage, mood: Mood, size: number, canBlink: boolean) {
  const isOnScreen = useIsOnScreen();
  const isMotionReduced = useReducedMotion();
  const isPlaying = isOnScreen && !isMotionReduced;
  const loopPhase = useSharedValue(0);
  const hopPhase = useSharedValue(0);

  useEffect(() => {
    if (!isPlaying) return;
    const loop = withTiming(loopPhase.get() + 1, { duration: LOOP_MS, easing: Easing.linear });
    loopPhase.set(withRepeat(loop, -1));
    return () => cancelAnimation(loopPhase);
  }, [isPlaying, loopPhase]);

  useEffect(() => {
    if (mood !== "delighted") return;
    hopPhase.set(0);
    hopPhase.set(withTiming(1, { duration: HOP_MS, easing: Easing.linear }));
  }, [mood, hopPhase]);

  const chew = useDerivedValue(() =>
    mood === "chewing" ? oscillate(loopPhase.get(), CYCLES.chew) : 0,
  );

  const eyeOpenness = useDerivedValue(() => {
    if (!canBlink) return 1;
    const phase = loopPhase.get() % 1;
    const distance = Math.min(...BLINK_PHASES.map((blinkPhase) => Math.abs(phase - blinkPhase)));
    return interpolate(distance, [0, BLINK_HALF_WIDTH], [0.05, 1], "clamp");
  });

  const figure = useAnimatedStyle(() => {
    const breath = oscillate(
      loopPhase.get(),
      mood === "asleep" ? CYCLES.sleepingBreath : CYCLES.breath,
    );
    const stretch =
      0.018 * breath + 0.03 * chew.get() + interpolate(hopPhase.get(), HOP_PHASES, HOP_STRETCHES);
    const hopHeight =
      0.09 * Math.sin(Math.PI * interpolate(hopPhase.get(), HOP_PHASES, [0, 0, 0.5, 1, 1]));
    const hoverHeight = stage === 5 ? 0.015 * breath : 0;
    return {
      transform: [
        { translateY: -size * (hopHeight + hoverHeight) },
        { scaleX: 1 - 0.7 * stretch },
        { scaleY: 1 + stretch },
      ],
    };
  });

  const backLeaves = useAnimatedStyle(() => ({
    transform: [{ scaleX: 1 + 0.035 * oscillate(loopPhase.get(), CYCLES.flap) }],
  }));

  const foliage = useAnimatedStyle(() => {
    const degrees = 4 * oscillate(loopPhase.get(), CYCLES.sway) + 9 * oscillate(hopPhase.get(), 2);
    return { transform: [{ rotate: `${degrees.toFixed(2)}deg` }] };
  });

  const eyes = useAnimatedStyle(() => ({ transform: [{ scaleY: eyeOpenness.get() }] }));

  const mouth = useAnimatedStyle(() => ({
    transform: [{ scaleX: 1 - 0.15 * chew.get() }, { scaleY: 1 + 0.35 * chew.get() }],
  }));

  return { figure, backLeaves, foliage, eyes, mouth };
}
