import { copyFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { stripVTControlCharacters } from "node:util";

import { context } from "esbuild";

import firebaseConfig from "@/firebase.json";
import functionsManifest from "@/functions/package.json";

import { getOrigin, getPort, LOOPBACK_HOST, PROJECT_ID, type Service } from "../endpoints";
import { LaunchError } from "./lifecycle";
import { createOutputDirectory, createTempDirectoryVariables, ROOT_DIRECTORY } from "./paths";
import { signalProcessGroup, startServerProcess } from "./processes";

const READY_MESSAGE = "All emulators ready";

/** The CLI's progress lines, its table of ports, and warnings that need no action. */
const HIDDEN_LINE_PATTERN =
  /^(i |✔|[┌│├└]|\s*$)|Emulator Hub|Emulator UI|Serving at port|reserved ports|Issues\? Report|MOTD|not currently authenticated|requested "node" version|request verification passed/;

/** Bundles the dev entry point, and again whenever a source changes. The emulator reloads it. */
async function watchFunctions(): Promise<void> {
  const outputDirectory = createOutputDirectory("emulators/functions");
  const manifest = { main: "index.js", dependencies: functionsManifest.dependencies };
  await writeFile(path.join(outputDirectory, "package.json"), JSON.stringify(manifest));
  const bundler = await context({
    entryPoints: [path.join(ROOT_DIRECTORY, "dev/functions/index.ts")],
    outdir: outputDirectory,
    bundle: true,
    platform: "node",
    packages: "external",
    logLevel: "warning",
  });
  await bundler.rebuild().catch(() => {
    throw new LaunchError("The functions did not compile.");
  });
  await bundler.watch();
}

/** Writes a Firebase project that runs the dev functions with the production rules. */
async function writeProject(projectDirectory: string, appHost: string): Promise<void> {
  const getAddress = (service: Service, host = LOOPBACK_HOST) => ({ host, port: getPort(service) });
  const { firestore, functions, emulators } = firebaseConfig;
  const config = {
    functions: { source: "functions", runtime: functions.runtime },
    firestore,
    emulators: {
      auth: getAddress("auth", appHost),
      functions: getAddress("functions", appHost),
      firestore: { ...getAddress("firestore"), websocketPort: getPort("firestoreWebsocket") },
      hub: getAddress("hub"),
      logging: getAddress("logging"),
      eventarc: getAddress("eventarc"),
      tasks: getAddress("tasks"),
      ui: emulators.ui,
    },
  };
  await writeFile(path.join(projectDirectory, "firebase.json"), JSON.stringify(config));
  await copyFile(
    path.join(ROOT_DIRECTORY, firestore.rules),
    path.join(projectDirectory, firestore.rules),
  );
}

/** The CLI detaches Firestore's Java process, which would therefore outlive a crash of the CLI. */
async function killFirestoreOnExit(): Promise<void> {
  const response = await fetch(`${getOrigin("hub")}/emulators`);
  const { firestore } = (await response.json()) as { firestore: { pid: number } };
  process.once("exit", () => signalProcessGroup(firestore.pid, "SIGKILL"));
}

/** Starts the emulators. Auth and Functions, which the app calls, listen on `appHost`. */
export async function startEmulators(appHost: string): Promise<void> {
  const projectDirectory = createOutputDirectory("emulators");
  await Promise.all([watchFunctions(), writeProject(projectDirectory, appHost)]);
  const command = {
    name: "The Firebase emulators",
    executable: "firebase",
    args: ["emulators:start", "--only", "auth,firestore,functions", "--project", PROJECT_ID],
    cwd: projectDirectory,
    env: {
      ...createTempDirectoryVariables(),
      NO_UPDATE_NOTIFIER: "1",
      // In seconds. The default of 10 is too short on a busy machine.
      FUNCTIONS_DISCOVERY_TIMEOUT: "120",
    },
  };
  await new Promise<void>((resolve) => {
    startServerProcess(command, (line) => {
      if (line.includes(READY_MESSAGE)) resolve();
      if (!HIDDEN_LINE_PATTERN.test(stripVTControlCharacters(line))) console.log(line);
    });
  });
  await killFirestoreOnExit();
}
