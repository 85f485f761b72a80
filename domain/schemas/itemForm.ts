import { object, string, type InferType } from "yup";

import { addDaysToDate, type LocalDate } from "../dates";
import { getDaysLeft } from "../freshness";
import { MAX_NAME_LENGTH, MAX_QUANTITY_LENGTH } from "../limits";
import { CATEGORIES, DATE_SOURCES, LOCATIONS, type ItemFields } from "../model";
import { parseAmount, parseDaysLeft, type ParsedNumber } from "../numberInput";

export function createItemFormSchema(currency: string) {
  return object({
    name: createTextSchema(MAX_NAME_LENGTH).required("Enter a name."),
    quantity: createTextSchema(MAX_QUANTITY_LENGTH),
    category: string().oneOf(CATEGORIES).required(),
    location: string().oneOf(LOCATIONS).required(),
    dateSource: string().oneOf(DATE_SOURCES).required(),
    daysLeft: createNumberTextSchema(parseDaysLeft),
    estValue: createNumberTextSchema((text) => parseAmount(text, currency)),
  });
}

export type ItemFormValues = InferType<ReturnType<typeof createItemFormSchema>>;

export function toFormValues(fields: ItemFields, today: LocalDate): ItemFormValues {
  const { name, quantity, category, location, dateSource, estValue } = fields;
  return {
    name,
    quantity,
    category,
    location,
    dateSource,
    daysLeft: String(getDaysLeft(fields, today)),
    estValue: Number.isInteger(estValue) ? String(estValue) : estValue.toFixed(2),
  };
}

/** `values` must have passed the schema. */
export function toItemFields(
  values: ItemFormValues,
  today: LocalDate,
  currency: string,
): ItemFields {
  const { daysLeft, estValue, ...fields } = values;
  return {
    ...fields,
    expiresOn: addDaysToDate(today, requireValue(parseDaysLeft(daysLeft))),
    estValue: requireValue(parseAmount(estValue, currency)),
  };
}

function createTextSchema(maxLength: number) {
  return string().defined().trim().max(maxLength, `Use ${maxLength} characters at most.`);
}

function createNumberTextSchema(parseText: (text: string) => ParsedNumber) {
  return string()
    .defined()
    .test("number", (text, context) => {
      const { error } = parseText(text);
      return error === undefined || context.createError({ message: error });
    });
}

function requireValue({ value, error }: ParsedNumber): number {
  if (value === undefined) throw new Error(`Form value was not validated: ${error}`);
  return value;
}
