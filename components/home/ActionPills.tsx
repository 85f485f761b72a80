import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { createStylesHook } from "@/context/ColorsContext";
import { useKitchen } from "@/context/KitchenContext";
import { formatCount } from "@/domain/text";
import { useScanGate } from "@/hooks/useScanGate";
import { radii, shadows, sizes, spacing } from "@/styles/metrics";

const LINKS = [
  { path: "/pantry", label: "Pantry", icon: "nutrition", style: "pantry" },
  { path: "/plans", label: "Plans", icon: "calendar", style: "plans" },
] as const;

export function ActionPills() {
  const styles = useStyles();
  const { scansLeft, startScan } = useScanGate();
  const hasDraft = useKitchen((kitchen) => kitchen.scanDraft !== null);
  const caption = getScanCaption(scansLeft, hasDraft);

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Scan, ${caption}`}
        onPress={startScan}
        style={[styles.pill, styles.scan]}
      >
        <Icon name="scan" color="onBrand" size={sizes.iconLarge} />
        <View style={styles.scanText}>
          <AppText variant="figure" color="onBrand">
            Scan
          </AppText>
          <AppText variant="label" color="onBrand">
            {caption}
          </AppText>
        </View>
      </Touchable>
      {LINKS.map(({ path, label, icon, style }) => (
        <Touchable
          key={path}
          aria-label={label}
          onPress={() => router.navigate(path)}
          style={[styles.pill, styles[style]]}
        >
          <Icon name={icon} color="onBrand" />
          <AppText variant="captionBold" color="onBrand">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

function getScanCaption(scansLeft: number | null, hasDraft: boolean): string {
  if (hasDraft) return "Finish your last one";
  return scansLeft === null ? "Unlimited" : `${formatCount(scansLeft, "scan")} left today`;
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
    pill: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.sm,
      borderRadius: radii.pill,
      boxShadow: shadows.card,
    },
    scan: {
      flexDirection: "row",
      gap: spacing.sm,
      paddingHorizontal: spacing.sm,
      backgroundColor: colors.pillGreen,
    },
    scanText: { flexShrink: 1 },
    pantry: { backgroundColor: colors.pillOrange },
    plans: { backgroundColor: colors.pillBlue },
  }),
);
