/** Parsers for numbers as people type them. Each error is a sentence for the user. */
import { MAX_DAYS_LEFT, MAX_ITEM_VALUE, MIN_DAYS_LEFT } from "./limits";

export type ParsedNumber = { value: number; error?: never } | { value?: never; error: string };

const CURRENCY_MARK =
  "(?:[a-z]{0,2}[$£¥฿\\u20a0-\\u20bf]|kr\\.?|zł|kč|ft|lei|rs\\.?|rp|rm|r|円|元|원)";
const PLAIN_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;
/** Digits in groups, as in "1,234.50", "1.234,50", "1 234" or "1,23,456". */
const GROUPED_AMOUNT = /^(\d{1,3}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

/** Parses a price. Empty text is 0. `currency` is the ISO 4217 code that may accompany it. */
export function parseAmount(text: string, currency: string): ParsedNumber {
  const normalizedText = normalizeDigits(text);
  if (normalizedText === "") return { value: 0 };

  const mark = `(?:${currency}|${CURRENCY_MARK})`;
  const digits = normalizedText.replace(new RegExp(`^${mark}|${mark}$`, "gi"), "").trim();
  if (digits.startsWith("-")) return { error: "A value can't be negative." };

  const parts = splitAmount(digits);
  if (!parts) return { error: "Enter a number, like 2.50." };
  // "2.505" and "48,350" could each be a decimal or a thousand, so neither is guessed.
  if (parts.fraction.length > 2)
    return { error: "Use two decimals at most, and no thousands separator." };

  const value = Number(`0${parts.integer}.${parts.fraction}0`);
  return value > MAX_ITEM_VALUE ? { error: `Enter ${MAX_ITEM_VALUE} or less.` } : { value };
}

export function parseDaysLeft(text: string): ParsedNumber {
  const match = /^([+-]?\d+) ?(?:d|days?)?$/i.exec(normalizeDigits(text));
  if (!match) return { error: "Enter a whole number of days, like 3, or pick a date." };
  const value = Number(match[1]);
  if (value < MIN_DAYS_LEFT || value > MAX_DAYS_LEFT) {
    return { error: `Enter between ${MIN_DAYS_LEFT} and ${MAX_DAYS_LEFT} days.` };
  }
  return { value };
}

function splitAmount(digits: string): { integer: string; fraction: string } | null {
  if (!/\d/.test(digits)) return null;
  const plainMatch = PLAIN_AMOUNT.exec(digits);
  if (plainMatch) return { integer: plainMatch[1] ?? "", fraction: plainMatch[2] ?? "" };
  const [, groups, , fraction = ""] = GROUPED_AMOUNT.exec(digits) ?? [];
  return groups === undefined ? null : { integer: groups.replace(/\D/g, ""), fraction };
}

/** Converts the digits, separators and minus signs of localised keypads to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, ".")
    .replace(/[−–—]/g, "-")
    .trim();
}
