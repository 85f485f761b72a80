import { screen } from "expo-router/testing-library";

import fixture from "@/test/fixtures/kitchen-v1.json";
import { createFixtureStorage } from "@/test/support/fixtureStorage";
import { renderApp } from "@/test/support/renderApp";

const FIXTURE_TIME = new Date(2027, 3, 14, 19);

test.each([
  ["/", "Savoury sourdough bake with spinach and tomatoes"],
  ["/pantry", "Spinach"],
  ["/item/61556a50-3339-4c3c-ab07-b4c1d2e4515e", "½ of 1 pack · Meat · Fridge · $1.75"],
  ["/freezer", /^½ of 1 pack · Frozen/],
  ["/rescue?rescueId=9b5d5587-3aca-4af1-96c5-ad99196f5914", /^Toasted sourdough with avocado/],
  ["/plans", "Cheddar rarebit with tomatoes"],
  ["/scan-result", "6 items found"],
  ["/weekly", "$1.75"],
  ["/history", "23 rescues · $121.05 saved"],
  ["/mascot", "65 points"],
  ["/settings", "Sesame"],
])("with a kitchen of format version 1, %s shows %s", async (url, expectedText) => {
  jest.useFakeTimers({ now: FIXTURE_TIME });

  await renderApp({ url, services: { storage: createFixtureStorage(fixture) } });

  const [text] = await screen.findAllByText(expectedText);
  expect(text).toBeVisible();
});
