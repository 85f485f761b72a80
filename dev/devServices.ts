import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { phoneServices } from "@/phoneServices";
import { createDeviceConnectivity } from "@/services/connectivity";
import { createCrashReporter } from "@/services/crashReporter";
import type { Services } from "@/services/services";

import { DEV_APP_CONFIG } from "./appConfig";
import { browserServices, createBrowserConnectivity } from "./standIns/browserServices";
import { createEmulatorBackend } from "./standIns/emulatorBackend";
import { createLocalBilling } from "./standIns/localBilling";
import {
  createBrowserThumbnailStore,
  createFileThumbnailStore,
} from "./standIns/localThumbnailStore";

export function createDevServices(): Services {
  const isBrowser = Platform.OS === "web";
  const backend = createEmulatorBackend(AsyncStorage);
  return {
    ...phoneServices,
    ...(isBrowser ? browserServices : {}),
    config: DEV_APP_CONFIG,
    backend,
    billing: createLocalBilling({ storage: AsyncStorage, backend }),
    thumbnails: isBrowser ? createBrowserThumbnailStore(AsyncStorage) : createFileThumbnailStore(),
    connectivity: isBrowser ? createBrowserConnectivity() : createDeviceConnectivity(),
    crashReporter: createCrashReporter(undefined),
  };
}
