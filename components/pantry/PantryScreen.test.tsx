import { screen } from "expo-router/testing-library";

import { createSampleKitchen } from "@/dev/samples/kitchens";
import { buildItem, buildKitchen, getDateIn } from "@/test/support/builders";
import { pressControl, renderApp, typeInField } from "@/test/support/renderApp";

function renderPantry() {
  const items = [
    buildItem("Milk", { daysLeft: -1 }),
    buildItem("Bananas", { location: "counter" }),
  ];
  return renderApp({ url: "/pantry", kitchen: buildKitchen({ items }) });
}

test("filters by location", async () => {
  await renderPantry();

  await pressControl("Counter", "radio");

  expect(screen.getByText("Bananas")).toBeOnTheScreen();
  expect(screen.queryByText("Milk")).toBeNull();
});

test("a search with no result offers to show everything", async () => {
  await renderPantry();
  await typeInField("Search", "quince");

  await pressControl("Show everything");

  expect(screen.getByText("Milk")).toBeOnTheScreen();
});

test("a past-date row is thrown out with one tap", async () => {
  const { readKitchen } = await renderPantry();

  await pressControl("Thrown out: Milk");

  expect((await readKitchen()).journal).toMatchObject([
    { item: { name: "Milk", status: "wasted" } },
  ]);
});

test("renders only the visible rows of 2,000 items", async () => {
  await renderApp({ url: "/pantry", kitchen: createSampleKitchen("large-pantry", getDateIn(0)) });

  expect(screen.getAllByTestId("countdown-badge").length).toBeLessThan(30);
});
