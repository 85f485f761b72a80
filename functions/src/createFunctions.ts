import { HttpsError, onCall, type CallableOptions } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";

import type { CallContext, Dependencies } from "./dependencies";
import { refreshEntitlement } from "./entitlements/entitlements";
import { toLogFields } from "./errors";
import { analyzePhoto } from "./handlers/analyzePhoto";
import { deleteMyData } from "./handlers/deleteMyData";

const DEFAULT_OPTIONS: CallableOptions = {
  memory: "512MiB",
  concurrency: 20,
  maxInstances: 30,
  timeoutSeconds: 30,
};

const AI_OPTIONS: CallableOptions = { secrets: ["AI_API_KEY"] };

type Handler<Response> = (context: CallContext, data: unknown) => Promise<Response>;

/** Creates the callable functions. `scanOptions` overrides the options of `analyzePhoto`. */
export function createFunctions(
  { getCurrentTime, ...services }: Dependencies,
  scanOptions?: CallableOptions,
) {
  function createCallable<Response>(handler: Handler<Response>, options?: CallableOptions) {
    return onCall({ ...DEFAULT_OPTIONS, ...options }, async ({ auth, data }) => {
      if (!auth) throw new HttpsError("unauthenticated", "The request has no ID token.");
      try {
        return await handler({ ...services, uid: auth.uid, now: getCurrentTime() }, data);
      } catch (error) {
        if (error instanceof HttpsError) throw error;
        // The framework would log an unhandled error's message, which may quote user data.
        logger.error("Unexpected error", toLogFields(error));
        throw new HttpsError("internal", "Internal error.");
      }
    });
  }

  return {
    analyzePhoto: createCallable(analyzePhoto, { ...AI_OPTIONS, ...scanOptions }),
    syncEntitlement: createCallable(refreshEntitlement),
    deleteMyData: createCallable(deleteMyData),
  };
}
