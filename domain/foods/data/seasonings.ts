import type { FoodGroup } from "./types";

export const SEASONINGS: FoodGroup[] = [
  {
    defaults: {
      category: "other",
      role: "none",
      emoji: "🍶",
      freezing: "long-life",
      portionGrams: 10,
      packGrams: 500,
    },
    rows: [
      ["Salt, sea salt, kosher salt", { emoji: "🧂", days: { room: 1825 } }],
      [
        "Oil, cooking oil: vegetable oil, canola oil, sunflower oil, rapeseed oil; cooking spray, oil spray",
        { days: { usdaId: 227, room: 180, opened: 90 } },
      ],
      ["Olive oil, EVOO", { familyIds: ["oil"], days: { usdaId: 227, room: 180, opened: 90 } }],
      [
        "Coconut oil",
        { emoji: "🥥", ingredientIds: ["coconut"], days: { usdaId: 454, room: 1095 } },
      ],
      [
        "Sesame oil",
        {
          role: "condiment",
          allergens: ["sesame"],
          ingredientIds: ["sesame-seeds"],
          days: { usdaId: 612, room: 730, opened: 180 },
        },
      ],
      [
        "Nut oil, peanut oil, groundnut oil, walnut oil, almond oil",
        {
          allergens: ["peanut", "tree-nut"],
          ingredientIds: ["nuts"],
          days: { usdaId: 228, room: 180, opened: 90 },
        },
      ],
      ["Shortening, crisco", { emoji: "🧈", days: { usdaId: 230, room: 365, opened: 180 } }],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "condiment",
      emoji: "🍶",
      familyIds: ["vinegar"],
      freezing: "long-life",
      days: { usdaId: 361, room: 730 },
    },
    rows: [
      ["Vinegar: white vinegar; wine vinegar", { familyIds: [] }],
      [
        "Balsamic vinegar, balsamic, balsamic glaze",
        { days: { usdaId: 669, room: 1095, opened: 540 } },
      ],
      ["Apple cider vinegar, cider vinegar"],
      ["Rice vinegar, rice wine vinegar"],
      ["Malt vinegar", { allergens: ["gluten"] }],
      [
        "Mirin, rice wine, cooking wine, shaoxing wine",
        { allergens: ["gluten"], familyIds: [], days: { room: 365, opened: 90 } },
      ],
      [
        "Lemon juice",
        {
          emoji: "🍋",
          familyIds: [],
          ingredientIds: ["lemons"],
          days: { usdaId: 448, room: 360, opened: 60 },
        },
      ],
      [
        "Lime juice",
        {
          emoji: "🍋",
          familyIds: [],
          ingredientIds: ["limes"],
          days: { usdaId: 447, room: 360, opened: 60 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "spice",
      emoji: "🧂",
      form: "dried",
      familyIds: ["spices"],
      freezing: "long-life",
      days: { usdaId: 238, room: 730, opened: 730 },
    },
    rows: [
      [
        "Spices, seasoning, spice mix, spice blend, seasoning mix, rub, MSG",
        {
          allergens: ["celery", "mustard", "gluten", "sesame"],
          familyIds: [],
          isGeneric: true,
          days: { usdaId: 233, room: 365, opened: 365 },
        },
      ],
      [
        "Black pepper, peppercorns, ground pepper, white pepper, pepper grinder, cracked pepper, lemon pepper",
        { days: { usdaId: 469, room: 730 } },
      ],
      [
        "Chili powder, cayenne, cayenne pepper, gochugaru",
        {
          emoji: "🌶️",
          ingredientIds: ["chili-peppers"],
          days: { usdaId: 232, room: 730, opened: 730 },
        },
      ],
      [
        "Chili flakes, red pepper flakes, crushed red pepper, dried chillies, crushed chillies",
        { emoji: "🌶️", ingredientIds: ["chili-peppers"] },
      ],
      ["Paprika, smoked paprika, pimenton", { emoji: "🌶️" }],
      ["Cumin, cumin seeds", { days: { usdaId: 473, room: 1095 } }],
      ["Ground coriander, coriander seeds, coriander powder"],
      ["Turmeric, turmeric powder"],
      [
        "Curry powder",
        {
          emoji: "🍛",
          allergens: ["mustard", "celery"],
          days: { usdaId: 233, room: 365, opened: 365 },
        },
      ],
      ["Garam masala, masala", { days: { usdaId: 598, room: 365 } }],
      ["Cinnamon", { days: { usdaId: 472, room: 1095 } }],
      ["Nutmeg, mace", { days: { usdaId: 476, room: 1095 } }],
      ["Ground ginger, ginger powder, dried ginger", { ingredientIds: ["ginger"] }],
      [
        "Garlic powder, garlic granules, garlic salt, dried garlic",
        { emoji: "🧄", ingredientIds: ["garlic"], days: { usdaId: 474, room: 1095 } },
      ],
      [
        "Onion powder, onion granules",
        { emoji: "🧅", ingredientIds: ["onions"], days: { usdaId: 475, room: 1095 } },
      ],
      [
        "Taco seasoning, fajita seasoning, cajun seasoning",
        { allergens: ["gluten", "celery", "mustard"], days: { usdaId: 471, room: 365 } },
      ],
      ["Five-spice powder, five spice; allspice; mixed spice"],
      [
        "Whole spices: cardamom; star anise; saffron; fennel seeds; caraway, caraway seeds; whole cloves; sumac",
        { days: { room: 730 } },
      ],
      [
        "Mustard seeds, mustard powder, ground mustard",
        { allergens: ["mustard"], days: { usdaId: 684, room: 180, frozen: 365 } },
      ],
      [
        "Za'atar; dukkah; furikake",
        {
          diet: "pescatarian",
          allergens: ["sesame", "tree-nut", "gluten", "fish"],
          days: { usdaId: 233, room: 365, opened: 365 },
        },
      ],
      ["Nutritional yeast", { days: { room: 365 } }],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "spice",
      emoji: "🌿",
      form: "dried",
      familyIds: ["dried-herbs"],
      freezing: "long-life",
      days: { usdaId: 236, room: 365, opened: 365 },
    },
    rows: [
      [
        "Dried herbs, mixed herbs, italian seasoning, herbes de provence",
        { familyIds: ["spices"] },
      ],
      ["Dried oregano", { ingredientIds: ["oregano"] }],
      ["Dried basil", { ingredientIds: ["basil"] }],
      ["Dried thyme", { ingredientIds: ["thyme"] }],
      ["Bay leaves"],
    ],
  },
];
