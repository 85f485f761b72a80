import type { AppConfig } from "@/services/appConfig";

export const DEV_APP_CONFIG: AppConfig = {
  aiProviderName: process.env.EXPO_PUBLIC_AI_PROVIDER_NAME ?? "Stand-in AI",
  termsUrl: "https://example.com/terms",
  privacyUrl: "https://example.com/privacy",
};
