import { buildItem, buildKitchen, buildRescue, getDateIn } from "@/test/support/builders";
import { withTimeZone } from "@/test/support/timeZone";

import { getFrozenDate, thawItem } from "./freezer";
import { toMoment } from "./kitchen";
import { closeItem, reopenItem } from "./pantry";
import { completeRescue } from "./rescueCompletion";
import { storeOpenRescue } from "./rescues";
import { getWeekStats } from "./weekStats";

const moment = toMoment(new Date());
const spinach = buildItem("Spinach", { estValue: 3, quantity: "1 bag" });
const mince = buildItem("Beef mince", { estValue: 4 });
const kitchen = buildKitchen({ items: [spinach, mince] });

function cookItems(startKitchen, items, { amountsUsed = {}, ...overrides } = {}) {
  const rescue = buildRescue(items, overrides);
  const completion = { rescueId: rescue.id, amountsUsed, createId: () => "remainder" };
  return completeRescue(storeOpenRescue(startKitchen, rescue), completion, moment);
}

const getMoneySaved = ({ journal }) => getWeekStats(journal, moment.today).moneySaved;

test("saves the value of the items and removes them from the pantry", () => {
  const result = cookItems(kitchen, [spinach, mince]);

  expect([getMoneySaved(result), result.items]).toEqual([7, []]);
});

test("earns one point plus one for each item", () => {
  expect(cookItems(kitchen, [spinach, mince]).mascot.feedPoints).toBe(3);
});

test("completing a rescue twice has one effect", () => {
  const result = cookItems(kitchen, [spinach]);

  expect(completeRescue(result, { rescueId: "rescue-1", amountsUsed: {} }, moment)).toBe(result);
});

test("another rescue of items already rescued earns nothing", () => {
  const result = cookItems(kitchen, [spinach]);

  expect(cookItems(result, [spinach], { id: "rescue-2" })).toEqual(result);
});

test("an ingredient that was thrown out meanwhile earns nothing", () => {
  const result = cookItems(closeItem(kitchen, mince.id, "wasted", moment), [spinach, mince]);

  expect([getMoneySaved(result), result.mascot.feedPoints]).toEqual([3, 2]);
});

test("an ingredient that passed its date stays in the pantry and earns nothing", () => {
  const expiredMince = { ...mince, expiresOn: getDateIn(-1) };

  const result = cookItems(buildKitchen({ items: [spinach, expiredMince] }), [spinach, mince]);

  expect([getMoneySaved(result), result.items]).toEqual([3, [expiredMince]]);
});

test("a kept item loses portions and counts for nothing", () => {
  const rice = buildItem("Rice", { portions: 10, location: "pantry" });

  const result = cookItems(buildKitchen({ items: [spinach, rice] }), [spinach], {
    keptItems: [rice],
  });

  expect([getMoneySaved(result), result.items]).toEqual([3, [{ ...rice, portions: 8 }]]);
});

test("an ingredient marked as not used is unchanged", () => {
  expect(
    cookItems(kitchen, [spinach, mince], { amountsUsed: { [mince.id]: "none" } }).items,
  ).toEqual([mince]);
});

test("the history omits a kept ingredient that was not used", () => {
  const result = cookItems(kitchen, [spinach], {
    keptItems: [mince],
    amountsUsed: { [mince.id]: "none" },
  });

  expect(result.journal.at(-1).rescue.keptIds).toEqual([]);
});

test("a rescued item cannot be reopened", () => {
  const result = cookItems(kitchen, [spinach]);

  expect(reopenItem(result, spinach.id)).toBe(result);
});

describe("using half of an item", () => {
  const halvedKitchen = cookItems(buildKitchen({ items: [spinach] }), [spinach], {
    amountsUsed: { spinach: "half" },
  });

  test("saves half of its value", () => {
    expect(getMoneySaved(halvedKitchen)).toBe(1.5);
  });

  test("leaves the other half, with the same date", () => {
    expect(halvedKitchen.items).toMatchObject([
      { name: "Spinach", quantity: "½ of 1 bag", estValue: 1.5, expiresOn: spinach.expiresOn },
    ]);
  });

  test("records the half in the history", () => {
    expect(halvedKitchen.journal.at(-1).rescue.ingredients).toMatchObject([
      { quantity: "½ of 1 bag" },
    ]);
  });

  test("earns no second item point for the other half", () => {
    const result = cookItems(halvedKitchen, halvedKitchen.items, { id: "rescue-2" });

    expect(result.mascot.feedPoints).toBe(halvedKitchen.mascot.feedPoints + 1);
  });
});

describe("freezing an item", () => {
  const frozenKitchen = cookItems(buildKitchen({ items: [mince] }), [mince], { type: "freeze" });
  const thawedKitchen = thawItem(frozenKitchen, mince.id, "thawed", moment);

  test("moves it to the freezer", () => {
    expect(frozenKitchen).toMatchObject({
      items: [],
      freezer: [{ id: mince.id, frozenAt: moment.now }],
    });
  });

  test.each(["Pacific/Kiritimati", "Pacific/Pago_Pago"])(
    "keeps its date after travel to %s",
    (timeZone) => {
      expect(withTimeZone(timeZone, () => getFrozenDate(frozenKitchen.freezer[0]))).toBe(
        moment.today,
      );
    },
  );

  test("thawing returns it with a short date", () => {
    expect(thawedKitchen).toMatchObject({
      freezer: [],
      items: [{ name: mince.name, expiresOn: getDateIn(1) }],
    });
  });

  test("thawing and cooking it counts its value once", () => {
    expect(getMoneySaved(cookItems(thawedKitchen, thawedKitchen.items, { id: "rescue-2" }))).toBe(
      4,
    );
  });
});
