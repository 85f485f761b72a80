import { StyleSheet } from "react-native";

import { createStylesHook } from "@/context/ColorsContext";
import { radii, sizes, spacing } from "@/styles/metrics";

import { AppText } from "./AppText";
import { Emoji } from "./Emoji";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children" | "role"> {
  label: string;
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  icon?: IconName;
  emoji?: string;
}

export function Chip({
  label,
  role = "button",
  isSelected = false,
  icon,
  emoji,
  style,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "text";
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === "button" ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} color={color} size={sizes.iconSmall} />}
      {emoji !== undefined && <Emoji symbol={emoji} size={sizes.iconSmall} />}
      <AppText variant="captionBold" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    chip: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xs,
      maxWidth: "100%",
      paddingHorizontal: spacing.md,
      borderRadius: radii.round,
      borderWidth: 1,
      borderColor: colors.chipBorder,
      backgroundColor: colors.surfaceMuted,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
  }),
);
