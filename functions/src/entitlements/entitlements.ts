import { Timestamp } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { withTimeout } from "@/domain/timeout";
import { NO_ENTITLEMENT, type Entitlement } from "@/domain/wire";

import type { CallContext } from "../dependencies";
import { createFailure, toLogFields } from "../errors";
import { readUserDocument, updateUserDocument } from "../firestore/userData";

const LOOKUP_TIMEOUT_MS = 3000;

/** The document `entitlements/{uid}`. */
interface EntitlementRecord extends Omit<Entitlement, "expiresAt"> {
  expiresAt: Timestamp | null;
}

function toRecord({ isPro, expiresAt, inTrial }: Entitlement): EntitlementRecord {
  return { isPro, inTrial, expiresAt: expiresAt ? Timestamp.fromDate(new Date(expiresAt)) : null };
}

function isActive({ isPro, expiresAt }: EntitlementRecord, now: Date): boolean {
  return isPro && (!expiresAt || expiresAt.toDate() > now);
}

/** Resolves with undefined if the subscription service is unreachable. */
async function lookUpRecord(context: CallContext): Promise<EntitlementRecord | undefined> {
  if (!context.subscriptionLookup) return toRecord(NO_ENTITLEMENT);
  try {
    const entitlement = await withTimeout(
      context.subscriptionLookup.getEntitlement(context.uid),
      LOOKUP_TIMEOUT_MS,
      () => createFailure("busy", `Lookup timed out: timeoutMs=${LOOKUP_TIMEOUT_MS}`),
    );
    return toRecord(entitlement);
  } catch (error) {
    logger.warn("Subscription lookup failed", toLogFields(error));
    return undefined;
  }
}

/** Stores and returns the lookup's answer. Without one, the stored record holds until expiry. */
export async function refreshEntitlement(context: CallContext): Promise<Entitlement> {
  // The lookup runs inside the update, so that a slow answer cannot overwrite a newer one.
  const record = await updateUserDocument<EntitlementRecord>(
    "entitlements",
    context.uid,
    async (stored) => (await lookUpRecord(context)) ?? stored ?? toRecord(NO_ENTITLEMENT),
  );
  if (!isActive(record, context.now)) return NO_ENTITLEMENT;
  const expiresAt = record.expiresAt?.toDate().toISOString() ?? null;
  return { isPro: true, expiresAt, inTrial: record.inTrial };
}

export async function isSubscriber(context: CallContext): Promise<boolean> {
  const record = await readUserDocument<EntitlementRecord>("entitlements", context.uid);
  if (!record?.isPro) return false;
  // An expired record may belong to a subscription that has renewed since the last sync.
  return isActive(record, context.now) || (await refreshEntitlement(context)).isPro;
}
