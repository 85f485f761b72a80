import { buildItem, buildRescue, getDateIn } from "@/test/support/builders";
import {
  buildOpenDay,
  buildPlannedKitchen,
  cookDinner,
  removeItem,
} from "@/test/support/planBuilders";

import { toMoment } from "../kitchen";
import { findItem, insertItems, patchItem } from "../pantry";
import { completeRescue } from "../rescueCompletion";
import { storeOpenRescue } from "../rescues";
import { reviewPlan } from "./review";

function listNights(kitchen, dayIndex = 0) {
  return reviewPlan(kitchen.plans.weekly, kitchen, getDateIn(dayIndex));
}

/** Lists the problem, or else the state, of each of the three sample dinners. */
function listStates(kitchen, dayIndex) {
  return listNights(kitchen, dayIndex)
    .slice(0, 3)
    .map((night) => night.problem?.kind ?? night.state);
}

function rescueHalf(kitchen, itemId, remainderId) {
  const rescue = buildRescue([findItem(kitchen, itemId)]);
  const completion = {
    rescueId: rescue.id,
    amountsUsed: { [itemId]: "half" },
    createId: () => remainderId,
  };
  return completeRescue(storeOpenRescue(kitchen, rescue), completion, toMoment(new Date()));
}

function setDiet(kitchen, diet) {
  return { ...kitchen, preferences: { ...kitchen.preferences, diet } };
}

test("a new plan has no flagged night", () => {
  expect(listStates(buildPlannedKitchen())).toEqual(["ready", "ready", "ready"]);
});

test("a removed item flags exactly the nights that use it", () => {
  expect(listStates(removeItem(buildPlannedKitchen(), "rice"))).toEqual(["gone", "ready", "gone"]);
});

test("changes to food that no dinner uses flag nothing", () => {
  const kitchen = insertItems(removeItem(buildPlannedKitchen(), "bananas"), [buildItem("Milk")]);

  expect(listStates(kitchen)).toEqual(["ready", "ready", "ready"]);
});

test("an earlier date flags only the nights after it", () => {
  const kitchen = patchItem(buildPlannedKitchen(), "eggs", { expiresOn: getDateIn(1) });

  expect(listStates(kitchen)).toEqual(["ready", "ready", "past-date"]);
});

test("a smaller quantity flags only the night on which it runs out", () => {
  const kitchen = patchItem(buildPlannedKitchen(), "eggs", { quantity: "4" });

  expect(listStates(kitchen)).toEqual(["ready", "ready", "too-few-portions"]);
});

test("a smaller quantity that still suffices flags nothing", () => {
  const kitchen = patchItem(buildPlannedKitchen(), "rice", { quantity: "500 g" });

  expect(listStates(kitchen)).toEqual(["ready", "ready", "ready"]);
});

test("a flagged night leaves its portions to later nights", () => {
  const kitchen = patchItem(removeItem(buildPlannedKitchen(), "spinach"), "eggs", {
    quantity: "4",
  });

  expect(listStates(kitchen)).toEqual(["ready", "gone", "ready"]);
});

test("a new diet flags the dinners that it excludes", () => {
  expect(listStates(setDiet(buildPlannedKitchen(), "vegetarian"))).toEqual([
    "avoided",
    "ready",
    "ready",
  ]);
});

test("an uncooked dinner is missed once its day is over", () => {
  expect(listStates(cookDinner(buildPlannedKitchen(), 0), 2)).toEqual([
    "cooked",
    "missed",
    "ready",
  ]);
});

test("the dish that now takes the last portion uses the item up", () => {
  const kitchen = patchItem(buildPlannedKitchen(), "eggs", { quantity: "4" });

  expect(listNights(kitchen)[1].day).toMatchObject({ itemIds: ["spinach", "eggs"], keptIds: [] });
});

test("a dish does not use up the portions that a missed night left", () => {
  expect(listNights(buildPlannedKitchen(), 2)[2].day.keptIds).toContain("eggs");
});

describe("a half-used item", () => {
  test("continues under the id of its remainder", () => {
    const kitchen = rescueHalf(buildPlannedKitchen(), "spinach", "half");

    expect(listNights(kitchen)[1]).toMatchObject({ state: "ready", day: { itemIds: ["half"] } });
  });

  test("is too small, not gone, after a second halving", () => {
    const kitchen = rescueHalf(
      rescueHalf(buildPlannedKitchen(), "spinach", "half"),
      "half",
      "quarter",
    );

    expect(listStates(kitchen)).toEqual(["ready", "too-few-portions", "ready"]);
  });
});

describe("purchase suggestions", () => {
  const lentils = { dishTitle: "Lentils and rice", foodNames: ["Lentils"] };

  test.each([
    ["a purchase", { dishTitle: "Pan-fried salmon", foodNames: ["Salmon"] }],
    ["a pantry item", { dishTitle: "Braised cabbage with beef", foodNames: ["Cabbage"] }],
  ])("omit a dish with %s that the diet excludes", (_, suggestion) => {
    const kitchen = buildPlannedKitchen([buildOpenDay(0, [suggestion, lentils])]);

    expect(listNights(setDiet(kitchen, "vegetarian"))[0].day.suggestions).toEqual([lentils]);
  });
});
