import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { PipArt } from "@/components/mascot/PipArt";
import { EmptyState } from "@/components/ui/EmptyState";
import { sizes, spacing } from "@/styles/metrics";

interface FatalErrorProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** Replaces the whole app. It depends on neither the router nor the kitchen. */
export function FatalError({ title, message, children }: FatalErrorProps) {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<PipArt stage={2} mood="worried" size={sizes.illustration} />}
          title={title}
          message={message}
        >
          {children}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg },
});
