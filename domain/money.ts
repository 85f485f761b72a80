const CENTS_PER_UNIT = 100;

const formattersByCurrency = new Map<string, Intl.NumberFormat>();

export function toCents(amount: number): number {
  return Math.round(amount * CENTS_PER_UNIT);
}

export function fromCents(cents: number): number {
  return cents / CENTS_PER_UNIT;
}

/** Sums `amounts` in whole cents, so that floating-point error cannot accumulate. */
export function sumMoney(amounts: readonly number[]): number {
  return fromCents(amounts.reduce((total, amount) => total + toCents(amount), 0));
}

/** Formats `amount` in the device's locale. `currency` is an ISO 4217 code. */
export function formatMoney(amount: number, currency: string): string {
  let formatter = formattersByCurrency.get(currency);
  if (!formatter) {
    formatter = new Intl.NumberFormat(undefined, { style: "currency", currency });
    formattersByCurrency.set(currency, formatter);
  }
  return formatter.format(amount);
}
