import { useNavigationState } from "expo-router/react-navigation";

/** Unlike focus, selection persists while a stacked screen covers the drawer. */
export function useIsDrawerRouteSelected(routeName: string): boolean {
  return useNavigationState((state) => state.routes[state.index]?.name === routeName);
}
