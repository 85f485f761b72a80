import { StyleSheet } from "react-native";

import { useColors } from "@/context/ColorsContext";
import { radii, sizes, spacing } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface CardActionProps {
  label: string;
  /** What the card shows. The accessible name is "`label`: `subject`". */
  subject: string;
  icon: IconName;
  color?: "primary" | "danger";
  disabled?: boolean;
  onPress(): void;
}

/** A small button, icon over label, at the end of a card in a list. */
export function CardAction({
  label,
  subject,
  icon,
  color = "primary",
  disabled,
  onPress,
}: CardActionProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`${label}: ${subject}`}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.action, { backgroundColor: colors[`${color}Muted`] }]}
    >
      <Icon name={icon} color={color} size={sizes.iconSmall} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: "center",
    justifyContent: "center",
    marginRight: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
});
