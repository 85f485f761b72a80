import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { spacing } from "@/styles/metrics";

/** A row of `PipTile`s that scrolls sideways when they do not fit. */
export function TileStrip({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Card role="radiogroup" aria-label={label} style={styles.card}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { flexGrow: 1, padding: spacing.sm },
});
