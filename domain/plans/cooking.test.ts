import { getDateIn } from "@/test/support/builders";
import {
  buildPlannedKitchen,
  buildUnplannedKitchen,
  cookDinner,
  removeItem,
} from "@/test/support/planBuilders";

import { findItem } from "../pantry";
import { getTonightDinner } from "./cooking";

test("tonight's dinner follows the date", () => {
  expect(getTonightDinner(buildPlannedKitchen(), getDateIn(1)).day.rescueTitle).toBe(
    "Spinach omelette",
  );
});

test.each([
  ["without a plan", buildUnplannedKitchen(), 0],
  ["once it is cooked", cookDinner(buildPlannedKitchen(), 0), 0],
  ["when an ingredient is gone", removeItem(buildPlannedKitchen(), "rice"), 0],
  ["on an open night", buildPlannedKitchen(), 3],
  ["after the plan's last day", buildPlannedKitchen(), 7],
])("there is no dinner tonight %s", (_, kitchen, dayIndex) => {
  expect(getTonightDinner(kitchen, getDateIn(dayIndex))).toBeNull();
});

test("cooking a dinner feeds the mascot", () => {
  expect(cookDinner(buildPlannedKitchen(), 0).mascot.feedPoints).toBe(2);
});

test("a dish cooked early leaves the portions that it does not need", () => {
  expect(findItem(cookDinner(buildPlannedKitchen(), 2), "eggs").portions).toBe(1);
});

test("a flagged dinner cannot be cooked", () => {
  const kitchen = removeItem(buildPlannedKitchen(), "rice");

  expect(cookDinner(kitchen, 0)).toBe(kitchen);
});
