import type { Kitchen } from "@/domain/model";
import type { KeyValueStorage } from "@/services/keyValueStorage";
import { writeKitchenRecord } from "@/store/kitchenStorage";

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/** Returns the keys and values that the app would store for `kitchen`. */
export async function toStorageValues(kitchen: Kitchen): Promise<Map<string, string>> {
  const values = new Map<string, string>();
  await writeKitchenRecord(createMemoryStorage(values), { kitchen, shards: [] });
  return values;
}
