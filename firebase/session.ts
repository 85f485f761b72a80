/** Loads the Firebase SDK. Import this module with `import()`, so that launch does not wait. */
import { deleteApp, FirebaseError, initializeApp, type FirebaseOptions } from "firebase/app";
import {
  initializeAuth,
  signInAnonymously,
  type Auth,
  type Persistence,
  type User,
} from "firebase/auth";
import { getFunctions, httpsCallable, type Functions } from "firebase/functions";

import { CALL_TIMEOUT_MS } from "@/domain/limits";

/** Codes with which a token refresh fails after the Auth user has been deleted. */
const DELETED_USER_CODES = ["auth/user-token-expired", "auth/invalid-refresh-token"];

export interface SessionSetup {
  persistence: Persistence;
  /** Called synchronously after `auth` is initialised, before its first request. */
  configureServices?(services: { auth: Auth; functions: Functions }): void;
}

export interface SessionOptions {
  config: FirebaseOptions;
  /** Called on first use, so that the entry point can also import the SDK lazily. */
  loadSetup(): Promise<SessionSetup>;
}

/** One anonymous user in a Firebase app of its own. */
export interface Session {
  /** Resolves with the uid. Concurrent calls share one sign-in. */
  signIn(): Promise<string>;
  callFunction<Response>(name: string, request: object): Promise<Response>;
  /** Deletes the user's server data, if the user exists, and closes the session. */
  destroy(): Promise<void>;
}

async function isUserDeleted(user: User): Promise<boolean> {
  try {
    await user.getIdToken();
    return false;
  } catch (error) {
    if (error instanceof FirebaseError && DELETED_USER_CODES.includes(error.code)) return true;
    throw error;
  }
}

export async function openSession(appName: string, options: SessionOptions): Promise<Session> {
  const { persistence, configureServices } = await options.loadSetup();
  const app = initializeApp(options.config, appName);
  const auth = initializeAuth(app, { persistence });
  const functions = getFunctions(app);
  configureServices?.({ auth, functions });

  let pendingSignIn: Promise<string> | null = null;

  async function restoreOrCreateUser(): Promise<string> {
    await auth.authStateReady();
    const user = auth.currentUser ?? (await signInAnonymously(auth)).user;
    // A callable omits the Authorization header when the token refresh fails, so fail here first.
    await user.getIdToken();
    return user.uid;
  }

  async function callFunction<Response>(name: string, request: object): Promise<Response> {
    const callable = httpsCallable<object, Response>(functions, name, { timeout: CALL_TIMEOUT_MS });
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
