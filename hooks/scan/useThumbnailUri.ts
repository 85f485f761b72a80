import { useEffect, useState } from "react";

import { useKitchen } from "@/context/KitchenContext";
import { useServices } from "@/context/ServicesContext";

/** Returns null while the thumbnail loads, if it cannot be loaded, or if thumbnails are off. */
export function useThumbnailUri(key: string | null): string | null {
  const { thumbnails } = useServices();
  const storeThumbnails = useKitchen((kitchen) => kitchen.device.storeThumbnails);
  const [loaded, setLoaded] = useState<{ key: string; uri: string | null } | null>(null);

  useEffect(() => {
    if (!thumbnails || !storeThumbnails || key === null) return;
    void thumbnails
      .get(key)
      .catch(() => null)
      .then((uri) => setLoaded({ key, uri }));
  }, [thumbnails, storeThumbnails, key]);

  return storeThumbnails && loaded?.key === key ? loaded.uri : null;
}
