import { StyleSheet, View, type ViewProps } from "react-native";

import { createStylesHook } from "@/context/ColorsContext";
import { radii, shadows, spacing } from "@/styles/metrics";

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.large,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
  }),
);
