import { createEntry, createRequest } from "@/test/support/cookbook";
import { createRescue } from "./createRescue";

async function requestRescue(pantry, overrides = {}) {
  const rescue = await createRescue(createRequest(pantry, overrides), null);
  return rescue && { ...rescue, text: rescue.steps.join(" ") };
}

describe("an oversized requested item", () => {
  const pantry = [createEntry("Cheddar", "400 g"), createEntry("Bread", "1 loaf")];

  test("has an amount for the servings", async () => {
    expect((await requestRescue(pantry, { type: "combo" })).text).toContain("80 g cheddar");
  });

  test("has a note on its surplus", async () => {
    const { text } = await requestRescue(pantry, { type: "combo" });
    expect(text).toMatch(/Keep the rest of the cheddar for another dish\.$/);
  });

  test("has a note to freeze its surplus when it expires soon", async () => {
    const { text } = await requestRescue([createEntry("Milk", "1 gallon", 1)]);
    expect(text).toMatch(/Freeze the rest of the milk for another day\.$/);
  });

  test("gets a batch dish that uses all of it", async () => {
    const { text } = await requestRescue([createEntry("Eggs", "12")]);
    expect(text).toMatch(/^Lower the eggs into a pan/);
  });
});

test.each(["Shredded Mexican cheese", "Grated cheddar", "Emmental slices"])(
  "no step grates or slices %j",
  async (name) => {
    const { text } = await requestRescue([createEntry(name, "80 g"), createEntry("Eggs")]);
    expect(text).not.toMatch(/\b(?:grate|slice)\b/i);
  },
);

test.each([
  ["Greek yoghurt", "Greek yoghurt"],
  ["Mexican chorizo", "Mexican chorizo"],
  ["Semi skimmed", "ml milk"],
])("the steps refer to %j as %j", async (name, expectedText) => {
  expect((await requestRescue([createEntry(name)])).text).toContain(expectedText);
});

test.each([
  [["Silken tofu", "Soy sauce"], /simmered silken tofu/],
  [["Chicken thighs", "Mushrooms", "Spinach"], /chicken with mushrooms and spinach/],
  [["Skirt steak", "Corn tortillas", "Avocados"], /^Steak tacos with avocado$/],
  [["Bhindi", "Onions", "Garam masala", "Chapati"], /sabzi/],
])("the recipe for %j matches %s", async (names, expectedTitle) => {
  const { title } = await requestRescue(names.map((name) => createEntry(name)));
  expect(title).toMatch(expectedTitle);
});

test("cheese alone has no combo", async () => {
  expect(await requestRescue([createEntry("Cheddar")], { type: "combo" })).toBeNull();
});

test.each([
  ["Fresh anchovies", "fish"],
  ["Live crab", "fish"],
  ["Raw crab claws", "fish"],
  ["Lightly smoked salmon fillets", "fish"],
  ["Fresh borlotti beans", "produce"],
  ["Soaked kidney beans", "other"],
])("%j needs cooking, so it has no combo", async (name, category) => {
  const salad = ["Lettuce", "Tomatoes", "Bread", "Mayonnaise"].map((other) => createEntry(other));
  const pantry = [createEntry(name, "200 g", 1, { category }), ...salad];
  expect(await requestRescue(pantry, { type: "combo" })).toBeNull();
});
