import { buildItem, buildKitchen } from "@/test/support/builders";
import { rescueItems } from "@/test/support/mascotBuilders";

import { collectFedDates, findLatestMeal, listFavoriteFoods } from "./mascotMeals";

describe("findLatestMeal", () => {
  const now = new Date();
  const items = [buildItem("Spinach", { estValue: 2.5 }), buildItem("Eggs", { estValue: 1.2 })];
  const kitchen = rescueItems(buildKitchen({ mascot: { feedPoints: 5 } }), items, { instant: now });

  test("describes the rescue that was just completed", () => {
    expect(findLatestMeal(kitchen, "rescue-1", 3, now)).toMatchObject({
      foods: [{ name: "Spinach" }, { name: "Eggs" }],
      valueSaved: 3.7,
      pointsBefore: 5,
      pointsAfter: 8,
      streak: 1,
    });
  });

  test.each([undefined, "unknown"])("rejects the rescue id %p", (rescueId) => {
    expect(findLatestMeal(kitchen, rescueId, 3, now)).toBeNull();
  });

  test.each([NaN, 0, -1, 1.5, 5])("rejects %p points", (points) => {
    expect(findLatestMeal(kitchen, "rescue-1", points, now)).toBeNull();
  });

  test("rejects a rescue that is over a minute old", () => {
    expect(findLatestMeal(kitchen, "rescue-1", 3, new Date(now.getTime() + 61_000))).toBeNull();
  });

  test("rejects a rescue that another has followed", () => {
    const laterKitchen = rescueItems(kitchen, [buildItem("Milk")], { rescueId: "rescue-2" });
    expect(findLatestMeal(laterKitchen, "rescue-1", 3, now)).toBeNull();
  });
});

test("only rescues make a fed date", () => {
  const entries = [
    { kind: "rescue", date: "2026-06-01" },
    { kind: "item", date: "2026-06-02" },
    { kind: "scan", date: "2026-06-03" },
  ];
  expect([...collectFedDates(entries)]).toEqual(["2026-06-01"]);
});

describe("listFavoriteFoods", () => {
  function rankNames(names, status = "rescued") {
    const entries = names.map((name) => ({
      kind: "item",
      date: "2026-06-01",
      item: buildItem(name, { status }),
    }));
    return listFavoriteFoods(entries, 2).map(({ item, count }) => `${item.name} x${count}`);
  }

  test("ranks by count, up to the limit", () => {
    expect(rankNames(["Milk", "Eggs", "Kale", "Kale", "Eggs", "Kale"])).toEqual([
      "Kale x3",
      "Eggs x2",
    ]);
  });

  test("merges synonyms under the latest name", () => {
    expect(rankNames(["Zucchini", "Courgette"])).toEqual(["Courgette x2"]);
  });

  test("merges names outside the catalogue regardless of case", () => {
    expect(rankNames(["constructor", "Constructor"])).toEqual(["Constructor x2"]);
  });

  test.each(["eaten", "wasted"])("ignores %s items", (status) => {
    expect(rankNames(["Milk"], status)).toEqual([]);
  });
});
