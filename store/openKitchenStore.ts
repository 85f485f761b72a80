import { createKitchen } from "@/domain/kitchen";
import type { KeyValueStorage } from "@/services/keyValueStorage";
import { getLocaleCurrency } from "@/services/locale";

import { createKitchenStore, type KitchenStore } from "./kitchenStore";

/** Creates the store and starts its first read, which then runs while the router is evaluated. */
export function openKitchenStore(storage: KeyValueStorage): KitchenStore {
  const store = createKitchenStore(storage, () =>
    createKitchen(new Date().toISOString(), getLocaleCurrency()),
  );
  void store.getState().loadKitchen();
  return store;
}
