/** Loads the Firebase SDK. Import this module with `import()`, so that launch does not wait. */
import { deleteApp, FirebaseError, initializeApp, type FirebaseOptions } from "firebase/app";
import * as authSdk from "firebase/auth";
import * as functionsSdk from "firebase/functions";

import { CALL_TIMEOUT_MS } from "@/domain/limits";
import type { KeyValueStorage } from "@/services/keyValueStorage";

import { readUserSnapshot, verifyRestoredUser } from "./userRestoration";

/** Codes with which a token refresh fails after the Auth user has been deleted. */
const DELETED_USER_CODES = ["auth/user-token-expired", "auth/invalid-refresh-token"];

export interface FirebaseSdk {
  authSdk: typeof authSdk;
  functionsSdk: typeof functionsSdk;
}

export interface SessionSetup {
  persistence: authSdk.Persistence;
  /** The REST endpoint of Auth that exchanges a refresh token. */
  tokenUrl: string;
  /** Called synchronously after `auth` is initialised, before its first request. */
  configureServices?(services: { auth: authSdk.Auth; functions: functionsSdk.Functions }): void;
}

export interface SessionOptions {
  config: FirebaseOptions;
  /** The storage that `SessionSetup.persistence` writes to. */
  storage: KeyValueStorage;
  /** Receives the SDK, so that the entry point need not import it. */
  createSetup(sdk: FirebaseSdk): SessionSetup;
}

/** One anonymous user in a Firebase app of its own. */
export interface Session {
  /** Resolves with the uid. Concurrent calls share one sign-in. */
  signIn(): Promise<string>;
  callFunction<Response>(name: string, request: object): Promise<Response>;
  /** Deletes the user's server data, if the user exists, and closes the session. */
  destroy(): Promise<void>;
}

async function isUserDeleted(user: authSdk.User): Promise<boolean> {
  try {
    await user.getIdToken();
    return false;
  } catch (error) {
    if (error instanceof FirebaseError && DELETED_USER_CODES.includes(error.code)) return true;
    throw error;
  }
}

export async function openSession(appName: string, options: SessionOptions): Promise<Session> {
  const { config, storage, createSetup } = options;
  const { persistence, tokenUrl, configureServices } = createSetup({ authSdk, functionsSdk });
  const userSnapshot = await readUserSnapshot(storage, config.apiKey, appName);
  const app = initializeApp(config, appName);
  const auth = authSdk.initializeAuth(app, { persistence });
  const functions = functionsSdk.getFunctions(app);
  configureServices?.({ auth, functions });

  try {
    if (userSnapshot) await verifyRestoredUser(auth, userSnapshot, { storage, tokenUrl });
  } catch (error) {
    // The next attempt needs a new app, because the SDK reads its stored user only once.
    await deleteApp(app);
    throw error;
  }

  let pendingSignIn: Promise<string> | null = null;

  async function restoreOrCreateUser(): Promise<string> {
    await auth.authStateReady();
    const user = auth.currentUser ?? (await authSdk.signInAnonymously(auth)).user;
    // A callable omits the Authorization header when the token refresh fails, so fail here first.
    await user.getIdToken();
    return user.uid;
  }

  async function callFunction<Response>(name: string, request: object): Promise<Response> {
    const callable = functionsSdk.httpsCallable<object, Response>(functions, name, {
      timeout: CALL_TIMEOUT_MS,
    });
    return (await callable(request)).data;
  }

  return {
    callFunction,
    signIn() {
      pendingSignIn ??= restoreOrCreateUser().finally(() => {
        pendingSignIn = null;
      });
      return pendingSignIn;
    },
    async destroy() {
      // A sign-in that is still in flight may yet create the user.
      await Promise.allSettled([pendingSignIn]);
      await auth.authStateReady();
      if (auth.currentUser && !(await isUserDeleted(auth.currentUser))) {
        await callFunction("deleteMyData", {});
      }
      await auth.signOut();
      await deleteApp(app);
    },
  };
}
