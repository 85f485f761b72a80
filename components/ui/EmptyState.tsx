import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/styles/metrics";

import { AppText } from "./AppText";
import { Heading } from "./Heading";

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a screen that is empty or has failed. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <Heading variant="title" isCentered>
        {title}
      </Heading>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
  illustration: { alignItems: "center" },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
