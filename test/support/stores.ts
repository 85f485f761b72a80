import { createKitchen } from "@/domain/kitchen";
import { readShards } from "@/store/kitchenStorage";
import { createKitchenStore } from "@/store/kitchenStore";

export function createTestStore(storage) {
  return createKitchenStore(storage, () => createKitchen("2027-01-01T00:00:00.000Z", "USD"));
}

/** Returns a store that has tried to load from `storage`, as after a restart. */
export async function loadTestStore(storage) {
  const store = createTestStore(storage);
  await store.getState().loadKitchen();
  return store;
}

export function updateStore(store, transform) {
  return store.getState().updateKitchen(transform, store.getState().generation);
}

/** Returns the kitchen of `store` with its archived history put back into the journal. */
export async function readWholeKitchen(store, storage) {
  const { kitchen, shards } = store.getState();
  return { ...kitchen, journal: [...(await readShards(storage, shards)), ...kitchen.journal] };
}
