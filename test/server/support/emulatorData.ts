/** Reads the emulators' data over REST. "owner" is the emulators' administrator token. */
import { getOrigin, PROJECT_ID } from "@/dev/endpoints";

const HEADERS = { Authorization: "Bearer owner", "Content-Type": "application/json" };

async function postAsOwner(url, body) {
  const response = await fetch(url, {
    method: "POST",
    headers: HEADERS,
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url} failed: status=${response.status}`);
  return response.json();
}

/** Returns every Firestore document, in any collection, whose path or fields contain `uid`. */
export async function findDocumentsOfUser(uid) {
  const results = await postAsOwner(
    `${getOrigin("firestore")}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    { structuredQuery: { from: [{ allDescendants: true }] } },
  );
  return results
    .filter((result) => JSON.stringify(result).includes(uid))
    .map(({ document }) => document);
}

export const NO_SERVER_DATA = { hasAuthUser: false, collections: [] };

export async function getServerData(uid) {
  const { users = [] } = await postAsOwner(
    `${getOrigin("auth")}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:lookup`,
    { localId: [uid] },
  );
  const documents = await findDocumentsOfUser(uid);
  return {
    hasAuthUser: users.length > 0,
    collections: documents.map(({ name }) => name.split("/").at(-2)),
  };
}
