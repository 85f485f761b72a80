import { screen, within } from "expo-router/testing-library";

import { insertItems } from "@/domain/pantry";
import { BackendError } from "@/services/backend";
import { buildItem } from "@/test/support/builders";
import {
  buildDinner,
  buildOpenDay,
  buildPlannedKitchen,
  buildResponse,
  cookDinner,
  listSampleDinners,
  listTitles,
  removeItem,
} from "@/test/support/planBuilders";
import { advanceTime, pressControl, renderApp } from "@/test/support/renderApp";

const MONDAY_NOON = new Date(2026, 5, 1, 12).getTime();
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

beforeEach(() => {
  jest.useFakeTimers({ now: MONDAY_NOON });
});

/** The planner answers with `nextDays`; without them it is unreachable. */
function renderWeek({ kitchen = buildPlannedKitchen(), nextDays } = {}) {
  const generatePlan = async () =>
    nextDays ? buildResponse(nextDays) : Promise.reject(new BackendError("timeout"));
  return renderApp({ url: "/plans", kitchen, services: { backend: { generatePlan } } });
}

function getButton(name) {
  return screen.getByRole("button", { name });
}

async function advanceDays(dayCount) {
  jest.setSystemTime(MONDAY_NOON + dayCount * DAY_MS);
  await advanceTime(MINUTE_MS);
}

test("leads with what the week saves", async () => {
  await renderWeek();

  expect(screen.getByText("Uses 3 of 4 items before they spoil")).toBeVisible();
  expect(screen.getByText("$10.20")).toBeVisible();
});

test("says why each dinner is on its night", async () => {
  await renderWeek({
    kitchen: buildPlannedKitchen([...listSampleDinners(), buildDinner(3, "Congee", [], ["rice"])]),
  });

  expect(getButton(/^Tonight: Beef bowls.*Last day for the beef mince/)).toBeVisible();
  expect(
    getButton("Tuesday: Spinach omelette. Uses the spinach, good until Wednesday"),
  ).toBeVisible();
  expect(getButton(/^Thursday: Congee. No rush/)).toBeVisible();
});

test("a dinner opens to its ingredients, steps and safety notes without the server", async () => {
  await renderWeek();

  await pressControl(/^Tuesday: Spinach omelette/);

  for (const text of ["Eggs", "Cook it through.", "Cook until piping hot."]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test("an open night says what to buy", async () => {
  const suggestion = { dishTitle: "Dal", foodNames: ["Red lentils", "Curry powder"] };
  await renderWeek({ kitchen: buildPlannedKitchen([buildOpenDay(1, [suggestion])]) });

  await pressControl(/^Tuesday: Open night/);

  expect(screen.getByText("Buy red lentils and curry powder")).toBeVisible();
});

test("food that no dinner uses is one tap from its freezer save", async () => {
  await renderWeek();

  await pressControl("Freeze: Bananas");

  expect(screen).toHavePathnameWithParams("/rescue?itemId=bananas&type=freeze");
});

test("pins and unpins a dinner without the server", async () => {
  await renderWeek();
  await pressControl(/^Tuesday: Spinach omelette/);

  await pressControl("Pin: Spinach omelette");
  await pressControl("Unpin: Tuesday");

  expect(getButton("Swap: Tuesday")).toBeVisible();
});

test("a night out offers the way back in", async () => {
  await renderWeek({ nextDays: listSampleDinners().slice(0, 1) });
  await pressControl(/^Tuesday: Spinach omelette/);

  await pressControl("Night out: Spinach omelette");

  expect(screen.getByText("Tuesday is a night out. 1 other night changed too.")).toBeVisible();
  expect(getButton("Back in: Tuesday")).toBeVisible();
});

test("a swap can be undone", async () => {
  await renderWeek({ nextDays: [buildDinner(0, "Meatballs", ["beef-mince"])] });
  await pressControl("Swap: Tonight");
  expect(getButton(/^Tonight: Meatballs/)).toBeVisible();

  await pressControl("Undo");

  expect(getButton(/^Tonight: Beef bowls/)).toBeVisible();
});

test("a swap without an alternative keeps the dinner and says so", async () => {
  await renderWeek({ nextDays: listSampleDinners().slice(1) });

  await pressControl("Swap: Tonight");

  expect(screen.getByText(/can't make anything else that night/)).toBeVisible();
  expect(getButton(/^Tonight: Beef bowls/)).toBeVisible();
});

describe("a new household size", () => {
  async function replanForThree() {
    await pressControl("Cooking for 2 people");
    await pressControl("More people");
    await pressControl("Replan for 3 people");
  }

  test("is stored with the new plan", async () => {
    const { readKitchen } = await renderWeek({ nextDays: [] });

    await replanForThree();

    expect((await readKitchen()).preferences.servings).toBe(3);
  });

  test("changes nothing when the replan fails", async () => {
    const { readKitchen } = await renderWeek();
    const { plans, preferences } = await readKitchen();

    await replanForThree();

    expect(screen.getByText("Your plan hasn't changed")).toBeVisible();
    expect(await readKitchen()).toMatchObject({ plans, preferences });
  });
});

test("one tap repairs a night whose food is gone", async () => {
  const { readKitchen } = await renderWeek({
    kitchen: removeItem(buildPlannedKitchen(), "spinach"),
    nextDays: [buildDinner(1, "Plain omelette", [], ["eggs"]), ...listSampleDinners()],
  });
  expect(screen.getByText("Tuesday needs a fix")).toBeVisible();

  await pressControl("Repair plan");

  expect(listTitles((await readKitchen()).plans.weekly)).toEqual([
    "Beef bowls",
    "Plain omelette",
    "Egg fried rice",
  ]);
  expect(screen.queryByText("Tuesday needs a fix")).toBeNull();
});

test("offers to work in food that was added after planning", async () => {
  const addedAt = new Date(MONDAY_NOON + MINUTE_MS).toISOString();
  await renderWeek({
    kitchen: insertItems(buildPlannedKitchen(), [buildItem("Salmon", { addedAt })]),
  });

  expect(screen.getByText("Salmon arrived after this plan was made.")).toBeVisible();
});

describe("after Monday's dinner is cooked", () => {
  beforeEach(() => renderWeek({ kitchen: cookDinner(buildPlannedKitchen(), 0) }));

  test("tonight is done", () => {
    expect(screen.getByText("Dinner is done")).toBeVisible();
  });

  test("Wednesday leads with its own dinner and flags Tuesday as missed", async () => {
    await advanceDays(2);

    expect(getButton(/^Tonight: Egg fried rice/)).toBeVisible();
    expect(screen.getByText("Tuesday slipped by")).toBeVisible();
    expect(within(screen.getByLabelText("Earlier")).getByText("Cooked")).toBeVisible();
  });

  test("a missed dinner whose food is still in date can be marked as cooked", async () => {
    await advanceDays(2);
    await pressControl(/^Tuesday: Spinach omelette/);

    await pressControl("Mark as cooked");

    expect(getButton("I did it")).toBeVisible();
  });

  test("the next Monday offers a new week", async () => {
    await advanceDays(7);

    expect(screen.getByText(/You made 1 dinner from your last plan/)).toBeVisible();
    expect(getButton("Plan my week")).toBeVisible();
  });
});
