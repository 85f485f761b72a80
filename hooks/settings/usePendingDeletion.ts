import { useCallback, useEffect, useState } from "react";

import { useServices } from "@/context/ServicesContext";

import { useBackgroundTask } from "../useBackgroundTask";
import { useRemoteDeletion, type PendingDeletion, type RemoteDeletion } from "./useRemoteDeletion";

interface DeletionStatus {
  /** What the latest attempt left undeleted. */
  pendingDeletion: PendingDeletion | null;
  /** Makes another attempt and updates `pendingDeletion`. */
  deleteRemoteData: RemoteDeletion;
}

/** Tracks the queued deletions for display, by repeating them on the background retry's triggers. */
export function usePendingDeletion(): DeletionStatus {
  const { backend } = useServices();
  const attemptDeletion = useRemoteDeletion();
  const [wasPendingAtMount, setWasPendingAtMount] = useState(false);
  const [latestResult, setLatestResult] = useState<PendingDeletion | null>();

  const deleteRemoteData = useCallback(async () => {
    const result = await attemptDeletion();
    setLatestResult(result);
    return result;
  }, [attemptDeletion]);
  useBackgroundTask(deleteRemoteData);

  // The first attempt can take until its timeout, and reading the queue needs no network.
  useEffect(() => {
    backend.hasRetiredIdentities().then(setWasPendingAtMount, () => undefined);
  }, [backend]);

  const initialResult = wasPendingAtMount ? "server-data" : null;
  return {
    pendingDeletion: latestResult === undefined ? initialResult : latestResult,
    deleteRemoteData,
  };
}
