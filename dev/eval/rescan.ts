/**
 * Scores `findFood` and `matchRescan` on a readings file: `npm run eval:rescan -- FILE`.
 * docs/foods.md describes the file's format.
 */
import { readFileSync } from "node:fs";
import { array, object, string, type InferType } from "yup";

import { findFood } from "@/domain/foods";
import { CATEGORIES } from "@/domain/model";
import { matchRescan } from "@/domain/rescan";

/** Value of `sameAs` for a pair that is left out of the score. */
const ARGUABLE = "?";

const itemSchema = object({ name: string().required(), category: string().oneOf(CATEGORIES) });
const readingsSchema = array(
  object({
    first: array(itemSchema.required()).required(),
    second: array(
      itemSchema.shape({ sameAs: string().nullable().defined() }).required(),
    ).required(),
  }).required(),
).required();

type Readings = InferType<typeof readingsSchema>;

function formatShare(count: number, total: number): string {
  return total === 0 ? "no cases" : `${count}/${total} (${((100 * count) / total).toFixed(1)}%)`;
}

function listOutcomes(readings: Readings) {
  return readings
    .flatMap(({ first, second }) => {
      const pantry = first.map((item, index) => ({ ...item, id: String(index) }));
      const matchedIds = matchRescan(second, pantry);
      return second.map(({ name, sameAs }, index) => ({
        seen: name,
        expected: sameAs,
        actual: pantry.find((item) => item.id === matchedIds[index])?.name ?? null,
      }));
    })
    .filter(({ expected }) => expected !== ARGUABLE);
}

function printReport(readings: Readings): void {
  const items = readings.flatMap(({ first, second }) => [...first, ...second]);
  const names = [...new Set(items.map((item) => item.name))];
  const unknownNames = names.filter((name) => !findFood(name));
  const outcomes = listOutcomes(readings);
  const pairs = outcomes.filter(({ expected }) => expected !== null);
  const errors = outcomes.filter(({ expected, actual }) => actual !== expected);
  const matchedCount = pairs.filter(({ expected, actual }) => actual === expected).length;
  const wrongMergeCount = errors.filter(({ actual }) => actual !== null).length;

  if (errors.length > 0) console.table(errors);
  if (unknownNames.length > 0) console.log(`Not in the catalogue: ${unknownNames.join("; ")}\n`);
  console.log(`Names found:    ${formatShare(names.length - unknownNames.length, names.length)}`);
  console.log(`Pairs matched:  ${formatShare(matchedCount, pairs.length)}`);
  console.log(`Wrongly merged: ${formatShare(wrongMergeCount, outcomes.length)}`);
}

try {
  const filePath = process.argv[2];
  if (!filePath) throw new Error("Usage: npm run eval:rescan -- FILE");
  printReport(readingsSchema.validateSync(JSON.parse(readFileSync(filePath, "utf8"))));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
