import { ActivityIndicator, StyleSheet, View } from "react-native";

import { useColors } from "@/context/ColorsContext";
import { spacing } from "@/styles/metrics";

import { AppText } from "./AppText";

export function Spinner({ label }: { label: string }) {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator accessible aria-label={label} size="large" color={colors.primary} />
      <AppText aria-hidden color="textSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
  },
});
