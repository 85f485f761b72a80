import { useNavigationState } from "expo-router/react-navigation";
import type { ReactNode } from "react";

const HOME_ROUTE_NAME = "index";

/**
 * Unmounts a drawer screen other than Home when another one is selected. Each visit then starts
 * without the last one's filters, and hidden screens do no work.
 */
export function DrawerScene({ routeName, children }: { routeName: string; children: ReactNode }) {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.name === routeName);
  return isSelected || routeName === HOME_ROUTE_NAME ? children : null;
}
