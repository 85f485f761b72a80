/** Schema of the AI's answer to a scan. A wrong shape is an error; an untidy row is normalised. */
import { array, number, object, string, type InferType } from "yup";

import {
  MAX_DAYS_LEFT,
  MAX_ITEM_VALUE,
  MAX_NAME_LENGTH,
  MAX_QUANTITY_LENGTH,
  MAX_SCAN_ITEMS,
  MIN_DAYS_LEFT,
} from "../limits";
import { CATEGORIES } from "../model";
import { fromCents, toCents } from "../money";
import type { SeenItem } from "../wire";

const rowSchema = object({
  name: string().defined(),
  category: string().nullable(),
  quantity: string().nullable(),
  daysLeft: number().required(),
  estValue: number().nullable(),
}).required();

const scanOutputSchema = object({
  items: array(rowSchema).required().max(MAX_SCAN_ITEMS),
}).required();

function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns `text` on one line, truncated to `maxLength` without splitting a surrogate pair. */
function normalizeText(text: string, maxLength: number): string {
  const singleLine = text.replace(/[\s\p{Cc}]+/gu, " ").trim();
  return singleLine
    .slice(0, maxLength)
    .replace(/\p{Cs}/gu, "")
    .trim();
}

function normalizeRow(row: InferType<typeof rowSchema>): SeenItem {
  const category = row.category?.trim().toLowerCase();
  return {
    name: normalizeText(row.name, MAX_NAME_LENGTH),
    category: CATEGORIES.find((candidate) => candidate === category) ?? "other",
    quantity: normalizeText(row.quantity ?? "", MAX_QUANTITY_LENGTH),
    // Rounding down never extends a shelf life.
    daysLeft: clampNumber(Math.floor(row.daysLeft), MIN_DAYS_LEFT, MAX_DAYS_LEFT),
    estValue: fromCents(toCents(clampNumber(row.estValue ?? 0, 0, MAX_ITEM_VALUE))),
  };
}

/** @throws ValidationError */
export function parseScanOutput(output: unknown): SeenItem[] {
  const { items } = scanOutputSchema.validateSync(output, { stripUnknown: true });
  return items.map(normalizeRow).filter((item) => item.name !== "");
}
