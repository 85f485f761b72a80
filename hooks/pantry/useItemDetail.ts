import { useState } from "react";

import { useKitchen } from "@/context/KitchenContext";
import type { FoodItem, ItemFields } from "@/domain/model";
import { findItem, patchItem, type ClosingStatus } from "@/domain/pantry";

import { useGoBack } from "../useGoBack";
import { useKitchenUpdate } from "../useKitchenUpdate";
import { useCloseItem } from "./useCloseItem";

export function useItemDetail(itemId: string) {
  const updateKitchen = useKitchenUpdate();
  const closeItem = useCloseItem();
  const goBack = useGoBack();
  const activeItem = useKitchen((kitchen) => findItem(kitchen, itemId));
  // Keeps the item on screen during the transition that follows closing it.
  const [closingItem, setClosingItem] = useState<FoodItem>();

  return {
    item: activeItem ?? closingItem,

    async saveFields(fields: ItemFields) {
      return (await updateKitchen((kitchen) => patchItem(kitchen, itemId, fields))) !== null;
    },

    async closeAndLeave(status: ClosingStatus) {
      if (!activeItem) return;
      setClosingItem(activeItem);
      if (await closeItem(activeItem, status)) goBack();
    },
  };
}
