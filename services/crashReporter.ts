export interface CrashReporter {
  /** Loads the SDK and installs its global error handlers. Called once Home is usable. */
  startReporting(): Promise<void>;
  reportError(error: unknown): Promise<void>;
}

export function createCrashReporter(_dsn: string | undefined): CrashReporter {
  return { startReporting: async () => {}, reportError: async () => {} };
}
