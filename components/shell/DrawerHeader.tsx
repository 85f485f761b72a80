import { useNavigation } from "expo-router";
import type { DrawerNavigationProp } from "expo-router/drawer";
import { memo } from "react";

import { PipLogo } from "@/components/mascot/PipLogo";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { sizes } from "@/styles/metrics";

import { ExpiryBell } from "./ExpiryBell";
import { HeaderBar } from "./HeaderBar";

export const DrawerHeader = memo(function DrawerHeader() {
  const navigation = useNavigation<DrawerNavigationProp<Record<string, undefined>>>();
  return (
    <HeaderBar
      start={
        <IconButton
          icon="menu"
          label="Open menu"
          color="heading"
          iconSize={sizes.iconLarge}
          onPress={() => navigation.openDrawer()}
        />
      }
      end={<ExpiryBell />}
    >
      <PipLogo size={sizes.logo} />
      <AppText variant="title" color="heading" allowFontScaling={false}>
        Crispling
      </AppText>
    </HeaderBar>
  );
});
