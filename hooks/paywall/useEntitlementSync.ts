import { useEffect } from "react";

import { useKitchen } from "@/context/KitchenContext";

import { useBackgroundTask } from "../useBackgroundTask";
import { useIsPro } from "../useIsPro";
import { useEntitlementRefresh } from "./useEntitlementRefresh";

/** Refreshes the entitlement on mount, on resume, on reconnection and when `proExpiresAt` passes. */
export function useEntitlementSync(): void {
  const refreshEntitlement = useEntitlementRefresh();
  const isPro = useIsPro();
  const isRenewalDue = useKitchen((kitchen) => kitchen.device.isPro) && !isPro;

  useBackgroundTask(refreshEntitlement);

  useEffect(() => {
    if (isRenewalDue) void refreshEntitlement();
  }, [isRenewalDue, refreshEntitlement]);
}
