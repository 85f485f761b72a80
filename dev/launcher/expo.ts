import { once } from "node:events";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";

import express from "express";
import serveCompressed from "express-static-gzip";

import { getPort, LOOPBACK_HOST } from "../endpoints";
import { createOutputDirectory, createTempDirectoryVariables } from "./paths";
import { runCommands, startServerProcess, type Command } from "./processes";

const READY_MESSAGE = "Waiting on http";

function createExpoCommand(name: string, args: string[]): Command {
  const env = {
    ...createTempDirectoryVariables(),
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
    // The dev server builds one bundle, instead of one for each lazily imported route.
    EXPO_NO_METRO_LAZY: "1",
    BROWSER: "none",
  };
  return {
    name,
    executable: process.execPath,
    args: [require.resolve("expo/bin/cli"), ...args],
    env,
  };
}

/** Starts Metro for the dev entry point, and resolves when it accepts requests. */
export function startExpo(isLan: boolean): Promise<void> {
  const options = ["--port", String(getPort("app")), "--host", isLan ? "lan" : "localhost"];
  const command = createExpoCommand("Expo", ["start", "dev", ...options]);
  return new Promise((resolve) => {
    startServerProcess(command, (line) => {
      if (line.includes(READY_MESSAGE)) resolve();
      else if (line.trim()) console.log(line);
    });
  });
}

/** Compresses ahead of time, as a static host does, so that load times exclude compression. */
function compressAssets(directory: string): void {
  const fileNames = readdirSync(directory, { recursive: true, encoding: "utf8" });
  for (const fileName of fileNames.filter((name) => /\.(js|ttf)$/.test(name))) {
    const filePath = path.join(directory, fileName);
    writeFileSync(`${filePath}.gz`, gzipSync(readFileSync(filePath)));
  }
}

/** Exports an optimised web build of the dev entry point, and serves it on the app's port. */
export async function serveWebBuild(): Promise<void> {
  const outputDirectory = createOutputDirectory("web");
  const args = ["export", "--platform", "web", "--output-dir", outputDirectory, "dev"];
  await runCommands([createExpoCommand("web export", args)]);
  compressAssets(outputDirectory);
  const server = express()
    .use(serveCompressed(outputDirectory, {}))
    .use((_request, response) => response.sendFile("index.html", { root: outputDirectory }))
    .listen(getPort("app"), LOOPBACK_HOST);
  await once(server, "listening");
}
