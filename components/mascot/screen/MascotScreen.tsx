import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { DrawerHeader } from "@/components/shell/DrawerHeader";
import { Screen } from "@/components/shell/Screen";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Heading } from "@/components/ui/Heading";
import { useKitchen } from "@/context/KitchenContext";
import { findCosmetic, type CosmeticId } from "@/domain/cosmetics";
import { MAX_FREE_STAGE, STAGE_NAMES, visibleStage } from "@/domain/mascot";
import { formatPipTitle } from "@/domain/mascotGrowth";
import type { Stage } from "@/domain/model";
import { formatCount } from "@/domain/text";
import { useEvolutionTrigger } from "@/hooks/mascot/useEvolutionTrigger";
import { usePipPreview } from "@/hooks/mascot/usePipPreview";
import { openPaywall } from "@/hooks/navigation";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useIsPro } from "@/hooks/useIsPro";

import { GrowthMeter } from "../GrowthMeter";
import { InteractivePip } from "../InteractivePip";
import { STAGE_TAGLINES } from "../stageTaglines";
import { BankedPoints } from "./BankedPoints";
import { FeedingHistory } from "./FeedingHistory";
import { StagePicker } from "./StagePicker";
import { Wardrobe } from "./Wardrobe";

const PIP_SIZE = 220;
const COMPACT_PIP_SIZE = 150;

export function MascotScreen() {
  const points = useKitchen(({ mascot }) => mascot.feedPoints);
  const isPro = useIsPro();
  const pipSize = useIsCompact() ? COMPACT_PIP_SIZE : PIP_SIZE;
  const { stage, cosmeticId, selectStage, selectCosmetic } = usePipPreview();
  const isAfterFirstPaint = useDeferredValue(true, false);
  useEvolutionTrigger();

  const ownStage = visibleStage(points, isPro);
  const unlockLabel = isPro ? null : getUnlockLabel(stage, cosmeticId);

  return (
    <Screen
      header={<DrawerHeader />}
      footer={
        unlockLabel !== null && (
          <Button label={unlockLabel} icon="lock-open" onPress={() => openPaywall("mascot")} />
        )
      }
    >
      <View style={styles.portrait}>
        <InteractivePip stage={stage} mood="happy" cosmeticId={cosmeticId} size={pipSize} />
        <Heading variant="hero" isCentered>
          {stage === ownStage ? formatPipTitle(stage) : `Preview: ${STAGE_NAMES[stage]}`}
        </Heading>
        <AppText variant="caption" color="textSecondary" isCentered>
          {STAGE_TAGLINES[stage]}
        </AppText>
      </View>
      <GrowthMeter title={formatCount(points, "point")} stage={ownStage} points={points} />
      <StagePicker points={points} isPro={isPro} selectedStage={stage} onSelect={selectStage} />
      <BankedPoints points={points} isPro={isPro} />
      <Wardrobe stage={ownStage} isPro={isPro} selectedId={cosmeticId} onSelect={selectCosmetic} />
      {isAfterFirstPaint && <FeedingHistory />}
    </Screen>
  );
}

/** Returns the label of the Paywall button, or null when a free user may have what is shown. */
function getUnlockLabel(stage: Stage, cosmeticId: CosmeticId | null): string | null {
  if (stage > MAX_FREE_STAGE) return `Unlock ${STAGE_NAMES[stage]} with Pro`;
  const cosmetic = findCosmetic(cosmeticId);
  return cosmetic ? `Keep the ${cosmetic.name.toLowerCase()} with Pro` : null;
}

const styles = StyleSheet.create({ portrait: { alignItems: "center" } });
