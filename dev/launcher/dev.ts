/** `npm run dev` and `npm run dev:backend`. */
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { getOrigin, getPort, LOOPBACK_HOST, SERVICES } from "../endpoints";
import {
  AI_SETUP_HINT,
  getConfiguredAiHost,
  loadLocalSettings,
  selectConfiguredAi,
  selectStandInAi,
} from "./aiEnvironment";
import { startBackend } from "./backend";
import { startExpo } from "./expo";
import { runLauncher, waitForShutdown } from "./lifecycle";
import { checkPrerequisites } from "./prerequisites";

const ALL_INTERFACES = "0.0.0.0";

function listPhoneUrls(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => `exp://${address}:${getPort("app")}`);
}

function printBackendSummary(aiHost: string | null): void {
  const aiSummary = aiHost
    ? `${process.env.AI_MODEL} at ${aiHost}`
    : `a stand-in that answers with sample food.\n  For a real service, ${AI_SETUP_HINT}.`;
  console.log(`
The backend is ready.
  Auth       ${getOrigin("auth")}
  Functions  ${getOrigin("functions")}
  Firestore  ${getOrigin("firestore")}
  AI         ${aiSummary}
`);
}

function printAppSummary(isLan: boolean): void {
  const phoneHint = isLan ? `open ${listPhoneUrls().join(" or ")}` : "run npm run dev -- --lan";
  console.log(`
Crispling is ready: open http://localhost:${getPort("app")}
  The first load compiles the app, which can take a minute.
  For a phone on this network, ${phoneHint}
  Press Ctrl-C to stop.
`);
}

runLauncher(async () => {
  const { values: flags } = parseArgs({
    options: { lan: { type: "boolean" }, "backend-only": { type: "boolean" } },
  });
  const isLan = flags.lan === true;
  const includesApp = !flags["backend-only"];

  loadLocalSettings();
  await checkPrerequisites(SERVICES.filter((service) => includesApp || service !== "app"));
  const aiHost = getConfiguredAiHost();
  if (aiHost) selectConfiguredAi(aiHost);
  else selectStandInAi();

  await startBackend({ appHost: isLan ? ALL_INTERFACES : LOOPBACK_HOST, shouldWatch: true });
  printBackendSummary(aiHost);
  if (includesApp) {
    await startExpo(isLan);
    printAppSummary(isLan);
  }
  await waitForShutdown();
});
