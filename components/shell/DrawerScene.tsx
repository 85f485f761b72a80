import { useDeferredValue, type ReactNode } from "react";

import { PausableKitchen } from "@/context/PausableKitchen";
import { useIsDrawerRouteSelected } from "@/hooks/useIsDrawerRouteSelected";

/** The most visited screens stay mounted, so that they open at once. */
const RETAINED_ROUTE_NAMES = ["index", "pantry"];

/** Pauses or unmounts a drawer screen while another one is selected. */
export function DrawerScene({ routeName, children }: { routeName: string; children: ReactNode }) {
  const isSelected = useIsDrawerRouteSelected(routeName);
  // Deferred, so that a preloaded screen mounts in a render that a tap can interrupt.
  const canMountHidden = useDeferredValue(true, isSelected);

  if (!RETAINED_ROUTE_NAMES.includes(routeName)) return isSelected ? children : null;
  return (
    <PausableKitchen isPaused={!isSelected}>
      {(isSelected || canMountHidden) && children}
    </PausableKitchen>
  );
}
