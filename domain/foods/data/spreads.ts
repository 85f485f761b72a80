import type { FoodGroup } from "./types";

export const SPREADS: FoodGroup[] = [
  {
    defaults: {
      category: "other",
      role: "dip",
      emoji: "🥣",
      familyIds: ["dip"],
      freezing: "splits",
    },
    rows: [
      [
        "Dip",
        {
          diet: "omnivore",
          familyIds: [],
          isGeneric: true,
          hasUnknownIngredients: true,
          days: { fridge: 5, opened: 3 },
        },
      ],
      [
        "Hummus, houmous, hommus, humous",
        {
          allergens: ["sesame"],
          ingredientIds: ["chickpeas", "tahini", "garlic"],
          days: { usdaId: 183, fridge: 7, own: { opened: 3 } },
        },
      ],
      [
        "Guacamole, guac",
        {
          emoji: "🥑",
          ingredientIds: ["avocados", "onions", "cilantro"],
          freezing: "tub",
          days: { usdaId: 180, fridge: 3, frozen: 90, own: { opened: 2 } },
        },
      ],
      [
        "Salsa: salsa verde, green salsa; salsa roja, red salsa; pico de gallo",
        {
          emoji: "🍅",
          ingredientIds: ["tomatoes", "onions", "chili-peppers", "cilantro"],
          freezing: "watery",
          usualLocation: "fridge",
          days: { usdaId: 357, room: 365, own: { fridge: 14, opened: 5 } },
        },
      ],
      [
        "Tzatziki, raita",
        {
          diet: "vegetarian",
          allergens: ["milk"],
          ingredientIds: ["yogurt", "cucumber", "garlic"],
          days: { fridge: 5, opened: 3 },
        },
      ],
      [
        "Cheese dip, queso, nacho cheese, pimento cheese",
        {
          emoji: "🧀",
          diet: "vegetarian",
          allergens: ["milk"],
          ingredientIds: ["cheese"],
          usualLocation: "fridge",
          days: { usdaId: 16, fridge: 14, own: { room: 180, opened: 7 } },
        },
      ],
      [
        "Baba ganoush",
        {
          emoji: "🍆",
          diet: "vegetarian",
          allergens: ["sesame", "milk"],
          ingredientIds: ["eggplant"],
          days: { fridge: 4, opened: 3 },
        },
      ],
      [
        "Tapenade",
        {
          diet: "pescatarian",
          allergens: ["fish"],
          ingredientIds: ["olives", "anchovies"],
          days: { usdaId: 502, fridge: 270, room: 270, own: { opened: 14 } },
        },
      ],
      [
        "Ajvar; muhammara; romesco",
        {
          emoji: "🌶️",
          allergens: ["tree-nut", "gluten"],
          ingredientIds: ["bell-peppers", "garlic"],
          usualLocation: "fridge",
          days: { fridge: 14, room: 180, opened: 7 },
        },
      ],
      [
        "Taramasalata",
        {
          diet: "pescatarian",
          allergens: ["fish", "gluten", "egg"],
          ingredientIds: ["fish"],
          days: { fridge: 5, opened: 2 },
        },
      ],
    ],
  },
  {
    defaults: { category: "other", role: "sweet-spread", emoji: "🍯", freezing: "long-life" },
    rows: [
      [
        "Jam, jelly, preserves, conserve, fruit spread, apple butter, confiture",
        { emoji: "🍓", days: { usdaId: 347, room: 180, opened: 180 } },
      ],
      [
        "Marmalade",
        {
          emoji: "🍊",
          familyIds: ["jam"],
          ingredientIds: ["oranges"],
          days: { usdaId: 347, room: 180, opened: 180 },
        },
      ],
      ["Honey", { diet: "vegetarian", days: { usdaId: 345, room: 730 } }],
      ["Maple syrup", { familyIds: ["syrup"], days: { usdaId: 534, fridge: 540, room: 730 } }],
      [
        "Syrup: golden syrup; agave, agave nectar; molasses, treacle",
        { days: { usdaId: 398, room: 365, opened: 180 } },
      ],
      [
        "Peanut butter, PB",
        {
          emoji: "🥜",
          allergens: ["peanut"],
          familyIds: ["nut-butter"],
          ingredientIds: ["peanuts"],
          days: { usdaId: 387, room: 180, opened: 60 },
        },
      ],
      [
        "Almond butter",
        {
          emoji: "🥜",
          allergens: ["tree-nut"],
          familyIds: ["nut-butter"],
          ingredientIds: ["almonds"],
          days: { usdaId: 466, room: 365 },
        },
      ],
      [
        "Nut butter, cashew butter, seed butter, sunflower butter, hazelnut butter, pistachio butter",
        {
          emoji: "🥜",
          allergens: ["tree-nut", "peanut", "sesame"],
          ingredientIds: ["nuts"],
          days: { usdaId: 467, room: 90 },
        },
      ],
      [
        "Chocolate spread, nutella, hazelnut spread",
        {
          emoji: "🍫",
          diet: "vegetarian",
          allergens: ["tree-nut", "milk", "soy"],
          ingredientIds: ["chocolate", "hazelnuts"],
          days: { room: 180, opened: 60 },
        },
      ],
      [
        "Lemon curd",
        {
          emoji: "🍋",
          diet: "vegetarian",
          allergens: ["egg", "milk"],
          ingredientIds: ["lemons"],
          days: { room: 180, opened: 21 },
        },
      ],
      ["Red bean paste", { ingredientIds: ["beans"], days: { fridge: 7, room: 180, opened: 5 } }],
      [
        "Cookie butter, biscoff spread, speculoos spread",
        { emoji: "🍪", allergens: ["gluten", "soy"], days: { room: 180, opened: 60 } },
      ],
      [
        "Chocolate syrup, chocolate sauce, caramel sauce, caramel, toffee sauce",
        {
          emoji: "🍫",
          diet: "vegetarian",
          allergens: ["milk", "soy"],
          days: { usdaId: 376, room: 730, opened: 180 },
        },
      ],
    ],
  },
];
