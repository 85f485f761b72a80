import { useNavigation } from "expo-router";
import type { DrawerNavigationProp } from "expo-router/drawer";
import { useEffect } from "react";

import { useHasLaunched } from "@/hooks/useHasLaunched";

/** Renders the Pantry off screen once Home is usable. */
export function PantryPreloader() {
  const navigation = useNavigation<DrawerNavigationProp<{ pantry: undefined }>>();
  const hasLaunched = useHasLaunched();

  useEffect(() => {
    if (hasLaunched && navigation.isFocused()) navigation.preload("pantry");
  }, [hasLaunched, navigation]);

  return null;
}
