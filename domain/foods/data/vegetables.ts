import type { FoodGroup } from "./types";

export const VEGETABLES: FoodGroup[] = [
  {
    defaults: { category: "produce", role: "quick-vegetable", emoji: "🥦", freezing: "blanch" },
    rows: [
      [
        "Vegetables, veg, veggies, mixed vegetables, stir fry vegetables, stir fry mix, crudites, soup vegetables, vegetable mix, veg mix",
        { isGeneric: true, days: { usdaId: 276, fridge: 3, frozen: 300 } },
      ],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "quick-vegetable",
      emoji: "🥬",
      familyIds: ["vegetables"],
      freezing: "blanch",
    },
    rows: [
      [
        "Bell peppers, peppers, sweet pepper, capsicum, red pepper, green pepper, yellow pepper",
        {
          emoji: "🌶️",
          freezing: "slice",
          pieceGrams: 160,
          days: { usdaId: 296, fridge: 4, frozen: 180 },
        },
      ],
      [
        "Zucchini, courgette, summer squash, yellow squash, marrow, courgetti, zucchini noodles",
        {
          emoji: "🥒",
          familyIds: ["vegetables", "squash"],
          pieceGrams: 200,
          days: { usdaId: 302, fridge: 4, room: 1, frozen: 300 },
        },
      ],
      [
        "Eggplant, aubergine, brinjal, egg plant",
        {
          emoji: "🍆",
          freezing: "cook-first",
          pieceGrams: 250,
          days: { usdaId: 284, fridge: 4, room: 1, frozen: 180 },
        },
      ],
      [
        "Green beans, string beans, french beans, runner beans, fine beans, long beans, haricots verts",
        { familyIds: ["vegetables", "beans"], days: { usdaId: 273, fridge: 3, frozen: 240 } },
      ],
      [
        "Peas, garden peas, petits pois, pea pods, green peas",
        { days: { usdaId: 273, fridge: 3, frozen: 240 } },
      ],
      [
        "Snap peas, sugar snaps, snow peas, mangetout, mange tout, snow pea pods, snap pea pods",
        { familyIds: ["peas"], days: { usdaId: 273, fridge: 3, frozen: 240 } },
      ],
      ["Fava beans, broad beans, lima beans", { days: { usdaId: 273, fridge: 3, frozen: 240 } }],
      [
        "Edamame, edamame beans, soybeans, soy beans",
        { allergens: ["soy"], days: { usdaId: 273, fridge: 3, frozen: 240 } },
      ],
      ["Asparagus", { pieceGrams: 20, days: { usdaId: 271, fridge: 3, frozen: 150 } }],
      [
        "Corn on the cob, corn, sweetcorn, sweet corn, corn cob, maize",
        { emoji: "🌽", pieceGrams: 100, days: { usdaId: 282, fridge: 1, frozen: 240 } },
      ],
      ["Baby corn, baby sweetcorn", { emoji: "🌽", days: { fridge: 4, frozen: 240 } }],
      ["Okra, bhindi", { days: { usdaId: 293, fridge: 2, room: 1, frozen: 300 } }],
      ["Samphire", { emoji: "🌱", days: { fridge: 3, frozen: 180 } }],
      ["Nopales, cactus paddles", { emoji: "🌵", days: { fridge: 7, frozen: 180 } }],
      ["Fennel", { pieceGrams: 250, days: { fridge: 7, frozen: 180 } }],
      [
        "Bean sprouts, beansprouts, mung bean sprouts",
        { emoji: "🌱", freezing: "watery", days: { fridge: 2 } },
      ],
      [
        "Chayote; bottle gourd, lauki, dudhi; bitter melon, bitter gourd, karela; winter melon",
        { emoji: "🥒", pieceGrams: 250, days: { fridge: 7, room: 2, frozen: 180 } },
      ],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "none",
      emoji: "🥬",
      familyIds: ["vegetables"],
      freezing: "cook-first",
    },
    rows: [
      [
        "Artichokes, globe artichoke",
        { pieceGrams: 120, days: { usdaId: 270, fridge: 7, room: 1, own: { frozen: 180 } } },
      ],
      [
        "Plantains",
        {
          emoji: "🍌",
          usualLocation: "counter",
          pieceGrams: 200,
          days: { usdaId: 268, fridge: 3, frozen: 300, own: { room: 3 } },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "tomato",
      emoji: "🍅",
      familyIds: ["vegetables"],
      freezing: "tomato",
    },
    rows: [
      [
        "Tomatoes, plum tomato, beef tomato, beefsteak tomato, roma, toms",
        {
          usualLocation: "counter",
          days: { usdaId: 306, frozen: 60, own: { fridge: 7, room: 4, opened: 2 } },
        },
      ],
      [
        "Cherry tomatoes, grape tomatoes, baby tomatoes, baby plum tomatoes, cherry toms, snack tomatoes, cocktail tomatoes",
        {
          familyIds: ["tomatoes"],
          pieceGrams: 15,
          packGrams: 300,
          days: { usdaId: 600, fridge: 5, own: { room: 5, frozen: 60 } },
        },
      ],
      ["Tomatillos", { role: "none", pieceGrams: 50, days: { fridge: 14, room: 2, frozen: 180 } }],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "mushroom",
      emoji: "🍄",
      familyIds: ["mushrooms"],
      freezing: "cook-first",
      days: { usdaId: 292, fridge: 3, frozen: 300 },
    },
    rows: [
      [
        "Mushrooms: button mushrooms, chestnut mushrooms, cremini, champignons, baby bella; wild mushrooms",
        { familyIds: ["vegetables"] },
      ],
      ["Portobello mushrooms, portobello, portabella", { pieceGrams: 80 }],
      ["Shiitake mushrooms, shiitake"],
      ["Oyster mushrooms, king oyster; enoki; shimeji; chanterelles"],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "brassica",
      emoji: "🥦",
      familyIds: ["vegetables"],
      freezing: "blanch",
    },
    rows: [
      ["Broccoli, calabrese", { days: { usdaId: 276, fridge: 3, frozen: 300 } }],
      [
        "Broccolini, tenderstem, sprouting broccoli, broccoli rabe, rapini, gai lan",
        {
          familyIds: ["broccoli"],
          pieceGrams: 25,
          packGrams: 200,
          days: { usdaId: 276, fridge: 3, frozen: 300 },
        },
      ],
      [
        "Cauliflower, romanesco, cauli, cauliflower rice, cauliflower steaks",
        { pieceGrams: 600, packGrams: 600, days: { usdaId: 280, fridge: 3, frozen: 300 } },
      ],
      [
        "Brussels sprouts, sprouts, brussels",
        { emoji: "🥬", pieceGrams: 20, days: { usdaId: 277, fridge: 3, frozen: 300 } },
      ],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "cabbage",
      emoji: "🥬",
      familyIds: ["cabbage"],
      freezing: "blanch",
      days: { usdaId: 278, fridge: 7, frozen: 300 },
    },
    rows: [
      [
        "Cabbage: savoy; hispi, pointed cabbage; coleslaw mix, slaw mix",
        { familyIds: ["vegetables"] },
      ],
      ["Red cabbage, purple cabbage"],
      ["Napa cabbage, chinese cabbage, chinese leaf, wombok"],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "salad-vegetable",
      emoji: "🥒",
      familyIds: ["vegetables"],
      freezing: "watery",
    },
    rows: [
      ["Cucumber, cukes", { pieceGrams: 320, days: { usdaId: 283, fridge: 4, own: { room: 2 } } }],
      [
        "Celery, celery ribs",
        {
          emoji: "🥬",
          allergens: ["celery"],
          freezing: "slice",
          packGrams: 480,
          days: { usdaId: 281, fridge: 7, frozen: 300 },
        },
      ],
      ["Radishes", { emoji: "🥗", pieceGrams: 15, days: { usdaId: 299, fridge: 10 } }],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "avocado",
      emoji: "🥑",
      familyIds: ["vegetables"],
      freezing: "avocado",
    },
    rows: [
      [
        "Avocados, avo",
        {
          familyIds: ["vegetables", "fruit"],
          usualLocation: "counter",
          days: { usdaId: 250, fridge: 3, own: { room: 3, opened: 1, frozen: 90 } },
        },
      ],
    ],
  },
];
