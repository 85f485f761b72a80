export { CrashScreen as ErrorBoundary } from "@/components/shell/CrashScreen";
export { RootStack as default } from "@/components/shell/RootStack";

/** Puts Home beneath a deep-linked screen, so that Back has a destination. */
export const unstable_settings = { anchor: "(drawer)" };
