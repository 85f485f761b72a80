import { screen } from "expo-router/testing-library";

import { buildKitchen } from "@/test/support/builders";
import { pressControl, typeInField } from "@/test/support/renderApp";
import { renderSettings } from "@/test/support/renderSettings";

async function typeAvoidedFood(text) {
  await pressControl(/^Foods to avoid/);
  await typeInField("Food to avoid", text);
}

test("choosing a diet saves it", async () => {
  const { readKitchen } = await renderSettings();

  await pressControl("Diet: No special diet");
  await pressControl("Vegan", "radio");

  expect((await readKitchen()).preferences.diet).toBe("vegan");
});

test("an allergen chip toggles that allergen only", async () => {
  const kitchen = buildKitchen({ preferences: { avoidedAllergens: ["milk", "soy"] } });
  const { readKitchen } = await renderSettings({ kitchen });

  await pressControl("Allergens: Milk, Soya");
  await pressControl("Peanuts", "checkbox");
  await pressControl("Milk", "checkbox");

  expect((await readKitchen()).preferences.avoidedAllergens).toEqual(["peanut", "soy"]);
});

test("the allergen sheet says to check labels", async () => {
  await renderSettings();

  await pressControl("Allergens: None");

  expect(screen.getByText("Always check the labels")).toBeVisible();
});

test("a suggested food is added with one tap", async () => {
  const { readKitchen } = await renderSettings();

  await typeAvoidedFood("mush");
  await pressControl("Add Mushrooms");

  expect((await readKitchen()).preferences.avoidedFoods).toEqual(["Mushrooms"]);
});

test("closing the sheet saves text that was typed but not added", async () => {
  const { readKitchen } = await renderSettings();

  await typeAvoidedFood(" olives, <b>ham</b> ");
  await pressControl("Close");

  expect((await readKitchen()).preferences.avoidedFoods).toEqual(["olives", "<b>ham</b>"]);
});

test("an overlong name keeps the sheet open with a message", async () => {
  await renderSettings();

  await typeAvoidedFood("a".repeat(61));
  await pressControl("Done");

  expect(screen.getByText(/Keep each food to 60 characters/)).toBeVisible();
});

test("an avoided food can be removed", async () => {
  const kitchen = buildKitchen({ preferences: { avoidedFoods: ["Olives", "Leeks"] } });
  const { readKitchen } = await renderSettings({ kitchen });

  await pressControl("Foods to avoid: Olives, Leeks");
  await pressControl("Remove Olives");

  expect((await readKitchen()).preferences.avoidedFoods).toEqual(["Leeks"]);
});
