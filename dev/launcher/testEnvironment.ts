import { getOrigin, LOOPBACK_HOST, SERVICES } from "../endpoints";
import { selectStandInAi } from "./aiEnvironment";
import { startBackend } from "./backend";
import { serveWebBuild } from "./expo";
import { checkPrerequisites, findChromium } from "./prerequisites";

/** Keeps the tests' ports apart from those of `npm run dev`. */
const DEFAULT_PORT_OFFSET = "10000";

const BACKEND_OPTIONS = { appHost: LOOPBACK_HOST, shouldWatch: false };

/**
 * Starts the backend with the stand-in AI. With `includesBrowser`, also serves the web build and
 * sets `E2E_BASE_URL` and `CHROMIUM_PATH` for child processes.
 */
export async function startTestEnvironment(options: { includesBrowser: boolean }): Promise<void> {
  process.env.EXPO_PUBLIC_PORT_OFFSET ??= DEFAULT_PORT_OFFSET;
  await checkPrerequisites(SERVICES);
  selectStandInAi();
  if (!options.includesBrowser) return startBackend(BACKEND_OPTIONS);

  process.env.CHROMIUM_PATH = findChromium();
  process.env.E2E_BASE_URL = getOrigin("app");
  await Promise.all([startBackend(BACKEND_OPTIONS), serveWebBuild()]);
}
