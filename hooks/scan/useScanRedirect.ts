import { router, useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";

import { useEntitlementRefresh } from "../paywall/useEntitlementRefresh";
import { useScanGate } from "../useScanGate";

/**
 * Replaces the Scan screen while a gate is closed. That covers a deep link, and also a success,
 * whose draft closes the first gate. `isLimitReported` is the server's "daily-limit".
 */
export function useScanRedirect(isLimitReported: boolean): void {
  const { blockingPath, scansLeft } = useScanGate();
  const refreshEntitlement = useEntitlementRefresh();
  const pathname = blockingPath ?? (isLimitReported ? "/paywall" : null);
  const isEntitlementStale = isLimitReported && scansLeft === null;

  useEffect(() => {
    if (isEntitlementStale) void refreshEntitlement();
  }, [isEntitlementStale, refreshEntitlement]);

  useFocusEffect(
    useCallback(() => {
      if (pathname) router.replace({ pathname, params: { intent: "scan" } });
    }, [pathname]),
  );
}
