import { router } from "expo-router";

import { useKitchen } from "@/context/KitchenContext";
import { getScansLeft } from "@/domain/device";

import { useAiConsent } from "./useAiConsent";
import { useToday } from "./useClock";
import { useIsPro } from "./useIsPro";

interface ScanGate {
  /** Null for subscribers. */
  scansLeft: number | null;
  /** The screen that the user must pass before scanning, if any. */
  blockingPath: "/scan-result" | "/consent" | "/paywall" | null;
  /** Opens `blockingPath`, or else the Scan screen. */
  startScan(): void;
}

export function useScanGate(): ScanGate {
  const hasConsent = useAiConsent();
  const isPro = useIsPro();
  const today = useToday();
  const allowance = useKitchen((kitchen) => kitchen.scanAllowance);
  const hasDraft = useKitchen((kitchen) => kitchen.scanDraft !== null);
  const scansLeft = isPro ? null : getScansLeft(allowance, today);
  const blockingPath = getBlockingPath(hasDraft, hasConsent, scansLeft);

  function startScan() {
    router.navigate(
      blockingPath ? { pathname: blockingPath, params: { intent: "scan" } } : "/scan",
    );
  }

  return { scansLeft, blockingPath, startScan };
}

function getBlockingPath(
  hasDraft: boolean,
  hasConsent: boolean,
  scansLeft: number | null,
): ScanGate["blockingPath"] {
  if (hasDraft) return "/scan-result";
  if (!hasConsent) return "/consent";
  return scansLeft === 0 ? "/paywall" : null;
}
