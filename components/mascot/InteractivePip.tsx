import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { lazy, Suspense, useEffect, useState } from "react";
import { Pressable } from "react-native";

import { useHasLaunched } from "@/hooks/useHasLaunched";

import { describePip } from "./describePip";
import { PipArt, type PipArtProps } from "./PipArt";

const REACTION_MS = 900;

// Loaded lazily, so that evaluating the animation code cannot delay the first paint of Home.
const AnimatedPip = lazy(async () => ({ default: (await import("./AnimatedPip")).AnimatedPip }));

/** A Pip that is static at first, then idles, and hops when tapped. */
export function InteractivePip(props: PipArtProps) {
  const hasLaunched = useHasLaunched();
  const [isReacting, setIsReacting] = useState(false);

  useEffect(() => {
    if (!isReacting) return;
    void impactAsync(ImpactFeedbackStyle.Soft);
    const timer = setTimeout(() => setIsReacting(false), REACTION_MS);
    return () => clearTimeout(timer);
  }, [isReacting]);

  const mood = isReacting ? "delighted" : props.mood;
  const staticPip = <PipArt {...props} mood={mood} />;

  return (
    <Pressable
      role="button"
      aria-label={describePip(props)}
      accessibilityHint="Tickles Pip"
      onPress={() => setIsReacting(true)}
    >
      <Suspense fallback={staticPip}>
        {hasLaunched ? <AnimatedPip {...props} mood={mood} /> : staticPip}
      </Suspense>
    </Pressable>
  );
}
