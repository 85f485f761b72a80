import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { useKitchen } from "@/context/KitchenContext";
import { getPendingEvolution } from "@/domain/mascotGrowth";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsPro } from "@/hooks/useIsPro";

import { EvolutionScene } from "./EvolutionScene";

/** Plays every pending evolution in order, then goes back. */
export function EvolutionScreen() {
  const mascot = useKitchen((kitchen) => kitchen.mascot);
  const isPro = useIsPro();
  const goBack = useGoBack();
  // Held in state, because an evolution stops being pending while its scene is still showing.
  const [evolution, setEvolution] = useState(() => getPendingEvolution(mascot, isPro));
  const [isFinished, setIsFinished] = useState(evolution === null);

  useFocusEffect(
    useCallback(() => {
      if (isFinished) goBack();
    }, [isFinished, goBack]),
  );

  if (!evolution) return null;
  const nextEvolution = getPendingEvolution({ ...mascot, stage: evolution.toStage }, isPro);
  return (
    <EvolutionScene
      key={evolution.toStage}
      {...evolution}
      onContinue={() => (nextEvolution ? setEvolution(nextEvolution) : setIsFinished(true))}
    />
  );
}
