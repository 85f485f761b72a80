import { createEntry } from "@/test/support/cookbook";
import {
  acceptsFood,
  DISHES,
  matchesTitle,
  renderDish,
  renderSuggestionTitle,
  resolvePantry,
} from ".";

function getDish(id) {
  return DISHES.find((dish) => dish.id === id);
}

function assignNames(dish, names, usedUpNames = []) {
  return resolvePantry(names.map((name) => createEntry(name, "3 portions"))).map((ingredient) => ({
    slot: dish.slots.find((slot) => acceptsFood(slot, ingredient.food)),
    ingredient,
    isUsedUp: usedUpNames.includes(ingredient.entry.name),
  }));
}

function renderNames(id, names, { servings = 2, usedUpNames = [] } = {}) {
  const dish = getDish(id);
  const rendered = renderDish(dish, assignNames(dish, names, usedUpNames), servings);
  return { ...rendered, text: rendered.steps.join(" ") };
}

test.each([
  ["Courgettes", "Courgette frittata"],
  ["Organic zucchini", "Zucchini frittata"],
  ["  MUSHROOMS ", "Mushroom frittata"],
])("the title uses the catalogue name in %j", (name, expectedTitle) => {
  expect(renderNames("frittata", ["Eggs", name]).title).toBe(expectedTitle);
});

test.each([
  [1, "Beat 2 eggs"],
  [4, "Beat 8 eggs"],
])("a kept item's amount scales to %i servings", (servings, expectedText) => {
  expect(renderNames("frittata", ["Eggs", "Spinach"], { servings }).text).toContain(expectedText);
});

test("a used-up item has no amount", () => {
  const { text } = renderNames("frittata", ["Eggs", "Spinach"], { usedUpNames: ["Eggs"] });
  expect(text).toContain("Beat the eggs with");
});

test("a used-up item keeps its measure where the ratio matters", () => {
  const { text } = renderNames("crepes", ["Milk", "Eggs", "Flour"], { usedUpNames: ["Milk"] });
  expect(text).toContain("the milk (about 300 ml)");
});

test("an empty optional slot renders no text", () => {
  expect(renderNames("frittata", ["Eggs", "Spinach"]).steps[2]).toMatch(/^Slide under a hot grill/);
});

test.each([
  ["Basmati rice", "for 12 minutes"],
  ["Brown rice", "for 28 minutes"],
])("the cooking time suits %s", (name, expectedText) => {
  expect(renderNames("egg-fried-rice", [name, "Eggs", "Peas"]).steps[0]).toContain(expectedText);
});

test("a slower food lengthens the total time", () => {
  const getMinutes = (name) => renderNames("egg-fried-rice", [name, "Eggs", "Peas"]).minutes;
  expect(getMinutes("Brown rice")).toBeGreaterThan(getMinutes("Basmati rice"));
});

test.each([
  ["seared-meat", "Chicken breasts", "74°C (165°F)"],
  ["seared-meat", "Pork chops", "63°C (145°F), followed by a 3-minute rest"],
  ["mince-patties", "Beef mince", "71°C (160°F)"],
  ["mince-patties", "Turkey mince", "74°C (165°F)"],
  ["pan-fried-fish", "Salmon", "63°C (145°F)"],
  ["slow-stew", "Raw meat", "74°C (165°F)"],
  ["leftover-fried-rice", "Leftover rice", "chilled within an hour"],
])("%s with %s has the note %j", (id, name, expectedText) => {
  expect(renderNames(id, [name]).safetyNotes).toEqual([expect.stringContaining(expectedText)]);
});

test("a title with an unlisted food's own name matches its dish", () => {
  expect(matchesTitle(getDish("plain-braised-meat"), "Simply braised zorblax")).toBe(true);
});

test("a suggestion title names the purchase for an empty required slot", () => {
  const dish = getDish("ragu");
  expect(renderSuggestionTitle(dish, assignNames(dish, ["Penne"]))).toBe("Penne with beef ragù");
});
