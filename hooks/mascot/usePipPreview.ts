import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";

import { wearCosmetic, type CosmeticId } from "@/domain/cosmetics";
import type { Stage } from "@/domain/model";

import { useIsPro } from "../useIsPro";
import { useKitchenUpdate } from "../useKitchenUpdate";
import { usePipAppearance } from "./usePipAppearance";

interface PipPreview {
  stage: Stage;
  cosmeticId: CosmeticId | null;
  selectStage(stage: Stage): void;
  /** Saves the choice for a subscriber, and only tries it on for a free user. */
  selectCosmetic(cosmeticId: CosmeticId | null): void;
}

/** The appearance that the Mascot screen shows: the user's own, unless they are previewing. */
export function usePipPreview(): PipPreview {
  const appearance = usePipAppearance();
  const isPro = useIsPro();
  const updateKitchen = useKitchenUpdate();
  const navigation = useNavigation();
  const [previewStage, setPreviewStage] = useState<Stage | null>(null);
  const [triedCosmeticId, setTriedCosmeticId] = useState<CosmeticId | null>(null);

  useEffect(() => navigation.addListener("blur", () => setPreviewStage(null)), [navigation]);

  // A try-on outlives a visit to the Paywall, so that subscribing keeps it.
  useEffect(() => {
    if (!isPro || triedCosmeticId === null) return;
    void updateKitchen((kitchen) => wearCosmetic(kitchen, triedCosmeticId)).then(() =>
      setTriedCosmeticId(null),
    );
  }, [isPro, triedCosmeticId, updateKitchen]);

  function selectCosmetic(cosmeticId: CosmeticId | null) {
    if (isPro) void updateKitchen((kitchen) => wearCosmetic(kitchen, cosmeticId));
    else setTriedCosmeticId(cosmeticId);
  }

  return {
    stage: previewStage ?? appearance.stage,
    cosmeticId: triedCosmeticId ?? appearance.cosmeticId,
    selectStage: setPreviewStage,
    selectCosmetic,
  };
}
