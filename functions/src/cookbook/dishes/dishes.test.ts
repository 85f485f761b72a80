import * as fc from "fast-check";
import { createEntry } from "@/test/support/cookbook";
import { findViolation } from "../../rescue/rules";
import { DISHES, getSlotPurchase, matchesTitle, renderDish } from "..";
import { PROFILE_ROWS } from "../profiles";
import { getCookbookFood, selectFoodIds } from "../slots";
import { getLabel } from "../text/names";
import { listPlaceholders } from "../text/template";

const MALFORMED_TEXT = /undefined|NaN|[|=*]| {2}| [,.]|[,.]{2}|Meanwhile, [A-Z]|\b(\w+) \1\b/;
const ENTRY = createEntry("Item");

function createFill(slot, food, isUsedUp = false) {
  return { slot, isUsedUp, ingredient: { entry: ENTRY, food, label: getLabel(food, food.name) } };
}

function fillRequiredSlots(slots) {
  return slots
    .filter((slot) => slot.min > 0)
    .map((slot) => createFill(slot, getSlotPurchase(slot)));
}

/** Returns a description of what is wrong with the rendered dish, or null. */
function findFault(dish, assignment, servings = 2) {
  const { title, steps } = renderDish(dish, assignment, servings);
  const ingredients = assignment.map((fill) => fill.ingredient);
  const isMalformed =
    [title, ...steps].some((text) => MALFORMED_TEXT.test(text)) ||
    !steps.every((step) => /^\p{Lu}.*\.$/u.test(step));
  const fault = isMalformed ? "malformed" : findViolation({ ...dish, title, steps, ingredients });
  return fault && `${dish.id}: ${fault}: ${title}: ${steps.join(" ")}`;
}

function createAssignmentArbitrary(dish) {
  const slotArbitraries = dish.slots.map((slot) =>
    fc
      .tuple(
        fc.shuffledSubarray([...slot.foodIds], {
          minLength: slot.min,
          maxLength: Math.min(slot.max, slot.foodIds.size),
        }),
        fc.boolean(),
      )
      .map(([ids, isUsedUp]) => ids.map((id) => createFill(slot, getCookbookFood(id), isUsedUp))),
  );
  return fc.tuple(...slotArbitraries).map((fills) => fills.flat());
}

function sampleAssignments(dish, count) {
  return fc.sample(createAssignmentArbitrary(dish), { seed: 4, numRuns: count });
}

test("the cookbook has at least 100 dishes", () => {
  expect(DISHES.length).toBeGreaterThanOrEqual(100);
});

test("at least 60 dishes are dinners", () => {
  expect(DISHES.filter((dish) => dish.meal === "dinner").length).toBeGreaterThanOrEqual(60);
});

test("dish ids are unique", () => {
  expect(new Set(DISHES.map((dish) => dish.id)).size).toBe(DISHES.length);
});

test("cooking profiles name only known foods", () => {
  const ids = PROFILE_ROWS.flatMap(([selector]) => selectFoodIds(selector));
  expect(() => ids.map(getCookbookFood)).not.toThrow();
});

test("templates refer only to their dish's slots", () => {
  const unknownKeys = DISHES.flatMap((dish) =>
    listPlaceholders([dish.title, ...dish.steps].join(" "))
      .flatMap((placeholder) => placeholder.slotKeys)
      .filter((key) => !dish.slots.some((slot) => slot.key === key))
      .map((key) => `${dish.id}: ${key}`),
  );
  expect(unknownKeys).toEqual([]);
});

test("every alternative but the last has a condition", () => {
  const unconditionalAlternative = /[[|][^[\]{|]*\|/;
  const templates = DISHES.flatMap((dish) => [dish.title, ...dish.steps]);
  expect(templates.filter((template) => unconditionalAlternative.test(template))).toEqual([]);
});

test("no combo accepts a raw risky food or cooked rice", () => {
  const riskyIds = DISHES.filter((dish) => dish.type === "combo")
    .flatMap((dish) => dish.slots.flatMap((slot) => [...slot.foodIds]))
    .filter((id) => ![undefined, "leftovers"].includes(getCookbookFood(id).risk));
  expect(riskyIds).toEqual([]);
});

test("every dish meets the rules with each food that it accepts", () => {
  const faults = DISHES.flatMap((dish) =>
    dish.slots.flatMap((slot) => {
      const otherFills = fillRequiredSlots(dish.slots.filter((other) => other !== slot));
      return [...slot.foodIds].flatMap(
        (id) => findFault(dish, [createFill(slot, getCookbookFood(id)), ...otherFills]) ?? [],
      );
    }),
  );
  expect(faults).toEqual([]);
});

test("every dish meets the rules with random assignments and servings", () => {
  const faults = DISHES.flatMap((dish) =>
    sampleAssignments(dish, 16).flatMap(
      (assignment, index) => findFault(dish, assignment, (index % 8) + 1) ?? [],
    ),
  );
  expect(faults).toEqual([]);
});

test("a title matches its own dish and no other", () => {
  const mismatches = DISHES.flatMap((dish) =>
    [fillRequiredSlots(dish.slots), ...sampleAssignments(dish, 6)].flatMap((assignment) => {
      const { title } = renderDish(dish, assignment, 2);
      const ids = DISHES.filter((other) => matchesTitle(other, title)).map(({ id }) => id);
      return ids.join() === dish.id ? [] : `${title}: ${ids}`;
    }),
  );
  expect(mismatches).toEqual([]);
});
