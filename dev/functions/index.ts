/** Dev entry point of the functions: a per-request clock, and the stand-in store as the lookup. */
import { AsyncLocalStorage } from "node:async_hooks";

import { onRequest, type HttpsFunction } from "firebase-functions/https";

import { createFunctions } from "@/functions/src/createFunctions";

import { CLOCK_HEADER } from "../endpoints";
import { createStoreClient } from "../standIns/storeClient";
import { toEntitlement } from "../standIns/subscription";

const requestTime = new AsyncLocalStorage<string | undefined>();
const store = createStoreClient();

function getCurrentTime(): Date {
  return new Date(requestTime.getStore() ?? Date.now());
}

/**
 * Runs `callable` at the time in the request's `CLOCK_HEADER`. The wrapper binds no secret, so
 * `AI_API_KEY` comes from the environment and the emulator never contacts Secret Manager.
 */
function withRequestClock(callable: HttpsFunction): HttpsFunction {
  return onRequest((request, response) =>
    requestTime.run(request.header(CLOCK_HEADER), () => callable(request, response)),
  );
}

const callables = createFunctions({
  getCurrentTime,
  subscriptionLookup: {
    getEntitlement: async (uid) =>
      toEntitlement(await store.getSubscription(uid), getCurrentTime()),
  },
});

export const analyzePhoto = withRequestClock(callables.analyzePhoto);
export const generateRescue = withRequestClock(callables.generateRescue);
export const generatePlan = withRequestClock(callables.generatePlan);
export const syncEntitlement = withRequestClock(callables.syncEntitlement);
export const deleteMyData = withRequestClock(callables.deleteMyData);
