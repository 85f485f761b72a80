import { Nunito_500Medium } from "@expo-google-fonts/nunito/500Medium";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_900Black } from "@expo-google-fonts/nunito/900Black";
import { useFonts } from "expo-font";
import { Platform } from "react-native";

import { fontFamilies } from "@/styles/typography";

const FONT_ASSETS = {
  [fontFamilies.regular]: Nunito_500Medium,
  [fontFamilies.bold]: Nunito_700Bold,
  [fontFamilies.heavy]: Nunito_900Black,
  [fontFamilies.icons]: require("@/assets/fonts/icons.ttf"),
};

/** Loads, for Expo Go, the fonts that a phone build embeds. A browser has them from index.html. */
export function useAreFontsReady(): boolean {
  const [areLoaded, error] = useFonts(Platform.OS === "web" ? {} : FONT_ASSETS);
  if (error) throw error;
  return areLoaded;
}
