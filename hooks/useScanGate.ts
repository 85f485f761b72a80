import { router } from "expo-router";

import { useKitchen } from "@/context/KitchenContext";
import { getScansLeft } from "@/domain/device";

import { openPaywall } from "./navigation";
import { useAiConsent } from "./useAiConsent";
import { useToday } from "./useClock";
import { useIsPro } from "./useIsPro";

interface ScanGate {
  /** Null for subscribers. */
  scansLeft: number | null;
  /** Opens an unsaved result, the Consent screen, the Paywall or the Scan screen, in that order. */
  startScan(): void;
}

export function useScanGate(): ScanGate {
  const hasConsent = useAiConsent();
  const isPro = useIsPro();
  const today = useToday();
  const allowance = useKitchen((kitchen) => kitchen.scanAllowance);
  const hasDraft = useKitchen((kitchen) => kitchen.scanDraft !== null);
  const scansLeft = isPro ? null : getScansLeft(allowance, today);

  function startScan() {
    if (hasDraft) router.navigate("/scan-result");
    else if (!hasConsent) router.navigate({ pathname: "/consent", params: { intent: "scan" } });
    else if (scansLeft === 0) openPaywall("scan");
    else router.navigate("/scan");
  }

  return { scansLeft, startScan };
}
