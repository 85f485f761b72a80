import { useCallback } from "react";

import { useServices } from "@/context/ServicesContext";
import { patchDevice } from "@/domain/device";

import { useBackgroundTask } from "./useBackgroundTask";
import { useKitchenUpdate } from "./useKitchenUpdate";

/** Signs in anonymously and stores the uid. Runs again after an erasure, which renews `updateKitchen`. */
export function useSignIn(): void {
  const { backend } = useServices();
  const updateKitchen = useKitchenUpdate();

  useBackgroundTask(
    useCallback(async () => {
      const anonId = await backend.signIn();
      await updateKitchen((kitchen) => patchDevice(kitchen, { anonId }));
    }, [backend, updateKitchen]),
  );
}
