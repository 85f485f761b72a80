/** Runs the phone's plan rules against the real planner, over several simulated days. */
import * as fc from "fast-check";

import { createRandomPantry } from "@/dev/samples/pantries";
import { createPlan } from "@/functions/src/planner/createPlan";
import { buildItem, buildKitchen, getDateIn } from "@/test/support/builders";
import { cookDinner, removeItem, storeResponse } from "@/test/support/planBuilders";

import { hasDish, listIngredientIds } from "./days";
import { requestPlan } from "./replan";
import { needsRepair, reviewPlan } from "./review";

const OPTIONS = { seed: 6, numRuns: 5 };

const kitchenArbitrary = fc
  .record({
    seed: fc.nat(),
    itemCount: fc.integer({ min: 12, max: 40 }),
    servings: fc.integer({ min: 1, max: 5 }),
  })
  .map(({ seed, itemCount, servings }) =>
    buildKitchen({
      preferences: { servings },
      items: createRandomPantry({ seed, itemCount, today: getDateIn(0) }).map((entry) =>
        buildItem(entry.name, entry),
      ),
    }),
  );

async function applyChange(kitchen, change, today = getDateIn(0)) {
  const response = await requestPlan(kitchen, { kind: "weekly", change, today }, createPlan);
  return storeResponse(kitchen, response, { change });
}

function listNights(kitchen, today = getDateIn(0)) {
  return reviewPlan(kitchen.plans.weekly, kitchen, today);
}

test("the review agrees with the planner on what each dinner uses up", () =>
  fc.assert(
    fc.asyncProperty(kitchenArbitrary, async (unplanned) => {
      const kitchen = await applyChange(unplanned, { type: "replan" });

      expect(listNights(kitchen).map(({ day }) => day.itemIds)).toEqual(
        kitchen.plans.weekly.days.map((day) => day.itemIds),
      );
    }),
    OPTIONS,
  ));

test("cooking every dinner on its night never flags another", () =>
  fc.assert(
    fc.asyncProperty(kitchenArbitrary, async (unplanned) => {
      let kitchen = await applyChange(unplanned, { type: "replan" });

      for (const [dayIndex, day] of kitchen.plans.weekly.days.entries()) {
        expect(listNights(kitchen, day.date).filter(needsRepair)).toEqual([]);
        if (hasDish(day)) kitchen = cookDinner(kitchen, dayIndex);
      }
    }),
    OPTIONS,
  ));

test("a repair clears every flag and keeps every unaffected dinner", () =>
  fc.assert(
    fc.asyncProperty(
      kitchenArbitrary,
      fc.nat(),
      fc.nat(3),
      async (unplanned, itemIndex, dayIndex) => {
        const today = getDateIn(dayIndex);
        const planned = await applyChange(unplanned, { type: "replan" });
        const usedIds = planned.plans.weekly.days.flatMap(listIngredientIds);
        const broken = removeItem(planned, usedIds[itemIndex % usedIds.length]);
        const readyIds = listNights(broken, today)
          .filter(({ state }) => state === "ready")
          .map(({ day }) => day.rescueId);

        const nights = listNights(await applyChange(broken, { type: "repair" }, today), today);

        expect(nights.filter(needsRepair)).toEqual([]);
        expect(nights.map(({ day }) => day.rescueId)).toEqual(expect.arrayContaining(readyIds));
      },
    ),
    OPTIONS,
  ));
