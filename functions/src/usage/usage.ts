import type { AnalyzePhotoRequest } from "@/domain/wire";

import type { CallContext } from "../dependencies";
import { createDeletedUserError } from "../errors";
import { updateUserDocument } from "../firestore/userData";
import { spendAiBudget } from "./aiBudget";
import {
  admitFreeScan,
  chargeFreeScan,
  countAiCall,
  INITIAL_USAGE,
  type Usage,
} from "./usageRules";
import { toUtcDate } from "./utcDate";

interface ScanCall {
  request: AnalyzePhotoRequest;
  isPro: boolean;
}

/** Checks the caller's limits first, so that a refused caller cannot spend the shared budget. */
async function admitAiCall(
  { uid, now }: CallContext,
  dailyCallLimit: number,
  applyLimits: (usage: Usage, utcDate: string) => Usage,
): Promise<Usage> {
  const utcDate = toUtcDate(now);
  const usage = await updateUserDocument<Usage>("usage", uid, (current = INITIAL_USAGE) =>
    applyLimits(current, utcDate),
  );
  await spendAiBudget(utcDate, dailyCallLimit);
  return usage;
}

export function admitAiRecipe(context: CallContext, dailyCallLimit: number): Promise<Usage> {
  return admitAiCall(context, dailyCallLimit, (usage, utcDate) =>
    countAiCall(usage, "recipe", utcDate),
  );
}

export function admitScan(
  context: CallContext,
  dailyCallLimit: number,
  { request, isPro }: ScanCall,
): Promise<Usage> {
  return admitAiCall(context, dailyCallLimit, (usage, utcDate) =>
    countAiCall(isPro ? usage : admitFreeScan(usage, request), "scan", utcDate),
  );
}

/** Records an admitted scan that found food. */
export function chargeScan({ uid }: CallContext, { request, isPro }: ScanCall): Promise<Usage> {
  return updateUserDocument<Usage>("usage", uid, (usage) => {
    // Admission wrote the document, so only `deleteMyData` can have removed it.
    if (!usage) throw createDeletedUserError();
    return isPro ? { ...usage, hasUsedFirstScan: true } : chargeFreeScan(usage, request);
  });
}
