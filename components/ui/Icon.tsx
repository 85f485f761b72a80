import { StyleSheet, Text } from "react-native";

import codePoints from "@/assets/fonts/icons.json";
import { useColors } from "@/context/ColorsContext";
import type { Colors } from "@/styles/colors";
import { sizes } from "@/styles/metrics";
import { fontFamilies } from "@/styles/typography";

/** The Ionicons that the app ships. After naming another one, run `npm run icons`. */
export type IconName = keyof typeof codePoints;

interface IconProps {
  name: IconName;
  color?: keyof Colors;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, color = "text", size = sizes.icon }: IconProps) {
  const colors = useColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { color: colors[color], fontSize: size }]}
    >
      {String.fromCodePoint(codePoints[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: fontFamilies.icons, userSelect: "none" },
});
