import * as fc from "fast-check";

import { CATEGORIES, LOCATIONS } from "../model";
import {
  clampDaysLeft,
  getFood,
  getOpenedExpiry,
  getShelfDays,
  getStorageWarning,
  getUsualLocation,
  listFoods,
} from ".";

describe("clampDaysLeft", () => {
  it.each([
    ["Raw chicken thighs", "meat", 2],
    ["Beef mince", "meat", 2],
    ["Sirloin steak", "meat", 5],
    ["Salmon fillets", "fish", 2],
    ["Tuna", "fish", 2],
    ["Thawed frozen chicken", "meat", 2],
    ["Leftover curry", "cooked", 4],
    ["Fried tofu", "cooked", 4],
    ["Rice", "cooked", 1],
    ["Leftover curry and rice", "cooked", 1],
    ["Chicken fajita strips", "meat", 2],
    ["Fresh anchovies", "fish", 2],
    ["Kedgeree", "cooked", 1],
    ["Picanha", "meat", 2],
    ["Zander", "fish", 2],
    ["Bibimbap", "cooked", 1],
    ["Kugel", "cooked", 4],
  ])("shortens 9 days for %j (%s) to %d", (name, category, expected) => {
    expect(clampDaysLeft({ name, category, daysLeft: 9 }, "fridge")).toBe(expected);
  });

  it.each([
    ["Chicken stock cubes", "other", "pantry"],
    ["Chicken stock cubes", "meat", "fridge"],
    ["Tinned tuna", "fish", "pantry"],
    ["Tinned tuna", "fish", "fridge"],
    ["Tuna", "fish", "pantry"],
    ["Frozen chicken breasts", "meat", "fridge"],
    ["Pink salmon", "fish", "pantry"],
    ["Mackerel fillets in oil", "fish", "pantry"],
    ["Baby clams", "fish", "pantry"],
    ["Beef stew", "meat", "pantry"],
    ["Chicken breast chunks in water", "meat", "pantry"],
    ["Salami", "meat", "fridge"],
    ["Tinned zander", "fish", "fridge"],
    ["Tomato soup", "other", "pantry"],
  ])("keeps 300 days for %j (%s) in the %s", (name, category, location) => {
    expect(clampDaysLeft({ name, category, daysLeft: 300 }, location)).toBe(300);
  });

  it.each([
    ["Salmon fillets", "fish", 2],
    ["Chicken thighs", "meat", 2],
    ["Leftover stew", "meat", 4],
  ])("shortens 300 days for %j (%s) in the pantry to %d", (name, category, expected) => {
    expect(clampDaysLeft({ name, category, daysLeft: 300 }, "pantry")).toBe(expected);
  });

  it("never lengthens", () => {
    const itemArbitrary = fc.record({
      name: fc.oneof(fc.string(), fc.constantFrom(...listFoods().map((food) => food.name))),
      category: fc.constantFrom(...CATEGORIES),
      daysLeft: fc.integer({ min: -5, max: 400 }),
    });
    fc.assert(
      fc.property(itemArbitrary, fc.constantFrom(...LOCATIONS), (item, location) => {
        expect(clampDaysLeft(item, location)).toBeLessThanOrEqual(item.daysLeft);
      }),
      { seed: 32, numRuns: 300 },
    );
  });
});

describe("getShelfDays", () => {
  it.each([
    ["milk", "fridge", 7],
    ["milk", "counter", 0],
    ["spinach", "counter", 1],
    ["potatoes", "pantry", 30],
  ])("gives %s in the %s %d days", (id, location, expected) => {
    expect(getShelfDays(getFood(id), location)).toBe(expected);
  });

  it("is within the safety limit for every food", () => {
    const unsafeFoods = listFoods().filter((food) => {
      const daysLeft = getShelfDays(food, "fridge");
      return clampDaysLeft({ ...food, daysLeft }, "fridge") < daysLeft;
    });
    expect(unsafeFoods.map((food) => food.id)).toEqual([]);
  });
});

describe("getUsualLocation", () => {
  it.each([
    ["bananas", "counter"],
    ["bread", "counter"],
    ["rice", "pantry"],
    ["milk", "fridge"],
    ["oat-milk", "fridge"],
  ])("puts %s in location %s", (id, expected) => {
    expect(getUsualLocation(getFood(id))).toBe(expected);
  });
});

describe("getOpenedExpiry", () => {
  it.each([
    ["keeps a sooner date", "Milk", "2026-06-03", "2026-06-03"],
    ["shortens a later date", "Milk", "2026-06-20", "2026-06-06"],
    ["keeps the date of a food that opening does not affect", "Salt", "2030-01-01", "2030-01-01"],
    ["shortens the date of an unknown food", "Kvass", "2027-01-01", "2026-06-15"],
  ])("%s", (_, name, expiresOn, expected) => {
    expect(getOpenedExpiry({ name, expiresOn }, "2026-06-01")).toBe(expected);
  });
});

describe("getStorageWarning", () => {
  it.each([
    ["Chicken thighs", "meat", /two hours/],
    ["Zander", "fish", /two hours/],
    ["Lettuce", "produce", /fresh for longer/],
    ["Ice cream", "other", /freezer/],
  ])("warns about %j on the counter", (name, category, expected) => {
    expect(getStorageWarning({ name, category, location: "counter" })).toMatch(expected);
  });

  it.each([
    ["Chicken thighs", "meat", "fridge"],
    ["Bananas", "produce", "counter"],
    ["Tinned tuna", "fish", "pantry"],
    ["Tomato soup", "other", "pantry"],
  ])("accepts %j (%s) in location %s", (name, category, location) => {
    expect(getStorageWarning({ name, category, location })).toBeNull();
  });
});
