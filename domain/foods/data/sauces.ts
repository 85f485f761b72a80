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
        "Hoisin sauce, hoisin, plum sauce",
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
          packGrams: 180,
          days: { usdaId: 354, opened: 3, frozen: 30, own: { room: 180, fridge: 14 } },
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
          packGrams: 120,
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
        "Gochujang, doubanjiang, ssamjang",
        {
          emoji: "🌶️",
          allergens: ["soy", "gluten"],
          ingredientIds: ["chili-peppers"],
          days: { room: 365, opened: 90 },
        },
      ],
      [
        "Harissa, chili paste, sambal, sambal oelek, chipotle paste, harissa paste, chipotles",
        {
          emoji: "🌶️",
          ingredientIds: ["chili-peppers", "garlic"],
          days: { room: 365, opened: 21 },
        },
      ],
      [
        "Alfredo sauce, cheese sauce, white sauce, bechamel, cream sauce, carbonara sauce, hollandaise",
        {
          diet: "omnivore",
          allergens: ["milk", "egg", "gluten"],
          ingredientIds: ["cheese"],
          freezing: "splits",
          packGrams: 120,
          days: { usdaId: 342, room: 180, own: { fridge: 4, opened: 3 } },
        },
      ],
      [
        "Peanut sauce, satay sauce",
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
          packGrams: 120,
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
          packGrams: 1200,
          isGeneric: true,
          hasUnknownIngredients: true,
          days: { fridge: 14, room: 90, opened: 7 },
        },
      ],
      [
        "Gravy",
        {
          diet: "omnivore",
          freezing: "liquid",
          hasUnknownIngredients: true,
          days: { usdaId: 344, room: 730, opened: 1, own: { fridge: 2, frozen: 90 } },
        },
      ],
      [
        "Garlic paste, ginger paste, ginger garlic paste, garlic puree, minced garlic, jarred garlic",
        {
          emoji: "🧄",
          ingredientIds: ["garlic", "ginger"],
          packGrams: 2000,
          days: { usdaId: 235, room: 240, own: { opened: 30 } },
        },
      ],
      [
        "Tamarind paste, tamarind",
        { packGrams: 2000, days: { usdaId: 231, room: 180, opened: 60 } },
      ],
      [
        "Shrimp paste, anchovy paste, XO sauce",
        {
          diet: "omnivore",
          allergens: ["shellfish", "fish", "soy"],
          packGrams: 2000,
          days: { room: 365, opened: 90 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "condiment",
      emoji: "🥫",
      familyIds: ["sauce"],
      freezing: "long-life",
    },
    rows: [
      [
        "Ketchup, catsup, tomato ketchup",
        {
          emoji: "🍅",
          allergens: ["celery"],
          ingredientIds: ["tomatoes"],
          days: { usdaId: 348, room: 365, opened: 180 },
        },
      ],
      [
        "Mustard, dijon, wholegrain mustard",
        {
          emoji: "🌭",
          allergens: ["mustard", "gluten"],
          days: { usdaId: 351, room: 365, opened: 365 },
        },
      ],
      [
        "Mayonnaise, mayo, miracle whip, salad cream, kewpie, hellmanns",
        {
          emoji: "🥚",
          diet: "vegetarian",
          allergens: ["egg", "mustard"],
          ingredientIds: ["eggs"],
          freezing: "splits",
          days: { usdaId: 350, room: 90, opened: 60 },
        },
      ],
      [
        "Vegan mayonnaise, vegenaise",
        {
          allergens: ["mustard", "soy"],
          freezing: "splits",
          days: { usdaId: 350, room: 90, opened: 60 },
        },
      ],
      [
        "Aioli, garlic sauce, tartar sauce, tartare sauce, burger sauce, remoulade",
        {
          diet: "vegetarian",
          allergens: ["egg", "mustard", "milk"],
          ingredientIds: ["eggs", "garlic"],
          freezing: "splits",
          days: { usdaId: 350, room: 90, own: { fridge: 30, opened: 14 } },
        },
      ],
      [
        "Barbecue sauce, BBQ sauce",
        {
          diet: "pescatarian",
          allergens: ["mustard", "celery", "fish", "gluten", "soy"],
          ingredientIds: ["tomatoes"],
          days: { usdaId: 340, room: 365, opened: 120 },
        },
      ],
      [
        "Hot sauce, chili sauce, tabasco, pepper sauce, peri peri sauce, buffalo sauce, cholula",
        { emoji: "🌶️", ingredientIds: ["chili-peppers"], days: { usdaId: 559, room: 180 } },
      ],
      [
        "Sriracha",
        {
          emoji: "🌶️",
          familyIds: ["hot-sauce"],
          ingredientIds: ["chili-peppers", "garlic"],
          days: { usdaId: 559, room: 180 },
        },
      ],
      [
        "Sweet chili sauce, sweet chili",
        {
          emoji: "🌶️",
          ingredientIds: ["chili-peppers", "garlic"],
          days: { usdaId: 348, room: 365, opened: 180 },
        },
      ],
      [
        "Chili oil, chili crisp, chili crunch",
        {
          emoji: "🌶️",
          allergens: ["soy", "peanut", "sesame"],
          ingredientIds: ["chili-peppers"],
          days: { room: 180, opened: 90 },
        },
      ],
      [
        "Worcestershire sauce, worcestershire, worcester sauce",
        {
          diet: "pescatarian",
          allergens: ["fish", "gluten", "soy"],
          ingredientIds: ["anchovies"],
          days: { usdaId: 362, room: 365 },
        },
      ],
      [
        "Steak sauce, brown sauce, HP sauce, tonkatsu sauce",
        {
          allergens: ["gluten", "celery", "soy"],
          ingredientIds: ["tomatoes"],
          days: { usdaId: 348, room: 365, opened: 180 },
        },
      ],
      [
        "Horseradish, wasabi, wasabi paste",
        {
          diet: "vegetarian",
          allergens: ["egg", "milk", "mustard"],
          days: { usdaId: 346, fridge: 360, opened: 90, own: { room: 180 } },
        },
      ],
      [
        "Relish, piccalilli, branston pickle",
        {
          emoji: "🥒",
          allergens: ["mustard", "gluten"],
          days: { usdaId: 500, fridge: 270, room: 900, own: { opened: 90 } },
        },
      ],
      ["Chutney", { allergens: ["mustard"], days: { usdaId: 341, room: 365, opened: 30 } }],
      [
        "Cranberry sauce",
        {
          emoji: "🍒",
          ingredientIds: ["cranberries"],
          days: { usdaId: 565, room: 730, opened: 7, own: { fridge: 14 } },
        },
      ],
      [
        "Mint sauce, mint jelly",
        { emoji: "🌿", ingredientIds: ["mint"], days: { room: 365, opened: 42 } },
      ],
      [
        "Tahini, sesame paste, tahini paste",
        {
          allergens: ["sesame"],
          ingredientIds: ["sesame-seeds"],
          days: { usdaId: 416, room: 365, opened: 21 },
        },
      ],
      [
        "Yeast extract, marmite, vegemite",
        { allergens: ["gluten", "celery"], familyIds: [], days: { room: 540 } },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "dressing",
      emoji: "🥗",
      familyIds: ["salad-dressing"],
      freezing: "splits",
    },
    rows: [
      [
        "Salad dressing, dressing, thousand island",
        {
          diet: "pescatarian",
          allergens: ["egg", "milk", "mustard", "fish", "soy", "sesame", "gluten"],
          familyIds: ["sauce"],
          isGeneric: true,
          days: { usdaId: 356, room: 300, opened: 30 },
        },
      ],
      [
        "Ranch dressing, ranch, blue cheese dressing",
        {
          diet: "vegetarian",
          allergens: ["egg", "milk", "mustard", "soy"],
          days: { usdaId: 623, room: 180, opened: 21 },
        },
      ],
      [
        "Caesar dressing",
        {
          diet: "omnivore",
          allergens: ["egg", "milk", "mustard", "fish"],
          ingredientIds: ["anchovies", "parmesan"],
          days: { usdaId: 623, room: 180, opened: 21 },
        },
      ],
      [
        "Vinaigrette, italian dressing, french dressing, balsamic dressing",
        {
          diet: "vegetarian",
          allergens: ["mustard", "milk"],
          days: { usdaId: 625, room: 180, opened: 28 },
        },
      ],
    ],
  },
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
        "Salsa, pico de gallo, salsa verde",
        {
          emoji: "🍅",
          ingredientIds: ["tomatoes", "onions", "chili-peppers", "cilantro"],
          freezing: "watery",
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
    ],
  },
  {
    defaults: { category: "other", role: "sweet-spread", emoji: "🍯", freezing: "long-life" },
    rows: [
      [
        "Jam, jelly, preserves, conserve, fruit spread, apple butter",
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
        "Syrup, golden syrup, agave, agave nectar, molasses, treacle",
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
