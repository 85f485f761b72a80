import { StyleSheet } from "react-native";

import { spacing } from "@/styles/metrics";

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  list: { gap: spacing.sm },
  spread: { justifyContent: "space-between" },
});
