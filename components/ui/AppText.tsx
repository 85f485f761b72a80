import { StyleSheet, Text, type TextProps } from "react-native";

import { useColors } from "@/context/ColorsContext";
import type { Colors } from "@/styles/colors";
import { textVariants, type TextVariant } from "@/styles/typography";

const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  style,
  ...props
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...textVariants, centered: { textAlign: "center" } });
