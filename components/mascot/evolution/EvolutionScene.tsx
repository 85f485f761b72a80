import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useCallback, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { Screen } from "@/components/shell/Screen";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Heading } from "@/components/ui/Heading";
import { useKitchen } from "@/context/KitchenContext";
import { STAGE_NAMES } from "@/domain/mascot";
import { recordEvolution, type Evolution } from "@/domain/mascotGrowth";
import { useIsOnScreen } from "@/hooks/mascot/useIsOnScreen";
import { usePipAppearance } from "@/hooks/mascot/usePipAppearance";
import { useKitchenUpdate } from "@/hooks/useKitchenUpdate";

import { GrowthMeter } from "../GrowthMeter";
import { PipScene } from "../PipScene";
import { STAGE_TAGLINES } from "../stageTaglines";
import { Reveal } from "./Reveal";
import { Transformation } from "./Transformation";

interface EvolutionSceneProps extends Evolution {
  onContinue(): void;
}

/** Plays one evolution, and records it at the moment that the new stage appears. */
export function EvolutionScene({ fromStage, toStage, onContinue }: EvolutionSceneProps) {
  const updateKitchen = useKitchenUpdate();
  const points = useKitchen(({ mascot }) => mascot.feedPoints);
  const { cosmeticId } = usePipAppearance();
  const isOnScreen = useIsOnScreen();
  const [isRevealed, setIsRevealed] = useState(false);
  const headline = `Pip is now a ${STAGE_NAMES[toStage]}!`;

  const revealStage = useCallback(() => {
    setIsRevealed(true);
    AccessibilityInfo.announceForAccessibility(headline);
    void notificationAsync(NotificationFeedbackType.Success);
    void updateKitchen((kitchen) => recordEvolution(kitchen, toStage));
  }, [headline, updateKitchen, toStage]);

  function renderPip(size: number) {
    if (isRevealed) return <Reveal stage={toStage} cosmeticId={cosmeticId} size={size} />;
    // Unmounting cancels the transformation, so it cannot end unseen; it restarts on return.
    if (!isOnScreen) return null;
    return (
      <Transformation stage={fromStage} cosmeticId={cosmeticId} size={size} onEnd={revealStage} />
    );
  }

  return (
    <Screen
      footer={
        isRevealed ? (
          <Button label="Continue" onPress={onContinue} />
        ) : (
          <Button label="Skip" variant="text" onPress={revealStage} />
        )
      }
    >
      <PipScene hasConfetti={isRevealed} renderPip={renderPip}>
        <Heading variant="hero" isCentered>
          {isRevealed ? headline : "Pip is growing…"}
        </Heading>
        {isRevealed && (
          <Card>
            <AppText isCentered>{STAGE_TAGLINES[toStage]}</AppText>
            <GrowthMeter stage={toStage} points={points} />
          </Card>
        )}
      </PipScene>
    </Screen>
  );
}
