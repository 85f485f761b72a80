import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent, useState } from "react";

import { useKitchenStore } from "@/context/KitchenContext";
import { toLocalDate } from "@/domain/dates";
import type { RescueType } from "@/domain/model";
import { isRescueCookable } from "@/domain/rescues";

import {
  useRescueGenerator,
  type GenerationFailure,
  type GenerationResult,
} from "./useRescueGenerator";

interface ItemRescue {
  /** Null while the rescue is being generated. */
  failure: GenerationFailure | null;
  retryGeneration(): void;
}

/** Finds a stored rescue of one of `types` for an item, or generates one, and passes its id to `onReady`. */
export function useItemRescue(
  itemId: string,
  types: readonly RescueType[],
  onReady: (rescueId: string) => void,
): ItemRescue {
  const store = useKitchenStore();
  const generateRescue = useRescueGenerator();
  const [failure, setFailure] = useState<GenerationFailure | null>(null);

  const resolveRescue = useEffectEvent(async (): Promise<GenerationResult> => {
    const { kitchen } = store.getState();
    const rescue = kitchen.openRescues.findLast(
      (candidate) =>
        candidate.requestedIds.includes(itemId) &&
        types.includes(candidate.type) &&
        isRescueCookable(kitchen, candidate, toLocalDate(new Date())),
    );
    return rescue
      ? { rescue }
      : generateRescue({ rescueId: randomUUID(), itemIds: [itemId], types, avoidTitles: [] });
  });
  const notifyReady = useEffectEvent(onReady);

  useEffect(() => {
    if (failure) return;
    let isCurrent = true;
    void resolveRescue().then((result) => {
      if (!isCurrent) return;
      if (result.rescue) notifyReady(result.rescue.id);
      else setFailure(result.failure);
    });
    return () => {
      isCurrent = false;
    };
  }, [failure]);

  return { failure, retryGeneration: () => setFailure(null) };
}
