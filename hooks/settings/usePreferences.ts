import { useKitchen } from "@/context/KitchenContext";
import type { Preferences } from "@/domain/model";

import { useKitchenUpdate } from "../useKitchenUpdate";

/** Resolves with whether the changes were saved. */
type PreferencesUpdate = (
  getChanges: (preferences: Preferences) => Partial<Preferences>,
) => Promise<boolean>;

export function usePreferences(): [preferences: Preferences, updatePreferences: PreferencesUpdate] {
  const preferences = useKitchen((kitchen) => kitchen.preferences);
  const updateKitchen = useKitchenUpdate();

  const updatePreferences: PreferencesUpdate = async (getChanges) => {
    const change = await updateKitchen((kitchen) => ({
      ...kitchen,
      preferences: { ...kitchen.preferences, ...getChanges(kitchen.preferences) },
    }));
    return change !== null;
  };

  return [preferences, updatePreferences];
}
