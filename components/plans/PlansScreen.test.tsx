import { fireEvent, screen } from "expo-router/testing-library";

import { NO_ENTITLEMENT } from "@/domain/wire";
import { BackendError } from "@/services/backend";
import { buildKitchen } from "@/test/support/builders";
import { createFakeSubscription, PRO_ENTITLEMENT } from "@/test/support/fakeSubscription";
import {
  buildPlannedKitchen,
  buildResponse,
  buildUnplannedKitchen,
  listSampleDinners,
} from "@/test/support/planBuilders";
import { pressControl, renderApp } from "@/test/support/renderApp";

const TONIGHT = { name: /^Tonight: Beef bowls/ };

let generatePlan;

beforeEach(() => {
  generatePlan = jest.fn(async () => buildResponse(listSampleDinners()));
});

function renderPlans(kitchen = buildUnplannedKitchen(), { backend, ...services } = {}) {
  return renderApp({
    url: "/plans",
    kitchen,
    services: { backend: { generatePlan, ...backend }, ...services },
  });
}

describe("for a free user", () => {
  const buildFreeKitchen = () => buildKitchen({ items: buildUnplannedKitchen().items });

  test("the preview names their urgent food", async () => {
    await renderPlans(buildFreeKitchen());

    expect(screen.getByText("4 items worth $12.20 won't last the week.")).toBeVisible();
    expect(screen.getByText("A plan for your beef mince")).toBeVisible();
  });

  test("buying returns to Plans and makes the week", async () => {
    const { backend, billing } = createFakeSubscription();
    await renderPlans(buildFreeKitchen(), { backend, billing });

    await pressControl("Unlock with Pro");
    await pressControl("Start free trial");

    expect(screen).toHavePathname("/plans");
    expect(screen.getByRole("button", TONIGHT)).toBeVisible();
  });

  test("a plan from a lapsed subscription is locked", async () => {
    await renderPlans({ ...buildPlannedKitchen(), device: buildKitchen().device });

    expect(screen.queryByRole("button", TONIGHT)).toBeNull();
  });
});

test("an empty pantry offers a scan in place of a plan", async () => {
  await renderPlans(buildKitchen({ device: { isPro: true } }));

  expect(screen.getByRole("button", { name: "Scan my food" })).toBeVisible();
});

test("makes the first plan for the chosen household", async () => {
  await renderPlans();

  await pressControl("More people");
  await pressControl("Plan my week");

  expect(generatePlan.mock.lastCall[0]).toMatchObject({ kind: "weekly", servings: 3 });
  expect(screen.getByRole("button", TONIGHT)).toBeVisible();
});

test("sends nothing while offline, and offers a retry", async () => {
  const isOffline = jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false);
  await renderPlans(undefined, { connectivity: { isOffline } });
  await pressControl("Plan my week");
  expect(screen.getByText(/You're offline/)).toBeVisible();

  await pressControl("Try again");

  expect(generatePlan).toHaveBeenCalledTimes(1);
});

describe("when the server says not-subscribed", () => {
  beforeEach(() => {
    generatePlan.mockRejectedValueOnce(new BackendError("not-subscribed"));
  });

  test("opens the Paywall if a resync agrees", async () => {
    await renderPlans(undefined, { backend: { syncEntitlement: async () => NO_ENTITLEMENT } });

    await pressControl("Plan my week");

    expect(screen).toHavePathname("/paywall");
  });

  test("makes the plan if a resync finds the subscription", async () => {
    await renderPlans(undefined, { backend: { syncEntitlement: async () => PRO_ENTITLEMENT } });

    await pressControl("Plan my week");

    expect(screen.getByRole("button", TONIGHT)).toBeVisible();
  });

  test("offers a retry if the resync fails", async () => {
    await renderPlans();

    await pressControl("Plan my week");

    expect(screen.getByRole("button", { name: "Try again" })).toBeVisible();
  });
});

test("a day of the rescue plan is done as a normal rescue", async () => {
  generatePlan.mockResolvedValue({ days: listSampleDinners(), freezeIds: [] });
  const { readKitchen } = await renderPlans();
  fireEvent.press(screen.getByRole("radio", { name: "Rescue plan" }));
  await pressControl("Plan my rescues");

  await pressControl("Start: Beef bowls");
  await pressControl("I did it");

  const { days } = (await readKitchen()).plans.rescue;
  expect(days.map(({ status }) => status)).toEqual(["cooked", "planned", "planned"]);
});
