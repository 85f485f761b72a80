import { screen } from "expo-router/testing-library";

import { buildItem, buildKitchen } from "@/test/support/builders";
import { pressControl, renderApp } from "@/test/support/renderApp";

async function openFrozenItem() {
  const mince = buildItem("Beef mince", { status: "rescued", frozenAt: new Date().toISOString() });
  const app = await renderApp({ url: "/freezer", kitchen: buildKitchen({ freezer: [mince] }) });
  await pressControl(/^Beef mince/);
  return app;
}

test("thawing returns the item to the pantry with no value left to count", async () => {
  const { readKitchen } = await openFrozenItem();

  await pressControl("Thaw it");

  expect(await readKitchen()).toMatchObject({
    freezer: [],
    items: [{ name: "Beef mince", estValue: 0 }],
  });
});

test("removing an item can be undone", async () => {
  await openFrozenItem();
  await pressControl("It's no longer in the freezer");
  expect(screen.getByText("Nothing in the freezer")).toBeVisible();

  await pressControl("Undo");

  expect(screen.getByText("Beef mince")).toBeOnTheScreen();
});
