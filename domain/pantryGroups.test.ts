import { buildItem, getDateIn } from "@/test/support/builders";

import { filterItems, groupByUrgency } from "./pantryGroups";

test.each([
  ["  CREME ", "Crème fraîche"],
  ["courgette", "Zucchini"],
  ["cheese", "Mature cheddar"],
  ["ched mat", "Mature cheddar"],
  ["豆", "豆腐"],
  ["<b>", "<b>ham</b>"],
])("the query %j finds only %j", (query, expectedName) => {
  const items = ["Crème fraîche", "Zucchini", "Mature cheddar", "豆腐", "<b>ham</b>"].map((name) =>
    buildItem(name),
  );

  expect(filterItems(items, { location: "all", query }).map((item) => item.name)).toEqual([
    expectedName,
  ]);
});

test("groups items by urgency, soonest first", () => {
  const items = [8, 1, 4, -1, 3, 0, 2, 7].map((daysLeft) =>
    buildItem(String(daysLeft), { daysLeft }),
  );

  const groups = groupByUrgency(items, getDateIn(0));

  expect(groups.map((group) => [group.title, ...group.items.map((item) => item.name)])).toEqual([
    ["Past date", "-1"],
    ["Use now", "0", "1"],
    ["Use soon", "2", "3"],
    ["Within a week", "4", "7"],
    ["Keeps a while", "8"],
  ]);
});
