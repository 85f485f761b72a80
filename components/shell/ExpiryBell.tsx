import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { createStylesHook } from "@/context/ColorsContext";
import { useKitchen } from "@/context/KitchenContext";
import { countExpiringSoon } from "@/domain/freshness";
import { formatCount } from "@/domain/text";
import { useToday } from "@/hooks/useClock";
import { radii, sizes, spacing } from "@/styles/metrics";

const MAX_DISPLAYED_COUNT = 99;

export function ExpiryBell() {
  const styles = useStyles();
  const today = useToday();
  const count = useKitchen((kitchen) => countExpiringSoon(kitchen.items, today));

  return (
    <Touchable
      aria-label={`${formatCount(count, "item")} expiring soon`}
      onPress={() => router.navigate("/pantry")}
      style={styles.bell}
    >
      <Icon name="notifications-outline" color="heading" size={sizes.iconLarge} />
      {count > 0 && (
        <View style={styles.badge}>
          <AppText variant="label" color="onDanger" allowFontScaling={false}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bell: { alignItems: "center", justifyContent: "center" },
    badge: {
      position: "absolute",
      top: spacing.xxs,
      right: spacing.xxs,
      minWidth: sizes.countBadge,
      height: sizes.countBadge,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: spacing.xs,
      borderRadius: radii.round,
      backgroundColor: colors.danger,
    },
  }),
);
