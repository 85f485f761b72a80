import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";

import { Screen } from "@/components/shell/Screen";
import { Button } from "@/components/ui/Button";
import { useKitchenStore } from "@/context/KitchenContext";
import { findLatestMeal } from "@/domain/mascotMeals";
import { returnHome } from "@/hooks/navigation";

import { FeedingScene } from "./FeedingScene";
import { END_MS } from "./timing";

/** Plays the reward for a rescue that is already saved, then returns to Home. It writes nothing. */
export function CelebrationScreen() {
  const { rescueId, points } = useLocalSearchParams<{ rescueId?: string; points?: string }>();
  const store = useKitchenStore();
  const [meal] = useState(() =>
    findLatestMeal(store.getState().kitchen, rescueId, Number(points), new Date()),
  );

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(returnHome, meal ? END_MS : 0);
      return () => clearTimeout(timer);
    }, [meal]),
  );

  if (!meal) return null;
  return (
    <Screen footer={<Button label="Skip" variant="text" onPress={returnHome} />}>
      <FeedingScene meal={meal} />
    </Screen>
  );
}
