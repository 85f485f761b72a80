import { screen, within } from "expo-router/testing-library";

import { buildItem, buildKitchen } from "@/test/support/builders";
import { advanceTime, renderApp } from "@/test/support/renderApp";

function renderHome(items) {
  return renderApp({ kitchen: buildKitchen({ items }) });
}

test("prompts for a scan when the pantry is empty", async () => {
  await renderHome([]);

  expect(screen.getByText("Scan your fridge to start")).toBeVisible();
});

test("lists items with up to 3 days left under Expiring soon, and later ones under Up next", async () => {
  await renderHome([buildItem("Milk", { daysLeft: 3 }), buildItem("Carrots", { daysLeft: 4 })]);

  expect(within(screen.getByLabelText("Expiring soon")).getByText("Milk")).toBeVisible();
  expect(within(screen.getByLabelText("Up next")).getByText("Carrots")).toBeVisible();
});

test("counts in-date items with up to 2 days left on the bell", async () => {
  await renderHome([-1, 0, 2, 3].map((daysLeft) => buildItem(`Milk ${daysLeft}`, { daysLeft })));

  expect(screen.getByRole("button", { name: "2 items expiring soon" })).toBeVisible();
});

test("turns Today into past date at local midnight without a restart", async () => {
  jest.useFakeTimers({ now: new Date(2026, 5, 10, 23, 59) });
  await renderHome([buildItem("Milk", { expiresOn: "2026-06-10" })]);
  expect(screen.getByText("Today")).toBeVisible();

  await advanceTime(60_000);

  expect(screen.getByText("1 item past date")).toBeVisible();
});
