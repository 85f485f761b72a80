import type { FoodGroup } from "./types";

export const ROOTS: FoodGroup[] = [
  {
    defaults: {
      category: "produce",
      role: "onion",
      emoji: "🧅",
      familyIds: ["vegetables"],
      freezing: "slice",
      days: { usdaId: 294, fridge: 60, room: 30, frozen: 300, own: { opened: 7 } },
    },
    rows: [
      ["Onions, yellow onion, white onion, brown onion, sweet onion", { usualLocation: "pantry" }],
      ["Red onions, purple onion", { familyIds: ["onions"], usualLocation: "pantry" }],
      [
        "Shallots, banana shallot, eschalot",
        { ingredientIds: ["onions"], usualLocation: "pantry", pieceGrams: 40 },
      ],
      [
        "Leeks",
        {
          emoji: "🥬",
          pieceGrams: 150,
          packGrams: 450,
          days: { usdaId: 289, fridge: 7, frozen: 300 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "spring-onion",
      emoji: "🌱",
      familyIds: ["vegetables"],
      freezing: "slice",
    },
    rows: [
      [
        "Green onions, spring onions, scallions, salad onions",
        {
          ingredientIds: ["onions"],
          days: { usdaId: 295, fridge: 7, frozen: 300, own: { room: 2 } },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "aromatic",
      emoji: "🧄",
      familyIds: ["vegetables"],
      freezing: "aromatic",
    },
    rows: [
      [
        "Garlic, garlic cloves",
        {
          usualLocation: "pantry",
          pieceGrams: 40,
          packGrams: 80,
          days: { usdaId: 285, room: 30, frozen: 30, own: { fridge: 30, opened: 7 } },
        },
      ],
      [
        "Ginger, ginger root; galangal; turmeric root, fresh turmeric",
        { emoji: "🌱", pieceGrams: 60, days: { usdaId: 286, fridge: 14, room: 2, frozen: 180 } },
      ],
      [
        "Chili peppers, chillies, hot pepper, habanero, serrano pepper, scotch bonnet, poblano",
        { emoji: "🌶️", pieceGrams: 10, days: { usdaId: 548, fridge: 7, frozen: 270 } },
      ],
      [
        "Jalapeños",
        {
          emoji: "🌶️",
          familyIds: ["chili-peppers"],
          pieceGrams: 10,
          days: { usdaId: 548, fridge: 7, frozen: 270 },
        },
      ],
      [
        "Lemongrass, lemon grass",
        { emoji: "🌱", pieceGrams: 10, days: { usdaId: 505, fridge: 7, frozen: 180 } },
      ],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "root",
      emoji: "🥕",
      familyIds: ["vegetables"],
      freezing: "blanch",
    },
    rows: [
      [
        "Carrots",
        { pieceGrams: 80, days: { usdaId: 279, fridge: 14, frozen: 300, own: { room: 3 } } },
      ],
      [
        "Baby carrots",
        {
          familyIds: ["carrots"],
          pieceGrams: 10,
          days: { usdaId: 491, room: 4, frozen: 90, own: { fridge: 14 } },
        },
      ],
      ["Parsnips", { days: { usdaId: 279, fridge: 14, frozen: 300, own: { room: 3 } } }],
      [
        "Beets, beetroot, beet root, cooked beets, cooked beetroot",
        { freezing: "cook-first", days: { usdaId: 274, fridge: 7, room: 1, frozen: 180 } },
      ],
      ["Turnips", { days: { usdaId: 307, fridge: 14, frozen: 240, own: { room: 3 } } }],
      [
        "Rutabaga, swede",
        { pieceGrams: 600, days: { usdaId: 301, fridge: 14, room: 7, frozen: 240 } },
      ],
      [
        "Celery root, celeriac",
        {
          allergens: ["celery"],
          pieceGrams: 600,
          days: { usdaId: 661, fridge: 7, own: { room: 3, frozen: 240 } },
        },
      ],
      ["Kohlrabi", { emoji: "🥬", pieceGrams: 250, days: { usdaId: 494, fridge: 7, frozen: 240 } }],
      [
        "Daikon, mooli, daikon radish, white radish",
        {
          familyIds: ["radishes"],
          freezing: "watery",
          pieceGrams: 400,
          days: { usdaId: 299, fridge: 10 },
        },
      ],
      [
        "Jicama",
        {
          role: "none",
          emoji: "🥔",
          freezing: "watery",
          pieceGrams: 500,
          days: { usdaId: 492, fridge: 14, own: { room: 7 } },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "potato",
      emoji: "🥔",
      familyIds: ["vegetables"],
      freezing: "potato",
      usualLocation: "pantry",
    },
    rows: [
      [
        "Potatoes, russet, spuds, yukon gold, maris piper, baking potato",
        { days: { usdaId: 297, fridge: 7, room: 30, frozen: 300 } },
      ],
      [
        "Baby potatoes, new potatoes, salad potatoes, fingerlings",
        {
          familyIds: ["potatoes"],
          pieceGrams: 40,
          days: { usdaId: 297, fridge: 7, frozen: 300, own: { room: 10 } },
        },
      ],
      [
        "Sweet potatoes, yams, kumara",
        { emoji: "🍠", days: { usdaId: 422, room: 14, own: { frozen: 300 } } },
      ],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "none",
      emoji: "🍠",
      familyIds: ["vegetables"],
      freezing: "potato",
      pieceGrams: 200,
    },
    rows: [
      ["Cassava, yuca, manioc", { days: { usdaId: 308, fridge: 3, room: 7, frozen: 30 } }],
      ["Taro, eddoes", { days: { usdaId: 305, fridge: 2, room: 7, own: { frozen: 180 } } }],
      ["Jerusalem artichokes, sunchokes", { days: { fridge: 7, room: 2, frozen: 180 } }],
      ["Lotus root", { days: { fridge: 7, frozen: 180 } }],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "squash",
      emoji: "🎃",
      familyIds: ["squash"],
      freezing: "squash",
      usualLocation: "pantry",
      days: { usdaId: 303, fridge: 30, room: 14, frozen: 300, own: { opened: 4 } },
    },
    rows: [
      ["Squash, winter squash: acorn squash; kabocha; delicata", { familyIds: ["vegetables"] }],
      ["Butternut squash, butternut"],
      [
        "Pumpkin",
        {
          pieceGrams: 1500,
          days: { usdaId: 298, fridge: 90, room: 60, own: { opened: 4, frozen: 300 } },
        },
      ],
      [
        "Spaghetti squash",
        {
          role: "none",
          days: { usdaId: 596, fridge: 7, room: 60, own: { opened: 4, frozen: 180 } },
        },
      ],
    ],
  },
];
