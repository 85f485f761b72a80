import { Image } from "expo-image";

import { useKitchenState } from "@/context/KitchenContext";
import { useServices } from "@/context/ServicesContext";
import { patchDevice, recordConsent } from "@/domain/device";

/**
 * Returns the function that erases the phone's data and queues the deletion of the remote data.
 * It needs no network, resolves with whether every step succeeded, and is safe to repeat.
 */
export function useLocalErasure(): () => Promise<boolean> {
  const { backend, config, crashReporter, fileCache } = useServices();
  const eraseKitchen = useKitchenState((state) => state.eraseKitchen);

  return async () => {
    try {
      // First, because the new kitchen signs in at once and must not get the old uid.
      await backend.retireIdentity();
      await eraseKitchen((emptyKitchen) =>
        patchDevice(recordConsent(emptyKitchen, false, config.aiProviderName), {
          isThumbnailPurgePending: true,
        }),
      );
      await Promise.all([
        fileCache.purgePhotos(),
        fileCache.purgeExports(),
        Image.clearMemoryCache(),
      ]);
      return true;
    } catch (error) {
      void crashReporter.reportError(error);
      return false;
    }
  };
}
