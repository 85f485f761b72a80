import * as fc from "fast-check";

import { listFoods } from "./foods";
import { matchRescan } from "./rescan";

const PROPERTY_OPTIONS = { seed: 34, numRuns: 100 };

const namesArbitrary = fc.uniqueArray(fc.constantFrom(...listFoods().map((food) => food.name)), {
  maxLength: 60,
  size: "max",
});

/** Uses each pantry name as its id. */
function matchNames(seenNames, pantryNames) {
  return matchRescan(
    seenNames.map((name) => ({ name })),
    pantryNames.map((name) => ({ id: name, name })),
  );
}

describe("matchRescan", () => {
  it("matches a synonym and leaves other pantry items alone", () => {
    expect(matchNames(["Courgette"], ["Zucchini", "Eggs"])).toEqual(["Zucchini"]);
  });

  it.each([
    ["Cheese", "Cheddar"],
    ["Milk", "Semi-skimmed milk"],
    ["Jam", "Bonne Maman apricot jam"],
    ["Grated cheese", "Shredded mozzarella"],
    ["Soda", "Sprite"],
    ["Leftover pasta", "Pasta with pesto"],
    ["Kvass", "Ochakovo kvass bottle"],
    ["豆腐", "豆腐"],
  ])("matches %j and %j in both directions", (first, second) => {
    expect(matchNames([first], [second])).toEqual([second]);
    expect(matchNames([second], [first])).toEqual([first]);
  });

  it.each([
    ["Milk", "Almond milk"],
    ["Whole milk", "2% milk"],
    ["Strawberry jam", "Raspberry jam"],
    ["Red pepper", "Green pepper"],
    ["Plain yogurt", "Peach yogurt"],
    ["Cheese", "Cream cheese"],
    ["Chicken", "Cooked chicken"],
    ["Chicken soup", "Tomato soup"],
    ["Frozen broccoli", "Frozen carrots"],
    ["Sprite", "Fanta"],
    ["Sprite", "Cola"],
    ["Sauce", "Mustard"],
    ["Apples", "Apple shampoo"],
    ["123", "456"],
  ])("keeps %j and %j apart in both directions", (first, second) => {
    expect(matchNames([first], [second])).toEqual([null]);
    expect(matchNames([second], [first])).toEqual([null]);
  });

  it("gives a pantry item to its best match, not its first", () => {
    expect(matchNames(["Cheese", "Cheddar"], ["Mature cheddar"])).toEqual([null, "Mature cheddar"]);
  });

  it("does not match a vague seen name that fits two foods", () => {
    expect(matchNames(["Cheese"], ["Cheddar", "Gouda"])).toEqual([null]);
  });

  it("does not match a vague pantry name that fits two foods", () => {
    expect(matchNames(["Cheddar", "Gouda"], ["Cheese"])).toEqual([null, null]);
  });

  it("matches a vague name once the other candidate is taken", () => {
    expect(matchNames(["Cheese", "Gouda"], ["Cheddar", "Gouda"])).toEqual(["Cheddar", "Gouda"]);
  });

  it("matches duplicates one to one", () => {
    const pantry = [
      { id: "first", name: "Milk" },
      { id: "second", name: "Milk" },
    ];
    const seen = [{ name: "Milk" }, { name: "Milk" }, { name: "Milk" }];
    expect(matchRescan(seen, pantry)).toEqual(["first", "second", null]);
  });

  it("matches an unchanged shelf to itself in any order", () => {
    fc.assert(
      fc.property(namesArbitrary, (names) => {
        expect(matchNames(names, [...names].reverse())).toEqual(names);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("never returns an id twice", () => {
    fc.assert(
      fc.property(namesArbitrary, namesArbitrary, (seenNames, pantryNames) => {
        const matchedIds = matchNames([...seenNames, ...seenNames], pantryNames).filter(Boolean);
        expect(new Set(matchedIds).size).toBe(matchedIds.length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
