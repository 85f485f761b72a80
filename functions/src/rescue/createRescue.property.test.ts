import * as fc from "fast-check";
import { createRandomPantry } from "@/dev/samples/pantries";
import { addDaysToDate } from "@/domain/dates";
import { getPortionsLeftAfterDish } from "@/domain/foods";
import { MAX_SERVINGS } from "@/domain/limits";
import { createRequest, RESCUE_DATE } from "@/test/support/cookbook";
import { resolvePantry } from "../cookbook";
import { createRescue } from "./createRescue";
import { findViolation } from "./rules";

const requestArbitrary = fc
  .record({
    seed: fc.nat(),
    itemCount: fc.integer({ min: 1, max: 80 }),
    type: fc.constantFrom("recipe", "combo"),
    servings: fc.integer({ min: 1, max: MAX_SERVINGS }),
  })
  .map(({ seed, itemCount, type, servings }) => {
    // A pantry dated two days ago holds some past-date items.
    const today = addDaysToDate(RESCUE_DATE, -2);
    return createRequest(createRandomPantry({ seed, itemCount, today }), { type, servings });
  });

function checkRescues(checkRescue) {
  const property = fc.asyncProperty(requestArbitrary, async (request) => {
    const rescue = await createRescue(request, null);
    fc.pre(rescue !== null);
    const ids = [...rescue.itemIds, ...rescue.keptIds];
    const entries = request.pantry.filter((entry) => ids.includes(entry.id));
    await checkRescue({ request, rescue, ids, entries });
  });
  return fc.assert(property, { seed: 4, numRuns: 120 });
}

test("a cookbook rescue meets the rules that the AI must meet", () =>
  checkRescues(({ request, rescue, entries }) => {
    const ingredients = resolvePantry(entries);
    expect(findViolation({ ...rescue, type: request.type, ingredients })).toBeNull();
  }));

test("every id is a distinct, in-date pantry item", () =>
  checkRescues(({ ids, entries }) => {
    expect(entries.filter((entry) => entry.expiresOn >= RESCUE_DATE)).toHaveLength(ids.length);
  }));

test("itemIds holds exactly the requested item and those with no portion left", () =>
  checkRescues(({ request, rescue, entries }) => {
    const emptiedIds = entries
      .filter((entry) => getPortionsLeftAfterDish(entry, request.servings) === 0)
      .map((entry) => entry.id);
    expect(new Set(rescue.itemIds)).toEqual(new Set([...request.itemIds, ...emptiedIds]));
  }));

test("the same request gives the same rescue", () =>
  checkRescues(async ({ request, rescue }) => {
    expect(await createRescue(request, null)).toEqual(rescue);
  }));
