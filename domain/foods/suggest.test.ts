import { suggestFoods } from ".";

function suggestNames(query, limit = 5) {
  return suggestFoods(query, limit).map((suggestion) => suggestion.name);
}

describe("suggestFoods", () => {
  it.each([
    ["a common food", "mi", "Milk"],
    ["an exact name", "chicken", "Chicken"],
    ["the alias that was typed", "cour", "Courgette"],
    ["a name with accents", " CREME FR", "Crème fraîche"],
    ["a name with a later word that matches", "thigh", "Chicken thighs"],
    ["the correction of a misspelling", "brocoli", "Broccoli"],
  ])("ranks first %s", (_, query, expected) => {
    expect(suggestNames(query)[0]).toBe(expected);
  });

  it("suggests each food once", () => {
    const ids = suggestFoods("to", 50).map((suggestion) => suggestion.food.id);
    expect(ids).toEqual([...new Set(ids)]);
  });

  it("returns at most `limit` suggestions", () => {
    expect(suggestNames("c", 3)).toHaveLength(3);
  });

  it.each(["", "  ", "ucumber"])("suggests nothing for %j", (query) => {
    expect(suggestNames(query)).toEqual([]);
  });
});
