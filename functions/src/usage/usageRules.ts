/**
 * Pure rules over the document `usage/{uid}`.
 *
 * A scan is admitted before the AI call and charged after it. Nothing is reserved in between, so a
 * failed scan or a crashed instance needs no refund. Of several parallel scans, those that cannot
 * be charged fail with "daily-limit".
 */
import type { LocalDate } from "@/domain/dates";
import { FREE_SCANS_PER_DAY } from "@/domain/limits";
import type { AnalyzePhotoRequest } from "@/domain/wire";

import { createFailure } from "../errors";

/** Per user, UTC day and kind of call. */
const MAX_AI_CALLS_PER_DAY = 30;

type AiCallKind = "scan" | "recipe";

/** A retry may reuse the id of the scan that it replaces. */
type ScanRequest = Pick<AnalyzePhotoRequest, "scanId" | "today" | "replaces">;

export interface Usage {
  /** UTC date to which `aiCalls` applies. */
  aiDate: string;
  aiCalls: Record<AiCallKind, number>;
  hasUsedFirstScan: boolean;
  /** Latest local date that the caller has sent. It never decreases. */
  date: LocalDate;
  /** Scans charged on `date`. */
  scansUsed: number;
  /** Whether a scan has been forgiven on `date`. */
  hasForgivenScan: boolean;
  /** The latest charge, while it can still be refunded. */
  lastCharge: { scanId: string; isFirstScan: boolean } | null;
  /** A scan that the app gave up on and that may still be running. */
  abandonedScanId: string | null;
}

export const INITIAL_USAGE: Usage = {
  aiDate: "",
  aiCalls: { scan: 0, recipe: 0 },
  hasUsedFirstScan: false,
  date: "",
  scansUsed: 0,
  hasForgivenScan: false,
  lastCharge: null,
  abandonedScanId: null,
};

export function getScansLeft(usage: Usage): number {
  return Math.max(0, FREE_SCANS_PER_DAY - usage.scansUsed);
}

function assertScanAvailable(usage: Usage): void {
  if (getScansLeft(usage) === 0) {
    throw createFailure("daily-limit", `No free scan left: date=${usage.date}`);
  }
}

function advanceDate(usage: Usage, today: LocalDate): Usage {
  if (today <= usage.date) return usage;
  const lastCharge = usage.lastCharge?.isFirstScan ? usage.lastCharge : null;
  return {
    ...usage,
    date: today,
    scansUsed: 0,
    hasForgivenScan: false,
    lastCharge,
    abandonedScanId: null,
  };
}

/** Refunds the latest charge if it was for `scanId`, at most once a day. */
function forgiveScan(usage: Usage, scanId: string | null | undefined): Usage {
  const { lastCharge } = usage;
  if (usage.hasForgivenScan || !lastCharge || lastCharge.scanId !== scanId) return usage;
  const refund = lastCharge.isFirstScan
    ? { hasUsedFirstScan: false }
    : { scansUsed: usage.scansUsed - 1 };
  return { ...usage, ...refund, hasForgivenScan: true, lastCharge: null };
}

/** Fails with "abuse-cap" when the day's calls of this `kind` are used up. */
export function countAiCall(usage: Usage, kind: AiCallKind, utcDate: string): Usage {
  const { aiDate, aiCalls } =
    utcDate > usage.aiDate ? { aiDate: utcDate, aiCalls: INITIAL_USAGE.aiCalls } : usage;
  if (aiCalls[kind] >= MAX_AI_CALLS_PER_DAY) {
    throw createFailure("abuse-cap", `Daily cap reached: kind=${kind} cap=${MAX_AI_CALLS_PER_DAY}`);
  }
  return { ...usage, aiDate, aiCalls: { ...aiCalls, [kind]: aiCalls[kind] + 1 } };
}

/** Applies the request's date and `replaces`. Fails with "daily-limit" when no scan is left. */
export function admitFreeScan(usage: Usage, { scanId, today, replaces }: ScanRequest): Usage {
  const admitted = forgiveScan(advanceDate(usage, today), replaces);
  assertScanAvailable(admitted);
  return replaces && replaces !== scanId ? { ...admitted, abandonedScanId: replaces } : admitted;
}

/** Charges a scan that found food. Fails with "daily-limit" if parallel scans left none. */
export function chargeFreeScan(storedUsage: Usage, { scanId, replaces }: ScanRequest): Usage {
  // The replaced scan may have been charged since this one was admitted.
  const usage = forgiveScan(storedUsage, replaces);
  assertScanAvailable(usage);
  const isFirstScan = !usage.hasUsedFirstScan;
  const charged = {
    ...usage,
    hasUsedFirstScan: true,
    scansUsed: isFirstScan ? usage.scansUsed : usage.scansUsed + 1,
    lastCharge: { scanId, isFirstScan },
    abandonedScanId: replaces ?? usage.abandonedScanId,
  };
  return forgiveScan(charged, usage.abandonedScanId);
}
