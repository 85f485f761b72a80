import { buildItem, buildKitchen, buildRescue, getDateIn } from "@/test/support/builders";

import { getTonightProposal } from "./tonight";

const spinach = buildItem("Spinach", { daysLeft: 1, estValue: 2 });
const salmon = buildItem("Salmon", { daysLeft: 1, estValue: 8 });
const getProposal = (overrides) => getTonightProposal(buildKitchen(overrides), getDateIn(0));

test("proposes the most valuable of the soonest items", () => {
  const steak = buildItem("Steak", { daysLeft: 2, estValue: 20 });

  expect(getProposal({ items: [spinach, steak, salmon] }).item).toBe(salmon);
});

test("does not propose food that the diet excludes", () => {
  expect(getProposal({ items: [spinach, salmon], preferences: { diet: "vegan" } }).item).toBe(
    spinach,
  );
});

test("proposes nothing when no in-date item is urgent", () => {
  expect(
    getProposal({
      items: [buildItem("Milk", { daysLeft: -1 }), buildItem("Carrots", { daysLeft: 9 })],
    }),
  ).toBeNull();
});

test("prefers a rescue that was generated today", () => {
  const rescue = buildRescue([spinach]);

  expect(getProposal({ items: [spinach, salmon], openRescues: [rescue] })).toEqual({
    kind: "open-rescue",
    rescue,
  });
});

test("ignores a generated rescue whose ingredient has gone", () => {
  expect(getProposal({ items: [salmon], openRescues: [buildRescue([spinach])] }).item).toBe(salmon);
});
