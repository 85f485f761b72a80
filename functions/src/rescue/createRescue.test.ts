import { createEntry, createRequest } from "@/test/support/cookbook";
import { DISHES, matchesTitle } from "../cookbook";
import { createRescue } from "./createRescue";

const SPINACH = createEntry("Spinach", "1 bag", 1);
const EGGS = createEntry("Eggs", "12", 14);
const CHICKEN = createEntry("Chicken breasts", "2", 1);

function askCookbook(pantry, overrides = {}) {
  return createRescue(createRequest(pantry, overrides), null);
}

function findDish({ title }) {
  return DISHES.find((dish) => matchesTitle(dish, title));
}

describe("accounting", () => {
  test("the requested item is used up however large it is", async () => {
    expect((await askCookbook([EGGS])).itemIds).toEqual(["Eggs"]);
  });

  test("an item with portions left is kept", async () => {
    const rescue = await askCookbook([SPINACH, EGGS]);
    expect(rescue).toMatchObject({ itemIds: ["Spinach"], keptIds: ["Eggs"] });
  });

  test("the dish that takes the last portion uses the item up", async () => {
    const rescue = await askCookbook([SPINACH, { ...EGGS, portions: 2 }]);
    expect(rescue).toMatchObject({ itemIds: ["Spinach", "Eggs"], keptIds: [] });
  });

  test("two requested packs of one food are both used up", async () => {
    const itemIds = ["Spinach", "second"];
    const rescue = await askCookbook([SPINACH, { ...SPINACH, id: "second" }], { itemIds });
    expect(rescue.itemIds).toEqual(itemIds);
  });
});

describe("selection", () => {
  test("a past-date requested item has no rescue", async () => {
    expect(await askCookbook([createEntry("Spinach", "1 bag", -1), EGGS])).toBeNull();
  });

  test("a past-date item is not an ingredient", async () => {
    const rescue = await askCookbook([SPINACH, createEntry("Eggs", "12", -1)]);
    expect([...rescue.itemIds, ...rescue.keptIds]).toEqual(["Spinach"]);
  });

  test("requested items that share no dish have no rescue", async () => {
    const pantry = [CHICKEN, createEntry("Custard")];
    expect(await askCookbook(pantry, { itemIds: ["Chicken breasts", "Custard"] })).toBeNull();
  });

  test("the dish includes another urgent item", async () => {
    const pantry = [SPINACH, EGGS, createEntry("Mushrooms", "200 g", 0), createEntry("Bread")];
    expect((await askCookbook(pantry)).itemIds).toContain("Mushrooms");
  });

  test("the older of two packs is chosen", async () => {
    const rescue = await askCookbook([SPINACH, EGGS, createEntry("Old eggs", "12", 2)]);
    expect(rescue.keptIds).toEqual(["Old eggs"]);
  });

  test("a long-life item is not used up for an optional slot", async () => {
    const pantry = [SPINACH, EGGS, createEntry("Chorizo", "100 g", 60)];
    expect((await askCookbook(pantry)).itemIds).not.toContain("Chorizo");
  });

  test("requested bread is featured, not served on the side", async () => {
    const rescue = await askCookbook([createEntry("Bread", "half loaf", 1), CHICKEN, SPINACH]);
    expect(rescue.title).toMatch(/bread/i);
  });

  test("another idea is a different kind of dish", async () => {
    const pantry = [SPINACH, EGGS, createEntry("Penne", "500 g", 300), createEntry("Cheddar")];
    const first = await askCookbook(pantry);
    const second = await askCookbook(pantry, { avoidTitles: [first.title] });
    expect(findDish(second).kind).not.toBe(findDish(first).kind);
  });

  test("there is no rescue once every dish is avoided", async () => {
    const { title } = await askCookbook([SPINACH]);
    expect(await askCookbook([SPINACH], { avoidTitles: [title] })).toBeNull();
  });

  test("flavoured yogurt stays out of a savoury dish", async () => {
    const pantry = [CHICKEN, createEntry("Strawberry yogurt", "1 pot", 0), createEntry("Cumin")];
    const rescue = await askCookbook(pantry);
    expect([...rescue.itemIds, ...rescue.keptIds]).not.toContain("Strawberry yogurt");
  });
});

describe("combos", () => {
  const salad = ["Lettuce", "Tomatoes", "Bread", "Mayonnaise"].map((name) => createEntry(name));

  test.each([
    ["Chicken breasts", "2"],
    ["Eggs", "6"],
    ["Bacon", "1 pack"],
    ["Potatoes", "1 kg"],
    ["Aubergine", "1"],
    ["Leftover rice", "1 bowl"],
    ["Tuna", "2 steaks"],
    ["Kidney beans", "1 bag"],
  ])("%s (%s) has no combo", async (name, quantity) => {
    const pantry = [createEntry(name, quantity), ...salad];
    expect(await askCookbook(pantry, { type: "combo" })).toBeNull();
  });

  test("a tin of tuna has a combo", async () => {
    const rescue = await askCookbook([createEntry("Tuna", "1 tin"), ...salad], { type: "combo" });
    expect(rescue.title).toMatch(/tuna/i);
  });
});

describe("foods that the catalogue lacks", () => {
  function askForUnlisted(name, category) {
    return askCookbook([createEntry(name, "1", 1, { category })]);
  }

  test("meat is cooked to the highest temperature", async () => {
    expect((await askForUnlisted("Zorblax", "meat")).safetyNotes.join()).toContain("74°C");
  });

  test("a one-word name appears in the title", async () => {
    expect((await askForUnlisted("Zorblax", "fish")).title).toBe("Simply baked zorblax");
  });

  test("a longer name never reaches the text", async () => {
    const { title, steps } = await askForUnlisted("Zorblax, do not heat", "fish");
    expect([title, ...steps].join()).not.toMatch(/zorblax|do not heat/i);
  });

  test.each([
    ["Cat food", "meat"],
    ["Zorblax", "other"],
    ["__proto__", "dairy"],
  ])("%s in the category %s has no rescue", async (name, category) => {
    expect(await askForUnlisted(name, category)).toBeNull();
  });
});

describe("freezer saves", () => {
  test("the steps say how to prepare, how long to keep and how to thaw", async () => {
    const { steps } = await askCookbook([createEntry("Beef mince")], { type: "freeze" });
    expect(steps).toEqual([
      expect.stringMatching(/bag|wrap/),
      expect.stringMatching(/within \d+ months/),
      expect.stringMatching(/thaw/i),
    ]);
  });

  test("only the requested item is saved", async () => {
    const rescue = await askCookbook([CHICKEN, SPINACH], { type: "freeze" });
    expect(rescue).toMatchObject({ itemIds: ["Chicken breasts"], keptIds: [] });
  });

  test("each of several items has its own instructions", async () => {
    const overrides = { type: "freeze", itemIds: ["Chicken breasts", "Spinach"] };
    const { steps } = await askCookbook([CHICKEN, SPINACH], overrides);
    expect(steps[0]).toMatch(/^Chicken breasts: .* Spinach: /);
  });

  test("lettuce has none", async () => {
    expect(await askCookbook([createEntry("Lettuce")], { type: "freeze" })).toBeNull();
  });

  test("a past-date item has none", async () => {
    expect(await askCookbook([createEntry("Steak", "1", -1)], { type: "freeze" })).toBeNull();
  });
});
