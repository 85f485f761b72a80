import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { buildItem, buildKitchen, buildRescue } from "@/test/support/builders";
import { advanceTime, pressControl, renderApp } from "@/test/support/renderApp";

const spinach = buildItem("Spinach", { daysLeft: 1 });

async function renderUrl(url) {
  const items = [spinach, buildItem("Milk", { daysLeft: -1 })];
  await renderApp({ url, kitchen: buildKitchen({ items, openRescues: [buildRescue([spinach])] }) });
  await advanceTime(0);
}

async function pressTwice(name) {
  const button = screen.getByRole("button", { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}

/** Returns the current path, followed by each path that the system's Back then shows. */
function listBackPaths() {
  const paths = [screen.getPathname()];
  while (router.canGoBack()) {
    act(() => router.back());
    paths.push(screen.getPathname());
  }
  return paths;
}

test.each([
  ["/pantry", ""],
  ["/settings", ""],
  ["/item/spinach", ""],
  ["/item/missing", ""],
  ["/rescue", ""],
  ["/rescue", "?rescueId=missing"],
  ["/scan", ""],
  ["/scan-result", ""],
  ["/paywall", "?intent=constructor"],
  ["/consent", ""],
])("Back from a deep link to %s%s leads to Home", async (path, query) => {
  await renderUrl(path + query);

  expect(listBackPaths()).toEqual([path, "/"]);
});

test.each(["/celebration", "/evolution"])("a deep link to %s ends on Home", async (path) => {
  await renderUrl(path);

  expect(listBackPaths()).toEqual(["/"]);
});

test.each(["Back", "Go to Home"])("%s on an unknown route leaves only Home", async (name) => {
  await renderUrl("/no/such/route");

  await pressControl(name);

  expect(listBackPaths()).toEqual(["/"]);
});

test("a double tap on an item opens it once", async () => {
  await renderUrl("/");

  await pressTwice(/^Spinach, /);

  expect(listBackPaths()).toEqual(["/item/spinach", "/"]);
});

test("a double tap on Back closes one screen", async () => {
  await renderUrl("/");
  for (const name of [/^Spinach, /, "Recipe"]) await pressControl(name);

  await pressTwice("Back");

  expect(listBackPaths()).toEqual(["/item/spinach", "/"]);
});

test("a finished rescue leaves only Home", async () => {
  await renderUrl("/");
  for (const name of ["Pantry", /^Spinach, /, "Recipe", "I did it"]) await pressControl(name);

  await pressTwice("Skip");

  expect(listBackPaths()).toEqual(["/"]);
});

test("opening the item from a declined rescue replaces the rescue", async () => {
  await renderUrl("/rescue?itemId=milk");

  await pressControl("Open the item");

  expect(listBackPaths()).toEqual(["/item/milk", "/"]);
});
