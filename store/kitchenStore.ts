import { createStore, type StoreApi } from "zustand/vanilla";

import { createKitchen } from "@/domain/kitchen";
import type { Kitchen } from "@/domain/model";
import { createTaskQueue } from "@/domain/taskQueue";
import type { KeyValueStorage } from "@/services/keyValueStorage";

import { writeKitchenRecord } from "./kitchenStorage";
import {
  getBackupKey,
  KEY_PREFIX,
  KITCHEN_KEY,
  parseKitchenRecord,
  StorageFormatError,
  type KitchenRecord,
} from "./storageFormat";

const PLACEHOLDER_RECORD: KitchenRecord = { kitchen: createKitchen("", ""), shards: [] };

export type LoadFailure = "read-failed" | StorageFormatError["reason"];

export interface KitchenChange {
  before: Kitchen;
  after: Kitchen;
}

export interface KitchenState extends KitchenRecord {
  /** `kitchen` is a placeholder and cannot be updated until this is "ready". */
  status: "loading" | "ready" | LoadFailure;
  /** Increases with each erasure, which invalidates updates that began before it. */
  generation: number;
  loadKitchen(): Promise<void>;
  /**
   * Writes the result of `transform` to storage, and only then publishes it. Rejects, changing
   * nothing, if `transform` throws or the write fails. Resolves with null if `generation` is stale.
   */
  updateKitchen(
    transform: (kitchen: Kitchen) => Kitchen,
    generation: number,
  ): Promise<KitchenChange | null>;
  /** Replaces the kitchen with `prepare(emptyKitchen)` and removes every other stored record. */
  eraseKitchen(prepare: (emptyKitchen: Kitchen) => Kitchen): Promise<void>;
  /** Copies a corrupt record to a backup key, then starts with an empty kitchen. */
  replaceCorruptKitchen(): Promise<void>;
}

export type KitchenStore = StoreApi<KitchenState>;

/**
 * zustand's `persist` middleware is not used: it publishes before it writes, and it overwrites
 * storage with defaults after a failed read.
 */
export function createKitchenStore(
  storage: KeyValueStorage,
  createEmptyKitchen: () => Kitchen,
): KitchenStore {
  const enqueueTask = createTaskQueue();

  async function removeErasedKeys(): Promise<void> {
    const { erasedKeys } = store.getState();
    if (!erasedKeys) return;
    await Promise.all(erasedKeys.map((key) => storage.removeItem(key)));
    store.setState({ erasedKeys: undefined });
  }

  const store: KitchenStore = createStore<KitchenState>((set, get) => ({
    status: "loading",
    generation: 0,
    ...PLACEHOLDER_RECORD,

    loadKitchen: () =>
      enqueueTask(async () => {
        try {
          const json = await storage.getItem(KITCHEN_KEY);
          const record =
            json === null
              ? { kitchen: createEmptyKitchen(), shards: [] }
              : parseKitchenRecord(json);
          set({ ...record, status: "ready" });
        } catch (error) {
          set({ status: error instanceof StorageFormatError ? error.reason : "read-failed" });
        }
        // After a failure the keys stay listed, and the next launch retries.
        await removeErasedKeys().catch(() => undefined);
      }),

    updateKitchen: (transform, generation) =>
      enqueueTask(async () => {
        const { status, kitchen: before, shards, erasedKeys } = get();
        if (generation !== get().generation) return null;
        if (status !== "ready") throw new Error(`Cannot update the kitchen: status=${status}`);
        const kitchen = transform(before);
        if (kitchen !== before)
          set(await writeKitchenRecord(storage, { kitchen, shards, erasedKeys }));
        return { before, after: get().kitchen };
      }),

    eraseKitchen: (prepare) =>
      enqueueTask(async () => {
        const erasedKeys = (await storage.getAllKeys()).filter(
          (key) => key.startsWith(KEY_PREFIX) && key !== KITCHEN_KEY,
        );
        const kitchen = prepare(createEmptyKitchen());
        const record = await writeKitchenRecord(storage, { kitchen, shards: [], erasedKeys });
        set({ ...record, generation: get().generation + 1 });
        await removeErasedKeys();
      }),

    replaceCorruptKitchen: () =>
      enqueueTask(async () => {
        if (get().status !== "corrupt") return;
        const kitchen = createEmptyKitchen();
        const json = await storage.getItem(KITCHEN_KEY);
        if (json !== null) await storage.setItem(getBackupKey(kitchen), json);
        set({ ...(await writeKitchenRecord(storage, { kitchen, shards: [] })), status: "ready" });
      }),
  }));
  return store;
}
