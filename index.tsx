import "@expo/metro-runtime";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";

import { createFirebaseBackend } from "@/firebase/backend";
import { createNativeSetup } from "@/firebase/nativeSetup";
import { createDeviceConnectivity } from "@/services/connectivity";
import { createCrashReporter } from "@/services/crashReporter";
import type { Services } from "@/services/services";
import { openKitchenStore } from "@/store/openKitchenStore";

import { readBuildSettings } from "./buildSettings";
import { phoneServices } from "./phoneServices";
import { Root } from "./Root";

const routes = require.context("./app");
const settings = readBuildSettings();

const services: Services = {
  ...phoneServices,
  config: settings.appConfig,
  backend: createFirebaseBackend({
    config: settings.firebase,
    storage: AsyncStorage,
    createSetup: (sdk) => createNativeSetup(sdk, AsyncStorage),
  }),
  connectivity: createDeviceConnectivity(),
  crashReporter: createCrashReporter(settings.sentryDsn),
  // docs/deployment.md describes how to supply these two.
  billing: null,
  thumbnails: null,
};

const store = openKitchenStore(services.storage);

registerRootComponent(() => <Root routes={routes} services={services} store={store} />);
