import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CurrentPip } from "@/components/mascot/CurrentPip";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { createStylesHook } from "@/context/ColorsContext";
import { useKitchen } from "@/context/KitchenContext";
import { formatPipTitle } from "@/domain/mascotGrowth";
import { formatCount } from "@/domain/text";
import { usePipAppearance } from "@/hooks/mascot/usePipAppearance";
import { radii, sizes, spacing } from "@/styles/metrics";

export function DrawerAvatar() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const feedPoints = useKitchen((kitchen) => kitchen.mascot.feedPoints);
  const { stage } = usePipAppearance();

  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.xl }]}>
      <View style={styles.avatar}>
        <CurrentPip size={sizes.avatar} mood="happy" />
      </View>
      <Heading variant="figure" color="onBrand" isCentered>
        {formatPipTitle(stage)}
      </Heading>
      <AppText variant="caption" color="onBrand">
        {formatCount(feedPoints, "point")}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    container: {
      alignItems: "center",
      padding: spacing.lg,
      marginBottom: spacing.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.drawerActiveRow,
    },
    avatar: {
      padding: spacing.sm,
      marginBottom: spacing.sm,
      borderRadius: radii.round,
      borderWidth: 3,
      borderColor: colors.onBrand,
      backgroundColor: colors.avatar,
    },
  }),
);
