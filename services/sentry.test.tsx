/** Runs the real SDK, with a transport that records each request body instead of sending it. */
import * as Sentry from "@sentry/react-native";

import { BackendError } from "./backend";
import { createCrashReporter } from "./crashReporter";

const ITEM_NAME = "Gorgonzola";
const mockEnvelopes = [];

jest.mock("@sentry/react-native", () => {
  // The SDK starts an interval when it loads, which would keep Jest running.
  jest.useFakeTimers();
  const sdk = jest.requireActual("@sentry/react-native");
  jest.useRealTimers();
  const transport = () => ({
    send: async (envelope) => void mockEnvelopes.push(JSON.parse(JSON.stringify(envelope))),
    flush: async () => true,
  });
  return { ...sdk, init: (options) => sdk.init({ ...options, transport }) };
});

const reporter = createCrashReporter("https://key@sentry.invalid/1");

/** Returns the event in the only envelope that `action` sends, after checking it for `ITEM_NAME`. */
async function captureEvent(action) {
  await action();
  await Sentry.flush();
  expect(JSON.stringify(mockEnvelopes)).not.toContain(ITEM_NAME);
  expect(mockEnvelopes).toEqual([[expect.anything(), [[{ type: "event" }, expect.anything()]]]]);
  const [[, [[, event]]]] = mockEnvelopes;
  return event;
}

async function reportException(error) {
  return (await captureEvent(() => reporter.reportError(error))).exception.values[0];
}

beforeAll(async () => {
  ErrorUtils.setGlobalHandler(() => {});
  await reporter.startReporting();
});

afterEach(() => {
  mockEnvelopes.length = 0;
});

test("an error is sent with its type and stack, and without its message", async () => {
  function parseItem() {
    return new TypeError(`Cannot parse ${ITEM_NAME}`);
  }

  const exception = await reportException(parseItem());

  expect(exception.type).toBe("TypeError");
  expect(exception.value).toBeUndefined();
  expect(exception.stacktrace.frames.at(-1).function).toBe("parseItem");
});

test.each([
  `    at ${ITEM_NAME} (pantry.js:1:2)`,
  `    at ${ITEM_NAME}`,
  `${ITEM_NAME}@app:///fridge.js:012:30`,
  `${ITEM_NAME} 1/2 pack`,
  `  "name": "${ITEM_NAME}", "photo": "file:///cache/${ITEM_NAME}.jpg"`,
])("the message line %j does not become a stack frame", async (line) => {
  function validateItem() {
    return new Error(`Invalid item:\n${line}\nend of input`);
  }

  const exception = await reportException(validateItem());

  expect(exception.stacktrace.frames.at(-1).function).toBe("validateItem");
});

test.each([
  ["a string", ITEM_NAME],
  ["an item", { name: ITEM_NAME, [ITEM_NAME]: 1 }],
  ["an error with a cause", new Error("Save failed", { cause: new Error(ITEM_NAME) })],
  ["an error with item fields", Object.assign(new Error(), { name: ITEM_NAME, code: ITEM_NAME })],
])("throwing %s sends a generic error", async (_description, thrownValue) => {
  expect((await reportException(thrownValue)).type).toBe("Error");
});

test.each([
  [new BackendError("timeout"), "timeout"],
  [Object.assign(new Error(ITEM_NAME), { code: "ERR_SHARING_FAILED" }), "ERR_SHARING_FAILED"],
])("a known code is sent in place of the message", async (error, expectedCode) => {
  expect((await reportException(error)).value).toBe(expectedCode);
});

test("an uncaught error is sanitised too", async () => {
  const event = await captureEvent(() => ErrorUtils.getGlobalHandler()(new Error(ITEM_NAME), true));

  expect(event.level).toBe("fatal");
});

test("breadcrumbs, the user and other scope data are left out", async () => {
  Sentry.addBreadcrumb({ message: ITEM_NAME });
  Sentry.setUser({ id: ITEM_NAME });
  Sentry.setExtra("item", ITEM_NAME);
  Sentry.setContext("item", { name: ITEM_NAME });

  const event = await captureEvent(() => reporter.reportError(new RangeError()));

  expect(Object.keys(event).sort()).toEqual([
    "contexts",
    "environment",
    "event_id",
    "exception",
    "level",
    "platform",
    "release",
    "sdk",
    "timestamp",
  ]);
});

test("no native SDK, tracing, replay or breadcrumb integration is enabled", () => {
  const { enableNative, integrations } = Sentry.getClient().getOptions();

  expect(enableNative).toBe(false);
  expect(integrations.map(({ name }) => name)).toEqual([
    "ReactNativeErrorHandlers",
    "RewriteFrames",
    "Dedupe",
  ]);
});
