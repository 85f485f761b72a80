/** The life of a scan request: what is stored before it is sent and after it ends. */
import { toLocalDate, type LocalDate } from "./dates";
import type { Kitchen, Scan } from "./model";
import type { AnalyzePhotoRequest } from "./wire";

export function getScanDate(scan: Scan): LocalDate {
  return toLocalDate(new Date(scan.takenAt));
}

/** Stored before the request is sent, so that it can be replaced even if the app is killed. */
export function markScanPending(kitchen: Kitchen, scan: Scan): Kitchen {
  return kitchen.pendingScan ? kitchen : { ...kitchen, pendingScan: scan };
}

/**
 * The app cannot tell which of several unanswered requests the server charged, and `replaces` holds
 * one id. Every request therefore reuses the first unanswered scan's id until a result arrives.
 */
export function getRequestIds(
  { pendingScan }: Kitchen,
  scan: Scan,
): Pick<AnalyzePhotoRequest, "scanId" | "replaces"> {
  if (!pendingScan || pendingScan.id === scan.id) return { scanId: scan.id };
  return { scanId: pendingScan.id, replaces: pendingScan.id };
}

/** Adds `scan` to the journal. It stops being pending; an earlier pending scan does not. */
export function recordScan(kitchen: Kitchen, scan: Scan): Kitchen {
  return {
    ...kitchen,
    pendingScan: kitchen.pendingScan?.id === scan.id ? null : kitchen.pendingScan,
    journal: [...kitchen.journal, { kind: "scan", date: getScanDate(scan), scan }],
  };
}

export function recordFailedScan(kitchen: Kitchen, scan: Scan): Kitchen {
  return recordScan(kitchen, { ...scan, status: "failed" });
}

/** The server may have charged an unanswered scan, so the pending one stays pending. */
export function recordUnansweredScan(kitchen: Kitchen, scan: Scan): Kitchen {
  return kitchen.pendingScan?.id === scan.id ? kitchen : recordFailedScan(kitchen, scan);
}

/** `scansLeft` is the server's count for the date of `scan`; null for subscribers. */
export function storeScansLeft(kitchen: Kitchen, scan: Scan, scansLeft: number | null): Kitchen {
  if (scansLeft === null) return kitchen;
  return { ...kitchen, scanAllowance: { date: getScanDate(scan), scansLeft } };
}

/** Sets the key on the draft or, if the draft has been closed meanwhile, on its journal entry. */
export function attachThumbnail(kitchen: Kitchen, scanId: string, thumbnailKey: string): Kitchen {
  const { device, scanDraft } = kitchen;
  if (!device.storeThumbnails) return kitchen;
  if (scanDraft?.scan.id === scanId) {
    return { ...kitchen, scanDraft: { ...scanDraft, scan: { ...scanDraft.scan, thumbnailKey } } };
  }
  const journal = kitchen.journal.map((entry) =>
    entry.kind === "scan" && entry.scan.id === scanId
      ? { ...entry, scan: { ...entry.scan, thumbnailKey } }
      : entry,
  );
  return { ...kitchen, journal };
}
