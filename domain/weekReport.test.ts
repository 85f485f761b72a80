import * as fc from "fast-check";

import { buildItem, buildKitchen } from "@/test/support/builders";
import { buildItemEntry } from "@/test/support/historyBuilders";
import { rescueItems } from "@/test/support/mascotBuilders";
import { withTimeZone } from "@/test/support/timeZone";

import { listDates } from "./dates";
import { CATEGORIES } from "./model";
import { fromCents, sumMoney } from "./money";
import { createWeekReport } from "./weekReport";

const MONDAY = "2026-04-06";

function rescueAfterLondonMidnight(names) {
  const instant = new Date("2026-04-05T23:30:00Z");
  const items = names.map((name) => buildItem(name));
  return withTimeZone("Europe/London", () => rescueItems(buildKitchen(), items, { instant }));
}

test("a rescue of two items at 00:30 on Monday in London adds one to Monday's bar", () => {
  const { days } = createWeekReport(rescueAfterLondonMidnight(["Milk", "Eggs"]).journal, MONDAY);

  expect(days.map((day) => day.rescueCount)).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

test("a rescued item's row has the title of its rescue", () => {
  const { rows } = createWeekReport(rescueAfterLondonMidnight(["Milk"]).journal, MONDAY);

  expect(rows).toMatchObject([{ outcome: "rescued", rescueTitle: "Fridge frittata" }]);
});

test("rows are in date order, whatever the order of the events", () => {
  const entries = [
    buildItemEntry("Milk", "rescued", { date: "2026-04-08" }),
    buildItemEntry("Eggs", "wasted", { date: "2026-04-07" }),
  ];

  const { rows } = createWeekReport(entries, MONDAY);

  expect(rows.map((row) => row.item.name)).toEqual(["Eggs", "Milk"]);
});

test("categories are totalled by outcome, highest combined value first", () => {
  const entries = [
    buildItemEntry("Spinach", "rescued", { date: MONDAY, estValue: 3 }),
    buildItemEntry("Milk", "rescued", { date: MONDAY, estValue: 1.2 }),
    buildItemEntry("Cheddar", "wasted", { date: MONDAY, estValue: 2.5 }),
  ];

  expect(createWeekReport(entries, MONDAY).categories).toMatchObject([
    { category: "dairy", rescued: { itemCount: 1, value: 1.2 }, wasted: { value: 2.5 } },
    { category: "produce", rescued: { itemCount: 1, value: 3 }, wasted: { value: 0 } },
  ]);
});

test("rows and category totals always agree with the week's totals", () => {
  const entryArbitrary = fc
    .record({
      status: fc.constantFrom("rescued", "wasted", "eaten", "deleted"),
      date: fc.constantFrom(...listDates("2026-04-04", 11)),
      category: fc.constantFrom(...CATEGORIES),
      estValue: fc.nat(100_000).map(fromCents),
    })
    .map(({ status, ...fields }) => buildItemEntry("Milk", status, fields));

  fc.assert(
    fc.property(fc.array(entryArbitrary, { maxLength: 40 }), (entries) => {
      const report = createWeekReport(entries, MONDAY);
      const rescuedValues = report.categories.map(({ rescued }) => rescued.value);

      expect(report.rows).toHaveLength(report.itemsRescued + report.itemsWasted);
      expect(sumMoney(rescuedValues)).toBe(report.moneySaved);
    }),
    { seed: 7 },
  );
});
