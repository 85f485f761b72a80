import { ExpoRoot, type RequireContext } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import { AppProviders } from "@/components/shell/AppProviders";
import type { Services } from "@/services/services";
import type { KitchenStore } from "@/store/kitchenStore";

void preventAutoHideAsync();

interface RootProps {
  /** The modules in app/. */
  routes: RequireContext;
  services: Services;
  store: KitchenStore;
}

export function Root({ routes, services, store }: RootProps) {
  return (
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
