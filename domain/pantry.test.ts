import { buildItem, buildKitchen } from "@/test/support/builders";

import { toMoment } from "./kitchen";
import { MAX_PANTRY_ITEMS } from "./limits";
import { closeItem, insertItems, PantryFullError, patchItem, reopenItem } from "./pantry";

const moment = toMoment(new Date());
const milk = buildItem("Milk", { expiresOn: "2026-06-17", dateSource: "user", portions: 3 });
const kitchen = buildKitchen({ items: [milk] });

test("inserting an item twice has one effect", () => {
  expect(insertItems(kitchen, [milk]).items).toEqual([milk]);
});

test("refuses an item past the pantry limit", () => {
  const items = Array.from({ length: MAX_PANTRY_ITEMS }, (_, index) => ({
    ...milk,
    id: `milk-${index}`,
  }));

  expect(() => insertItems(kitchen, items)).toThrow(PantryFullError);
});

test("moving an item keeps the date that the user typed", () => {
  expect(patchItem(kitchen, milk.id, { location: "counter" }).items).toEqual([
    { ...milk, location: "counter" },
  ]);
});

test("a new quantity discards the stored portion count", () => {
  expect(patchItem(kitchen, milk.id, { quantity: "2 cartons" }).items[0]).not.toHaveProperty(
    "portions",
  );
});

test("closing an item twice records it once", () => {
  const closedKitchen = closeItem(kitchen, milk.id, "wasted", moment);

  expect(closeItem(closedKitchen, milk.id, "eaten", moment)).toBe(closedKitchen);
});

test.each(["eaten", "wasted", "deleted"])(
  "reopening an item that was %s restores the kitchen exactly",
  (status) => {
    expect(reopenItem(closeItem(kitchen, milk.id, status, moment), milk.id)).toEqual(kitchen);
  },
);

test("eating an item does not feed the mascot", () => {
  expect(closeItem(kitchen, milk.id, "eaten", moment).mascot).toEqual(kitchen.mascot);
});
