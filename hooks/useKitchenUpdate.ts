import { useCallback } from "react";

import { useKitchenState } from "@/context/KitchenContext";
import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import { toMoment, type Moment } from "@/domain/kitchen";
import { MAX_PANTRY_ITEMS } from "@/domain/limits";
import type { Kitchen } from "@/domain/model";
import { PantryFullError } from "@/domain/pantry";
import type { KitchenChange } from "@/store/kitchenStore";

const WRITE_FAILED_MESSAGE = "Couldn't save that. Check your phone's free space and try again.";
const PANTRY_FULL_MESSAGE = `Your pantry is full at ${MAX_PANTRY_ITEMS} items. Clear some first.`;

export type KitchenUpdate = (
  transform: (kitchen: Kitchen, moment: Moment) => Kitchen,
) => Promise<KitchenChange | null>;

/**
 * Returns the function through which screens change the kitchen. It never rejects: it resolves
 * with null when nothing was saved, after showing the cause in a toast. A function obtained
 * before the user erased their data saves nothing, so late responses cannot restore anything.
 */
export function useKitchenUpdate(): KitchenUpdate {
  const updateKitchen = useKitchenState((state) => state.updateKitchen);
  const generation = useKitchenState((state) => state.generation);
  const { crashReporter } = useServices();
  const showToast = useToast();

  return useCallback(
    async (transform) => {
      try {
        return await updateKitchen(
          (kitchen) => transform(kitchen, toMoment(new Date())),
          generation,
        );
      } catch (error) {
        const isPantryFull = error instanceof PantryFullError;
        showToast({
          tone: "error",
          message: isPantryFull ? PANTRY_FULL_MESSAGE : WRITE_FAILED_MESSAGE,
        });
        if (!isPantryFull) void crashReporter.reportError(error);
        return null;
      }
    },
    [updateKitchen, generation, crashReporter, showToast],
  );
}
