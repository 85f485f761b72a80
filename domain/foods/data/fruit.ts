import type { FoodGroup } from "./types";

export const FRUIT: FoodGroup[] = [
  {
    defaults: {
      category: "produce",
      role: "orchard-fruit",
      emoji: "🍎",
      familyIds: ["fruit"],
      freezing: "sliced-fruit",
    },
    rows: [
      [
        "Fruit, mixed fruit",
        { familyIds: [], isGeneric: true, days: { fridge: 5, room: 3, frozen: 60 } },
      ],
      [
        "Apples, fuji apples: granny smith, green apples, bramley, cooking apples; red apples, pink lady, gala, honeycrisp, braeburn; golden delicious",
        { days: { usdaId: 248, fridge: 28, room: 21, frozen: 240 } },
      ],
      [
        "Pears, bartlett, anjou, bosc",
        { emoji: "🍐", days: { usdaId: 266, fridge: 3, frozen: 60, own: { room: 3 } } },
      ],
      ["Persimmons, sharon fruit, kaki", { emoji: "🍊", days: { fridge: 7, room: 3, frozen: 90 } }],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "berry",
      emoji: "🍓",
      familyIds: ["berries"],
      freezing: "berry",
    },
    rows: [
      [
        "Berries, mixed berries, summer fruits",
        {
          familyIds: ["fruit"],
          isGeneric: true,
          days: { usdaId: 481, fridge: 2, frozen: 240, own: { room: 1 } },
        },
      ],
      [
        "Strawberries, strawbs",
        { days: { usdaId: 481, fridge: 2, frozen: 240, own: { room: 1 } } },
      ],
      [
        "Raspberries",
        { packGrams: 160, days: { usdaId: 482, fridge: 2, frozen: 240, own: { room: 1 } } },
      ],
      [
        "Blueberries, bilberries",
        { emoji: "🍇", days: { usdaId: 254, fridge: 7, frozen: 240, own: { room: 1 } } },
      ],
      [
        "Blackberries, boysenberries, mulberries",
        {
          emoji: "🍇",
          packGrams: 160,
          days: { usdaId: 253, fridge: 3, frozen: 360, own: { room: 1 } },
        },
      ],
      [
        "Redcurrants, blackcurrants, red currants, black currants, gooseberries",
        { emoji: "🍇", days: { usdaId: 253, fridge: 3, frozen: 360, own: { room: 1 } } },
      ],
      [
        "Cranberries",
        { role: "none", emoji: "🍒", days: { usdaId: 259, fridge: 60, frozen: 360 } },
      ],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "banana",
      emoji: "🍌",
      familyIds: ["fruit"],
      freezing: "banana",
    },
    rows: [
      [
        "Bananas",
        {
          usualLocation: "counter",
          days: { usdaId: 251, fridge: 3, frozen: 60, own: { room: 4 } },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "stone-fruit",
      emoji: "🍑",
      familyIds: ["fruit"],
      freezing: "sliced-fruit",
      days: { usdaId: 266, fridge: 3, frozen: 60, own: { room: 2 } },
    },
    rows: [
      ["Peaches, stone fruit, donut peach"],
      ["Nectarines"],
      ["Plums, greengages, damsons, pluots", { pieceGrams: 60 }],
      [
        "Apricots",
        { pieceGrams: 40, days: { usdaId: 249, fridge: 2, own: { room: 2, frozen: 60 } } },
      ],
      [
        "Cherries",
        {
          emoji: "🍒",
          pieceGrams: 8,
          days: { usdaId: 483, fridge: 2, frozen: 240, own: { room: 1 } },
        },
      ],
      ["Figs", { pieceGrams: 50, days: { fridge: 2, room: 1, frozen: 90 } }],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "tropical-fruit",
      emoji: "🥭",
      familyIds: ["fruit"],
      freezing: "sliced-fruit",
    },
    rows: [
      ["Mangoes", { days: { usdaId: 265, fridge: 7, room: 3, frozen: 180 } }],
      [
        "Papaya, pawpaw",
        { pieceGrams: 480, days: { usdaId: 265, fridge: 7, room: 3, frozen: 180 } },
      ],
      [
        "Pineapple",
        {
          emoji: "🍍",
          pieceGrams: 720,
          packGrams: 720,
          days: { usdaId: 267, fridge: 5, frozen: 300, own: { room: 2, opened: 3 } },
        },
      ],
      [
        "Kiwis, kiwi fruit, kiwifruit",
        {
          emoji: "🥝",
          pieceGrams: 80,
          days: { usdaId: 263, fridge: 3, own: { room: 3, frozen: 90 } },
        },
      ],
      [
        "Passion fruit, passionfruit",
        { pieceGrams: 60, days: { usdaId: 265, fridge: 7, room: 3, frozen: 180 } },
      ],
      [
        "Guavas",
        { pieceGrams: 100, days: { usdaId: 262, fridge: 2, own: { room: 2, frozen: 90 } } },
      ],
      [
        "Dragon fruit, dragonfruit, pitaya",
        { days: { usdaId: 480, fridge: 14, room: 2, frozen: 300 } },
      ],
      [
        "Lychees, rambutan, longan",
        {
          emoji: "🍒",
          pieceGrams: 15,
          days: { usdaId: 252, fridge: 7, frozen: 360, own: { room: 1 } },
        },
      ],
      [
        "Star fruit, starfruit, carambola",
        { pieceGrams: 100, days: { usdaId: 478, fridge: 7, room: 7, frozen: 300 } },
      ],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "melon",
      emoji: "🍈",
      familyIds: ["melon"],
      freezing: "sliced-fruit",
    },
    rows: [
      [
        "Melon: galia; canary melon",
        {
          familyIds: ["fruit"],
          days: { usdaId: 264, opened: 2, frozen: 30, own: { fridge: 5, room: 2 } },
        },
      ],
      [
        "Watermelon, water melon",
        { emoji: "🍉", pieceGrams: 2400, days: { usdaId: 495, fridge: 3, room: 1, frozen: 360 } },
      ],
      ["Cantaloupe, rockmelon", { days: { usdaId: 496, fridge: 5, room: 2, frozen: 360 } }],
      ["Honeydew", { days: { usdaId: 497, fridge: 3, room: 2, frozen: 360 } }],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "grape",
      emoji: "🍇",
      familyIds: ["fruit"],
      freezing: "berry",
    },
    rows: [["Grapes", { days: { usdaId: 261, fridge: 7, room: 1, frozen: 30 } }]],
  },
  {
    defaults: {
      category: "produce",
      role: "none",
      emoji: "🍎",
      familyIds: ["fruit"],
      freezing: "sliced-fruit",
    },
    rows: [
      [
        "Pomegranate, pomegranate seeds, pomegranate arils",
        {
          freezing: "berry",
          pieceGrams: 200,
          days: { usdaId: 269, room: 2, frozen: 300, own: { fridge: 14, opened: 3 } },
        },
      ],
      [
        "Ginger shots, wellness shots",
        {
          category: "other",
          emoji: "🧃",
          familyIds: ["juice"],
          ingredientIds: ["ginger"],
          freezing: "cubes",
          days: { fridge: 7, opened: 2, frozen: 90 },
        },
      ],
      ["Rhubarb", { emoji: "🌱", days: { usdaId: 300, fridge: 3, own: { frozen: 240 } } }],
      [
        "Fruit salad, cut fruit, fruit platter",
        { emoji: "🍉", days: { fridge: 3, opened: 3, frozen: 60 } },
      ],
      [
        "Coconut, coconut meat",
        {
          emoji: "🥥",
          days: { usdaId: 258, fridge: 14, room: 7, own: { opened: 4, frozen: 180 } },
        },
      ],
      [
        "Kumquats; yuzu",
        {
          emoji: "🍊",
          familyIds: ["citrus-fruit"],
          freezing: "berry",
          days: { usdaId: 414, fridge: 21, own: { room: 3, frozen: 90 } },
        },
      ],
      [
        "Quince; prickly pear; cherimoya, custard apple; jackfruit; durian",
        { emoji: "🍐", days: { fridge: 4, room: 2, frozen: 180 } },
      ],
    ],
  },
];
