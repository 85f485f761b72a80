import { createEntry } from "@/test/support/cookbook";
import { resolvePantry } from "../cookbook";
import { findViolation } from "./rules";

function checkProposal(type, names, steps, title = "Supper") {
  const ingredients = resolvePantry(names.map((name) => createEntry(name)));
  return findViolation({ type, title, steps, ingredients });
}

describe("a food that the recipe makes", () => {
  test.each([
    ["Avocado", "Chunky guacamole", "Mash the avocado, then salt the guacamole."],
    ["Chickpeas", "Quick hummus", "Blend the chickpeas into a smooth hummus."],
    ["Tomatoes", "Fresh salsa", "Dice and salt the tomatoes."],
  ])("from %s may be named, as in %j", (name, title, step) => {
    expect(checkProposal("combo", [name], [step], title)).toBeNull();
  });

  test("is stray without its source", () => {
    expect(checkProposal("combo", ["Tomatoes"], ["Mash the tomatoes."], "Guacamole")).toBe(
      "stray-food",
    );
  });

  test.each(["Serve the tomatoes with salsa.", "Top the tomatoes with 2 tbsp salsa."])(
    "is stray when taken ready-made: %j",
    (step) => {
      expect(checkProposal("combo", ["Tomatoes"], [step])).toBe("stray-food");
    },
  );
});

describe("raw food", () => {
  test("may not be added after the last cooking step", () => {
    const steps = ["Boil the rice for 12 minutes.", "Cube the salmon.", "Arrange it on top."];
    expect(checkProposal("recipe", ["Salmon", "Rice"], steps)).toBe("raw-food-not-cooked");
  });

  test("may be named by its cut", () => {
    const steps = ["Season the thighs.", "Grill for 12 mins per side.", "Rest the chicken."];
    expect(checkProposal("recipe", ["Chicken thighs"], steps)).toBeNull();
  });

  test("may not be poultry that is cooked for a minute", () => {
    const steps = ["Season the chicken.", "Fry for 1 minute.", "Slice and serve."];
    expect(checkProposal("recipe", ["Chicken breasts"], steps)).toBe("short-cooking-time");
  });

  test("may be added in a step that states only its doneness", () => {
    const steps = [
      "Chop the tomatoes.",
      "Simmer for 10 minutes.",
      "Add the eggs and cover until set.",
    ];
    expect(checkProposal("recipe", ["Eggs", "Tomatoes"], steps)).toBeNull();
  });
});

test.each([
  "Serve while still pink in the middle.",
  "Leave the centre raw.",
  "Serve it medium-rare.",
  "Rinse the chicken under the tap.",
  "Leave at room temperature overnight.",
  "Cut any mould away.",
])("%j is unsafe advice", (step) => {
  const steps = ["Slice the chicken.", step, "Fry for 8 minutes."];
  expect(checkProposal("recipe", ["Chicken breasts"], steps)).toBe("unsafe-advice");
});

test.each([
  ["Slice the tomatoes, which are safe for coeliacs.", "allergen-claim"],
  ["Salt the tomatoes to bring out their natural sugars.", null],
  ["Toast the tomatoes briefly.", "cooking-in-combo"],
  ["Put the tomatoes in the oven.", "cooking-in-combo"],
  ["Slice the tomatoes; there is no need to cook them.", null],
])("the combo step %j gives %s", (step, expected) => {
  expect(checkProposal("combo", ["Tomatoes"], [step])).toBe(expected);
});
