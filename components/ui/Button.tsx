import { ActivityIndicator, StyleSheet } from "react-native";

import { createStylesHook, useColors } from "@/context/ColorsContext";
import type { Colors } from "@/styles/colors";
import { radii, sizes, spacing } from "@/styles/metrics";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

const LABEL_COLORS = {
  primary: "onPrimary",
  secondary: "primary",
  danger: "onDanger",
  text: "primary",
  dangerText: "danger",
} satisfies Record<string, keyof Colors>;

interface ButtonProps extends Omit<TouchableProps, "children" | "onPress"> {
  label: string;
  /** "dangerText" has enough contrast on a surface only, not on the background. */
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  onPress(): void;
}

export function Button({
  label,
  variant = "primary",
  icon,
  isLoading,
  disabled,
  style,
  onPress,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isLoading && icon && <Icon name={icon} color={labelColor} />}
      <AppText variant="bodyBold" color={labelColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    button: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.sm,
      minHeight: sizes.button,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.card,
    },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.primary },
    secondary: { backgroundColor: colors.surface, borderWidth: 1.5, borderColor: colors.primary },
    danger: { backgroundColor: colors.danger },
    text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
    dangerText: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  }),
);
