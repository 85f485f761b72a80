import type { ReactNode } from "react";

import { PausableKitchen } from "@/context/PausableKitchen";
import { useIsDrawerRouteSelected } from "@/hooks/useIsDrawerRouteSelected";

/** The most visited screens stay mounted, so that they open at once. */
const RETAINED_ROUTE_NAMES = ["index", "pantry"];

/** Pauses or unmounts a drawer screen while another one is selected. */
export function DrawerScene({ routeName, children }: { routeName: string; children: ReactNode }) {
  const isSelected = useIsDrawerRouteSelected(routeName);
  if (RETAINED_ROUTE_NAMES.includes(routeName)) {
    return <PausableKitchen isPaused={!isSelected}>{children}</PausableKitchen>;
  }
  return isSelected ? children : null;
}
