import type { FoodGroup } from "./types";

export const GREENS: FoodGroup[] = [
  {
    defaults: {
      category: "produce",
      role: "cooking-greens",
      emoji: "🥬",
      familyIds: ["leafy-greens"],
      freezing: "greens",
    },
    rows: [
      [
        "Leafy greens, greens, leafy vegetables, green leaves, leafy green vegetables",
        {
          familyIds: ["vegetables"],
          isGeneric: true,
          days: { usdaId: 415, fridge: 3, opened: 2, own: { frozen: 240 } },
        },
      ],
      [
        "Spinach, baby spinach",
        { days: { usdaId: 291, fridge: 3, own: { opened: 2, frozen: 240 } } },
      ],
      ["Kale, cavolo nero", { days: { usdaId: 423, fridge: 3, frozen: 240 } }],
      ["Swiss chard, chard, silverbeet, beet greens", { days: { fridge: 4, frozen: 240 } }],
      [
        "Bok choy, pak choi, bok choi, pak choy, choy sum, tatsoi",
        { days: { usdaId: 275, fridge: 2, frozen: 300 } },
      ],
      [
        "Collard greens, collards, spring greens, mustard greens, turnip greens; methi, fenugreek leaves",
        { days: { usdaId: 287, frozen: 300, own: { fridge: 3 } } },
      ],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "salad-leaf",
      emoji: "🥬",
      familyIds: ["salad-greens"],
      freezing: "watery",
    },
    rows: [
      [
        "Salad greens, salad, salad leaves, mixed greens, mixed leaves, spring mix, salad mix, mesclun, salad kit",
        { emoji: "🥗", familyIds: ["leafy-greens"], days: { usdaId: 415, fridge: 3, opened: 2 } },
      ],
      [
        "Lettuce: butter lettuce, butterhead; lambs lettuce",
        { pieceGrams: 240, packGrams: 240, isSingleUse: false, days: { fridge: 5 } },
      ],
      [
        "Romaine lettuce, romaine, cos, little gem, gem lettuce, baby gem",
        {
          familyIds: ["lettuce"],
          pieceGrams: 240,
          packGrams: 240,
          isSingleUse: false,
          days: { usdaId: 290, fridge: 7 },
        },
      ],
      [
        "Iceberg lettuce, iceberg",
        {
          familyIds: ["lettuce"],
          pieceGrams: 360,
          packGrams: 360,
          isSingleUse: false,
          days: { usdaId: 290, fridge: 7 },
        },
      ],
      ["Arugula, rocket, rucola", { days: { usdaId: 678, fridge: 3 } }],
      ["Watercress", { days: { usdaId: 415, fridge: 3, opened: 2 } }],
      ["Radicchio; chicory, endive; escarole; frisee", { days: { fridge: 7 } }],
      [
        "Microgreens, cress, pea shoots, alfalfa, alfalfa sprouts, micro greens",
        { emoji: "🌱", days: { usdaId: 415, fridge: 3, opened: 2 } },
      ],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "soft-herb",
      emoji: "🌿",
      familyIds: ["herbs"],
      freezing: "soft-herb",
    },
    rows: [
      [
        "Herbs, fresh herbs",
        { familyIds: [], isGeneric: true, days: { usdaId: 288, fridge: 7, frozen: 30 } },
      ],
      ["Basil", { days: { usdaId: 509, room: 5, own: { fridge: 5, frozen: 90 } } }],
      ["Cilantro, coriander", { days: { fridge: 7, room: 2, frozen: 90 } }],
      ["Parsley", { days: { usdaId: 611, frozen: 90, own: { fridge: 5, room: 2 } } }],
      ["Mint, spearmint", { days: { fridge: 7, room: 2, frozen: 90 } }],
      ["Dill, dill weed", { days: { usdaId: 288, fridge: 7, frozen: 30 } }],
      ["Chives, garlic chives; wild garlic, ramps", { days: { fridge: 7, room: 2, frozen: 90 } }],
      ["Tarragon, chervil; perilla, shiso", { days: { usdaId: 288, fridge: 7, frozen: 30 } }],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "woody-herb",
      emoji: "🌿",
      familyIds: ["herbs"],
      freezing: "woody-herb",
    },
    rows: [
      ["Rosemary", { days: { usdaId: 511, fridge: 14, room: 7, own: { frozen: 120 } } }],
      ["Thyme, lemon thyme", { days: { usdaId: 513, fridge: 14, room: 7, own: { frozen: 120 } } }],
      ["Sage", { days: { usdaId: 288, fridge: 7, frozen: 30 } }],
      ["Oregano, marjoram", { days: { usdaId: 510, fridge: 14, room: 7, own: { frozen: 120 } } }],
      ["Curry leaves, lime leaves", { role: "none", days: { usdaId: 288, fridge: 7, frozen: 30 } }],
    ],
  },
];
