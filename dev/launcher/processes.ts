import { spawn, type ChildProcess, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { setTimeout as sleep } from "node:timers/promises";

import { addCleanupTask, assertRunning, exitWithError, LaunchError } from "./lifecycle";
import { ROOT_DIRECTORY } from "./paths";

const STOP_TIMEOUT_MS = 10_000;

export interface Command {
  /** Name in messages. */
  name: string;
  executable: string;
  args: string[];
  cwd?: string;
  /** Added to the launcher's own environment. */
  env?: Record<string, string>;
}

/** Signals the process group that `pid` leads, unless it has already exited. */
export function signalProcessGroup(pid: number, signal: NodeJS.Signals): void {
  try {
    process.kill(-pid, signal);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== "ESRCH") throw error;
  }
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.pid === undefined || child.exitCode !== null || child.signalCode !== null) return;
  signalProcessGroup(child.pid, "SIGINT");
  await Promise.race([once(child, "exit"), sleep(STOP_TIMEOUT_MS)]);
  signalProcessGroup(child.pid, "SIGKILL");
}

/**
 * Starts `command` in a process group of its own, so that its descendants can be stopped and it
 * receives exactly one SIGINT: after a second, the Firebase CLI exits without stopping Firestore.
 */
function spawnProcess(command: Command, stdio: StdioOptions): ChildProcess {
  assertRunning();
  const child = spawn(command.executable, command.args, {
    cwd: command.cwd ?? ROOT_DIRECTORY,
    env: { ...process.env, ...command.env },
    detached: true,
    stdio,
  });
  child.once("exit", () => child.pid && signalProcessGroup(child.pid, "SIGKILL"));
  addCleanupTask(() => stopProcess(child));
  return child;
}

/** Runs `command` to completion, and resolves with whether it succeeded. */
async function runCommand(command: Command): Promise<boolean> {
  console.log(`\n== ${command.name}`);
  const [exitCode] = await once(spawnProcess(command, ["ignore", "inherit", "inherit"]), "exit");
  return exitCode === 0;
}

/** Runs every command in turn, then throws if any of them failed. */
export async function runCommands(commands: readonly Command[]): Promise<void> {
  const failedNames = [];
  for (const command of commands) {
    if (!(await runCommand(command))) failedNames.push(command.name);
  }
  if (failedNames.length > 0) throw new LaunchError(`Failed: ${failedNames.join(", ")}`);
}

/** Starts a server whose output goes to `onLine`. If it exits, the launcher shuts down. */
export function startServerProcess(command: Command, onLine: (line: string) => void): void {
  const child = spawnProcess(command, ["ignore", "pipe", "pipe"]);
  for (const input of [child.stdout, child.stderr]) {
    if (input) createInterface({ input }).on("line", onLine);
  }
  child.once("error", exitWithError);
  child.once("close", (exitCode, signal) => {
    exitWithError(new LaunchError(`${command.name} stopped unexpectedly (${signal ?? exitCode}).`));
  });
}
