import { screen } from "expo-router/testing-library";
import { useReducedMotion } from "react-native-reanimated";

import { buildItem, buildKitchen } from "@/test/support/builders";
import { rescueItems } from "@/test/support/mascotBuilders";
import { advanceTime, pressControl, renderApp } from "@/test/support/renderApp";

import { CHEER_MS, END_MS } from "./timing";

function renderCelebration({ query = "rescueId=rescue-1&points=3", mascot } = {}) {
  const items = [buildItem("Spinach", { estValue: 2.5 }), buildItem("Eggs", { estValue: 1.2 })];
  return renderApp({
    url: `/celebration?${query}`,
    kitchen: rescueItems(buildKitchen({ mascot }), items),
  });
}

afterEach(() => useReducedMotion.mockReturnValue(false));

test("the totals count up from zero", async () => {
  await renderCelebration();
  expect(screen.getByLabelText("$0.00 saved")).toBeOnTheScreen();
  await advanceTime(CHEER_MS);
  expect(screen.getByLabelText("$3.70 saved")).toBeOnTheScreen();
  expect(screen.getByLabelText("+3 points")).toBeOnTheScreen();
});

test("reduced motion shows the totals at once", async () => {
  useReducedMotion.mockReturnValue(true);
  await renderCelebration();
  expect(screen.getByLabelText("$3.70 saved")).toBeOnTheScreen();
});

test("it ends on Home", async () => {
  await renderCelebration();
  await advanceTime(END_MS - 100);
  expect(screen).toHavePathname("/celebration");
  await advanceTime(100);
  expect(screen).toHavePathname("/");
});

test("Skip goes to Home", async () => {
  await renderCelebration();
  await pressControl("Skip");
  expect(screen).toHavePathname("/");
});

test("a meal that crosses a threshold is followed by the evolution", async () => {
  await renderCelebration({ mascot: { feedPoints: 8 } });
  await advanceTime(END_MS);
  expect(screen).toHavePathname("/evolution");
});

test.each(["", "rescueId=unknown&points=3", "rescueId=rescue-1&points=many"])(
  "the query %p goes to Home",
  async (query) => {
    await renderCelebration({ query });
    await advanceTime(0);
    expect(screen).toHavePathname("/");
  },
);
