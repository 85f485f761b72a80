import { once } from "node:events";

import { createEmulatorUser, ignoreFailure } from "../callableClient";
import { getPort, LOOPBACK_HOST, PROJECT_ID } from "../endpoints";
import { createStandInApp } from "../servers/standInApp";
import { startEmulators, type BackendOptions } from "./emulators";

/** The emulator starts a function's worker on its first call, which takes seconds. */
async function warmUpFunctions(): Promise<void> {
  const user = await createEmulatorUser();
  const names = ["analyzePhoto", "generateRescue", "generatePlan", "syncEntitlement"];
  // An empty request is invalid for most functions, but refusing it loads the handler.
  await Promise.all(names.map((name) => ignoreFailure("invalid", user.call(name))));
  await user.call("deleteMyData");
}

/** Starts the stand-in servers and the emulators, and resolves when every function answers. */
export async function startBackend(options: BackendOptions): Promise<void> {
  console.log("Starting the Firebase emulators and the stand-in servers...");
  // Child processes inherit these, so that the Admin SDK contacts nothing but the emulators.
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: "none",
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPort("auth")}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPort("firestore")}`,
  });
  await once(createStandInApp().listen(getPort("standIns"), options.appHost), "listening");
  await startEmulators(options);
  await warmUpFunctions();
}
