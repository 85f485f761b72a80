import { setTimeout as sleep } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";

import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
} from "firebase-admin/firestore";

import { createFailure } from "../errors";

const MAX_ATTEMPTS = 40;
const BASE_BACKOFF_MS = 20;
const MAX_BACKOFF_MS = 400;

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Returns the next value of a document, which is undefined while it does not exist. May throw. */
export type Transform<Data> = (current: Data | undefined) => Data | Promise<Data>;

/** Returns false if the document has changed since `snapshot` was read. */
async function writeIfUnchanged(snapshot: DocumentSnapshot, data: DocumentData): Promise<boolean> {
  try {
    if (snapshot.exists) await snapshot.ref.update(data, { lastUpdateTime: snapshot.updateTime });
    else await snapshot.ref.create(data);
    return true;
  } catch (error) {
    if (CONFLICT_CODES.includes((error as { code?: unknown }).code)) return false;
    throw error;
  }
}

/**
 * Atomically applies `transform` and resolves with the result. An unchanged value is not written.
 * Uses optimistic concurrency, because transactions time out on their locks under parallel calls.
 */
export async function updateDocument<Data extends DocumentData>(
  reference: DocumentReference,
  transform: Transform<Data>,
): Promise<Data> {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    const snapshot = await reference.get();
    const current = snapshot.data() as Data | undefined;
    const next = await transform(current);
    if (isDeepStrictEqual(next, current) || (await writeIfUnchanged(snapshot, next))) return next;
    await sleep(Math.random() * Math.min(MAX_BACKOFF_MS, BASE_BACKOFF_MS * 2 ** attempt));
  }
  throw createFailure("busy", `Write contention: collection=${reference.parent.id}`);
}
