import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/styles/metrics";

interface HeaderBarProps {
  start: ReactNode;
  end?: ReactNode;
  children: ReactNode;
}

export function HeaderBar({ start, end, children }: HeaderBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{start}</View>
      <View style={styles.center}>{children}</View>
      <View style={styles.side}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget },
  center: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
});
