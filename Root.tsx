import { loadAsync } from "expo-font";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import { AppProviders } from "@/components/shell/AppProviders";
import { FONT_ASSETS } from "@/components/shell/fonts";
import type { Services } from "@/services/services";

const routes = require.context("./app");

void preventAutoHideAsync();
// The fonts load while the router is evaluated. `LaunchGate` awaits them and handles a failure.
loadAsync(FONT_ASSETS).catch(() => undefined);

export function Root({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
