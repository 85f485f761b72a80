import { Stack } from "expo-router";

import { useColors } from "@/context/ColorsContext";

const FULL_SCREEN_ANIMATION = { animation: "fade", gestureEnabled: false } as const;

export function RootStack() {
  const colors = useColors();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Screen name="(drawer)" />
      <Stack.Screen name="celebration" options={FULL_SCREEN_ANIMATION} />
      <Stack.Screen name="evolution" options={FULL_SCREEN_ANIMATION} />
    </Stack>
  );
}
