import type { FoodGroup } from "./types";

export const CITRUS: FoodGroup[] = [
  {
    defaults: {
      category: "produce",
      role: "sweet-citrus",
      emoji: "🍊",
      familyIds: ["citrus-fruit"],
      freezing: "citrus",
      days: { usdaId: 256, fridge: 10, room: 10, own: { opened: 3, frozen: 90 } },
    },
    rows: [
      ["Citrus fruit, citrus", { familyIds: ["fruit"], isGeneric: true }],
      ["Oranges, navel orange, blood orange"],
      [
        "Mandarins, clementines, satsumas, tangerines, easy peelers, cuties",
        { familyIds: ["oranges"], pieceGrams: 75 },
      ],
      ["Grapefruit, pomelo", { pieceGrams: 300 }],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "sour-citrus",
      emoji: "🍋",
      familyIds: ["citrus-fruit"],
      freezing: "citrus",
      days: { usdaId: 256, fridge: 10, room: 10, own: { opened: 3, frozen: 90 } },
    },
    rows: [["Lemons"], ["Limes"]],
  },
];
