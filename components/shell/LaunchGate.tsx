import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { useKitchenState } from "@/context/KitchenContext";

import { FONT_ASSETS } from "./fonts";
import { LoadFailureScreen } from "./LoadFailureScreen";

/** Keeps the splash screen up until the fonts and the kitchen have loaded. Needs no network. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const status = useKitchenState((state) => state.status);
  const loadKitchen = useKitchenState((state) => state.loadKitchen);
  const isLoading = status === "loading" || (!areFontsLoaded && !fontError);

  useEffect(() => {
    void loadKitchen();
  }, [loadKitchen]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  return status === "ready" ? children : <LoadFailureScreen failure={status} />;
}
