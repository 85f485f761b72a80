import type { FirebaseSdk, SessionSetup } from "@/firebase/session";

import { getOrigin, getPort } from "../endpoints";

/** Extends `setup` to connect Auth and Functions to the emulators on `host`. */
export function createEmulatorSetup(
  { authSdk, functionsSdk }: FirebaseSdk,
  host: string,
  setup: SessionSetup,
): SessionSetup {
  return {
    ...setup,
    configureServices({ auth, functions }) {
      authSdk.connectAuthEmulator(auth, getOrigin("auth", host), { disableWarnings: true });
      functionsSdk.connectFunctionsEmulator(functions, host, getPort("functions"));
    },
  };
}
