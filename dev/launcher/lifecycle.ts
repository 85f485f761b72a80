/** Runs a launcher script and releases whatever it started, however it ends. */
import { constants } from "node:os";

const PARENT_POLL_INTERVAL_MS = 500;
const TERMINATION_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;

/** A failure whose message is enough for the developer; it is printed without a stack trace. */
export class LaunchError extends Error {}

const cleanupTasks: (() => unknown)[] = [];
let isShuttingDown = false;

export function addCleanupTask(task: () => unknown): void {
  cleanupTasks.push(task);
}

/** Throws once shutdown has begun, so that nothing starts after the cleanup tasks have run. */
export function assertRunning(): void {
  if (isShuttingDown) throw new LaunchError("The launcher is shutting down.");
}

async function shutDown(exitCode: number): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  await Promise.allSettled(cleanupTasks.map(async (task) => task()));
  process.exit(exitCode);
}

export function exitWithError(error: unknown): void {
  if (!isShuttingDown) console.error(error instanceof LaunchError ? `\n${error.message}` : error);
  void shutDown(1);
}

/** Never settles; a signal or a child's exit ends the process. */
export function waitForShutdown(): Promise<never> {
  return new Promise(() => undefined);
}

export function runLauncher(main: () => Promise<void>): void {
  for (const signal of TERMINATION_SIGNALS) {
    process.on(signal, () => shutDown(128 + constants.signals[signal]));
  }
  process.on("uncaughtException", exitWithError);

  // npm forwards SIGTERM to the script's shell, which can exit without passing it on.
  const parentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentPid) void shutDown(1);
  }, PARENT_POLL_INTERVAL_MS);

  main().then(() => shutDown(0), exitWithError);
}
