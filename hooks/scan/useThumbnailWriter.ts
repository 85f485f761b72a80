import { useKitchenState, useKitchenStore } from "@/context/KitchenContext";
import { useServices } from "@/context/ServicesContext";
import { attachThumbnail } from "@/domain/scans";
import type { EncodedPhoto } from "@/services/photos";

import { usePhotoPurge } from "./usePhotoPurge";

/**
 * Returns the function that stores a scan's thumbnail, if the user allows it. The function never
 * rejects and shows no error: a failure leaves `thumbnailKey` null.
 */
export function useThumbnailWriter(): (scanId: string, photo: EncodedPhoto) => Promise<void> {
  const { photos, thumbnails, crashReporter } = useServices();
  const store = useKitchenStore();
  const generation = useKitchenState((state) => state.generation);
  const purgePhotos = usePhotoPurge();

  /** The user can turn thumbnails off, or erase their data, during any step. */
  function isStorageAllowed() {
    const state = store.getState();
    return state.generation === generation && state.kitchen.device.storeThumbnails;
  }

  return async function writeThumbnail(scanId, photo) {
    if (!thumbnails || !isStorageAllowed()) return;
    try {
      const bytes = await photos.createThumbnail(photo).finally(purgePhotos);
      if (!isStorageAllowed()) return;
      const key = await thumbnails.put(scanId, bytes);
      if (!isStorageAllowed()) return await thumbnails.deleteAll();
      const { updateKitchen } = store.getState();
      await updateKitchen((kitchen) => attachThumbnail(kitchen, scanId, key), generation);
    } catch (error) {
      void crashReporter.reportError(error);
    }
  };
}
