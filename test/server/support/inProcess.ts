/**
 * Runs the callables in the test's own process, against the Auth and Firestore emulators. The
 * Functions emulator starts a worker per concurrent call, which is too heavy for contention tests.
 */
import { deleteApp } from "firebase-admin/app";
import * as logger from "firebase-functions/logger";

import { createEmulatorUser } from "@/dev/callableClient";
import { NO_ENTITLEMENT } from "@/domain/wire";
import { createFunctions } from "@/functions/src/createFunctions";
import { getAdminApp } from "@/functions/src/firestore/app";

import { createScanRequest, NOW } from "./requests";

jest.mock("firebase-functions/logger");

beforeEach(() => jest.clearAllMocks());
afterAll(() => deleteApp(getAdminApp()));

export const ACTIVE_ENTITLEMENT = {
  isPro: true,
  expiresAt: "2026-07-10T12:00:00.000Z",
  inTrial: false,
};

/** Creates a user with a clock (`now`), a subscription lookup and a thumbnail store of its own. */
export async function createCaller() {
  const { uid } = await createEmulatorUser();
  const caller = {
    uid,
    now: NOW,
    getEntitlement: jest.fn().mockResolvedValue(NO_ENTITLEMENT),
    deleteThumbnails: jest.fn().mockResolvedValue(undefined),
    call: (name, data = {}) => functions[name].run({ auth: { uid }, data }),
    scan: (overrides?) => caller.call("analyzePhoto", createScanRequest(overrides)),
  };
  const functions = createFunctions({
    getCurrentTime: () => caller.now,
    subscriptionLookup: { getEntitlement: caller.getEntitlement },
    thumbnailStore: { deleteAll: caller.deleteThumbnails },
  });
  return caller;
}

export async function createSubscriber() {
  const caller = await createCaller();
  caller.getEntitlement.mockResolvedValue(ACTIVE_ENTITLEMENT);
  await caller.call("syncEntitlement");
  return caller;
}

/** Resolves with "ok", or with the reason or code of the call's failure. */
export function getOutcome(call) {
  return call.then(
    () => "ok",
    (error) => error.details?.reason ?? error.code,
  );
}

/** Makes `callCount` calls in parallel and counts their outcomes. */
export async function countParallelOutcomes(callCount, call) {
  const counts = {};
  const calls = Array.from({ length: callCount }, () => getOutcome(call()));
  for (const outcome of await Promise.all(calls)) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

/** Returns everything that the functions have logged during the current test. */
export function getLogText() {
  const levels = [logger.debug, logger.log, logger.info, logger.warn, logger.error];
  return JSON.stringify(levels.flatMap((level) => jest.mocked(level).mock.calls));
}
