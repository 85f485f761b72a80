import * as fc from "fast-check";

import { getPortions, getPortionsLeftAfterDish, listFoods } from ".";

const PROPERTY_OPTIONS = { seed: 33, numRuns: 500 };
const QUANTITY_PARTS = ["0", "2", "500", "½", "/", ",", ".", " ", "x", "g", "kg", " packs", "half"];

const itemArbitrary = fc.record({
  name: fc.constantFrom("Kvass", ...listFoods().map((food) => food.name)),
  quantity: fc.oneof(fc.string(), fc.string({ unit: fc.constantFrom(...QUANTITY_PARTS) })),
  portions: fc.option(fc.integer({ min: 1, max: 30 }), { nil: undefined, freq: 2 }),
});

describe("getPortions", () => {
  it.each([
    ["Eggs", "12", 6],
    ["Eggs", "1 dozen", 6],
    ["Eggs", "12 (1 dozen)", 6],
    ["Eggs", "half a dozen", 3],
    ["Eggs", "2 cartons", 12],
    ["Eggs", "box of 10", 5],
    ["Eggs", "6-pack", 3],
    ["Eggs", "4 of 12", 2],
    ["Eggs", "", 6],
    ["Beef mince", "500g", 4],
    ["Beef mince", "2 lb", 7],
    ["Rice", "1,5 kg", 20],
    ["Rice", "1½ kg", 20],
    ["Rice", "1,500 g", 20],
    ["Rice", "half bag", 7],
    ["Rice", "1/4 pack", 3],
    ["Milk", "2 L, half full", 5],
    ["Tinned tomatoes", "2 x 400g", 4],
    ["Cucumber", "½", 2],
    ["Soup", "3 portions", 3],
  ])("estimates %s, %j, as %d", (name, quantity, expected) => {
    expect(getPortions({ name, quantity })).toBe(expected);
  });

  it("prefers stored portions to the quantity", () => {
    expect(getPortions({ name: "Eggs", quantity: "12", portions: 2 })).toBe(2);
  });

  it("returns a positive integer for any quantity", () => {
    fc.assert(
      fc.property(
        itemArbitrary,
        (item) => Number.isInteger(getPortions(item)) && getPortions(item) >= 1,
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe("getPortionsLeftAfterDish", () => {
  it.each([
    ["Beef mince", "500 g pack"],
    ["Chicken breasts", "4 x large"],
    ["Chickpeas", "1 tin"],
    ["Leftover curry", "1 tub"],
    ["Spinach", "1 bag"],
    ["Basil", "1 bunch"],
    ["Eggs", "3"],
    ["Broccoli", "1 head"],
  ])("uses up %s, %j", (name, quantity) => {
    expect(getPortionsLeftAfterDish({ name, quantity }, 2)).toBe(0);
  });

  it("takes one portion for each serving of a shareable food", () => {
    expect(getPortionsLeftAfterDish({ name: "Eggs", quantity: "12" }, 2)).toBe(4);
  });

  it("counts stored portions down", () => {
    expect(getPortionsLeftAfterDish({ name: "Eggs", quantity: "12", portions: 3 }, 2)).toBe(1);
  });

  it("takes one whole pack of several single-use packs", () => {
    expect(getPortionsLeftAfterDish({ name: "Beef mince", quantity: "2 packs" }, 2)).toBe(4);
  });

  it("uses up the last of several single-use packs", () => {
    const item = { name: "Beef mince", quantity: "2 packs", portions: 4 };
    expect(getPortionsLeftAfterDish(item, 2)).toBe(0);
  });

  it("always takes at least one portion for each serving", () => {
    fc.assert(
      fc.property(itemArbitrary, fc.integer({ min: 1, max: 8 }), (item, servings) => {
        const maxPortionsLeft = Math.max(0, getPortions(item) - servings);
        expect(getPortionsLeftAfterDish(item, servings)).toBeLessThanOrEqual(maxPortionsLeft);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
