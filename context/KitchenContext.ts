import { createContext } from "react";
import { useStore } from "zustand";

import type { Kitchen } from "@/domain/model";
import type { KitchenState, KitchenStore } from "@/store/kitchenStore";

import { useRequiredContext } from "./useRequiredContext";

export const KitchenContext = createContext<KitchenStore | null>(null);

/** For event handlers that need the current state without subscribing to it. */
export function useKitchenStore(): KitchenStore {
  return useRequiredContext(KitchenContext, "KitchenContext");
}

export function useKitchenState<Slice>(select: (state: KitchenState) => Slice): Slice {
  return useStore(useKitchenStore(), select);
}

/** `select` must return a primitive or a part of the kitchen, never a new object or array. */
export function useKitchen<Slice>(select: (kitchen: Kitchen) => Slice): Slice {
  return useKitchenState((state) => select(state.kitchen));
}
