/** A worklet that calls an ordinary function crashes on a phone, but not in a browser or in Jest. */
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { transformSync } from "@babel/core";

const animationFiles = ["components", "hooks"]
  .flatMap((root) => readdirSync(root, { recursive: true }).map((name) => path.join(root, name)))
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .filter((file) => /useAnimatedStyle|useDerivedValue|Gesture\./.test(readFileSync(file, "utf8")));

/** Returns the names that each worklet in `source` captures, when compiled for a phone. */
function listWorkletClosures(source, { supportsReactCompiler }) {
  const { code } = transformSync(source, {
    filename: "animation.tsx",
    envName: "production",
    compact: true,
    caller: { name: "metro", platform: "ios", supportsStaticESM: true, supportsReactCompiler },
  });
  return [...code.matchAll(/\.__closure=\{(.*?)\};/g)].map(([, names]) => names).sort();
}

test.each(animationFiles)("the React Compiler preserves the worklets in %s", (file) => {
  const source = readFileSync(file, "utf8");

  expect(listWorkletClosures(source, { supportsReactCompiler: true })).toEqual(
    listWorkletClosures(source, { supportsReactCompiler: false }),
  );
});

test("the React Compiler keeps a callback inside its worklet", () => {
  const source = `export function useDoubles(numbers) {
    const doubles = useDerivedValue(() => numbers.get().map((number) => 2 * number));
    return { doubles };
  }`;

  expect(listWorkletClosures(source, { supportsReactCompiler: true })).toEqual(["numbers"]);
});
