import { screen } from "expo-router/testing-library";

import { simulateKitchen } from "@/dev/samples/kitchens";
import { createMemoryStorage, toStorageValues } from "@/dev/samples/memoryStorage";
import { getDateIn } from "@/test/support/builders";
import { pressControl, renderApp } from "@/test/support/renderApp";

const buildHistory = (dayCount) => simulateKitchen({ today: getDateIn(0), dayCount, itemCount: 0 });

test("counts archived rescues too", async () => {
  await renderApp({ url: "/history", kitchen: buildHistory(100) });

  expect(await screen.findByText(/^100 rescues/)).toBeVisible();
});

test("opens a past rescue to its steps", async () => {
  await renderApp({ url: "/history", kitchen: buildHistory(1) });

  await pressControl(/^Spinach and mushroom frittata/);

  expect(screen.getByText("Grill for 3 minutes, until set.")).toBeVisible();
});

test("a failed read of the archive can be retried", async () => {
  const values = await toStorageValues(buildHistory(100));
  const storage = createMemoryStorage(values);
  jest
    .spyOn(storage, "getItem")
    .mockImplementationOnce(async (key) => values.get(key))
    .mockRejectedValueOnce(new Error("I/O error"));
  await renderApp({ url: "/history", services: { storage } });
  await screen.findByText("Couldn't read your older rescues.");

  await pressControl("Try again");

  expect(screen.getByText(/^100 rescues/)).toBeVisible();
});
