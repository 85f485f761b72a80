import type { Persistence } from "firebase/auth";
import { Platform } from "react-native";

import { createFirebaseBackend } from "@/firebase/backend";
import { loadNativeSetup } from "@/firebase/nativeSetup";
import type { Backend } from "@/services/backend";
import type { KeyValueStorage } from "@/services/keyValueStorage";

import { EMULATOR_APP_CONFIG } from "../endpoints";
import { getDevHost } from "./devHost";

async function loadPersistence(storage: KeyValueStorage): Promise<Persistence> {
  return Platform.OS === "web"
    ? (await import("firebase/auth")).browserLocalPersistence
    : (await loadNativeSetup(storage)).persistence;
}

/** Creates the production backend client, connected to the Firebase emulators. */
export function createEmulatorBackend(storage: KeyValueStorage): Backend {
  return createFirebaseBackend({
    config: EMULATOR_APP_CONFIG,
    storage,
    async loadSetup() {
      const { createEmulatorSetup } = await import("./emulatorSetup");
      return createEmulatorSetup(getDevHost(), await loadPersistence(storage));
    },
  });
}
