import { useEffect, useState } from "react";
import {
  Easing,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

/** Returns the time since mount on the UI thread. Reduced motion makes it jump to `durationMs`. */
export function useElapsedMs(durationMs: number): SharedValue<number> {
  const elapsedMs = useSharedValue(0);
  useEffect(() => {
    elapsedMs.set(withTiming(durationMs, { duration: durationMs, easing: Easing.linear }));
  }, [elapsedMs, durationMs]);
  return elapsedMs;
}

/**
 * Returns how many of `cueTimesMs` have passed since mount; with reduced motion, all of them.
 * `cueTimesMs` must be ascending and keep its identity between renders.
 */
export function useCueCount(cueTimesMs: readonly number[]): number {
  const isMotionReduced = useReducedMotion();
  const [cueCount, setCueCount] = useState(0);

  useEffect(() => {
    const timers = cueTimesMs.map((timeMs, index) =>
      setTimeout(() => setCueCount(index + 1), timeMs),
    );
    return () => timers.forEach(clearTimeout);
  }, [cueTimesMs]);

  return isMotionReduced ? cueTimesMs.length : cueCount;
}
