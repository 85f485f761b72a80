import { formatFoodAmount, sumStatedMinutes } from "./amounts";

test.each([
  ["onions", "0.5", 1, "half an onion"],
  ["onions", "0.5", 2, "1 onion"],
  ["onions", "0.5", 4, "2 onions"],
  ["eggs", "0.5", 1, "1 egg"],
  ["garlic", "1 clove", 2, "2 cloves of garlic"],
  ["rice", "75 g", 3, "230 g rice"],
  ["milk", "300 ml", 4, "1.2 litres of milk"],
  ["soy sauce", "0.5 tbsp", 1, "1½ tsp soy sauce"],
  ["mustard", "1 tsp", 6, "2 tbsp mustard"],
  ["basil", "a handful of", 4, "a handful of basil"],
])("%s at %s for %i servings reads %j", (label, amount, servings, expectedText) => {
  expect(formatFoodAmount(label, amount, servings)).toBe(expectedText);
});

test.each([
  ["Fry for 4 minutes a side, then rest for 1 minute.", 9],
  ["Simmer for 2½ hours.", 150],
  ["Heat the oven to 200°C.", 0],
])("%j states %i minutes", (text, expectedMinutes) => {
  expect(sumStatedMinutes(text)).toBe(expectedMinutes);
});
