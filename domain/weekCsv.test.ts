import * as fc from "fast-check";
import { parse } from "papaparse";

import { buildItemEntry } from "@/test/support/historyBuilders";

import { formatWeekCsv } from "./weekCsv";
import { createWeekReport } from "./weekReport";

const date = "2026-04-08";

function exportEntries(entries, currency = "USD") {
  return formatWeekCsv(createWeekReport(entries, date).rows, currency);
}

function exportRecords(fields, currency) {
  const csv = exportEntries([buildItemEntry("Milk", "rescued", { date, ...fields })], currency);
  return parse(csv, { header: true, delimiter: ",", newline: "\r\n" }).data;
}

test("2 rescued, 1 wasted and 1 eaten give a header and 3 rows", () => {
  const csv = exportEntries([
    buildItemEntry("Spinach", "rescued", { date, estValue: 2.5 }),
    buildItemEntry("Milk", "rescued", { date, estValue: 1.2 }),
    buildItemEntry("Bread", "wasted", { date }),
    buildItemEntry("Apples", "eaten", { date }),
  ]);

  expect(csv.split("\r\n")).toEqual([
    "\uFEFFDate,Item,Outcome,Category,Quantity,Value,Currency,Rescue",
    "2026-04-08,Spinach,Rescued,Produce,1 pack,2.50,USD,",
    "2026-04-08,Milk,Rescued,Dairy,1 pack,1.20,USD,",
    "2026-04-08,Bread,Wasted,Bakery,1 pack,2.00,USD,",
  ]);
});

test("an empty week gives only the header", () => {
  expect(exportEntries([]).split("\r\n")).toHaveLength(1);
});

test("the UTF-8 bytes begin with a byte order mark", () => {
  expect([...Buffer.from(exportEntries([])).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test.each(['Käse, "alt"', "豆腐", "🥑", "<b>ham</b>", "Stir-fry\nmix"])(
  "the name %j is one unchanged cell",
  (name) => {
    expect(exportRecords({ name })).toMatchObject([{ Item: name, Outcome: "Rescued" }]);
  },
);

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "  =1+1", "\n=1+1", "\tMilk", "=1+1\nMilk", "＝1+1"])(
  "%j is escaped as text in both typed columns",
  (text) => {
    expect(exportRecords({ name: text, quantity: text })).toMatchObject([
      { Item: `'${text}`, Quantity: `'${text}` },
    ]);
  },
);

test("any name gives one record whose cell is not a formula", () => {
  const unit = fc.constantFrom(..."a1 ,;\"'=+-@\t\r\n");

  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), (name) => {
      const records = exportRecords({ name });

      expect(records).toHaveLength(1);
      expect([name, `'${name}`]).toContain(records[0].Item);
      expect(records[0].Item.trimStart()).not.toMatch(/^[=+\-@]/);
    }),
    { seed: 7, numRuns: 300 },
  );
});

test.each([
  [2.5, "EUR", "2.50"],
  [48350, "ARS", "48350.00"],
  [300, "JPY", "300"],
  [150.5, "JPY", "150.5"],
])("%d %s is written as %s", (estValue, currency, expected) => {
  expect(exportRecords({ estValue }, currency)).toMatchObject([
    { Value: expected, Currency: currency },
  ]);
});
