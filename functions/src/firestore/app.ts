import { initializeApp, type App } from "firebase-admin/app";

let app: App | undefined;

/** Initialises the Admin SDK on first use, so that deployment can load the code without it. */
export function getAdminApp(): App {
  app ??= initializeApp();
  return app;
}
