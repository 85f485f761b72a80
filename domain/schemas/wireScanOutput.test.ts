import { ValidationError } from "yup";

import { parseScanOutput } from "./wireScanOutput";

const MILK = { name: "Milk", category: "dairy", quantity: "1 litre", daysLeft: 4, estValue: 1.3 };

test.each([
  [{ name: "  Whole\n\tmilk\u0000 " }, { name: "Whole milk" }],
  [{ name: "a".repeat(80) }, { name: "a".repeat(60) }],
  [{ name: `${"a".repeat(59)}🥑` }, { name: "a".repeat(59) }],
  [{ category: " Dairy" }, { category: "dairy" }],
  [{ category: "beverage" }, { category: "other" }],
  [{ category: null }, { category: "other" }],
  [{ quantity: 2 }, { quantity: "2" }],
  [{ quantity: undefined }, { quantity: "" }],
  [{ quantity: "about half of a large bottle" }, { quantity: "about half of a larg" }],
  [{ daysLeft: 2.9 }, { daysLeft: 2 }],
  [{ daysLeft: "3" }, { daysLeft: 3 }],
  [{ daysLeft: -1 }, { daysLeft: -1 }],
  [{ daysLeft: 1e9 }, { daysLeft: 3650 }],
  [{ estValue: -2 }, { estValue: 0 }],
  [{ estValue: 1.239 }, { estValue: 1.24 }],
  [{ estValue: null }, { estValue: 0 }],
  [{ isShortened: true, note: "text" }, {}],
])("a row with %j is normalised to %j", (untidyFields, expectedFields) => {
  const items = parseScanOutput({ items: [{ ...MILK, ...untidyFields }] });
  expect(items).toEqual([{ ...MILK, ...expectedFields }]);
});

test("a row with a blank name is dropped", () => {
  expect(parseScanOutput({ items: [{ ...MILK, name: " " }, MILK] })).toEqual([MILK]);
});

test.each([
  ["null", null],
  ["a bare array", [MILK]],
  ["an object without items", {}],
  ["items that are not an array", { items: MILK }],
  ["a row that is a string", { items: ["Milk"] }],
  ["a row without a name", { items: [{ ...MILK, name: undefined }] }],
  ["a row whose name is an object", { items: [{ ...MILK, name: {} }] }],
  ["a row without a number of days", { items: [{ ...MILK, daysLeft: "soon" }] }],
  ["61 rows", { items: Array(61).fill(MILK) }],
])("%s is refused", (_description, output) => {
  expect(() => parseScanOutput(output)).toThrow(ValidationError);
});
