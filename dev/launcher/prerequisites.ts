import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { connect } from "node:net";

import { satisfies } from "semver";
import which from "which";

import manifest from "@/package.json";

import { getPort, LOOPBACK_HOST, type Service } from "../endpoints";
import { LaunchError } from "./lifecycle";

const CHROMIUM_COMMANDS = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

function listMissingTools(): string[] {
  const problems = [];
  if (!satisfies(process.version, manifest.engines.node)) {
    problems.push(`Node.js ${manifest.engines.node} is required, but this is ${process.version}.`);
  }
  if (!which.sync("firebase", { nothrow: true })) {
    problems.push("The Firebase CLI (firebase) is not on PATH: npm install -g firebase-tools");
  }
  // macOS has a `java` on PATH even when no runtime is installed, so it must be run.
  if (spawnSync("java", ["-version"]).status !== 0) {
    problems.push("Java (java) is not on PATH. The Firestore emulator needs it: install JDK 21.");
  }
  return problems;
}

async function isListening(port: number, host: string): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, "connect");
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function listPortConflicts(services: readonly Service[]): Promise<string[]> {
  const problems = [];
  for (const service of services) {
    const port = getPort(service);
    if ((await isListening(port, LOOPBACK_HOST)) || (await isListening(port, "::1"))) {
      problems.push(`Port ${port} (${service}) is already in use.`);
    }
  }
  if (problems.length > 0) {
    problems.push("Stop the other program, or shift every port with EXPO_PUBLIC_PORT_OFFSET=2000.");
  }
  return problems;
}

/** Throws one error that lists every missing tool and every port of `services` that is in use. */
export async function checkPrerequisites(services: readonly Service[]): Promise<void> {
  const problems = [...listMissingTools(), ...(await listPortConflicts(services))];
  if (problems.length > 0) {
    throw new LaunchError(["Crispling cannot start:", ...problems].join("\n  "));
  }
}

/** Returns `CHROMIUM_PATH`, or else the first Chromium or Chrome that is installed. */
export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const chromiumPath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!chromiumPath) {
    throw new LaunchError("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it.");
  }
  return chromiumPath;
}
