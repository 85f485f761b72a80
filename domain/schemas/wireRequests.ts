/**
 * Schemas of the callables' requests. They are strict, so no value is coerced and a collection's
 * size is checked before its elements. Each parser returns known fields only, and maps null to
 * undefined, because the callable encoder sends an undefined property as null.
 */
import { isValid } from "date-fns/isValid";
import {
  array,
  boolean,
  number,
  object,
  string,
  ValidationError,
  type InferType,
  type Schema,
} from "yup";

import { DAYS_PER_WEEK, parseLocalDate } from "../dates";
import {
  MAX_IMAGE_BASE64_LENGTH,
  MAX_ITEM_VALUE,
  MAX_NAME_LENGTH,
  MAX_PANTRY_ITEMS,
  MAX_QUANTITY_LENGTH,
  MAX_SERVINGS,
} from "../limits";
import { CATEGORIES, LOCATIONS, PLAN_KINDS, RESCUE_TYPES } from "../model";
import type {
  AnalyzePhotoRequest,
  GeneratePlanRequest,
  GenerateRescueRequest,
  PantryEntry,
  PinnedDay,
} from "../wire";

const MAX_ID_LENGTH = 128;
const MAX_TITLE_LENGTH = 300;
const MAX_AVOIDED_TITLES = 200;
const MAX_ITEMS_PER_DISH = 30;
const MIN_PLAN_DAYS = 3;

/** "/9j/" encodes the bytes FF D8 FF, with which every JPEG begins. */
const BASE64_JPEG_PATTERN = /^\/9j\/[A-Za-z0-9+/]+={0,2}$/;

function hasUniqueValues(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

const idSchema = string().required().max(MAX_ID_LENGTH);
const titleSchema = string().defined().max(MAX_TITLE_LENGTH);
const locationSchema = string().required().oneOf(LOCATIONS);

const dateSchema = string()
  .required()
  .test("calendar-date", (date) => /^\d{4}-\d\d-\d\d$/.test(date) && isValid(parseLocalDate(date)));

const itemIdsSchema = array(idSchema)
  .required()
  .max(MAX_ITEMS_PER_DISH)
  .test("unique", hasUniqueValues);

const pantryEntrySchema = object({
  id: idSchema,
  name: string().required().max(MAX_NAME_LENGTH),
  category: string().required().oneOf(CATEGORIES),
  quantity: string().defined().max(MAX_QUANTITY_LENGTH),
  location: locationSchema,
  expiresOn: dateSchema,
  estValue: number().required().min(0).max(MAX_ITEM_VALUE),
  portions: number().positive().nullable(),
}).required();

const pinnedDaySchema = object({
  date: dateSchema,
  rescueTitle: titleSchema,
  itemIds: itemIdsSchema,
  keptIds: itemIdsSchema,
  dishId: idSchema.notRequired(),
}).required();

const analyzePhotoSchema = object({
  scanId: idSchema,
  image: string().required().max(MAX_IMAGE_BASE64_LENGTH).matches(BASE64_JPEG_PATTERN),
  location: locationSchema,
  today: dateSchema,
  currency: string()
    .required()
    .matches(/^[A-Z]{3}$/),
  replaces: idSchema.notRequired(),
}).required();

/** Fields that rescue and plan requests share. */
const cookingSchema = object({
  pantry: array(pantryEntrySchema)
    .required()
    .max(MAX_PANTRY_ITEMS)
    // An array's tests run before its elements are validated, so an entry may be null here.
    .test("unique", (entries) => hasUniqueValues(entries.map((entry) => entry?.id))),
  today: dateSchema,
  avoidTitles: array(titleSchema).max(MAX_AVOIDED_TITLES).nullable(),
  servings: number().integer().min(1).max(MAX_SERVINGS).nullable(),
}).required();

const generateRescueSchema = cookingSchema.shape({
  type: string().required().oneOf(RESCUE_TYPES),
  itemIds: itemIdsSchema.min(1),
  useAi: boolean().required(),
});

const generatePlanSchema = cookingSchema.shape({
  kind: string().required().oneOf(PLAN_KINDS),
  pinned: array(pinnedDaySchema).max(DAYS_PER_WEEK).nullable(),
  skipDates: array(dateSchema).max(DAYS_PER_WEEK).nullable(),
  dayCount: number().integer().min(MIN_PLAN_DAYS).max(DAYS_PER_WEEK).nullable(),
});

function validateStrictly<Value>(schema: Schema<Value>, data: unknown): Value {
  return schema.validateSync(data, { strict: true });
}

function pickEntryFields(entry: InferType<typeof pantryEntrySchema>): PantryEntry {
  const { id, name, category, quantity, location, expiresOn, estValue } = entry;
  const portions = entry.portions ?? undefined;
  return { id, name, category, quantity, location, expiresOn, estValue, portions };
}

function pickPinnedDayFields(day: InferType<typeof pinnedDaySchema>): PinnedDay {
  const { date, rescueTitle, itemIds, keptIds } = day;
  return { date, rescueTitle, itemIds, keptIds, dishId: day.dishId ?? undefined };
}

function pickCookingFields(request: InferType<typeof cookingSchema>) {
  return {
    pantry: request.pantry.map(pickEntryFields),
    today: request.today,
    avoidTitles: request.avoidTitles ?? undefined,
    servings: request.servings ?? undefined,
  };
}

/** @throws ValidationError */
export function parseAnalyzePhotoRequest(data: unknown): AnalyzePhotoRequest {
  const request = validateStrictly(analyzePhotoSchema, data);
  const { scanId, image, location, today, currency } = request;
  return { scanId, image, location, today, currency, replaces: request.replaces ?? undefined };
}

/** @throws ValidationError */
export function parseGenerateRescueRequest(data: unknown): GenerateRescueRequest {
  const request = validateStrictly(generateRescueSchema, data);
  const { type, itemIds, useAi } = request;
  if (!itemIds.every((id) => request.pantry.some((entry) => entry.id === id))) {
    throw new ValidationError("itemIds must refer to pantry entries", itemIds, "itemIds", "known");
  }
  return { ...pickCookingFields(request), type, itemIds, useAi };
}

/** @throws ValidationError */
export function parseGeneratePlanRequest(data: unknown): GeneratePlanRequest {
  const request = validateStrictly(generatePlanSchema, data);
  return {
    ...pickCookingFields(request),
    kind: request.kind,
    pinned: request.pinned?.map(pickPinnedDayFields),
    skipDates: request.skipDates ?? undefined,
    dayCount: request.dayCount ?? undefined,
  };
}
