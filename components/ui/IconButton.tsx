import { StyleSheet } from "react-native";

import { useColors } from "@/context/ColorsContext";
import type { Colors } from "@/styles/colors";
import { radii, sizes } from "@/styles/metrics";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** Accessible name. */
  label: string;
  color?: keyof Colors;
  fill?: keyof Colors;
  iconSize?: number;
  disabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color = "primary",
  fill,
  iconSize = sizes.icon,
  disabled,
  onPress,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.card },
});
