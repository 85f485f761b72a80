import { LOCATIONS } from "../model";
import { findFood, getFood, getShelfDays, getUsualLocation, isKindOf, listFoods } from ".";
import { COMMON_FOOD_IDS } from "./data/commonFoods";
import { isFreezerRefusal } from "./data/freezerRefusals";

const ANIMAL_ALLERGENS = ["milk", "egg", "fish", "shellfish"];
/** Food emoji from Unicode 13 onwards, which Android 10 cannot draw. */
const RECENT_EMOJI = /[\u{1FAD0}-\u{1FADF}\u{1F9CB}\u200d]/u;

const INVARIANTS = {
  "has a kebab-case id": (food) => /^[a-z]+(-[a-z]+)*$/.test(food.id),
  "is the only food with its id": (food) => getFood(food.id) === food,
  "is found by each of its names": (food) =>
    [food.name, ...food.aliases].every((name) => findFood(name) === food),
  "refers only to foods that exist": (food) =>
    [...food.familyIds, ...food.ingredientIds].every((id) => getFood(id)),
  "is not a family of its own family": (food) =>
    food.familyIds.every((id) => !isKindOf(getFood(id), food.id)),
  "has an emoji that Android 10 draws": (food) => !RECENT_EMOJI.test(food.emoji),
  "keeps at least a day in its usual location": (food) =>
    food.shelfDays[getUsualLocation(food)] >= 1,
  "has whole default days in every location": (food) =>
    LOCATIONS.every((location) => Number.isInteger(getShelfDays(food, location))),
  "has frozenDays exactly when it can be frozen": (food) =>
    isFreezerRefusal(food.freezing) === (food.frozenDays === undefined),
  "has no animal allergen if it is vegan": (food) =>
    food.diet !== "vegan" ||
    !food.allergens.some((allergen) => ANIMAL_ALLERGENS.includes(allergen)),
  "has no meat or fish ingredient if it is vegetarian": (food) =>
    !["vegan", "vegetarian"].includes(food.diet) ||
    food.ingredientIds.every((id) => ["vegan", "vegetarian"].includes(getFood(id).diet)),
  "is for omnivores if it is meat": (food) => food.category !== "meat" || food.diet === "omnivore",
  "has an animal allergen if it is dairy or fish": (food) =>
    !["dairy", "fish"].includes(food.category) ||
    food.allergens.some((allergen) => ANIMAL_ALLERGENS.includes(allergen)),
  "has a risk if it is a cooked dish": (food) => food.category !== "cooked" || food.risk,
};

describe("the catalogue", () => {
  it("has at least 350 foods", () => {
    expect(listFoods().length).toBeGreaterThanOrEqual(350);
  });

  it.each(["salt", "oil", "water"])("has the staple %s", (id) => {
    expect(getFood(id)?.id).toBe(id);
  });

  it("has every common food", () => {
    expect(COMMON_FOOD_IDS.filter((id) => !getFood(id))).toEqual([]);
  });

  it.each(Object.entries(INVARIANTS))("every food %s", (_, isValid) => {
    const invalidFoods = listFoods().filter((food) => !isValid(food));
    expect(invalidFoods.map((food) => food.id)).toEqual([]);
  });
});
