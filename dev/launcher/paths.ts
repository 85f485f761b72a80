import { mkdirSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { getPort } from "../endpoints";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

function createDirectory(...segments: string[]): string {
  const directory = path.join(...segments);
  mkdirSync(directory, { recursive: true });
  return directory;
}

/**
 * Creates a directory for generated files, private to this environment's ports. It is inside the
 * checkout so that node_modules resolves, and is not hidden, or the emulator would not watch it.
 */
export function createOutputDirectory(name: string): string {
  return createDirectory(ROOT_DIRECTORY, "dev/dist", String(getPort("app")), name);
}

/**
 * Returns variables that give a child process a temporary directory private to this environment's
 * ports. It holds Metro's cache, with inlined EXPO_PUBLIC_ values, and the emulator hub's address.
 */
export function createTempDirectoryVariables(): Record<string, string> {
  const directory = createDirectory(tmpdir(), `crispling-${getPort("app")}`);
  return { TMPDIR: directory, TEMP: directory };
}
