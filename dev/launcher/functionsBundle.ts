import { writeFile } from "node:fs/promises";
import path from "node:path";

import { context, type Plugin } from "esbuild";

import functionsManifest from "@/functions/package.json";

import { LaunchError } from "./lifecycle";
import { ROOT_DIRECTORY } from "./paths";

/**
 * Writes each bundle that differs from the last. esbuild's own writer deletes the output after a
 * failed build, and the emulator does not reload a file that is created again.
 */
function createWriterPlugin(): Plugin {
  let writtenHash: string | undefined;
  return {
    name: "write-on-success",
    setup(build) {
      build.onEnd(async ({ outputFiles: [bundle] = [] }) => {
        if (!bundle || bundle.hash === writtenHash) return;
        writtenHash = bundle.hash;
        await writeFile(bundle.path, bundle.contents);
      });
    },
  };
}

/** Bundles the dev entry point of the functions, and with `shouldWatch` again on every change. */
export async function bundleFunctions(
  outputDirectory: string,
  shouldWatch: boolean,
): Promise<void> {
  const manifest = { main: "index.js", dependencies: functionsManifest.dependencies };
  await writeFile(path.join(outputDirectory, "package.json"), JSON.stringify(manifest));
  const bundler = await context({
    entryPoints: [path.join(ROOT_DIRECTORY, "dev/functions/index.ts")],
    outdir: outputDirectory,
    bundle: true,
    platform: "node",
    packages: "external",
    logLevel: "warning",
    write: false,
    plugins: [createWriterPlugin()],
  });
  await bundler.rebuild().catch(() => {
    throw new LaunchError("The functions did not compile.");
  });
  await (shouldWatch ? bundler.watch() : bundler.dispose());
}
