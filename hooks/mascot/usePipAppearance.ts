import { useKitchen } from "@/context/KitchenContext";
import { getWornCosmeticId, type CosmeticId } from "@/domain/cosmetics";
import { visibleStage } from "@/domain/mascot";
import type { Stage } from "@/domain/model";

import { useIsPro } from "../useIsPro";

/** Returns the stage and cosmetic that the user's points and entitlement allow. */
export function usePipAppearance(): { stage: Stage; cosmeticId: CosmeticId | null } {
  const isPro = useIsPro();
  const stage = useKitchen(({ mascot }) => visibleStage(mascot.feedPoints, isPro));
  const cosmeticId = useKitchen(({ mascot }) => getWornCosmeticId(mascot, isPro));
  return { stage, cosmeticId };
}
