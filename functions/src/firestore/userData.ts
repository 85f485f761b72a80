/**
 * The documents that are keyed by uid.
 *
 * An ID token outlives its user by up to an hour, so calls can arrive during or after deletion.
 * `deleteUserData` deletes the documents again after the Auth user, and a call that creates a
 * document checks the Auth user afterwards. In every interleaving one of the two removes it.
 */
import { FirebaseAuthError, getAuth } from "firebase-admin/auth";
import { getFirestore, type DocumentData } from "firebase-admin/firestore";

import { createDeletedUserError } from "../errors";
import { getAdminApp } from "./app";
import { updateDocument, type Transform } from "./updateDocument";

const USER_COLLECTIONS = ["usage", "entitlements"] as const;

type UserCollection = (typeof USER_COLLECTIONS)[number];

function getReference(collection: UserCollection, uid: string) {
  return getFirestore(getAdminApp()).collection(collection).doc(uid);
}

/** Resolves with false if `authOperation` fails because its user does not exist. */
async function wasUserFound(authOperation: Promise<unknown>): Promise<boolean> {
  try {
    await authOperation;
    return true;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === "auth/user-not-found") return false;
    throw error;
  }
}

async function deleteUserDocuments(uid: string): Promise<void> {
  await Promise.all(USER_COLLECTIONS.map((collection) => getReference(collection, uid).delete()));
}

/** Throws if the Auth user has been deleted, after removing any document that it has. */
async function rejectDeletedUser(uid: string): Promise<void> {
  if (await wasUserFound(getAuth(getAdminApp()).getUser(uid))) return;
  await deleteUserDocuments(uid);
  throw createDeletedUserError();
}

export async function readUserDocument<Data>(collection: UserCollection, uid: string) {
  return (await getReference(collection, uid).get()).data() as Data | undefined;
}

/** Like `updateDocument`, but leaves no document for a deleted user. */
export async function updateUserDocument<Data extends DocumentData>(
  collection: UserCollection,
  uid: string,
  transform: Transform<Data>,
): Promise<Data> {
  let wasMissing = false;
  const data = await updateDocument<Data>(getReference(collection, uid), async (current) => {
    wasMissing = current === undefined;
    if (wasMissing) await rejectDeletedUser(uid);
    return transform(current);
  });
  if (wasMissing) await rejectDeletedUser(uid);
  return data;
}

/** Deletes the documents and the Auth user. Succeeds if they are already gone. */
export async function deleteUserData(uid: string): Promise<void> {
  // Documents first: once the Auth user is gone, the client may be unable to retry.
  await deleteUserDocuments(uid);
  await wasUserFound(getAuth(getAdminApp()).deleteUser(uid));
  await deleteUserDocuments(uid);
}
