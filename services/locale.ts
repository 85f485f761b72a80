import { getLocales } from "expo-localization";

const FALLBACK_CURRENCY = "USD";

export function getLocaleCurrency(): string {
  return getLocales()[0].currencyCode ?? FALLBACK_CURRENCY;
}
