import { useEffect, useRef, useState } from "react";

import { useKitchenStore } from "@/context/KitchenContext";
import { useServices } from "@/context/ServicesContext";
import type { Location } from "@/domain/model";
import { getPhotoFailure, type EncodedPhoto, type PhotoSource } from "@/services/photos";

import { useAsyncAction } from "../useAsyncAction";
import { usePhotoPurge } from "./usePhotoPurge";
import { useRecoveredPhoto } from "./usePhotoRecovery";
import { useScanRequest, type FailedAttempt } from "./useScanRequest";

interface FlowState extends Partial<FailedAttempt> {
  /** "scanning" also lasts through the redirect that follows a success. */
  status: "idle" | "scanning" | "stopped";
  /** Undefined until the user picks a photo; null while it is encoded, or if that failed. */
  photo?: EncodedPhoto | null;
  /** Whether the running scan replaces an unanswered one. The server refunds one such scan a day. */
  isReplacement?: boolean;
}

/** The state and actions of the Scan screen. Unmounting cancels the running scan. */
export function useScanFlow(location: Location) {
  const { photos, connectivity } = useServices();
  const store = useKitchenStore();
  const requestScan = useScanRequest();
  const purgePhotos = usePhotoPurge();
  const recoveredPhoto = useRecoveredPhoto();
  const [state, setState] = useState<FlowState>({ status: "idle" });
  const controllerRef = useRef<AbortController | null>(null);
  const { status, failure, retryWrite, isReplacement = false, photo = recoveredPhoto } = state;

  useEffect(() => () => controllerRef.current?.abort(), []);

  useEffect(() => {
    void connectivity.isOffline().then((isOffline) => {
      if (isOffline) setState((current) => ({ ...current, failure: "offline" }));
    });
    return connectivity.subscribeToReconnect(() =>
      setState((current) =>
        current.failure === "offline" ? { ...current, failure: undefined } : current,
      ),
    );
  }, [connectivity]);

  /** Aborts the previous attempt, so that at most one can change the state. */
  function beginAttempt(): AbortSignal {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  async function runAttempt(
    scannedPhoto: EncodedPhoto,
    signal: AbortSignal,
    attemptScan = () => requestScan(scannedPhoto, location, signal),
  ) {
    const { pendingScan } = store.getState().kitchen;
    setState({ status: "scanning", photo: scannedPhoto, isReplacement: pendingScan !== null });
    const failedAttempt = await attemptScan();
    if (!failedAttempt || signal.aborted) return;
    setState({ status: "stopped", photo: scannedPhoto, ...failedAttempt });
  }

  async function acquirePhoto(source: PhotoSource): Promise<EncodedPhoto | null> {
    const pickedPhoto = await photos.pickPhoto(source);
    if (!pickedPhoto) return null;
    setState({ status: "scanning", photo: null });
    return photos.encodePhoto(pickedPhoto);
  }

  // The action stays pending until the purge, which would delete the file of a second picker.
  const [scanNewPhoto] = useAsyncAction(async (source: PhotoSource) => {
    const signal = beginAttempt();
    if (await connectivity.isOffline()) return setState({ ...state, failure: "offline" });
    try {
      const newPhoto = await acquirePhoto(source).finally(purgePhotos);
      if (newPhoto && !signal.aborted) void runAttempt(newPhoto, signal);
    } catch (error) {
      if (signal.aborted) return;
      setState({ status: "stopped", photo: null, failure: getPhotoFailure(error) });
    }
  });

  function scanCurrentPhoto() {
    if (photo) void runAttempt(photo, beginAttempt(), retryWrite);
  }

  function cancelScan() {
    controllerRef.current?.abort();
    setState({ status: "stopped", photo });
  }

  return { status, failure, photo, isReplacement, scanNewPhoto, scanCurrentPhoto, cancelScan };
}
