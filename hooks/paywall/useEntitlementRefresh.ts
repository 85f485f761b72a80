import { useCallback } from "react";

import { useServices } from "@/context/ServicesContext";
import { isProActive, patchDevice } from "@/domain/device";

import { useKitchenUpdate } from "../useKitchenUpdate";

/** "unknown": the server was unreachable or the write failed, so the stored state is unchanged. */
type EntitlementStatus = "pro" | "free" | "unknown";

// Shared by all callers, because their requests can overlap and finish out of order.
let lastSentSequenceNumber = 0;
let lastReceivedSequenceNumber = 0;

/** Returns the only function that writes `device.isPro`. It asks the server and never rejects. */
export function useEntitlementRefresh(): () => Promise<EntitlementStatus> {
  const { backend } = useServices();
  const updateKitchen = useKitchenUpdate();

  return useCallback(async () => {
    lastSentSequenceNumber += 1;
    const sequenceNumber = lastSentSequenceNumber;
    const entitlement = await backend.syncEntitlement().catch(() => null);
    if (!entitlement) return "unknown";

    const change = await updateKitchen((kitchen) => {
      if (sequenceNumber < lastReceivedSequenceNumber) return kitchen;
      lastReceivedSequenceNumber = sequenceNumber;
      const { isPro, expiresAt, inTrial } = entitlement;
      return patchDevice(kitchen, { isPro, proExpiresAt: expiresAt, inTrial });
    });
    if (!change) return "unknown";
    return isProActive(change.after.device, new Date()) ? "pro" : "free";
  }, [backend, updateKitchen]);
}
