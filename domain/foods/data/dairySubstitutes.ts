import type { FoodGroup } from "./types";

export const DAIRY_SUBSTITUTES: FoodGroup[] = [
  {
    defaults: {
      category: "other",
      role: "milk",
      emoji: "🥛",
      diet: "vegan",
      familyIds: ["plant-milk"],
      freezing: "splits",
      usualLocation: "fridge",
    },
    rows: [
      [
        "Plant milk, vegan milk, nut milk, alpro: hemp milk; pea milk",
        {
          allergens: ["soy", "tree-nut", "gluten"],
          familyIds: [],
          isGeneric: true,
          days: { usdaId: 427, opened: 7, own: { fridge: 7, room: 90 } },
        },
      ],
      [
        "Oat milk, oat drink, oatmilk, oatly, oat beverage",
        {
          allergens: ["gluten"],
          ingredientIds: ["oats"],
          days: { fridge: 7, room: 90, opened: 7 },
        },
      ],
      [
        "Almond milk, almond drink, almondmilk, almond breeze, almond beverage",
        {
          allergens: ["tree-nut"],
          ingredientIds: ["almonds"],
          days: { usdaId: 427, opened: 7, own: { fridge: 7, room: 90 } },
        },
      ],
      [
        "Soy milk, soy drink, soymilk, soy beverage",
        { allergens: ["soy"], days: { usdaId: 421, opened: 7, own: { fridge: 7, room: 90 } } },
      ],
      [
        "Rice milk, rice drink; horchata",
        { ingredientIds: ["rice"], days: { usdaId: 428, opened: 7, own: { fridge: 7, room: 90 } } },
      ],
      [
        "Cashew milk",
        {
          allergens: ["tree-nut"],
          ingredientIds: ["cashews"],
          days: { fridge: 7, room: 90, opened: 7 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "none",
      emoji: "🥣",
      diet: "vegan",
      allergens: ["soy", "tree-nut", "gluten"],
      freezing: "splits",
    },
    rows: [
      [
        "Plant yogurt, vegan yogurt, soy yogurt, oat yogurt, almond milk yogurt, coconut milk yogurt",
        { role: "plain-yogurt", days: { fridge: 7, opened: 4 } },
      ],
      [
        "Plant cream, vegan cream, soy cream, oat cream, cashew cream, vegan sour cream, vegan creme fraiche, oat creamer, soy creamer, almond creamer",
        { role: "cream", emoji: "🥛", days: { fridge: 7, opened: 4 } },
      ],
      [
        "Plant butter, vegan butter, vegan margarine, vegan spread",
        {
          role: "butter",
          emoji: "🧈",
          allergens: ["soy", "tree-nut"],
          freezing: "butter",
          days: { usdaId: 26, fridge: 180, frozen: 360 },
        },
      ],
      [
        "Vegan cheese, cashew cheese",
        {
          role: "melting-cheese",
          emoji: "🧀",
          days: { usdaId: 545, opened: 3, own: { fridge: 30 } },
        },
      ],
    ],
  },
];
