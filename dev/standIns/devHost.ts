import Constants from "expo-constants";
import { Platform } from "react-native";

import { LOOPBACK_HOST } from "../endpoints";

/** Returns the host that served the app, where the emulators and stand-in servers also run. */
export function getDevHost(): string {
  const hostname =
    Platform.OS === "web" ? location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
  // The emulators listen on IPv4 only, and "localhost" may resolve to ::1.
  return hostname === undefined || hostname === "localhost" ? LOOPBACK_HOST : hostname;
}
