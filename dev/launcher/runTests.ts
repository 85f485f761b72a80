/** `npm test`, or one suite: `runTests.ts <suite> [arguments for its runner]`. */
import { LaunchError, runLauncher } from "./lifecycle";
import { runCommands, type Command } from "./processes";
import { startTestEnvironment } from "./testEnvironment";

const SUITES: Command[] = [
  { name: "unit", executable: "npm", args: ["run", "test:unit"] },
  { name: "screens", executable: "npm", args: ["run", "test:screens"] },
  { name: "server", executable: "jest", args: ["--selectProjects", "server", "--maxWorkers=2"] },
  { name: "e2e", executable: "playwright", args: ["test"] },
];

function selectSuites([suiteName, ...runnerArgs]: string[]): Command[] {
  if (suiteName === undefined) return SUITES;
  const suite = SUITES.find(({ name }) => name === suiteName);
  if (!suite) {
    const scripts = SUITES.map(({ name }) => `test:${name}`).join(", ");
    throw new LaunchError(`npm test takes no arguments. Pass them to one of: ${scripts}`);
  }
  return [{ ...suite, args: [...suite.args, ...runnerArgs] }];
}

runLauncher(async () => {
  const suites = selectSuites(process.argv.slice(2));
  await startTestEnvironment({ includesBrowser: suites.some(({ name }) => name === "e2e") });
  await runCommands(suites);
});
