import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Colors } from "@/styles/colors";
import { sizes, spacing } from "@/styles/metrics";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface MenuRowProps extends Omit<TouchableProps, "children" | "style"> {
  icon: IconName;
  iconColor?: keyof Colors;
  label: string;
  description?: string;
  /** Shown at the end of the row: a value, a chevron or a switch. */
  accessory?: ReactNode;
}

/** A pressable row of icon, label and description, for cards and sheets. */
export function MenuRow({
  icon,
  iconColor = "primary",
  label,
  description,
  accessory,
  ...props
}: MenuRowProps) {
  return (
    <Touchable aria-label={label} accessibilityHint={description} style={styles.row} {...props}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="bodyBold">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
