import { useCallback } from "react";

import { useToast } from "@/context/ToastContext";
import type { FoodItem } from "@/domain/model";
import { closeItem, reopenItem, type ClosingStatus } from "@/domain/pantry";

import { useKitchenUpdate } from "../useKitchenUpdate";

const OUTCOME_LABELS: Record<ClosingStatus, string> = {
  eaten: "marked eaten",
  wasted: "thrown out",
  deleted: "deleted",
};

type CloseItem = (item: FoodItem, status: ClosingStatus) => Promise<boolean>;

/** Returns a function that closes an item, offers Undo, and resolves with whether it did. */
export function useCloseItem(): CloseItem {
  const updateKitchen = useKitchenUpdate();
  const showToast = useToast();

  return useCallback(
    async (item, status) => {
      const change = await updateKitchen((kitchen, moment) =>
        closeItem(kitchen, item.id, status, moment),
      );
      if (!change || change.after === change.before) return false;
      showToast({
        message: `${item.name} ${OUTCOME_LABELS[status]}`,
        action: {
          label: "Undo",
          onPress: () => updateKitchen((kitchen) => reopenItem(kitchen, item.id)),
        },
      });
      return true;
    },
    [updateKitchen, showToast],
  );
}
