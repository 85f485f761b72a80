import type { FirebaseSdk, SessionSetup } from "@/firebase/session";

import { getOrigin, getPort } from "../endpoints";

/** Returns a setup that connects Auth and Functions to the emulators on `host`. */
export function createEmulatorSetup(
  { authSdk, functionsSdk }: FirebaseSdk,
  host: string,
  { persistence }: Pick<SessionSetup, "persistence">,
): SessionSetup {
  return {
    persistence,
    tokenUrl: `${getOrigin("auth", host)}/securetoken.googleapis.com/v1/token`,
    configureServices({ auth, functions }) {
      authSdk.connectAuthEmulator(auth, getOrigin("auth", host), { disableWarnings: true });
      functionsSdk.connectFunctionsEmulator(functions, host, getPort("functions"));
    },
  };
}
