import { randomUUID } from "expo-crypto";

import { useServices } from "@/context/ServicesContext";
import type { Kitchen, Location, Scan } from "@/domain/model";
import { applyScanResponse } from "@/domain/scanDraft";
import {
  getRequestIds,
  getScanDate,
  markScanPending,
  recordFailedScan,
  recordUnansweredScan,
  storeScansLeft,
} from "@/domain/scans";
import type { AnalyzePhotoResponse } from "@/domain/wire";
import { getBackendFailure, type BackendFailure } from "@/services/backend";
import type { EncodedPhoto, PhotoFailure } from "@/services/photos";

import { useKitchenUpdate } from "../useKitchenUpdate";
import { useThumbnailWriter } from "./useThumbnailWriter";

type RequestFailure = Exclude<BackendFailure, "not-subscribed" | "no-rescue">;

export type ScanFailure = RequestFailure | PhotoFailure | "offline" | "no-food" | "result-unsaved";

export interface FailedAttempt {
  failure: ScanFailure;
  /** Present for "result-unsaved": writes the response again, without another request. */
  retryWrite?(): Promise<FailedAttempt | null>;
}

type RequestScan = (
  photo: EncodedPhoto,
  location: Location,
  signal: AbortSignal,
) => Promise<FailedAttempt | null>;

/**
 * Returns the function that sends a photo and stores the outcome. It resolves with null once the
 * draft is stored. A response that arrives after `signal` aborts is dropped.
 */
export function useScanRequest(): RequestScan {
  const { backend, connectivity } = useServices();
  const updateKitchen = useKitchenUpdate();
  const writeThumbnail = useThumbnailWriter();

  async function writeResponse(
    scan: Scan,
    photo: EncodedPhoto,
    response: AnalyzePhotoResponse,
  ): Promise<FailedAttempt | null> {
    const change = await updateKitchen((kitchen) =>
      applyScanResponse(kitchen, scan, response, randomUUID),
    );
    if (response.items.length === 0) return { failure: "no-food" };
    if (!change) {
      return { failure: "result-unsaved", retryWrite: () => writeResponse(scan, photo, response) };
    }
    void writeThumbnail(scan.id, photo);
    return null;
  }

  return async function requestScan(photo, location, signal) {
    if (await connectivity.isOffline()) return { failure: "offline" };
    const scan = createPendingScan(location);
    const change = await updateKitchen((kitchen) => markScanPending(kitchen, scan));
    if (!change) return { failure: "write-failed" };
    if (signal.aborted) return null;

    try {
      const response = await backend.analyzePhoto({
        ...getRequestIds(change.after, scan),
        image: photo.base64,
        location,
        today: getScanDate(scan),
        currency: change.after.device.currency,
      });
      return signal.aborted ? null : await writeResponse(scan, photo, response);
    } catch (error) {
      if (signal.aborted) return null;
      const failure = getRequestFailure(error);
      await updateKitchen((kitchen) => applyScanFailure(kitchen, scan, failure));
      return { failure };
    }
  };
}

function createPendingScan(location: Location): Scan {
  return {
    id: randomUUID(),
    location,
    takenAt: new Date().toISOString(),
    thumbnailKey: null,
    status: "pending",
    itemCount: 0,
  };
}

function getRequestFailure(error: unknown): RequestFailure {
  const failure = getBackendFailure(error);
  return failure === "not-subscribed" || failure === "no-rescue" ? "unreadable" : failure;
}

function applyScanFailure(kitchen: Kitchen, scan: Scan, failure: RequestFailure): Kitchen {
  switch (failure) {
    case "timeout":
    case "network":
      return recordUnansweredScan(kitchen, scan);
    case "daily-limit":
      return recordFailedScan(storeScansLeft(kitchen, scan, 0), scan);
    default:
      return recordFailedScan(kitchen, scan);
  }
}
