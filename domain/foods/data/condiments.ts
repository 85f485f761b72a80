import type { FoodGroup } from "./types";

export const CONDIMENTS: FoodGroup[] = [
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
          usualLocation: "fridge",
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
        "Aioli, allioli, alioli, garlic mayo, garlic mayonnaise; garlic sauce; tartar sauce, tartare sauce, remoulade; burger sauce",
        {
          diet: "vegetarian",
          allergens: ["egg", "mustard", "milk"],
          ingredientIds: ["eggs", "garlic"],
          freezing: "splits",
          usualLocation: "fridge",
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
        "Hot sauce, chili sauce, tabasco, pepper sauce, peri peri sauce, buffalo sauce, cholula, wing sauce",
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
        "Horseradish; wasabi, wasabi paste",
        {
          diet: "vegetarian",
          allergens: ["egg", "milk", "mustard"],
          days: { usdaId: 346, fridge: 360, opened: 90, own: { room: 180 } },
        },
      ],
      [
        "Relish, piccalilli, branston pickle, sandwich pickle",
        {
          emoji: "🥒",
          allergens: ["mustard", "gluten"],
          days: { usdaId: 500, fridge: 270, room: 900, own: { opened: 90 } },
        },
      ],
      [
        "Chutney, mango pickle, lime pickle, achar",
        { allergens: ["mustard"], days: { usdaId: 341, room: 365, opened: 30 } },
      ],
      [
        "Cranberry sauce",
        {
          emoji: "🍒",
          ingredientIds: ["cranberries"],
          usualLocation: "fridge",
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
];
