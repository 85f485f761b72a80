import { once } from "node:events";

import { CallableError, createEmulatorUser } from "../callableClient";
import { getPort, LOOPBACK_HOST, PROJECT_ID } from "../endpoints";
import { createStandInApp } from "../servers/standInApp";
import { startEmulators } from "./emulators";

/** The emulator starts a function's worker on its first call, which takes seconds. */
async function warmUpFunctions(): Promise<void> {
  const user = await createEmulatorUser();
  const names = ["analyzePhoto", "syncEntitlement"];
  await Promise.all(
    names.map((name) =>
      user.call(name).catch((error: unknown) => {
        // An empty request is invalid for most functions; the refusal shows that the worker runs.
        if (!(error instanceof CallableError && error.details?.reason === "invalid")) throw error;
      }),
    ),
  );
  await user.call("deleteMyData");
}

/** Starts the stand-in servers and the emulators. What the app calls listens on `appHost`. */
export async function startBackend(appHost = LOOPBACK_HOST): Promise<void> {
  console.log("Starting the Firebase emulators and the stand-in servers...");
  // Child processes inherit these, so that the Admin SDK contacts nothing but the emulators.
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: "none",
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPort("auth")}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPort("firestore")}`,
  });
  await once(createStandInApp().listen(getPort("standIns"), appHost), "listening");
  await startEmulators(appHost);
  await warmUpFunctions();
}
