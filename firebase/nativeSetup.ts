import type { KeyValueStorage } from "@/services/keyValueStorage";

import type { SessionSetup } from "./session";

/** Loads the session setup of iOS and Android, which persists the Auth user in `storage`. */
export async function loadNativeSetup(storage: KeyValueStorage): Promise<SessionSetup> {
  const { getReactNativePersistence } = await import("firebase/auth");
  return { persistence: getReactNativePersistence(storage) };
}
