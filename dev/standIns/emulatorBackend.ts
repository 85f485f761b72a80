import { Platform } from "react-native";

import { createFirebaseBackend } from "@/firebase/backend";
import { createNativeSetup } from "@/firebase/nativeSetup";
import type { Backend } from "@/services/backend";
import type { KeyValueStorage } from "@/services/keyValueStorage";

import { EMULATOR_APP_CONFIG } from "../endpoints";
import { getDevHost } from "./devHost";
import { createEmulatorSetup } from "./emulatorSetup";

/** Creates the production backend client, connected to the Firebase emulators. */
export function createEmulatorBackend(storage: KeyValueStorage): Backend {
  return createFirebaseBackend({
    config: EMULATOR_APP_CONFIG,
    storage,
    createSetup(sdk) {
      const setup =
        Platform.OS === "web"
          ? { persistence: sdk.authSdk.browserLocalPersistence }
          : createNativeSetup(sdk, storage);
      return createEmulatorSetup(sdk, getDevHost(), setup);
    },
  });
}
