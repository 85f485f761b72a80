import { runInThisContext } from "node:vm";

// Jest gives each test file a copy of `process.env`, and only the original controls the time zone.
const hostEnv = runInThisContext("process.env");

/** Returns the result of the synchronous `action`, run with the runtime's zone set to `timeZone`. */
export function withTimeZone(timeZone, action) {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  hostEnv.TZ = timeZone;
  try {
    return action();
  } finally {
    hostEnv.TZ = originalTimeZone;
  }
}
