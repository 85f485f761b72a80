import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "@/styles/metrics";

interface RowProps extends ViewProps {
  /** Moves children that do not fit to the next line. */
  isWrapping?: boolean;
}

export function Row({ isWrapping, style, ...props }: RowProps) {
  return <View style={[styles.row, isWrapping && styles.wrapping, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wrapping: { flexWrap: "wrap" },
});
