import type { FoodGroup } from "./types";

export const DAIRY: FoodGroup[] = [
  {
    defaults: {
      category: "dairy",
      role: "milk",
      emoji: "🥛",
      diet: "vegetarian",
      allergens: ["milk"],
      familyIds: ["milk"],
      freezing: "milk",
      days: { usdaId: 27, frozen: 90, own: { fridge: 7, opened: 5 } },
    },
    rows: [
      ["Milk, cows milk, dairy milk", { familyIds: [] }],
      ["Whole milk, full fat milk, full cream milk"],
      ["Low-fat milk, semi-skimmed milk, semi-skimmed, reduced fat milk, lowfat milk"],
      ["Skim milk, skimmed milk, nonfat milk, fat free milk"],
      ["Lactose-free milk, lactaid"],
      ["Goat milk"],
      [
        "Shelf-stable milk, UHT milk, long life milk",
        { days: { usdaId: 644, room: 180, opened: 5, own: { frozen: 90 } } },
      ],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "none",
      emoji: "🥛",
      diet: "vegetarian",
      allergens: ["milk"],
      freezing: "milk",
    },
    rows: [
      ["Buttermilk", { days: { usdaId: 2, fridge: 7, frozen: 90 } }],
      [
        "Chocolate milk, flavored milk, strawberry milk, banana milk, milkshake",
        { days: { usdaId: 27, frozen: 90, own: { fridge: 7, opened: 5 } } },
      ],
      [
        "Kefir, yogurt drink, drinking yogurt, lassi, ayran, probiotic drink, yakult, actimel",
        { freezing: "splits", days: { usdaId: 25, fridge: 7, own: { opened: 3 } } },
      ],
      [
        "Coffee creamer, creamer, coffee mate",
        { freezing: "splits", days: { usdaId: 8, fridge: 21, own: { opened: 7 } } },
      ],
      [
        "Eggnog, egg nog",
        { allergens: ["milk", "egg"], days: { usdaId: 20, fridge: 3, frozen: 180 } },
      ],
      [
        "Whipped cream, squirty cream, whipped topping, cool whip",
        { freezing: "splits", days: { usdaId: 32, fridge: 14, frozen: 420 } },
      ],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "none",
      emoji: "🥫",
      form: "tinned",
      diet: "vegetarian",
      allergens: ["milk"],
      freezing: "sealed-tin",
      days: { usdaId: 383, room: 360, opened: 4 },
    },
    rows: [
      ["Evaporated milk, canned milk"],
      ["Condensed milk, dulce de leche"],
      [
        "Powdered milk, milk powder, dried milk",
        {
          emoji: "🥛",
          form: "dried",
          freezing: "long-life",
          days: { usdaId: 465, room: 1095, opened: 90 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "cream",
      emoji: "🥛",
      diet: "vegetarian",
      allergens: ["milk"],
      familyIds: ["cream"],
      freezing: "cream",
    },
    rows: [
      [
        "Cream, cooking cream",
        { familyIds: [], days: { usdaId: 15, fridge: 7, frozen: 90, own: { opened: 4 } } },
      ],
      [
        "Heavy cream, double cream, whipping cream, thickened cream",
        { days: { usdaId: 14, fridge: 10, frozen: 90, own: { opened: 5 } } },
      ],
      [
        "Light cream, single cream, table cream",
        { days: { usdaId: 15, fridge: 7, frozen: 90, own: { opened: 4 } } },
      ],
      ["Half and half", { days: { usdaId: 13, fridge: 3, frozen: 120 } }],
      [
        "Sour cream, soured cream, crema, smetana, schmand",
        { familyIds: [], freezing: "splits", days: { fridge: 10, opened: 7 } },
      ],
      ["Crème fraîche", { familyIds: [], freezing: "splits", days: { fridge: 10, opened: 5 } }],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "plain-yogurt",
      emoji: "🥣",
      diet: "vegetarian",
      allergens: ["milk"],
      familyIds: ["yogurt"],
      freezing: "yogurt",
      days: { usdaId: 33, fridge: 7, frozen: 30, own: { opened: 5 } },
    },
    rows: [
      ["Yogurt, plain yogurt, natural yogurt, dahi", { familyIds: [] }],
      ["Greek yogurt, greek style yogurt, skyr, strained yogurt, fage, chobani"],
      [
        "Flavored yogurt, fruit yogurt, fromage frais, activia, yoplait, petits filous",
        { role: "sweet-yogurt" },
      ],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "butter",
      emoji: "🧈",
      diet: "vegetarian",
      allergens: ["milk"],
      freezing: "butter",
    },
    rows: [
      [
        "Butter, lurpak, kerrygold",
        { days: { usdaId: 1, fridge: 30, frozen: 180, own: { room: 2 } } },
      ],
      [
        "Margarine, spread, buttery spread, butter spread, marge, flora, country crock",
        { allergens: ["milk", "soy"], days: { usdaId: 26, fridge: 180, frozen: 360 } },
      ],
      [
        "Ghee, clarified butter",
        { freezing: "long-life", days: { usdaId: 649, fridge: 365, room: 180 } },
      ],
    ],
  },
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
      [
        "Hard-boiled eggs, cooked eggs, deviled eggs",
        {
          role: "none",
          form: "cooked",
          risk: undefined,
          ingredientIds: ["eggs"],
          freezing: "rubbery",
          pieceGrams: 50,
          days: { usdaId: 23, fridge: 7 },
        },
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
      ["Custard, flan, creme caramel, creme brulee", { days: { fridge: 3, opened: 2 } }],
      [
        "Pudding, mousse, dessert, trifle, tiramisu, panna cotta",
        {
          diet: "omnivore",
          hasUnknownIngredients: true,
          days: { usdaId: 28, opened: 2, own: { fridge: 3 } },
        },
      ],
      ["Rice pudding", { ingredientIds: ["rice"], days: { fridge: 3, opened: 1 } }],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "milk",
      emoji: "🥛",
      diet: "vegan",
      familyIds: ["plant-milk"],
      freezing: "splits",
    },
    rows: [
      [
        "Plant milk, vegan milk, hemp milk, pea milk, nut milk, alpro",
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
        "Rice milk, rice drink",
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
      ["Plant yogurt, vegan yogurt", { role: "plain-yogurt", days: { fridge: 7, opened: 4 } }],
      ["Plant cream, vegan cream", { role: "cream", emoji: "🥛", days: { fridge: 7, opened: 4 } }],
      [
        "Plant butter, vegan butter, vegan margarine",
        {
          role: "butter",
          emoji: "🧈",
          allergens: ["soy", "tree-nut"],
          freezing: "butter",
          days: { usdaId: 26, fridge: 180, frozen: 360 },
        },
      ],
      [
        "Vegan cheese",
        {
          role: "melting-cheese",
          emoji: "🧀",
          days: { usdaId: 545, opened: 3, own: { fridge: 30 } },
        },
      ],
    ],
  },
];
