import { HttpsError, onCall, type CallableOptions } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";

import type { CallContext, Dependencies } from "./dependencies";
import { toLogFields } from "./errors";

const DEFAULT_OPTIONS: CallableOptions = {
  memory: "512MiB",
  concurrency: 20,
  maxInstances: 30,
  timeoutSeconds: 30,
};

/** Planning is CPU-bound, so the calls on one instance wait for each other. */
const PLAN_CONCURRENCY = 4;

interface DeploymentOptions {
  /** Names of the secrets that the dependencies read. */
  secrets?: string[];
  scanMinInstances?: CallableOptions["minInstances"];
}

interface HandlerModule {
  handleCall(context: CallContext, data: unknown): Promise<object>;
}

/** The callable encoder would send an undefined property as null, which the wire types exclude. */
function omitUndefined(response: object): unknown {
  return JSON.parse(JSON.stringify(response));
}

export function createFunctions(
  { getCurrentTime, ...services }: Dependencies,
  { secrets = [], scanMinInstances = 0 }: DeploymentOptions = {},
) {
  /** An instance serves one function, so its cold start loads only that function's handler. */
  function createCallable(loadHandler: () => Promise<HandlerModule>, options?: CallableOptions) {
    return onCall({ ...DEFAULT_OPTIONS, secrets, ...options }, async ({ auth, data }) => {
      if (!auth) throw new HttpsError("unauthenticated", "The request has no ID token.");
      const { handleCall } = await loadHandler();
      const context = { ...services, uid: auth.uid, now: getCurrentTime() };
      try {
        return omitUndefined(await handleCall(context, data));
      } catch (error) {
        if (error instanceof HttpsError) throw error;
        // The framework would log an unhandled error's message, which may quote user data.
        logger.error("Unexpected error", toLogFields(error));
        throw new HttpsError("internal", "Internal error.");
      }
    });
  }

  const aiOptions = { secrets: [...secrets, "AI_API_KEY"] };
  return {
    analyzePhoto: createCallable(() => import("./handlers/analyzePhoto"), {
      ...aiOptions,
      minInstances: scanMinInstances,
    }),
    generateRescue: createCallable(() => import("./handlers/generateRescue"), aiOptions),
    generatePlan: createCallable(() => import("./handlers/generatePlan"), {
      concurrency: PLAN_CONCURRENCY,
    }),
    syncEntitlement: createCallable(() => import("./handlers/syncEntitlement")),
    deleteMyData: createCallable(() => import("./handlers/deleteMyData")),
  };
}
