import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Heading } from "@/components/ui/Heading";
import { createStylesHook } from "@/context/ColorsContext";
import { spacing } from "@/styles/metrics";

/** A card with a divider between its children. */
export function SettingsSection({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && <Heading style={styles.title}>{title}</Heading>}
      <Card style={styles.card}>
        {Children.map(children, (child, index) => (
          <View style={[styles.row, index > 0 && styles.divider]}>{child}</View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    section: { gap: spacing.sm },
    title: { marginTop: spacing.xs },
    card: { gap: 0, paddingVertical: 0 },
    row: { paddingVertical: spacing.xs },
    divider: { borderTopWidth: 1, borderTopColor: colors.border },
  }),
);
