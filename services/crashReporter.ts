/** Neither method rejects: a failure to report must not become a second error. */
export interface CrashReporter {
  /** Loads the SDK and installs its global error handlers. Called once Home is usable. */
  startReporting(): Promise<void>;
  reportError(error: unknown): Promise<void>;
}

/** Without a `dsn`, the SDK is never loaded and nothing is sent. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  const trimmedDsn = dsn?.trim();

  async function loadClient() {
    if (!trimmedDsn) return null;
    const { startSentry } = await import("./sentry");
    return startSentry(trimmedDsn);
  }

  let client: ReturnType<typeof loadClient> | undefined;
  const getClient = () => (client ??= loadClient());

  return {
    async startReporting() {
      await getClient().catch(() => undefined);
    },
    async reportError(error) {
      await getClient()
        .then((sentry) => sentry?.captureException(error))
        .catch(() => undefined);
    },
  };
}
