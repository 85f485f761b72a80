import { Nunito_500Medium } from "@expo-google-fonts/nunito/500Medium";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_900Black } from "@expo-google-fonts/nunito/900Black";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { ICON_FONT } from "@/components/ui/Icon";
import { useKitchenState } from "@/context/KitchenContext";
import { fontFamilies } from "@/styles/typography";

import { LoadFailureScreen } from "./LoadFailureScreen";

const FONT_ASSETS = {
  [fontFamilies.regular]: Nunito_500Medium,
  [fontFamilies.bold]: Nunito_700Bold,
  [fontFamilies.heavy]: Nunito_900Black,
  ...ICON_FONT,
};

void SplashScreen.preventAutoHideAsync();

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
