/** A client of the emulated functions for scripts and tests. It uses the plain HTTP protocol. */
import type { FailureReason } from "@/domain/wire";

import { CLOCK_HEADER, EMULATOR_APP_CONFIG, getOrigin, PROJECT_ID } from "./endpoints";

interface CallOptions {
  idToken?: string;
  /** The server's time for this call. */
  now?: Date;
}

interface CallableErrorBody {
  status: string;
  message: string;
  details?: { reason: FailureReason };
}

class CallableError extends Error {
  readonly status: string;
  readonly details: CallableErrorBody["details"];

  constructor({ status, message, details }: CallableErrorBody) {
    super(message);
    this.status = status;
    this.details = details;
  }
}

async function postJson<Body>(url: string, body: object, headers = new Headers()): Promise<Body> {
  headers.set("Content-Type", "application/json");
  const response = await fetch(url, { method: "POST", headers, body: JSON.stringify(body) });
  if (!response.headers.get("Content-Type")?.includes("json")) {
    throw new Error(`POST ${url} failed: status=${response.status} ${await response.text()}`);
  }
  return (await response.json()) as Body;
}

export async function callFunction<Response>(
  name: string,
  data: unknown,
  { idToken, now }: CallOptions = {},
): Promise<Response> {
  const headers = new Headers();
  if (idToken) headers.set("Authorization", `Bearer ${idToken}`);
  if (now) headers.set(CLOCK_HEADER, now.toISOString());
  const url = `${getOrigin("functions")}/${PROJECT_ID}/us-central1/${name}`;
  const body = await postJson<{ result: Response; error?: CallableErrorBody }>(
    url,
    { data },
    headers,
  );
  if (body.error) throw new CallableError(body.error);
  return body.result;
}

/** Awaits `call`, and rethrows any failure except one with `reason`. */
export async function ignoreFailure(reason: FailureReason, call: Promise<unknown>): Promise<void> {
  try {
    await call;
  } catch (error) {
    if (!(error instanceof CallableError && error.details?.reason === reason)) throw error;
  }
}

/** Creates an anonymous user in the Auth emulator. */
export async function createEmulatorUser() {
  const path = `identitytoolkit.googleapis.com/v1/accounts:signUp?key=${EMULATOR_APP_CONFIG.apiKey}`;
  const { localId, idToken } = await postJson<{ localId: string; idToken: string }>(
    `${getOrigin("auth")}/${path}`,
    { returnSecureToken: true },
  );
  return {
    uid: localId,
    call: <Response>(name: string, data: unknown = {}, now?: Date) =>
      callFunction<Response>(name, data, { idToken, now }),
  };
}
