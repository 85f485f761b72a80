import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";
import { Platform } from "react-native";

import { BackendError } from "./backend";

const ERROR_TYPE_PATTERN = /^\w*(Error|Exception)$/;

/** Codes of native modules ("ERR_SHARING_FAILED") and of Firebase ("auth/internal-error"). */
const ERROR_CODE_PATTERN = /^(E(RR)?_[A-Z_]+|(app|auth|functions)\/[a-z-]+)$/;

const LINE_NUMBER_PATTERN = /:(\d+)(?=:\d)/g;

/** Rebuilds `event` from an allowlist. Messages are left out, because they can quote user input. */
export function sanitizeEvent(event: ErrorEvent, error: unknown): ErrorEvent | null {
  const exception = event.exception?.values?.at(-1);
  if (!exception) return null;
  const { type = "", mechanism } = exception;

  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: "javascript",
    release: event.release,
    environment: event.environment,
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: {
      values: [
        {
          type: ERROR_TYPE_PATTERN.test(type) ? type : "Error",
          value: getErrorCode(error),
          mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
          stacktrace: { frames: listCodeFrames(exception) },
        },
      ],
    },
  };
}

function getErrorCode(error: unknown): string | undefined {
  if (error instanceof BackendError) return error.reason;
  const code = error instanceof Error && "code" in error ? String(error.code) : "";
  return ERROR_CODE_PATTERN.test(code) ? code : undefined;
}

/**
 * `Error.stack` begins with the message, so the SDK can parse lines of a multi-line message as
 * frames. A frame is kept only if it has a position that the message cannot have supplied.
 */
function listCodeFrames({ value: message = "", stacktrace }: Exception): StackFrame[] {
  const quotedLineNumbers = Array.from(message.matchAll(LINE_NUMBER_PATTERN), (match) =>
    Number(match[1]),
  );
  return (stacktrace?.frames ?? [])
    .filter(
      ({ lineno, colno }) =>
        lineno !== undefined && colno !== undefined && !quotedLineNumbers.includes(lineno),
    )
    .map((frame) => ({
      filename: frame.filename,
      function: frame.function,
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
}
