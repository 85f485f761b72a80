import { Directory, File, Paths } from "expo-file-system";

import type { KeyValueStorage } from "@/services/keyValueStorage";
import type { ThumbnailStore } from "@/services/thumbnailStore";

import { THUMBNAIL_KEY_PREFIX } from "../storageKeys";

/** Keys are relative, because the path of an iOS app's container can change on update. */
export function createFileThumbnailStore(): ThumbnailStore {
  const directory = new Directory(Paths.document, "thumbnails");
  return {
    async put(scanId, bytes) {
      const file = new File(directory, `${scanId}.jpg`);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
      return file.name;
    },
    async get(key) {
      const file = new File(directory, key);
      return file.exists ? file.uri : null;
    },
    async deleteAll() {
      if (directory.exists) directory.delete();
    },
  };
}

/** A browser has no document directory, so thumbnails are stored as data URIs. */
export function createBrowserThumbnailStore(storage: KeyValueStorage): ThumbnailStore {
  return {
    async put(scanId, bytes) {
      const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
      await storage.setItem(
        THUMBNAIL_KEY_PREFIX + scanId,
        `data:image/jpeg;base64,${btoa(binary)}`,
      );
      return scanId;
    },
    get: (key) => storage.getItem(THUMBNAIL_KEY_PREFIX + key),
    async deleteAll() {
      const keys = (await storage.getAllKeys()).filter((key) =>
        key.startsWith(THUMBNAIL_KEY_PREFIX),
      );
      await Promise.all(keys.map((key) => storage.removeItem(key)));
    },
  };
}
