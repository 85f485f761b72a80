import { useDrawerStatus, type DrawerContentComponentProps } from "expo-router/drawer";
import { useEffect, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { createStylesHook } from "@/context/ColorsContext";
import { sizes, spacing } from "@/styles/metrics";

import { DrawerAvatar } from "./DrawerAvatar";

const CLOSE_ANIMATION_MS = 400;

const MENU_ITEMS: readonly { routeName: string; label: string; icon: IconName }[] = [
  { routeName: "index", label: "Home", icon: "home" },
  { routeName: "pantry", label: "Pantry", icon: "nutrition" },
  { routeName: "freezer", label: "Freezer", icon: "snow" },
  { routeName: "plans", label: "Plans", icon: "calendar" },
  { routeName: "weekly", label: "Weekly", icon: "stats-chart" },
  { routeName: "mascot", label: "Mascot", icon: "leaf" },
  { routeName: "history", label: "History", icon: "time" },
  { routeName: "settings", label: "Settings", icon: "settings" },
];

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isVisible = useIsDrawerVisible();
  const activeRouteName = state.routes[state.index]?.name;

  // A closed menu is unmounted, which keeps it out of the launch and of the focus order.
  if (!isVisible) return null;

  function openRoute(routeName: string) {
    if (routeName === activeRouteName) navigation.closeDrawer();
    else navigation.navigate(routeName);
  }

  return (
    <ScrollView
      role="navigation"
      aria-label="Menu"
      contentContainerStyle={{ paddingBottom: insets.bottom }}
    >
      <DrawerAvatar />
      {MENU_ITEMS.map(({ routeName, label, icon }) => (
        <Touchable
          key={routeName}
          aria-label={label}
          accessibilityState={{ selected: routeName === activeRouteName }}
          onPress={() => openRoute(routeName)}
          style={[styles.row, routeName === activeRouteName && styles.activeRow]}
        >
          <Icon name={icon} color="onBrand" />
          <AppText variant={routeName === activeRouteName ? "bodyBold" : "body"} color="onBrand">
            {label}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

/** True while the drawer is open or still sliding shut. */
function useIsDrawerVisible(): boolean {
  const isOpen = useDrawerStatus() === "open";
  const [wasOpen, setWasOpen] = useState(isOpen);

  useEffect(() => {
    const timer = setTimeout(() => setWasOpen(isOpen), isOpen ? 0 : CLOSE_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return isOpen || wasOpen;
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      minHeight: sizes.button,
      paddingHorizontal: spacing.xl,
    },
    activeRow: { backgroundColor: colors.drawerActiveRow },
  }),
);
