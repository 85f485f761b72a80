import { router } from "expo-router";
import { useEffect } from "react";
import { createStore, useStore } from "zustand";

import { useServices } from "@/context/ServicesContext";
import type { EncodedPhoto } from "@/services/photos";

import { usePhotoPurge } from "./usePhotoPurge";

/** Not a route parameter, because a deep link could then name any file or URL to scan. */
const recoveryStore = createStore<{ photo: EncodedPhoto | null }>(() => ({ photo: null }));

/**
 * Mounted once, at launch. If Android destroyed the activity while the picker was open, reopens the
 * Scan screen with the picked photo. Then purges the photos that the previous run left behind.
 */
export function usePhotoRecovery(): void {
  const { photos, crashReporter } = useServices();
  const purgePhotos = usePhotoPurge();

  useEffect(() => {
    async function recoverPhoto() {
      const pendingPhoto = await photos.getPendingPhoto();
      if (!pendingPhoto) return;
      recoveryStore.setState({ photo: await photos.encodePhoto(pendingPhoto) });
      router.navigate("/scan");
    }

    void recoverPhoto()
      .catch((error: unknown) => crashReporter.reportError(error))
      .finally(purgePhotos);
  }, [photos, crashReporter, purgePhotos]);
}

/** Returns the photo that `usePhotoRecovery` found. It is dropped when the caller unmounts. */
export function useRecoveredPhoto(): EncodedPhoto | null {
  useEffect(() => () => recoveryStore.setState({ photo: null }), []);
  return useStore(recoveryStore, (state) => state.photo);
}
