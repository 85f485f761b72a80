import { Platform, type TextStyle } from "react-native";

/** The fonts that app.json embeds. iOS selects one by its PostScript name, Android by its file name. */
export const fontFamilies = Platform.select({
  ios: { regular: "Nunito-Medium", bold: "Nunito-Bold", heavy: "Nunito-Black", icons: "Ionicons" },
  default: {
    regular: "Nunito_500Medium",
    bold: "Nunito_700Bold",
    heavy: "Nunito_900Black",
    icons: "icons",
  },
});

/** Font scale limit for headers, badges and other text that cannot wrap. */
export const MAX_CHROME_FONT_SCALE = 1.3;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 36;

export const textVariants = {
  display: { fontFamily: fontFamilies.heavy, fontSize: 44, lineHeight: 54 },
  hero: { fontFamily: fontFamilies.heavy, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fontFamilies.heavy, fontSize: 24, lineHeight: 31 },
  figure: { fontFamily: fontFamilies.heavy, fontSize: 20, lineHeight: 27 },
  section: {
    fontFamily: fontFamilies.heavy,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: 0.4,
    textTransform: "uppercase",
  },
  subtitle: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  bodyLarge: { fontFamily: fontFamilies.regular, fontSize: 19, lineHeight: 27 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19 },
  captionBold: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** Body text may double. Headings grow less, as they do in both systems' own type scales. */
export function getMaxFontScale(variant: TextVariant): number {
  const scale = MAX_SCALED_FONT_SIZE / textVariants[variant].fontSize;
  return Math.max(MAX_CHROME_FONT_SCALE, Math.min(MAX_FONT_SCALE, scale));
}
