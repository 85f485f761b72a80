/**
 * Scales and words amounts. An amount is one serving's share: "75 g", "0.5 tbsp", "2 slice", or a
 * bare number of whole pieces. Text without a number, such as "a handful of", is not scaled.
 */
import { toPlural, toSingular } from "./names";

const NUMERIC_AMOUNT = /^([\d.]+) ?(.*)$/;
const TEASPOONS_PER_TABLESPOON = 3;
const MILLILITRES_PER_TABLESPOON = 15;
const MAX_TABLESPOONS = 6;
const MILLILITRES_PER_LITRE = 1000;
const MINUTES_PER_HOUR = 60;
const LONGEST_DURATION_IN_MINUTES = 90;

/** Units that take no "of" before the food. */
const ABBREVIATED_UNIT = / (?:g|ml|tsp|tbsp)$/;

function scaleAmount(amount: string, servings: number): { value: number; unit: string } | null {
  const [, value, unit = ""] = NUMERIC_AMOUNT.exec(amount) ?? [];
  return value === undefined ? null : { value: Number(value) * servings, unit };
}

function roundToStep(value: number, step: number): number {
  return Math.max(step, Math.round(value / step) * step);
}

function formatHalves(value: number): string {
  const rounded = roundToStep(value, 0.5);
  return Number.isInteger(rounded) ? String(rounded) : `${Math.floor(rounded) || ""}½`;
}

function formatSpoons(teaspoons: number): string {
  if (teaspoons <= 0.25) return "¼ tsp";
  if (teaspoons < TEASPOONS_PER_TABLESPOON) return `${formatHalves(teaspoons)} tsp`;
  const tablespoons = teaspoons / TEASPOONS_PER_TABLESPOON;
  if (tablespoons <= MAX_TABLESPOONS) return `${formatHalves(tablespoons)} tbsp`;
  return `${roundToStep(tablespoons * MILLILITRES_PER_TABLESPOON, 10)} ml`;
}

/** Returns the number of whole pieces in `amount`, or null when it is not a count of pieces. */
export function countPieces(amount: string, servings: number): number | null {
  const scaled = scaleAmount(amount, servings);
  if (scaled?.unit !== "") return null;
  return scaled.value > 0.5 ? Math.round(scaled.value) : roundToStep(scaled.value, 0.25);
}

/** Returns a measure such as "150 g" or "2 cloves", or null when `amount` has no unit. */
export function formatMeasure(amount: string, servings: number): string | null {
  const scaled = scaleAmount(amount, servings);
  if (!scaled || scaled.unit === "") return null;
  const { value, unit } = scaled;
  if (unit === "tsp") return formatSpoons(value);
  if (unit === "tbsp") return formatSpoons(value * TEASPOONS_PER_TABLESPOON);
  if (unit === "ml" && value >= MILLILITRES_PER_LITRE) {
    const litres = roundToStep(value, 100) / MILLILITRES_PER_LITRE;
    return litres === 1 ? "1 litre" : `${litres} litres`;
  }
  if (unit === "g" || unit === "ml") return `${roundToStep(value, value < 100 ? 5 : 10)} ${unit}`;
  const count = roundToStep(value, 1);
  return `${count} ${count === 1 ? unit : toPlural(unit)}`;
}

/** Returns a measure or a count of pieces, without the food; null when `amount` has no number. */
export function formatBareAmount(amount: string, servings: number): string | null {
  const pieceCount = countPieces(amount, servings);
  if (pieceCount === null) return formatMeasure(amount, servings);
  return pieceCount < 1 ? "half of one" : String(pieceCount);
}

/** Returns a food with its scaled amount: "150 g rice", "half an onion", "4 slices of bread". */
export function formatFoodAmount(label: string, amount: string, servings: number): string {
  const measure = formatMeasure(amount, servings);
  if (measure) return `${measure}${ABBREVIATED_UNIT.test(measure) ? "" : " of"} ${label}`;

  const pieceCount = countPieces(amount, servings);
  if (pieceCount === null) return `${amount} ${label}`;
  if (pieceCount > 1) return `${pieceCount} ${toPlural(label)}`;
  const singular = toSingular(label);
  // An egg cannot be divided.
  if (pieceCount === 1 || singular.endsWith("egg")) return `1 ${singular}`;
  const article = /^[aeiou]/i.test(singular) ? "an" : "a";
  return `${pieceCount === 0.5 ? "half" : "a quarter of"} ${article} ${singular}`;
}

export function formatDuration(minutes: number): string {
  if (minutes >= LONGEST_DURATION_IN_MINUTES) {
    return `${formatHalves(minutes / MINUTES_PER_HOUR)} hours`;
  }
  return minutes === 1 ? "1 minute" : `${minutes} minutes`;
}

/** Sums the durations that `text` states. A time "a side" counts twice. */
export function sumStatedMinutes(text: string): number {
  let total = 0;
  for (const match of text.matchAll(
    /(\d+)(½)? (?:more )?(minute|min|hour)s?\b( (?:a|per|(?:on )?each) side)?/g,
  )) {
    const [, whole, half, unit, perSide] = match;
    const value = Number(whole) + (half ? 0.5 : 0);
    total += value * (unit === "hour" ? MINUTES_PER_HOUR : 1) * (perSide ? 2 : 1);
  }
  return total;
}
