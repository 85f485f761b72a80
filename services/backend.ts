import type {
  AnalyzePhotoRequest,
  AnalyzePhotoResponse,
  Entitlement,
  FailureReason,
  GeneratePlanRequest,
  GeneratePlanResponse,
  GenerateRescueRequest,
  GenerateRescueResponse,
} from "@/domain/wire";

/** The server's reason, or "timeout" or "network" when no response arrived. */
export type BackendFailure = FailureReason | "timeout" | "network";

export class BackendError extends Error {
  constructor(readonly reason: BackendFailure) {
    super(`Backend call failed: reason=${reason}`);
    this.name = "BackendError";
  }
}

/**
 * The anonymous session and the callable functions. Each call signs in if necessary, settles
 * within `CALL_TIMEOUT_MS`, and rejects only with a `BackendError`.
 */
export interface Backend {
  /** Resolves with the anonymous uid. */
  signIn(): Promise<string>;
  analyzePhoto(request: AnalyzePhotoRequest): Promise<AnalyzePhotoResponse>;
  generateRescue(request: GenerateRescueRequest): Promise<GenerateRescueResponse>;
  generatePlan(request: GeneratePlanRequest): Promise<GeneratePlanResponse>;
  syncEntitlement(): Promise<Entitlement>;
  /**
   * Queues the current identity for deletion, so that the next call signs in as a new user.
   * Needs no network. The queue survives restarts and the wipe of the kitchen.
   */
  retireIdentity(): Promise<void>;
  /** Calls `deleteMyData` for each queued identity. Rejects if any of them is still queued. */
  deleteRetiredIdentities(): Promise<void>;
  hasRetiredIdentities(): Promise<boolean>;
}

export function getBackendFailure(error: unknown): BackendFailure {
  return error instanceof BackendError ? error.reason : "network";
}
