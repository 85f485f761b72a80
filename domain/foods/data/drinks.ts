import type { FoodGroup } from "./types";

export const DRINKS: FoodGroup[] = [
  {
    defaults: {
      category: "other",
      role: "juice",
      emoji: "🧃",
      familyIds: ["juice"],
      freezing: "juice",
      usualLocation: "fridge",
      days: { usdaId: 404, room: 21, opened: 7, own: { fridge: 10, frozen: 240 } },
    },
    rows: [
      [
        "Juice, fruit juice, nectar, juice drink, fruit drink, fruit punch",
        { familyIds: ["drinks"], isGeneric: true },
      ],
      [
        "Orange juice, OJ, tropicana",
        {
          emoji: "🍊",
          ingredientIds: ["oranges"],
          days: { usdaId: 455, opened: 7, frozen: 240, own: { fridge: 10, room: 21 } },
        },
      ],
      ["Apple juice, apple cider", { ingredientIds: ["apples"] }],
      ["Cranberry juice", { ingredientIds: ["cranberries"] }],
      ["Grape juice", { ingredientIds: ["grapes"] }],
      ["Pineapple juice", { ingredientIds: ["pineapple"] }],
      [
        "Tomato juice; vegetable juice; carrot juice",
        { role: "none", emoji: "🍅", allergens: ["celery"], ingredientIds: ["tomatoes"] },
      ],
      [
        "Smoothie",
        {
          emoji: "🥤",
          diet: "vegetarian",
          allergens: ["milk"],
          familyIds: ["drinks"],
          days: { fridge: 3, opened: 2, frozen: 90 },
        },
      ],
      [
        "Coconut water",
        {
          role: "none",
          emoji: "🥥",
          familyIds: ["drinks"],
          ingredientIds: ["coconut"],
          days: { usdaId: 660, room: 360, opened: 1, own: { frozen: 60 } },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "none",
      emoji: "🥤",
      familyIds: ["drinks"],
      freezing: "drink",
      portionGrams: 250,
      packGrams: 750,
    },
    rows: [
      [
        "Drinks, beverages",
        {
          diet: "vegetarian",
          familyIds: [],
          isGeneric: true,
          hasUnknownIngredients: true,
          days: { room: 90, opened: 3 },
        },
      ],
      [
        "Water, mineral water, spring water, evian, ice water, iced water",
        { emoji: "💧", days: { room: 365 } },
      ],
      [
        "Lemonade, limeade",
        { emoji: "🍋", usualLocation: "fridge", days: { fridge: 14, room: 90, opened: 5 } },
      ],
      [
        "Iced tea, ice tea, sweet tea",
        { usualLocation: "fridge", days: { fridge: 7, room: 90, opened: 3 } },
      ],
      [
        "Iced coffee, cold brew, latte, cold brew coffee, cappuccino",
        { emoji: "☕", diet: "vegetarian", allergens: ["milk"], days: { fridge: 7, opened: 2 } },
      ],
      ["Sports drink, gatorade, powerade, lucozade", { days: { room: 270, opened: 3 } }],
      [
        "Cordial, orange squash, fruit squash, blackcurrant squash, lemon squash, ribena, drink mix",
        { days: { room: 270, opened: 21 } },
      ],
      [
        "Protein shake, protein drink, nutrition drink",
        {
          diet: "vegetarian",
          allergens: ["milk", "soy"],
          days: { usdaId: 652, room: 180, own: { opened: 2 } },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "none",
      emoji: "🥤",
      familyIds: ["drinks"],
      freezing: "fizzy",
      usualLocation: "fridge",
      portionGrams: 330,
      packGrams: 330,
      days: { usdaId: 407, opened: 2, own: { room: 180 } },
    },
    rows: [
      [
        "Soda, soft drink, fizzy drink, pop: sprite; fanta; ginger ale; ginger beer; root beer; dr pepper; mountain dew",
      ],
      ["Cola, coke, coca cola, pepsi", { familyIds: ["soda"] }],
      [
        "Sparkling water, seltzer, soda water, club soda, sparkling mineral water, la croix, perrier, san pellegrino; tonic, tonic water, fizzy water",
        { emoji: "💧" },
      ],
      ["Energy drink, red bull, monster energy"],
      ["Kombucha", { days: { fridge: 30, opened: 3 } }],
      [
        "Beer, lager, ale, IPA, stout, pilsner, guinness, heineken, corona, budweiser, radler, shandy",
        { emoji: "🍺", allergens: ["gluten"], days: { room: 120, opened: 1 } },
      ],
      ["Hard cider, cider, hard seltzer", { emoji: "🍺", days: { room: 180, opened: 1 } }],
      [
        "Sparkling wine, prosecco, champagne, cava",
        { emoji: "🍾", familyIds: ["wine"], days: { usdaId: 463, room: 365, opened: 1 } },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "none",
      emoji: "🍷",
      familyIds: ["wine"],
      freezing: "drink",
      portionGrams: 150,
      packGrams: 750,
    },
    rows: [
      [
        "Wine: rose; sherry; port; vermouth; sake",
        { familyIds: ["drinks"], days: { usdaId: 463, room: 365, own: { opened: 3 } } },
      ],
      [
        "Red wine, merlot, cabernet, cabernet sauvignon, pinot noir, malbec, rioja, shiraz",
        { freezing: "cubes", days: { usdaId: 462, room: 1095, own: { opened: 3, frozen: 90 } } },
      ],
      [
        "White wine, chardonnay, sauvignon blanc, pinot grigio, riesling",
        {
          emoji: "🥂",
          freezing: "cubes",
          usualLocation: "fridge",
          days: { usdaId: 463, room: 365, own: { opened: 3, frozen: 90 } },
        },
      ],
      [
        "Spirits, liquor: vodka; gin; rum; whiskey, whisky, bourbon; tequila; brandy; soju",
        { emoji: "🥃", familyIds: ["drinks"], days: { room: 1825 } },
      ],
      [
        "Liqueur, irish cream, baileys, amaretto",
        {
          emoji: "🥃",
          diet: "vegetarian",
          allergens: ["milk", "tree-nut", "egg"],
          familyIds: ["drinks"],
          days: { usdaId: 540, room: 180 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "none",
      emoji: "☕",
      form: "dried",
      freezing: "long-life",
    },
    rows: [
      [
        "Coffee, coffee beans, ground coffee, espresso, coffee pods, nescafe",
        { days: { usdaId: 400, room: 90, opened: 90 } },
      ],
      [
        "Tea, tea bags, teabags: green tea, matcha; chai; earl grey",
        { emoji: "🍵", days: { usdaId: 410, room: 540, opened: 180 } },
      ],
      [
        "Hot chocolate, drinking chocolate, cocoa mix, hot cocoa, ovaltine, nesquik",
        {
          diet: "vegetarian",
          allergens: ["milk", "soy", "gluten"],
          ingredientIds: ["chocolate"],
          days: { usdaId: 217, opened: 365, own: { room: 365 } },
        },
      ],
    ],
  },
];
