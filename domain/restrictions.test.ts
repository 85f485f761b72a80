import {
  addAvoidedFoods,
  getAvoidedFoodsError,
  MAX_AVOIDED_FOODS,
  setAllergenAvoided,
} from "./restrictions";

const listNames = (count) => Array.from({ length: count }, (_, index) => `Food ${index}`);

test("avoiding an allergen twice lists it once", () => {
  expect(setAllergenAvoided(["milk"], "milk", true)).toEqual(["milk"]);
});

test("allowing an allergen keeps the others", () => {
  expect(setAllergenAvoided(["milk", "soy"], "milk", false)).toEqual(["soy"]);
});

test("a typed list is split and trimmed", () => {
  expect(addAvoidedFoods(["Olives"], " blue   cheese,, leeks;\n豆腐 ")).toEqual([
    "Olives",
    "blue cheese",
    "leeks",
    "豆腐",
  ]);
});

test("a name that differs only in case or accents is not added again", () => {
  expect(addAvoidedFoods(["Crème fraîche"], "CREME FRAICHE")).toEqual(["Crème fraîche"]);
});

test("a list at the limits is accepted", () => {
  expect(
    getAvoidedFoodsError([...listNames(MAX_AVOIDED_FOODS - 1), "a".repeat(60)]),
  ).toBeUndefined();
});

test("an overlong name is refused with its limit", () => {
  expect(getAvoidedFoodsError(["a".repeat(61)])).toMatch("60 characters");
});

test("too many foods are refused with the limit", () => {
  expect(getAvoidedFoodsError(listNames(MAX_AVOIDED_FOODS + 1))).toMatch("50 foods");
});
