import { hasRestrictions, isAllowedByPreferences } from ".";

const NO_RESTRICTIONS = { diet: null, avoidedAllergens: [], avoidedFoods: [], servings: 2 };

function isAllowed(name, restrictions) {
  return isAllowedByPreferences({ name }, { ...NO_RESTRICTIONS, ...restrictions });
}

describe("hasRestrictions", () => {
  it("is false by default", () => {
    expect(hasRestrictions(NO_RESTRICTIONS)).toBe(false);
  });

  it.each([{ diet: "vegan" }, { avoidedAllergens: ["egg"] }, { avoidedFoods: ["okra"] }])(
    "is true with %j",
    (restrictions) => {
      expect(hasRestrictions({ ...NO_RESTRICTIONS, ...restrictions })).toBe(true);
    },
  );
});

describe("isAllowedByPreferences", () => {
  it("allows an unknown food without restrictions", () => {
    expect(isAllowed("Kvass", {})).toBe(true);
  });

  it("excludes an unknown food under any restriction", () => {
    expect(isAllowed("Kvass", { avoidedFoods: ["okra"] })).toBe(false);
  });

  it.each([
    ["Pesto", "vegetarian"],
    ["Parmesan", "vegetarian"],
    ["Worcestershire sauce", "vegetarian"],
    ["Marshmallows", "vegetarian"],
    ["Prawn crackers", "vegetarian"],
    ["Non-vegetarian curry", "vegetarian"],
    ["Chicken and leek soup", "pescatarian"],
    ["Leftovers", "pescatarian"],
    ["Honey", "vegan"],
    ["Ham with vegan mayo", "vegan"],
  ])("excludes %j for a %s", (name, diet) => {
    expect(isAllowed(name, { diet })).toBe(false);
  });

  it.each([
    ["Vegan sausages", "vegan"],
    ["Vegan pesto", "vegan"],
    ["Beef tomatoes", "vegan"],
    ["Cauliflower steak", "vegan"],
    ["Sriracha sauce", "vegan"],
    ["Vegetable stock", "vegetarian"],
    ["Salmon steak", "pescatarian"],
  ])("allows %j for a %s", (name, diet) => {
    expect(isAllowed(name, { diet })).toBe(true);
  });

  it.each([
    ["Peanut noodles", "peanut"],
    ["Satay chicken", "peanut"],
    ["Walnut bread", "tree-nut"],
    ["Soy sauce", "gluten"],
    ["Lactose-free milk", "milk"],
    ["Cooked celery", "celery"],
    ["Leftovers", "sesame"],
  ])("excludes %j for the allergen %s", (name, allergen) => {
    expect(isAllowed(name, { avoidedAllergens: [allergen] })).toBe(false);
  });

  it.each([
    ["Coconut milk", "milk"],
    ["Eggplant", "egg"],
    ["Gluten-free pasta", "gluten"],
  ])("allows %j for the allergen %s", (name, allergen) => {
    expect(isAllowed(name, { avoidedAllergens: [allergen] })).toBe(true);
  });

  it.each([
    ["Shiitake", "Mushrooms"],
    ["Frozen shiitake", "mushroom"],
    ["Bacon", "pork"],
    ["Mince", "pork"],
    ["Feta", "cheese"],
    ["Pesto", "cheese"],
    ["Cilantro", "coriander"],
    ["Apple pie", "apples"],
    ["Yogurt", "dairy"],
    ["Truffle oil", "truffles"],
    ["Olives", "okra, olives"],
  ])("excludes %j when avoiding %j", (name, avoidedName) => {
    expect(isAllowed(name, { avoidedFoods: [avoidedName] })).toBe(false);
  });

  it.each([
    ["Cooked chicken", "pork"],
    ["Oat milk", "milk"],
    ["Cherry tomatoes", "cherries"],
    ["Cheddar", "blue cheese"],
  ])("allows %j when avoiding %j", (name, avoidedName) => {
    expect(isAllowed(name, { avoidedFoods: [avoidedName] })).toBe(true);
  });
});
