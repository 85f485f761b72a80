import { connectAuthEmulator } from "firebase/auth";
import { connectFunctionsEmulator } from "firebase/functions";

import type { SessionSetup } from "@/firebase/session";

import { getOrigin, getPort } from "../endpoints";

/** Returns a session setup that connects Auth and Functions to the emulators on `host`. */
export function createEmulatorSetup(
  host: string,
  persistence: SessionSetup["persistence"],
): SessionSetup {
  return {
    persistence,
    configureServices({ auth, functions }) {
      connectAuthEmulator(auth, getOrigin("auth", host), { disableWarnings: true });
      connectFunctionsEmulator(functions, host, getPort("functions"));
    },
  };
}
