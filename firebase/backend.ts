import { CALL_TIMEOUT_MS } from "@/domain/limits";
import { createTaskQueue } from "@/domain/taskQueue";
import { withTimeout } from "@/domain/timeout";
import { FAILURE_REASONS } from "@/domain/wire";
import { BackendError, type Backend } from "@/services/backend";

import { createIdentityStore } from "./identities";
import type { Session, SessionOptions } from "./session";

interface CallableError {
  code?: string;
  details?: { reason?: string };
}

function toBackendError(error: unknown): BackendError {
  if (error instanceof BackendError) return error;
  const { code, details } = (error ?? {}) as CallableError;
  if (code === "functions/deadline-exceeded") return new BackendError("timeout");
  const reason = FAILURE_REASONS.find((candidate) => candidate === details?.reason);
  return new BackendError(reason ?? "network");
}

/** The SDK's own timeout excludes sign-in and token refresh, so the deadline is applied here. */
async function withDeadline<Result>(operation: Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(operation, CALL_TIMEOUT_MS, () => new BackendError("timeout"));
  } catch (error) {
    throw toBackendError(error);
  }
}

/** Creates the backend without loading the Firebase SDK; the first call loads it. */
export function createFirebaseBackend(options: SessionOptions): Backend {
  const identities = createIdentityStore(options.storage);
  const sessionsByGeneration = new Map<number, Promise<Session>>();

  function getSession(generation: number): Promise<Session> {
    let session = sessionsByGeneration.get(generation);
    if (!session) {
      session = import("./session").then(({ openSession }) =>
        openSession(`crispling-${generation}`, options),
      );
      session.catch(() => sessionsByGeneration.delete(generation));
      sessionsByGeneration.set(generation, session);
    }
    return session;
  }

  async function assertCurrent(generation: number): Promise<void> {
    if ((await identities.readIdentities()).current !== generation)
      throw new BackendError("network");
  }

  /** Signs in and runs `operation`. Its result is dropped if the identity is retired meanwhile. */
  async function runSignedIn<Result>(
    operation: (session: Session, uid: string) => Promise<Result>,
  ): Promise<Result> {
    const deadline = performance.now() + CALL_TIMEOUT_MS;
    const { current } = await identities.readIdentities();
    const session = await getSession(current);
    const uid = await session.signIn();
    // The caller has timed out, and a scan sent now would be charged without being seen.
    if (performance.now() >= deadline) throw new BackendError("timeout");
    await assertCurrent(current);
    const result = await operation(session, uid);
    await assertCurrent(current);
    return result;
  }

  function callFunction<Response>(name: string, request: object): Promise<Response> {
    return withDeadline(runSignedIn((session) => session.callFunction(name, request)));
  }

  async function deleteIdentity(generation: number): Promise<void> {
    await (await getSession(generation)).destroy();
    sessionsByGeneration.delete(generation);
    await identities.removeRetired(generation);
  }

  async function deleteRetiredIdentities(): Promise<void> {
    const { retired } = await identities.readIdentities();
    const results = await Promise.allSettled(retired.map(deleteIdentity));
    const failure = results.find((result) => result.status === "rejected");
    if (failure) throw failure.reason;
  }

  // Deletions run in sequence, so that no session is destroyed twice.
  const enqueueDeletion = createTaskQueue();

  return {
    signIn: () => withDeadline(runSignedIn(async (_session, uid) => uid)),
    analyzePhoto: (request) => callFunction("analyzePhoto", request),
    generateRescue: (request) => callFunction("generateRescue", request),
    generatePlan: (request) => callFunction("generatePlan", request),
    syncEntitlement: () => callFunction("syncEntitlement", {}),
    retireIdentity: () => withDeadline(identities.retireCurrent()),
    hasRetiredIdentities: async () =>
      (await withDeadline(identities.readIdentities())).retired.length > 0,
    deleteRetiredIdentities: () => withDeadline(enqueueDeletion(deleteRetiredIdentities)),
  };
}
