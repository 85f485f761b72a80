import { useCallback } from "react";

import { useServices } from "@/context/ServicesContext";

/** Returns the function that empties the photo cache. It never rejects; each launch retries it. */
export function usePhotoPurge(): () => Promise<void> {
  const { fileCache, crashReporter } = useServices();
  return useCallback(
    () => fileCache.purgePhotos().catch((error: unknown) => void crashReporter.reportError(error)),
    [fileCache, crashReporter],
  );
}
