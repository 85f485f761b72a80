import type { FoodGroup } from "./types";

export const SAUCES: FoodGroup[] = [
  {
    defaults: {
      category: "other",
      role: "cooking-sauce",
      emoji: "🥫",
      familyIds: ["sauce"],
      freezing: "long-life",
    },
    rows: [
      [
        "Soy sauce, shoyu, tamari, soy, kecap manis, ponzu",
        {
          emoji: "🍶",
          allergens: ["soy", "gluten"],
          days: { usdaId: 360, room: 1095, opened: 30 },
        },
      ],
      [
        "Teriyaki sauce, teriyaki",
        {
          emoji: "🍶",
          allergens: ["soy", "gluten", "sesame"],
          days: { usdaId: 360, room: 1095, opened: 30 },
        },
      ],
      [
        "Fish sauce, nam pla",
        {
          emoji: "🍶",
          diet: "pescatarian",
          allergens: ["fish", "shellfish"],
          ingredientIds: ["anchovies"],
          days: { room: 730, opened: 180 },
        },
      ],
      [
        "Oyster sauce",
        {
          diet: "pescatarian",
          allergens: ["shellfish", "fish", "soy", "gluten"],
          ingredientIds: ["oysters"],
          days: { usdaId: 434, room: 540, opened: 90 },
        },
      ],
      [
        "Hoisin sauce, hoisin; plum sauce, duck sauce",
        { allergens: ["soy", "gluten", "sesame"], days: { usdaId: 435, room: 540, opened: 90 } },
      ],
      [
        "Stir-fry sauce, black bean sauce, sweet and sour sauce",
        {
          diet: "pescatarian",
          allergens: ["soy", "gluten", "sesame", "shellfish", "fish"],
          days: { usdaId: 433, room: 540, own: { opened: 7 } },
        },
      ],
      [
        "Pesto",
        {
          emoji: "🌿",
          diet: "omnivore",
          allergens: ["milk", "tree-nut", "egg"],
          ingredientIds: ["basil", "parmesan", "pine-nuts", "garlic"],
          freezing: "cubes",
          usualLocation: "fridge",
          packGrams: 180,
          days: { usdaId: 354, opened: 3, frozen: 30, own: { room: 180, fridge: 14 } },
        },
      ],
      [
        "Chimichurri",
        {
          emoji: "🌿",
          ingredientIds: ["parsley", "garlic"],
          freezing: "cubes",
          packGrams: 180,
          days: { fridge: 7, opened: 5, frozen: 90 },
        },
      ],
      [
        "Curry paste, thai curry paste, tikka paste, laksa paste",
        {
          emoji: "🍛",
          diet: "pescatarian",
          allergens: ["shellfish", "fish", "mustard"],
          ingredientIds: ["chili-peppers", "garlic"],
          packGrams: 180,
          days: { usdaId: 560, room: 730, opened: 5 },
        },
      ],
      [
        "Curry sauce, simmer sauce, tikka masala sauce, korma sauce",
        {
          emoji: "🍛",
          diet: "vegetarian",
          allergens: ["milk", "tree-nut", "mustard", "gluten"],
          freezing: "liquid",
          portionGrams: 120,
          packGrams: 480,
          isSingleUse: true,
          days: { usdaId: 359, room: 540, opened: 4, own: { frozen: 90 } },
        },
      ],
      [
        "Miso, miso paste, doenjang, soybean paste",
        {
          emoji: "🍲",
          allergens: ["soy", "gluten"],
          days: { usdaId: 169, fridge: 365, own: { room: 180, opened: 90 } },
        },
      ],
      [
        "Gochujang, korean chili paste; doubanjiang; ssamjang",
        {
          emoji: "🌶️",
          allergens: ["soy", "gluten"],
          ingredientIds: ["chili-peppers"],
          days: { room: 365, opened: 90 },
        },
      ],
      [
        "Harissa, harissa paste; chili paste, sambal, sambal oelek; chipotle paste, chipotles",
        {
          emoji: "🌶️",
          ingredientIds: ["chili-peppers", "garlic"],
          days: { room: 365, opened: 21 },
        },
      ],
      [
        "Alfredo sauce, cream sauce, carbonara sauce; cheese sauce; white sauce, bechamel; hollandaise, bearnaise",
        {
          diet: "omnivore",
          allergens: ["milk", "egg", "gluten"],
          ingredientIds: ["cheese"],
          freezing: "splits",
          usualLocation: "fridge",
          portionGrams: 100,
          packGrams: 400,
          isSingleUse: true,
          days: { usdaId: 342, room: 180, own: { fridge: 4, opened: 3 } },
        },
      ],
      [
        "Peanut sauce, satay sauce, satay",
        {
          emoji: "🥜",
          diet: "pescatarian",
          allergens: ["peanut", "soy", "gluten", "fish", "sesame"],
          ingredientIds: ["peanuts"],
          days: { room: 180, opened: 7 },
        },
      ],
      [
        "Enchilada sauce, mole, taco sauce",
        {
          diet: "omnivore",
          portionGrams: 75,
          packGrams: 300,
          hasUnknownIngredients: true,
          days: { usdaId: 357, room: 365, own: { opened: 5 } },
        },
      ],
    ],
  },
  {
    defaults: { category: "other", role: "none", emoji: "🥫", freezing: "long-life" },
    rows: [
      [
        "Sauce, condiments, marinade",
        {
          diet: "omnivore",
          freezing: "unknown-sauce",
          usualLocation: "fridge",
          portionGrams: 25,
          packGrams: 300,
          isGeneric: true,
          hasUnknownIngredients: true,
          days: { fridge: 14, room: 90, opened: 7 },
        },
      ],
      [
        "Spread, sandwich spread",
        {
          diet: "omnivore",
          freezing: "unknown",
          usualLocation: "fridge",
          portionGrams: 20,
          packGrams: 240,
          isGeneric: true,
          hasUnknownIngredients: true,
          days: { fridge: 7, room: 30, opened: 5 },
        },
      ],
      [
        "Gravy",
        {
          diet: "omnivore",
          freezing: "liquid",
          usualLocation: "fridge",
          hasUnknownIngredients: true,
          days: { usdaId: 344, room: 730, opened: 1, own: { fridge: 2, frozen: 90 } },
        },
      ],
      [
        "Garlic paste, garlic puree, minced garlic, jarred garlic; ginger paste; ginger garlic paste",
        {
          emoji: "🧄",
          ingredientIds: ["garlic", "ginger"],
          portionGrams: 5,
          packGrams: 100,
          days: { usdaId: 235, room: 240, own: { opened: 30 } },
        },
      ],
      [
        "Tamarind paste, tamarind",
        { portionGrams: 10, packGrams: 200, days: { usdaId: 231, room: 180, opened: 60 } },
      ],
      [
        "Shrimp paste, anchovy paste, XO sauce",
        {
          diet: "omnivore",
          allergens: ["shellfish", "fish", "soy"],
          portionGrams: 5,
          packGrams: 100,
          days: { room: 365, opened: 90 },
        },
      ],
    ],
  },
];
