import { screen } from "expo-router/testing-library";

import { createMemoryStorage, toStorageValues } from "@/dev/samples/memoryStorage";
import { KITCHEN_KEY } from "@/store/storageFormat";
import { buildItem, buildKitchen } from "@/test/support/builders";
import { advanceTime, pressControl, renderApp } from "@/test/support/renderApp";

const kitchen = buildKitchen({ items: [buildItem("Milk")] });

test("a failed read is reported, and a retry opens the kitchen", async () => {
  const storage = createMemoryStorage(await toStorageValues(kitchen));
  jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("I/O error"));
  await renderApp({ services: { storage } });
  expect(screen.getByText("Couldn't open your kitchen")).toBeVisible();

  await pressControl("Try again");

  expect(screen.getByText("Milk")).toBeVisible();
});

test("no background task overwrites corrupt data", async () => {
  const values = new Map([[KITCHEN_KEY, "{corrupt"]]);
  await renderApp({ services: { storage: createMemoryStorage(values) } });

  await advanceTime(5000);

  expect([...values]).toEqual([[KITCHEN_KEY, "{corrupt"]]);
});

test("the user can start a new kitchen when the data is corrupt", async () => {
  await renderApp({
    services: { storage: createMemoryStorage(new Map([[KITCHEN_KEY, "{corrupt"]])) },
  });

  await pressControl("Start a new kitchen");
  await pressControl("Start again");

  expect(screen.getByRole("button", { name: "Allow" })).toBeVisible();
});

test("Home is usable before sign-in or crash reporting starts", async () => {
  const { services } = await renderApp({ kitchen });

  expect(screen.getByText("Milk")).toBeVisible();
  expect(services.backend.signIn).not.toHaveBeenCalled();
  expect(services.crashReporter.startReporting).not.toHaveBeenCalled();
});

test("the anonymous uid is stored after launch", async () => {
  const { readKitchen } = await renderApp({ kitchen });

  await advanceTime(1000);

  expect((await readKitchen()).device.anonId).toBe("uid-1");
});
