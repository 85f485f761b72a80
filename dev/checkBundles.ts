/** Fails if any source map named on the command line lists a source under dev/ or test/. */
import { readFileSync } from "node:fs";

import { ROOT_DIRECTORY } from "./launcher/paths";

/** Metro writes sources as "/domain/x.ts", and esbuild as "../../domain/x.ts". */
function toRepositoryPath(source: string): string {
  return source.replace(`${ROOT_DIRECTORY}/`, "").replace(/^(\/|(\.\.\/)+)/, "");
}

function checkSourceMap(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as { sources: string[] };
  const paths = sources.map(toRepositoryPath);
  if (!paths.includes("domain/wire.ts")) {
    throw new Error(`${sourceMapPath} lacks domain/wire.ts, so its paths were not understood.`);
  }
  const forbiddenPaths = paths.filter((path) => /^(dev|test)\//.test(path));
  if (forbiddenPaths.length > 0) {
    throw new Error(`${sourceMapPath} contains development code: ${forbiddenPaths.join(", ")}`);
  }
  console.log(`${sourceMapPath}: ${paths.length} sources, none from dev/ or test/`);
}

process.argv.slice(2).forEach(checkSourceMap);
