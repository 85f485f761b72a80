import { ExpoRoot } from "expo-router";

import { AppProviders } from "@/components/shell/AppProviders";
import type { Services } from "@/services/services";

const routes = require.context("./app");

export function Root({ services }: { services: Services }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
