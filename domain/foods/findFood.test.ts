import * as fc from "fast-check";

import { findFood, findItemFood, getItemEmoji, listFoods } from ".";

const PROPERTY_OPTIONS = { seed: 31, numRuns: 300 };

describe("findFood", () => {
  it.each([
    ["TOMATOES ", "tomatoes"],
    ["Crème fraîche", "creme-fraiche"],
    ["creme fraiche", "creme-fraiche"],
    ["Goat’s cheese", "goat-cheese"],
    ["red chillies", "chili-peppers"],
  ])("ignores case, accents and plurals: %j is %s", (name, expected) => {
    expect(findFood(name)?.id).toBe(expected);
  });

  it.each([
    ["Tesco organic carrots 1kg", "carrots"],
    ["Eggs (2 cartons)", "eggs"],
    ["Half a bag of spinach", "spinach"],
    ["Tuna 200g in oil", "canned-tuna"],
    ["Bone-in pork chops", "pork-chops"],
  ])("ignores brands, amounts and packaging: %j is %s", (name, expected) => {
    expect(findFood(name)?.id).toBe(expected);
  });

  it.each([
    ["Peanut butter", "peanut-butter"],
    ["Oat milk", "oat-milk"],
    ["Eggplant", "eggplant"],
    ["Chicken stock", "chicken-stock"],
    ["Chicken seasoning", "spices"],
    ["Chicken and leek soup", "soup"],
    ["Salmon steak", "salmon"],
    ["Pepper steak", "steak"],
    ["Honey wings", "chicken-wings"],
    ["Feta cheese", "feta"],
    ["Gouda cheese slices", "gouda"],
    ["Aioli dip", "aioli"],
  ])("follows the head noun: %j is %s", (name, expected) => {
    expect(findFood(name)?.id).toBe(expected);
  });

  it.each([
    ["Strawberry yogurt", "flavored-yogurt"],
    ["Tuna baguette", "sandwich"],
    ["Macadamia milk", "plant-milk"],
    ["Chicken with rice", "rice-dish"],
    ["Apples and pears", "fruit"],
    ["Chocolate raisins", "candy"],
  ])("resolves compounds: %j is %s", (name, expected) => {
    expect(findFood(name)?.id).toBe(expected);
  });

  it.each([
    ["Grilled chicken thighs", "cooked-chicken"],
    ["Roasted garlic chicken thighs", "chicken-thighs"],
    ["Leftover raw chicken", "chicken"],
    ["Raw turkey slices", "turkey"],
    ["Leftovers (rice)", "cooked-rice"],
    ["Tomatoes (tin)", "canned-tomatoes"],
    ["Peaches in syrup", "canned-fruit"],
    ["Canned black beans", "black-beans"],
    ["Dried mango", "dried-fruit"],
    ["Frozen raw prawns", "frozen-shrimp"],
    ["Previously frozen shrimp", "shrimp"],
    ["Veal mince", "ground-meat"],
  ])("distinguishes forms: %j is %s", (name, expected) => {
    expect(findFood(name)?.id).toBe(expected);
  });

  it.each([
    ["Vegan sausages", "meat-substitute"],
    ["Vegetarian prawns", "quorn"],
    ["Dairy-free cheddar", "vegan-cheese"],
  ])("recognises substitutes: %j is %s", (name, expected) => {
    expect(findFood(name)?.id).toBe(expected);
  });

  it.each([
    ["Milk, almond", "almond-milk"],
    ["Chicken, thighs", "chicken-thighs"],
    ["oil olive", "olive-oil"],
    ["Yoghurt strawberry", "flavored-yogurt"],
    ["Milk chocolate", "chocolate"],
  ])("reads shopping-list order: %j is %s", (name, expected) => {
    expect(findFood(name)?.id).toBe(expected);
  });

  it.each([
    ["brocoli", "broccoli"],
    ["onoins", "onions"],
    ["celary", "celery"],
    ["creamcheese", "cream-cheese"],
    ["butter milk", "buttermilk"],
  ])("corrects typos: %j is %s", (name, expected) => {
    expect(findFood(name)?.id).toBe(expected);
  });

  it.each([
    "Apple shampoo",
    "Salmon cat food",
    "Hand cream",
    "Cheese grater",
    "Kugel with raisins",
    "Ham and cheese",
    "batter",
    "豆腐",
    "constructor",
    "__proto__",
    "",
  ])("finds no food for %j", (name) => {
    expect(findFood(name)).toBeUndefined();
  });

  it("finds every food whatever its case, spacing, brand and weight", () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...listFoods()),
        fc.constantFrom("", "  ", "Organic ", "Aldi ", "2 x "),
        fc.constantFrom("", " ", " 500g", " (opened)", ", 1 pack"),
        (food, prefix, suffix) => {
          expect(findFood(prefix + food.name.toUpperCase() + suffix)?.id).toBe(food.id);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it("gives any text the same result in both Unicode normal forms", () => {
    fc.assert(
      fc.property(fc.string({ unit: "grapheme", maxLength: 60 }), (text) => {
        expect(findFood(text.normalize("NFD"))).toBe(findFood(text.normalize("NFC")));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("findItemFood", () => {
  it.each([
    ["Rice", "cooked", "cooked-rice"],
    ["Rice", "other", "rice"],
    ["Raw chicken", "cooked", "chicken"],
    ["Refried beans", "cooked", "refried-beans"],
    ["Chicken fajita strips", "meat", "chicken"],
    ["Marinated chicken tikka", "meat", "chicken"],
    ["Chicken tikka", "cooked", "curry"],
    ["Mackerel fillets in oil", "fish", "canned-fish"],
    ["Clam juice", "other", "stock"],
    ["Pepper", "other", "black-pepper"],
    ["Pepper", "produce", "bell-peppers"],
  ])("reads %j in category %s as %s", (name, category, expected) => {
    expect(findItemFood({ name, category })?.id).toBe(expected);
  });

  it.each([
    ["Tomatoes", "2 tins", "canned-tomatoes"],
    ["Salmon", "1 can", "canned-salmon"],
    ["Tomatoes", "2", "tomatoes"],
  ])("reads %j with quantity %j as %s", (name, quantity, expected) => {
    expect(findItemFood({ name, quantity })?.id).toBe(expected);
  });
});

describe("getItemEmoji", () => {
  it("returns the food's emoji", () => {
    expect(getItemEmoji({ name: "Baby carrots", category: "produce" })).toBe("🥕");
  });

  it("returns the category's emoji for an unknown food", () => {
    expect(getItemEmoji({ name: "Zander", category: "fish" })).toBe("🐟");
  });
});
