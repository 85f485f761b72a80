import { copyFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { stripVTControlCharacters } from "node:util";

import projectConfig from "@/firebase.json";

import { getOrigin, getPort, LOOPBACK_HOST, PROJECT_ID, type Service } from "../endpoints";
import { bundleFunctions } from "./functionsBundle";
import { exitWithError, LaunchError } from "./lifecycle";
import { createOutputDirectory, createTempDirectoryVariables, ROOT_DIRECTORY } from "./paths";
import { signalProcessGroup, startServerProcess } from "./processes";

const READY_MESSAGE = "All emulators ready";

/** The CLI prints this, but keeps running, when Firestore is killed by a signal. */
const FIRESTORE_EXIT_MESSAGE = "Firestore Emulator has exited";

/** The CLI's progress lines, its table of ports, and warnings that need no action. */
const HIDDEN_LINE_PATTERN =
  /^(i |✔|[┌│├└]|\s*$)|Emulator Hub|Emulator UI|multiple instances|Serving at port|reserved ports|Issues\? Report|MOTD|not currently authenticated|requested "node" version|request verification passed/;

/** Writes a Firebase project that runs the dev functions with the production rules. */
async function writeProject(projectDirectory: string, appHost: string): Promise<void> {
  const getAddress = (service: Service, host = LOOPBACK_HOST) => ({ host, port: getPort(service) });
  const { firestore, functions, emulators } = projectConfig;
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
      // The rules tests use a project of their own.
      singleProjectMode: false,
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

export interface BackendOptions {
  /** Listen address of the services that the app calls. The others listen on loopback. */
  appHost: string;
  /** Whether to reload the functions when a source changes. */
  shouldWatch: boolean;
}

export async function startEmulators({ appHost, shouldWatch }: BackendOptions): Promise<void> {
  const projectDirectory = createOutputDirectory("emulators");
  const functionsDirectory = createOutputDirectory("emulators/functions");
  await Promise.all([
    bundleFunctions(functionsDirectory, shouldWatch),
    writeProject(projectDirectory, appHost),
  ]);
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
      else if (line.includes(FIRESTORE_EXIT_MESSAGE)) exitWithError(new LaunchError(line));
      else if (!HIDDEN_LINE_PATTERN.test(stripVTControlCharacters(line))) console.log(line);
    });
  });
  await killFirestoreOnExit();
}
