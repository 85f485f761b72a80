/** Storage for scan thumbnails. */
export interface ThumbnailStore {
  /** Stores the JPEG `bytes` and resolves with a key that stays valid across app updates. */
  put(scanId: string, bytes: Uint8Array): Promise<string>;
  /** Resolves with a displayable URI, or null if `key` is not stored. */
  get(key: string): Promise<string | null>;
  deleteAll(): Promise<void>;
}
