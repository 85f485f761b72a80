import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import { useKitchen } from "@/context/KitchenContext";
import { getPendingEvolution } from "@/domain/mascotGrowth";
import type { Stage } from "@/domain/model";

import { useIsPro } from "../useIsPro";

/** Opens the Evolution screen when the calling screen is focused and an evolution is pending. */
export function useEvolutionTrigger(): void {
  const isPro = useIsPro();
  const pendingStage = useKitchen(({ mascot }) => getPendingEvolution(mascot, isPro)?.toStage);
  // After Back or a failed write the stage is still pending; reopening it would trap the user.
  const openedStageRef = useRef<Stage>(undefined);

  useFocusEffect(
    useCallback(() => {
      if (pendingStage && pendingStage !== openedStageRef.current) router.navigate("/evolution");
      openedStageRef.current = pendingStage;
    }, [pendingStage]),
  );
}
