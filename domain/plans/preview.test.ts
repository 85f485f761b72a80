import { buildItem, buildKitchen, getDateIn } from "@/test/support/builders";

import { getPlanPreview } from "./preview";

function listPreviewNames(items, preferences) {
  const { nights } = getPlanPreview(buildKitchen({ items, preferences }), getDateIn(0));
  return nights.flatMap(({ item }) => item?.name ?? []);
}

test("names urgent items in order of expiry", () => {
  const items = [
    buildItem("Rice", { daysLeft: 200 }),
    buildItem("Kale", { daysLeft: 4 }),
    buildItem("Salmon", { daysLeft: 1 }),
  ];

  expect(listPreviewNames(items)).toEqual(["Salmon", "Kale"]);
});

test("puts no item on a night after its date", () => {
  const items = [
    buildItem("Kale", { daysLeft: 0 }),
    buildItem("Salmon", { daysLeft: 0, estValue: 9 }),
  ];

  expect(listPreviewNames(items)).toEqual(["Salmon"]);
});

test("omits food that no dish uses or that the diet excludes", () => {
  const items = ["Beer", "Salmon", "Kale"].map((name) => buildItem(name));

  expect(listPreviewNames(items, { diet: "vegan" })).toEqual(["Kale"]);
});
