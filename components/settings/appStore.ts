import { Platform } from "react-native";

export const STORE_NAME = Platform.OS === "ios" ? "the App Store" : "Google Play";

export const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === "ios"
    ? "https://apps.apple.com/account/subscriptions"
    : "https://play.google.com/store/account/subscriptions";
