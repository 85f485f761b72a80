import { StyleSheet, Text, type TextProps } from "react-native";

import { useColors } from "@/context/ColorsContext";
import type { Colors } from "@/styles/colors";
import { getMaxFontScale, textVariants, type TextVariant } from "@/styles/typography";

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
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...textVariants, centered: { textAlign: "center" } });
