import { HttpsError, type FunctionsErrorCode } from "firebase-functions/https";
import { ValidationError } from "yup";

import type { FailureReason } from "@/domain/wire";

const CODES_BY_REASON: Record<FailureReason, FunctionsErrorCode> = {
  "daily-limit": "resource-exhausted",
  "abuse-cap": "resource-exhausted",
  unreadable: "unavailable",
  "not-subscribed": "permission-denied",
  "no-rescue": "failed-precondition",
  busy: "unavailable",
  invalid: "invalid-argument",
};

/** Creates the error that reaches the client with `details.reason`. */
export function createFailure(reason: FailureReason, message: string): HttpsError {
  return new HttpsError(CODES_BY_REASON[reason], message, { reason });
}

export function createDeletedUserError(): HttpsError {
  return new HttpsError("unauthenticated", "The token's user has been deleted.");
}

/** Returns the parsed request, or fails with "invalid", naming the field but not its value. */
export function parseRequest<Request>(parse: (data: unknown) => Request, data: unknown): Request {
  try {
    return parse(data);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const field = error.path || "data";
    throw createFailure("invalid", `Invalid request: field=${field} rule=${error.type}`);
  }
}

/**
 * Returns the fields of `error` that are safe to log. A library's message may quote a food name
 * or a photo, so only the messages of our own errors are kept.
 */
export function toLogFields(error: unknown): object {
  if (error instanceof HttpsError) return { cause: error.message };
  if (!(error instanceof Error)) return { errorType: typeof error };
  const { message, stack = "" } = error;
  const messageIndex = stack.indexOf(message);
  return {
    errorType: error.constructor.name,
    // Firestore's errors have a numeric gRPC code, and the AI client's an HTTP status.
    code: "code" in error && typeof error.code === "number" ? error.code : undefined,
    status: "status" in error ? error.status : undefined,
    frames: messageIndex < 0 ? undefined : stack.slice(messageIndex + message.length).trim(),
  };
}
