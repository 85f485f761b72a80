export interface AppConfig {
  /** Shown on the Consent screen. When it changes, users are asked again. */
  aiProviderName: string;
  termsUrl: string;
  privacyUrl: string;
}
