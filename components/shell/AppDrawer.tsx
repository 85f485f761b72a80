import { Drawer } from "expo-router/drawer";

import { useColors } from "@/context/ColorsContext";
import { sizes } from "@/styles/metrics";

import { DrawerMenu } from "./DrawerMenu";
import { DrawerScene } from "./DrawerScene";

export function AppDrawer() {
  const colors = useColors();
  return (
    <Drawer
      backBehavior="firstRoute"
      screenLayout={({ route, children }) => (
        <DrawerScene routeName={route.name}>{children}</DrawerScene>
      )}
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        // An edge swipe would compete with the Pantry's row swipes and Android's back gesture.
        swipeEnabled: false,
        overlayColor: colors.overlay,
        overlayAccessibilityLabel: "Close menu",
        drawerStyle: { width: sizes.drawer, backgroundColor: colors.drawer },
      }}
    />
  );
}
