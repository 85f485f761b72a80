import type { FoodGroup } from "./types";

export const EGGS: FoodGroup[] = [
  {
    defaults: {
      category: "dairy",
      role: "egg",
      emoji: "🥚",
      diet: "vegetarian",
      allergens: ["egg"],
      risk: "raw-egg",
      freezing: "egg",
    },
    rows: [
      [
        "Eggs, hen eggs, duck eggs, quail eggs",
        { days: { usdaId: 21, fridge: 21, own: { room: 7, frozen: 360 } } },
      ],
      [
        "Egg whites, liquid egg, egg substitute, egg beaters",
        {
          role: "none",
          ingredientIds: ["eggs"],
          freezing: "tub",
          days: { usdaId: 22, fridge: 2, frozen: 360 },
        },
      ],
      [
        "Egg yolks, yolks",
        { role: "none", ingredientIds: ["eggs"], days: { usdaId: 22, fridge: 2, frozen: 360 } },
      ],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "none",
      emoji: "🥚",
      form: "cooked",
      diet: "vegetarian",
      allergens: ["egg"],
      ingredientIds: ["eggs"],
      freezing: "rubbery",
      pieceGrams: 50,
    },
    rows: [
      ["Hard-boiled eggs, cooked eggs, deviled eggs", { days: { usdaId: 23, fridge: 7 } }],
      [
        "Pickled eggs; century eggs; salted eggs, salted duck eggs",
        { days: { fridge: 30, opened: 7 } },
      ],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "none",
      emoji: "🍮",
      diet: "vegetarian",
      allergens: ["milk", "egg"],
      freezing: "splits",
    },
    rows: [
      ["Custard; flan, creme caramel; creme brulee", { days: { fridge: 3, opened: 2 } }],
      [
        "Pudding, dessert: mousse; trifle; tiramisu; panna cotta",
        {
          diet: "omnivore",
          hasUnknownIngredients: true,
          days: { usdaId: 28, opened: 2, own: { fridge: 3 } },
        },
      ],
      ["Rice pudding", { ingredientIds: ["rice"], days: { fridge: 3, opened: 1 } }],
    ],
  },
];
