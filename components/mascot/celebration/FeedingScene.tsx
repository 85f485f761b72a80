import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { useEffect } from "react";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Heading } from "@/components/ui/Heading";
import { visibleStage } from "@/domain/mascot";
import { getGrowthRatio } from "@/domain/mascotGrowth";
import type { Meal } from "@/domain/mascotMeals";
import { usePipAppearance } from "@/hooks/mascot/usePipAppearance";
import { useCueCount, useElapsedMs } from "@/hooks/mascot/useTimeline";
import { useIsPro } from "@/hooks/useIsPro";

import { AnimatedPip } from "../AnimatedPip";
import { GrowthMeter } from "../GrowthMeter";
import { PipScene } from "../PipScene";
import { FlyingFoods } from "./FlyingFoods";
import { MealTotals } from "./MealTotals";
import { CHEER_MS, CHEW_MS, SETTLE_MS } from "./timing";

const CUE_TIMES_MS = [CHEW_MS, CHEER_MS];
const MOODS_BEFORE_CUES = ["eating", "chewing"] as const;

export function FeedingScene({ meal }: { meal: Meal }) {
  // A stage that this meal earned is left for the Evolution screen to reveal.
  const stage = visibleStage(meal.pointsBefore, useIsPro());
  const { cosmeticId } = usePipAppearance();
  const elapsedMs = useElapsedMs(SETTLE_MS);
  const mood = MOODS_BEFORE_CUES[useCueCount(CUE_TIMES_MS)] ?? "delighted";

  useEffect(() => {
    if (mood === "chewing") void impactAsync(ImpactFeedbackStyle.Medium);
    if (mood === "delighted") void notificationAsync(NotificationFeedbackType.Success);
  }, [mood]);

  const fillRatios = [meal.pointsBefore, meal.pointsAfter].map((points) =>
    getGrowthRatio(points, stage),
  );
  const fillMotion = useAnimatedStyle(() => ({
    width: `${100 * interpolate(elapsedMs.get(), CUE_TIMES_MS, fillRatios, "clamp")}%`,
  }));

  return (
    <PipScene
      hasConfetti={mood === "delighted"}
      renderPip={(size) => (
        <>
          <AnimatedPip stage={stage} mood={mood} cosmeticId={cosmeticId} size={size} />
          <FlyingFoods foods={meal.foods} stage={stage} pipSize={size} elapsedMs={elapsedMs} />
        </>
      )}
    >
      <Heading variant="hero" isCentered>
        Rescued!
      </Heading>
      <Card>
        <AppText variant="bodyBold" numberOfLines={2} isCentered>
          {meal.title}
        </AppText>
        <MealTotals meal={meal} elapsedMs={elapsedMs} />
        <GrowthMeter
          stage={stage}
          points={mood === "delighted" ? meal.pointsAfter : meal.pointsBefore}
          renderFill={(style) => <Animated.View style={[style, fillMotion]} />}
        />
      </Card>
    </PipScene>
  );
}
