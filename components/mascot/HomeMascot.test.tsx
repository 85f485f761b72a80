import { impactAsync } from "expo-haptics";
import { fireEvent, screen } from "expo-router/testing-library";

import { buildItem, buildKitchen } from "@/test/support/builders";
import { advanceTime, renderApp } from "@/test/support/renderApp";

import { AnimatedPip } from "./AnimatedPip";

jest.mock("expo-haptics");

test("an empty pantry shows the first-scan prompt", async () => {
  await renderApp();
  expect(screen.getByRole("button", { name: "Scan your fridge to start" })).toBeOnTheScreen();
});

test("the speech bubble opens the item that it names", async () => {
  const items = [buildItem("Carrots"), buildItem("Spinach", { daysLeft: 1 })];
  await renderApp({ kitchen: buildKitchen({ items }) });
  fireEvent.press(screen.getByHintText("Opens the item"));
  await advanceTime(0);
  expect(screen).toHavePathname("/item/spinach");
});

test("the meter gives the stage and the points to the next", async () => {
  await renderApp({ kitchen: buildKitchen({ mascot: { feedPoints: 15, stage: 2 } }) });
  expect(
    screen.getByRole("progressbar", { name: "Sprout, 15 points to Bulb" }),
  ).toHaveAccessibilityValue({ now: 25 });
});

test("the animated layers mount only after launch", async () => {
  await renderApp();
  expect(screen.UNSAFE_queryAllByType(AnimatedPip.type)).toHaveLength(0);
  await advanceTime(1000);
  await advanceTime(1000);
  expect(screen.UNSAFE_queryAllByType(AnimatedPip.type)).toHaveLength(1);
});

test("tapping Pip gives haptic feedback", async () => {
  await renderApp();
  fireEvent.press(screen.getByRole("button", { name: /^Pip the Seed, a radish sprite/ }));
  expect(impactAsync).toHaveBeenCalledTimes(1);
});
