import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { useKitchenState } from "@/context/KitchenContext";

import { LoadFailureScreen } from "./LoadFailureScreen";

/** Keeps the splash screen up until the kitchen has loaded. Needs no network. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const status = useKitchenState((state) => state.status);
  const isLoading = status === "loading";

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return status === "ready" ? children : <LoadFailureScreen failure={status} />;
}
