/**
 * At start-up, the Firebase SDK deletes its stored user if Auth answers with any error, even an
 * outage. An anonymous user cannot sign in again, so that would lose their subscription and make
 * their server data impossible to delete.
 */
import type { Auth } from "firebase/auth";

import { CALL_TIMEOUT_MS } from "@/domain/limits";
import { withTimeout } from "@/domain/timeout";
import { BackendError } from "@/services/backend";
import type { KeyValueStorage } from "@/services/keyValueStorage";

/** The errors with which the token endpoint rejects a refresh token permanently. */
const REVOCATION_ERRORS = [
  "INVALID_REFRESH_TOKEN",
  "TOKEN_EXPIRED",
  "USER_DISABLED",
  "USER_NOT_FOUND",
];

/** A copy of the SDK's stored user. */
export interface UserSnapshot {
  key: string;
  json: string;
}

/** Must resolve before Auth is initialised. Resolves with null if no user is stored. */
export async function readUserSnapshot(
  storage: KeyValueStorage,
  apiKey: string | undefined,
  appName: string,
): Promise<UserSnapshot | null> {
  const key = `firebase:authUser:${apiKey}:${appName}`;
  const json = await storage.getItem(key);
  return json === null ? null : { key, json };
}

/** If the SDK dropped a user who may still exist, stores `snapshot` again and rejects. */
export async function verifyRestoredUser(
  auth: Auth,
  snapshot: UserSnapshot,
  { storage, tokenUrl }: { storage: KeyValueStorage; tokenUrl: string },
): Promise<void> {
  await auth.authStateReady();
  if (auth.currentUser) return;

  await storage.setItem(snapshot.key, snapshot.json);
  const isRevoked = await withTimeout(
    isTokenRevoked(snapshot, `${tokenUrl}?key=${auth.config.apiKey}`),
    CALL_TIMEOUT_MS,
    () => new BackendError("timeout"),
  );
  if (!isRevoked) throw new BackendError("network");
  await storage.removeItem(snapshot.key);
}

async function isTokenRevoked(snapshot: UserSnapshot, url: string): Promise<boolean> {
  const user = JSON.parse(snapshot.json) as { stsTokenManager: { refreshToken: string } };
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: new URLSearchParams({
      grant_type: "refresh_token",
      refresh_token: user.stsTokenManager.refreshToken,
    }).toString(),
  });
  const { error } = (await response.json()) as { error?: { message: string } };
  return REVOCATION_ERRORS.some((code) => error?.message.startsWith(code));
}
