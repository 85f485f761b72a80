import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { ColorsContext } from "@/context/ColorsContext";
import { KitchenContext } from "@/context/KitchenContext";
import { ServicesContext } from "@/context/ServicesContext";
import { ToastProvider } from "@/context/ToastContext";
import type { Services } from "@/services/services";
import type { KitchenStore } from "@/store/kitchenStore";
import { darkColors, lightColors } from "@/styles/colors";
import { sizes } from "@/styles/metrics";

import { BackgroundTasks } from "./BackgroundTasks";
import { LaunchGate } from "./LaunchGate";

interface AppProvidersProps {
  services: Services;
  store: KitchenStore;
  children: ReactNode;
}

export function AppProviders({ services, store, children }: AppProvidersProps) {
  const colors = useColorScheme() === "dark" ? darkColors : lightColors;

  return (
    <ServicesContext value={services}>
      <KitchenContext value={store}>
        <ColorsContext value={colors}>
          <ToastProvider>
            <StatusBar style="auto" />
            <SafeAreaProvider
              initialMetrics={initialWindowMetrics}
              style={{ backgroundColor: colors.background }}
            >
              <View role="main" style={styles.app}>
                <LaunchGate>
                  {children}
                  <BackgroundTasks />
                </LaunchGate>
              </View>
            </SafeAreaProvider>
          </ToastProvider>
        </ColorsContext>
      </KitchenContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  app: {
    flex: 1,
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
    overflow: "hidden",
  },
});
