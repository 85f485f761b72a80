import { createCrashReporter } from "./crashReporter";

const DSN = "https://key@sentry.invalid/1";

function mockSentryModule(startSentry) {
  const loadModule = jest.fn(() => ({ startSentry }));
  jest.resetModules();
  jest.doMock("./sentry", loadModule);
  return loadModule;
}

function throwError() {
  throw new Error("SDK failure");
}

function callBothMethods(reporter) {
  return Promise.all([reporter.reportError(new Error("Failure")), reporter.startReporting()]);
}

test.each([undefined, "", "  "])("the SDK is not loaded when the DSN is %j", async (dsn) => {
  const loadModule = mockSentryModule(jest.fn());

  await callBothMethods(createCrashReporter(dsn));

  expect(loadModule).not.toHaveBeenCalled();
});

test("concurrent calls start the SDK once", async () => {
  const startSentry = jest.fn(() => ({ captureException: jest.fn() }));
  mockSentryModule(startSentry);

  await callBothMethods(createCrashReporter(DSN));

  expect(startSentry.mock.calls).toEqual([[DSN]]);
});

test.each([
  ["start", throwError],
  ["capture", () => ({ captureException: throwError })],
])("neither method rejects when the SDK fails to %s", async (_step, startSentry) => {
  mockSentryModule(startSentry);

  await expect(callBothMethods(createCrashReporter(DSN))).resolves.toEqual([undefined, undefined]);
});
