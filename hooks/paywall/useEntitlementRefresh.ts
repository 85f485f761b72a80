import { useCallback } from "react";

import { useServices } from "@/context/ServicesContext";
import { isProActive, patchDevice } from "@/domain/device";
import { createSequencer } from "@/domain/sequencer";

import { useKitchenUpdate } from "../useKitchenUpdate";

/** "unknown": the server was unreachable or the write failed, so the stored state is unchanged. */
type EntitlementStatus = "pro" | "free" | "unknown";

// Shared by all callers, because their requests can overlap.
const sequencer = createSequencer();

/** Returns the only function that writes `device.isPro`. It asks the server and never rejects. */
export function useEntitlementRefresh(): () => Promise<EntitlementStatus> {
  const { backend } = useServices();
  const updateKitchen = useKitchenUpdate();

  return useCallback(async () => {
    const sequenceNumber = sequencer.startRequest();
    const entitlement = await backend.syncEntitlement().catch(() => null);
    if (!entitlement) return "unknown";

    const change = await updateKitchen((kitchen) => {
      if (!sequencer.acceptResponse(sequenceNumber)) return kitchen;
      const { isPro, expiresAt, inTrial } = entitlement;
      return patchDevice(kitchen, { isPro, proExpiresAt: expiresAt, inTrial });
    });
    if (!change) return "unknown";
    return isProActive(change.after.device, new Date()) ? "pro" : "free";
  }, [backend, updateKitchen]);
}
