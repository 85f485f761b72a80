/** Returns the UTC calendar date of `instant` as `YYYY-MM-DD`. */
export function toUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, "YYYY-MM-DD".length);
}
