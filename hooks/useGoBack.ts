import { router, useNavigation } from "expo-router";
import { useCallback } from "react";

/**
 * Returns a function that closes the calling screen, and shows Home if a deep link left no other.
 * It has no effect once the screen has lost focus, so a double tap closes one screen.
 */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace("/");
  }, [navigation]);
}
