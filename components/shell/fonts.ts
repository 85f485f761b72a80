import { Nunito_500Medium } from "@expo-google-fonts/nunito/500Medium";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import { Nunito_900Black } from "@expo-google-fonts/nunito/900Black";

import { ICON_FONT } from "@/components/ui/Icon";
import { fontFamilies } from "@/styles/typography";

export const FONT_ASSETS = {
  [fontFamilies.regular]: Nunito_500Medium,
  [fontFamilies.bold]: Nunito_700Bold,
  [fontFamilies.heavy]: Nunito_900Black,
  ...ICON_FONT,
};
