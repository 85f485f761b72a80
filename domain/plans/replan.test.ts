import { buildItem, getDateIn } from "@/test/support/builders";
import {
  buildDinner,
  buildPlannedKitchen,
  buildResponse,
  cookDinner,
  listSampleDinners,
  removeItem,
  storeResponse,
} from "@/test/support/planBuilders";

import { insertItems, patchItem } from "../pantry";
import { requestPlan } from "./replan";
import { setDinnerPinned } from "./updates";

const [BEEF, OMELETTE, FRIED_RICE] = listSampleDinners();
const MEATBALLS = buildDinner(0, "Meatballs", ["beef-mince"]);
const SWAP_TONIGHT = { type: "swap", date: getDateIn(0) };

/** The planner answers each request with the next element of `answers`, and then with open nights. */
async function runChange(kitchen, change, { dayIndex = 0, answers = [], kind = "weekly" } = {}) {
  const requests = [];
  const response = await requestPlan(
    kitchen,
    { kind, change, today: getDateIn(dayIndex) },
    async (request) => {
      requests.push(request);
      return buildResponse(answers[requests.length - 1] ?? []);
    },
  );
  const pinnedTitles = requests.map(({ pinned = [] }) => pinned.map((day) => day.rescueTitle));
  return { request: requests[0], pinnedTitles, response };
}

test("sends neither past-date food nor food that the diet excludes", async () => {
  const kitchen = insertItems(buildPlannedKitchen(), [buildItem("Kale", { daysLeft: -1 })]);
  kitchen.preferences.diet = "vegan";

  const { request } = await runChange(kitchen, { type: "replan" });

  expect(request.pantry.map(({ id }) => id)).toEqual(["spinach", "rice", "bananas"]);
});

test("a replan keeps only pinned dinners", async () => {
  const kitchen = setDinnerPinned(buildPlannedKitchen(), getDateIn(1), true);

  expect((await runChange(kitchen, { type: "replan" })).pinnedTitles).toEqual([
    ["Spinach omelette"],
  ]);
});

test("a repair keeps every unaffected dinner", async () => {
  const kitchen = removeItem(buildPlannedKitchen(), "spinach");

  expect((await runChange(kitchen, { type: "repair" })).pinnedTitles).toEqual([
    ["Beef bowls", "Egg fried rice"],
  ]);
});

test("a repair keeps the length of a rescue plan", async () => {
  const kitchen = storeResponse(
    buildPlannedKitchen(),
    { days: listSampleDinners(), freezeIds: [] },
    { kind: "rescue" },
  );

  expect((await runChange(kitchen, { type: "repair" }, { kind: "rescue" })).request.dayCount).toBe(
    3,
  );
});

test("a cooked dinner blocks its night and its dish", async () => {
  const { request } = await runChange(cookDinner(buildPlannedKitchen(), 0), { type: "replan" });

  expect(request).toMatchObject({ skipDates: [getDateIn(0)], avoidTitles: ["Beef bowls"] });
});

test("a finished plan does not constrain the next one", async () => {
  const { request } = await runChange(
    cookDinner(buildPlannedKitchen(), 0),
    { type: "replan" },
    { dayIndex: 7 },
  );

  expect(request).toMatchObject({ today: getDateIn(7), skipDates: [], avoidTitles: [] });
});

test("moving a dinner to today exchanges the two dates", async () => {
  const { request } = await runChange(buildPlannedKitchen(), {
    type: "move-to-today",
    date: getDateIn(2),
  });

  expect(Object.fromEntries(request.pinned.map((day) => [day.rescueTitle, day.date]))).toEqual({
    "Egg fried rice": getDateIn(0),
    "Spinach omelette": getDateIn(1),
    "Beef bowls": getDateIn(2),
  });
});

test("a dinner whose food won't last until its night can be moved to today", async () => {
  const kitchen = patchItem(buildPlannedKitchen(), "spinach", { expiresOn: getDateIn(0) });

  const { request } = await runChange(kitchen, { type: "move-to-today", date: getDateIn(1) });

  expect(request.pinned[0]).toMatchObject({ rescueTitle: "Spinach omelette", date: getDateIn(0) });
});

describe("a swap", () => {
  test("is forgotten after a week", async () => {
    const kitchen = buildPlannedKitchen();
    kitchen.plans.weekly.swaps = [
      { title: "Stew", swappedOn: getDateIn(-7) },
      { title: "Curry", swappedOn: getDateIn(-6) },
    ];

    expect((await runChange(kitchen, { type: "repair" })).request.avoidTitles).toEqual(["Curry"]);
  });

  test("keeps the other nights", async () => {
    const { pinnedTitles } = await runChange(buildPlannedKitchen(), SWAP_TONIGHT, {
      answers: [[MEATBALLS, OMELETTE, FRIED_RICE]],
    });

    expect(pinnedTitles).toEqual([["Spinach omelette", "Egg fried rice"]]);
  });

  test("avoids the dishes of earlier swaps", async () => {
    const kitchen = storeResponse(buildPlannedKitchen(), buildResponse([MEATBALLS]), {
      change: SWAP_TONIGHT,
    });

    expect((await runChange(kitchen, SWAP_TONIGHT)).request.avoidTitles).toEqual([
      "Beef bowls",
      "Meatballs",
    ]);
  });

  test("releases the other nights when they leave no alternative", async () => {
    const answers = [
      [OMELETTE, FRIED_RICE],
      [MEATBALLS, OMELETTE, FRIED_RICE],
    ];

    const { pinnedTitles, response } = await runChange(buildPlannedKitchen(), SWAP_TONIGHT, {
      answers,
    });

    expect(pinnedTitles[1]).toEqual([]);
    expect(response.days[0]).toBe(MEATBALLS);
  });

  test.each([
    ["the night would be open", [OMELETTE, FRIED_RICE]],
    ["another night would lose its dinner", [MEATBALLS, OMELETTE]],
  ])("yields null when %s", async (_, secondAnswer) => {
    const answers = [[OMELETTE, FRIED_RICE], secondAnswer];

    expect((await runChange(buildPlannedKitchen(), SWAP_TONIGHT, { answers })).response).toBeNull();
  });
});

describe("a night out", () => {
  const skipTomorrow = { type: "skip", date: getDateIn(1) };
  const buildSkippedKitchen = () =>
    storeResponse(buildPlannedKitchen(), buildResponse([BEEF]), { change: skipTomorrow });

  test("releases the other nights when its dinner has food that would spoil", async () => {
    const { request } = await runChange(buildPlannedKitchen(), skipTomorrow);

    expect(request).toMatchObject({ skipDates: [getDateIn(1)], pinned: [] });
  });

  test("keeps the other nights when its food lasts", async () => {
    const kitchen = buildPlannedKitchen([BEEF, buildDinner(1, "Congee", [], ["rice"])]);

    expect((await runChange(kitchen, skipTomorrow)).pinnedTitles[0]).toContain("Beef bowls");
  });

  test("survives a replan", async () => {
    expect((await runChange(buildSkippedKitchen(), { type: "replan" })).request.skipDates).toEqual([
      getDateIn(1),
    ]);
  });

  test("is planned again when the cook is back in", async () => {
    const { request } = await runChange(buildSkippedKitchen(), {
      type: "unskip",
      date: getDateIn(1),
    });

    expect(request.skipDates).toEqual([]);
  });
});
