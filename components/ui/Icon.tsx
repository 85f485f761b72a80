import createIconSet from "@expo/vector-icons/createIconSet";

import glyphMap from "@/assets/fonts/icons.json";
import { useColors } from "@/context/ColorsContext";
import type { Colors } from "@/styles/colors";
import { sizes } from "@/styles/metrics";

const Ionicons = createIconSet(glyphMap, "icons", require("@/assets/fonts/icons.ttf"));

export const ICON_FONT = Ionicons.font;

/** The Ionicons that the app ships. After naming another one, run `npm run icons`. */
export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  color?: keyof Colors;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, color = "text", size = sizes.icon }: IconProps) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size} />;
}
