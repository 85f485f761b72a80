import type { KeyValueStorage } from "@/services/keyValueStorage";

import type { FirebaseSdk, SessionSetup } from "./session";

/** Returns the session setup of iOS and Android, which persists the Auth user in `storage`. */
export function createNativeSetup(
  { authSdk }: FirebaseSdk,
  storage: KeyValueStorage,
): SessionSetup {
  return {
    persistence: authSdk.getReactNativePersistence(storage),
    tokenUrl: "https://securetoken.googleapis.com/v1/token",
  };
}
