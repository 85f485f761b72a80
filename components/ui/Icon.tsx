import Ionicons from "@expo/vector-icons/Ionicons";

import { useColors } from "@/context/ColorsContext";
import type { Colors } from "@/styles/colors";
import { sizes } from "@/styles/metrics";

export type IconName = keyof typeof Ionicons.glyphMap;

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
