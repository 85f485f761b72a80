import { useCallback } from "react";

import { useKitchenStore } from "@/context/KitchenContext";
import { useServices } from "@/context/ServicesContext";
import { patchDevice } from "@/domain/device";
import { CALL_TIMEOUT_MS } from "@/domain/limits";
import { withTimeout } from "@/domain/timeout";
import type { ThumbnailStore } from "@/services/thumbnailStore";
import type { KitchenStore } from "@/store/kitchenStore";

import { useBackgroundTask } from "../useBackgroundTask";

/** Remote data that the user asked to delete and that still exists. */
export type PendingDeletion = "server-data" | "thumbnails";

/** Never rejects. Resolves with null when nothing is left to delete. */
export type RemoteDeletion = () => Promise<PendingDeletion | null>;

/** Returns the function that attempts every queued deletion. With none queued, it sends nothing. */
export function useRemoteDeletion(): RemoteDeletion {
  const { backend, thumbnails } = useServices();
  const store = useKitchenStore();

  return useCallback(async () => {
    const [identityResult, thumbnailResult] = await Promise.allSettled([
      backend.deleteRetiredIdentities(),
      purgeThumbnails(store, thumbnails),
    ]);
    if (identityResult.status === "rejected") return "server-data";
    return thumbnailResult.status === "rejected" ? "thumbnails" : null;
  }, [backend, thumbnails, store]);
}

/** Retries the queued deletions at launch, on resume and on reconnection. */
export function useDeletionRetry(): void {
  useBackgroundTask(useRemoteDeletion());
}

async function purgeThumbnails(
  store: KitchenStore,
  thumbnails: ThumbnailStore | null,
): Promise<void> {
  const { kitchen, generation, updateKitchen } = store.getState();
  if (!kitchen.device.isThumbnailPurgePending) return;
  if (thumbnails) {
    await withTimeout(
      thumbnails.deleteAll(),
      CALL_TIMEOUT_MS,
      () => new Error(`ThumbnailStore.deleteAll timed out: timeoutMs=${CALL_TIMEOUT_MS}`),
    );
  }
  await updateKitchen(
    (current) => patchDevice(current, { isThumbnailPurgePending: false }),
    generation,
  );
}
