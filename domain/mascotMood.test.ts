import { buildItem, buildKitchen, getDateIn } from "@/test/support/builders";

import { getMoodPrompt } from "./mascotMood";

function getPrompt(items, { hour = 18, ...overrides } = {}) {
  return getMoodPrompt(buildKitchen({ items, ...overrides }), getDateIn(0), hour);
}

test.each([3, 18])("an empty pantry asks for the first scan at hour %i", (hour) => {
  expect(getPrompt([], { hour })).toMatchObject({
    line: "Scan your fridge to start",
    itemId: null,
  });
});

test("an unfed Pip is hungry for the soonest item", () => {
  const items = [buildItem("Carrots"), buildItem("Spinach", { daysLeft: 2 })];
  expect(getPrompt(items)).toEqual({
    mood: "hungry",
    line: "I'm peckish. Shall we rescue the spinach?",
    itemId: "spinach",
  });
});

test("a running streak is mentioned with its next length", () => {
  const mascot = { lastFedDate: getDateIn(-1), streak: 4 };
  expect(getPrompt([buildItem("Eggs")], { mascot }).line).toBe(
    "Rescue the eggs and that's 5 days in a row!",
  );
});

test("Pip is happy once fed today", () => {
  expect(getPrompt([buildItem("Eggs")], { mascot: { lastFedDate: getDateIn(0) } }).mood).toBe(
    "happy",
  );
});

test("an item that expires today worries Pip even after a feed", () => {
  const prompt = getPrompt([buildItem("Spinach", { daysLeft: 0 })], {
    mascot: { lastFedDate: getDateIn(0) },
  });
  expect(prompt).toEqual({
    mood: "worried",
    line: "That spinach won't last. Tonight?",
    itemId: "spinach",
  });
});

test.each([
  [21, 2, "hungry"],
  [22, 2, "asleep"],
  [5, 2, "asleep"],
  [6, 2, "hungry"],
  [23, 0, "worried"],
  [1, 0, "asleep"],
])("at hour %i with %i days left Pip is %s", (hour, daysLeft, expectedMood) => {
  expect(getPrompt([buildItem("Spinach", { daysLeft })], { hour }).mood).toBe(expectedMood);
});

test("past-date food is never proposed", () => {
  expect(getPrompt([buildItem("Chicken thighs", { daysLeft: -1 })])).toMatchObject({
    mood: "hungry",
    itemId: null,
  });
});

test("food outside the user's diet is never proposed", () => {
  const items = [buildItem("Bacon", { daysLeft: 0 }), buildItem("Carrots")];
  expect(getPrompt(items, { preferences: { diet: "vegetarian" } }).itemId).toBe("carrots");
});

test.each([
  ["Tomatoes", "The tomatoes"],
  ["BBQ chicken", "That BBQ chicken"],
  ["豆腐", "That 豆腐"],
])("the name %p reads %p in a sentence", (name, expectedPhrase) => {
  expect(getPrompt([buildItem(name, { daysLeft: 0 })]).line).toBe(
    `${expectedPhrase} won't last. Tonight?`,
  );
});
