import { useKitchenStore } from "@/context/KitchenContext";
import { useServices } from "@/context/ServicesContext";
import { toLocalDate } from "@/domain/dates";
import type { Rescue, RescueType } from "@/domain/model";
import { toItemSummary } from "@/domain/pantry";
import { listCookableEntries, listRecentTitles, storeOpenRescue } from "@/domain/rescues";
import { getBackendFailure } from "@/services/backend";

import { useAiConsent } from "../useAiConsent";
import { useKitchenUpdate } from "../useKitchenUpdate";

export type GenerationFailure = "offline" | "unreachable" | "no-rescue" | "not-saved";

export type GenerationResult =
  { rescue: Rescue; failure?: never } | { rescue?: never; failure: GenerationFailure };

interface GenerationRequest {
  /** An open rescue with this id is replaced. */
  rescueId: string;
  itemIds: string[];
  /** Tried in order, until one of them yields a rescue. */
  types: readonly RescueType[];
  avoidTitles: string[];
}

interface Attempt {
  type: RescueType;
  avoidTitles: string[];
}

/** Returns a function that requests a rescue from the server and stores it as an open rescue. */
export function useRescueGenerator(): (request: GenerationRequest) => Promise<GenerationResult> {
  const { backend, connectivity } = useServices();
  const store = useKitchenStore();
  const hasConsent = useAiConsent();
  const updateKitchen = useKitchenUpdate();

  async function requestRescue(
    { rescueId, itemIds }: GenerationRequest,
    { type, avoidTitles }: Attempt,
  ): Promise<Rescue> {
    const { kitchen } = store.getState();
    const today = toLocalDate(new Date());
    const pantry = listCookableEntries(kitchen, today, itemIds);
    const { servings } = kitchen.preferences;
    const response = await backend.generateRescue({
      type,
      itemIds,
      pantry,
      today,
      useAi: hasConsent,
      avoidTitles,
      servings,
    });
    const ingredientIds = [...new Set([...itemIds, ...response.itemIds, ...response.keptIds])];
    return {
      ...response,
      id: rescueId,
      type,
      requestedIds: itemIds,
      ingredients: ingredientIds
        .flatMap((id) => pantry.find((entry) => entry.id === id) ?? [])
        .map(toItemSummary),
      createdAt: new Date().toISOString(),
      doneAt: null,
      valueSaved: 0,
    };
  }

  /** A recently cooked dish is accepted only when there is no other dish of its type. */
  function listAttempts({ types, avoidTitles }: GenerationRequest): Attempt[] {
    const { kitchen } = store.getState();
    return types.flatMap((type) => {
      const recentTitles = listRecentTitles(kitchen, type, toLocalDate(new Date()));
      const fallback = { type, avoidTitles };
      if (recentTitles.length === 0) return fallback;
      return [{ type, avoidTitles: [...recentTitles, ...avoidTitles] }, fallback];
    });
  }

  return async function generateRescue(request) {
    if (await connectivity.isOffline()) return { failure: "offline" };
    for (const attempt of listAttempts(request)) {
      try {
        const rescue = await requestRescue(request, attempt);
        const change = await updateKitchen((kitchen) => storeOpenRescue(kitchen, rescue));
        return change ? { rescue } : { failure: "not-saved" };
      } catch (error) {
        if (getBackendFailure(error) !== "no-rescue") return { failure: "unreachable" };
      }
    }
    return { failure: "no-rescue" };
  };
}
