/** Loads the data of every country, so only the lazily imported currency picker may use it. */
import { countries } from "countries-list";
import { getCurrency } from "countries-list/currencies";

import { normalizeForSearch } from "./text";

interface Currency {
  /** ISO 4217 code. */
  code: string;
  name: string;
}

export interface CurrencyMatch extends Currency {
  /** The country that matched the query, when the currency's own code and name did not. */
  countryName?: string;
}

/** ISO 4217 fund codes, which the data set lists beside the currencies that shops accept. */
const FUND_CODES = ["BOV", "CHE", "CHW", "CLF", "USN", "UYI"];

/** Listed before the other currencies, which are in the order of their codes. */
const COMMON_CODES = ["USD", "EUR", "GBP", "CAD", "AUD"];

/** Every word gets a leading space, so that a substring search matches word prefixes only. */
function toSearchText(...texts: string[]): string {
  return normalizeForSearch(texts.join(" "))
    .replaceAll(".", "")
    .replace(/^|[\s()-]+/g, " ");
}

const COUNTRIES = Object.values(countries);

const SEARCH_ENTRIES = [...new Set(COUNTRIES.flatMap((country) => country.currency))]
  .filter((code) => !FUND_CODES.includes(code))
  .sort()
  .map((code) => {
    const { name, native, symbol, symbolNative } = getCurrency(code);
    return {
      currency: { code, name },
      // The plural also matches the singular, since words match by prefix.
      searchText: toSearchText(code, `${name}s`, native, symbol, symbolNative),
      countries: COUNTRIES.filter((country) => country.currency.includes(code)).map((country) => ({
        name: country.name,
        searchText: toSearchText(country.name, country.native, ...(country.alias ?? [])),
      })),
    };
  });

/**
 * Returns the circulating currencies whose code, name, symbol or country matches every word of
 * `query`. A currency whose code equals `query` comes first, and then `currentCode`.
 */
export function searchCurrencies(query: string, currentCode: string): CurrencyMatch[] {
  const words = toSearchText(query).split(" ").filter(Boolean);
  const isMatch = (searchText: string) => words.every((word) => searchText.includes(` ${word}`));
  const leadingCodes = [words.join("").toUpperCase(), currentCode, ...COMMON_CODES];
  const getRank = ({ code }: Currency) =>
    leadingCodes.includes(code) ? leadingCodes.indexOf(code) : leadingCodes.length;

  return SEARCH_ENTRIES.flatMap((entry): CurrencyMatch[] => {
    if (isMatch(entry.searchText)) return [entry.currency];
    const country = entry.countries.find(({ searchText }) =>
      isMatch(entry.searchText + searchText),
    );
    return country ? [{ ...entry.currency, countryName: country.name }] : [];
  }).sort((first, second) => getRank(first) - getRank(second));
}
