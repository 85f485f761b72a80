/** Loads the Sentry SDK. Import this module with `import()`, so that launch does not wait. */
import {
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  init,
  reactNativeErrorHandlersIntegration,
} from "@sentry/react-native";
import Constants from "expo-constants";

import { sanitizeEvent } from "./sentryEvent";

export function startSentry(dsn: string): { captureException(error: unknown): void } {
  // No sample rate is set, because even a rate of 0 installs tracing, profiling or replay.
  init({
    dsn,
    release: `crispling@${Constants.expoConfig?.version}`,
    beforeSend: (event, hint) => sanitizeEvent(event, hint.originalException),
    // Events of the native SDKs would bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    defaultIntegrations: false,
    integrations: [
      reactNativeErrorHandlersIntegration(),
      createReactNativeRewriteFrames(),
      dedupeIntegration(),
    ],
    maxBreadcrumbs: 0,
    sendClientReports: false,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAppHangTracking: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    enableLogs: false,
    enableWatchdogTerminationTracking: false,
  });
  return { captureException };
}
