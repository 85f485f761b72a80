/**
 * Reads the settings of a production build, and throws an error that names every missing one.
 * Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions, so each is written out.
 */
export function readBuildSettings() {
  const values = requireValues({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_AI_PROVIDER_NAME: process.env.EXPO_PUBLIC_AI_PROVIDER_NAME,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
  });

  return {
    firebase: {
      apiKey: values.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: values.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: values.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    appConfig: {
      aiProviderName: values.EXPO_PUBLIC_AI_PROVIDER_NAME,
      termsUrl: values.EXPO_PUBLIC_TERMS_URL,
      privacyUrl: values.EXPO_PUBLIC_PRIVACY_URL,
    },
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  };
}

function requireValues<Name extends string>(
  values: Record<Name, string | undefined>,
): Record<Name, string> {
  const missingNames = (Object.keys(values) as Name[]).filter((name) => !values[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(
      `Missing production settings: ${missingNames.join(", ")}. See docs/deployment.md, or use "npm run dev".`,
    );
  }
  return values as Record<Name, string>;
}
