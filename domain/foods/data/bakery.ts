import type { FoodGroup } from "./types";

export const BAKERY: FoodGroup[] = [
  {
    defaults: {
      category: "bakery",
      role: "bread",
      emoji: "🍞",
      allergens: ["gluten", "soy"],
      familyIds: ["bread"],
      freezing: "bread",
      days: { usdaId: 195, frozen: 90, own: { room: 5, fridge: 7, opened: 5 } },
    },
    rows: [
      ["Bread, loaf, sliced bread, sandwich bread, toast", { familyIds: [] }],
      ["White bread, white loaf"],
      [
        "Whole wheat bread, wholemeal bread, brown bread, wheat bread, wholemeal loaf",
        { days: { usdaId: 461, room: 3, frozen: 90 } },
      ],
      [
        "Multigrain bread, seeded bread, granary bread, wholegrain bread, seeded loaf",
        { allergens: ["gluten", "soy", "sesame"], days: { usdaId: 461, room: 3, frozen: 90 } },
      ],
      [
        "Sourdough, pain de campagne",
        { allergens: ["gluten"], days: { usdaId: 574, room: 3, own: { fridge: 5, frozen: 90 } } },
      ],
      ["Rye bread, pumpernickel", { allergens: ["gluten"] }],
      [
        "Baguette, french bread, french stick",
        { emoji: "🥖", allergens: ["gluten"], packGrams: 280, days: { room: 2, frozen: 90 } },
      ],
      [
        "Ciabatta, focaccia, italian bread",
        { emoji: "🥖", allergens: ["gluten"], packGrams: 280, days: { room: 3, frozen: 90 } },
      ],
      [
        "Brioche, challah",
        { diet: "vegetarian", allergens: ["gluten", "egg", "milk"], packGrams: 400 },
      ],
    ],
  },
  {
    defaults: {
      category: "bakery",
      role: "roll",
      emoji: "🥖",
      diet: "vegetarian",
      allergens: ["gluten", "soy", "milk", "egg", "sesame"],
      freezing: "rolls",
      days: { usdaId: 195, frozen: 90, own: { room: 4, fridge: 7, opened: 4 } },
    },
    rows: [
      ["Bread rolls, rolls, buns, dinner rolls, baps, sandwich thins", { familyIds: ["bread"] }],
      ["Burger buns, hamburger buns, brioche buns", { emoji: "🍔", familyIds: ["bread-rolls"] }],
      [
        "Hot dog buns, hot dog rolls, finger rolls, hotdog buns, hotdog rolls",
        { emoji: "🌭", familyIds: ["bread-rolls"] },
      ],
      ["Bagels", { emoji: "🥯", diet: "vegan", allergens: ["gluten", "sesame"] }],
      ["English muffins", { emoji: "🍞", allergens: ["gluten", "milk", "soy"] }],
      [
        "Crumpets",
        { role: "none", emoji: "🥞", diet: "vegan", allergens: ["gluten"], pieceGrams: 50 },
      ],
    ],
  },
  {
    defaults: {
      category: "bakery",
      role: "flatbread",
      emoji: "🌯",
      allergens: ["gluten"],
      freezing: "flatbread",
    },
    rows: [
      [
        "Tortillas, wraps, flour tortillas, tortilla wraps",
        { days: { usdaId: 196, frozen: 180, own: { room: 14, fridge: 30, opened: 7 } } },
      ],
      [
        "Corn tortillas",
        {
          emoji: "🌮",
          familyIds: ["tortillas"],
          pieceGrams: 30,
          days: { usdaId: 553, fridge: 60, room: 25, own: { opened: 7, frozen: 180 } },
        },
      ],
      ["Pita bread, pita, pitta", { emoji: "🥙", days: { room: 4, fridge: 7, frozen: 90 } }],
      [
        "Naan",
        {
          emoji: "🥙",
          diet: "vegetarian",
          allergens: ["gluten", "milk"],
          days: { room: 4, fridge: 7, frozen: 90 },
        },
      ],
      [
        "Flatbread, flat bread: roti, chapati; lavash; paratha; arepas",
        {
          emoji: "🥙",
          diet: "vegetarian",
          allergens: ["gluten", "milk"],
          days: { room: 4, fridge: 7, frozen: 90 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "bakery",
      role: "sweet-bakery",
      emoji: "🥐",
      diet: "vegetarian",
      allergens: ["gluten", "milk", "egg", "soy", "tree-nut"],
      freezing: "baked",
    },
    rows: [
      [
        "Croissants",
        { allergens: ["gluten", "milk", "egg"], days: { room: 2, fridge: 5, frozen: 60 } },
      ],
      [
        "Pastries: danish, danish pastry; pain au chocolat; pan dulce; strudel; turnovers; baklava",
        { days: { room: 2, frozen: 60 } },
      ],
      [
        "Cinnamon rolls, cinnamon buns, sweet rolls; hot cross buns; teacakes",
        { days: { usdaId: 635, frozen: 90, own: { room: 2 } } },
      ],
      ["Muffins", { emoji: "🧁", days: { usdaId: 452, room: 3, frozen: 90 } }],
      [
        "Cake, cupcakes, sponge cake, pound cake, panettone, swiss roll",
        { emoji: "🍰", pieceGrams: 480, days: { usdaId: 197, room: 3, frozen: 180 } },
      ],
      [
        "Banana bread, banana loaf, fruit loaf, malt loaf, zucchini bread",
        { emoji: "🍞", pieceGrams: 480, days: { usdaId: 451, room: 3, frozen: 60 } },
      ],
      ["Scones", { days: { usdaId: 451, room: 3, frozen: 60 } }],
      ["Donuts, doughnuts", { emoji: "🍩", days: { usdaId: 202, room: 1, own: { frozen: 30 } } }],
    ],
  },
  {
    defaults: {
      category: "bakery",
      role: "none",
      emoji: "🥧",
      diet: "vegetarian",
      allergens: ["gluten", "milk", "egg"],
      freezing: "baked",
    },
    rows: [
      [
        "Brownies; flapjacks; blondies",
        {
          emoji: "🍫",
          allergens: ["gluten", "milk", "egg", "soy", "tree-nut"],
          days: { usdaId: 197, room: 3, frozen: 180 },
        },
      ],
      [
        "Pancakes, crepes",
        { emoji: "🥞", freezing: "flatbread", days: { fridge: 3, room: 1, frozen: 60 } },
      ],
      ["Waffles", { emoji: "🧇", days: { fridge: 3, room: 2, frozen: 60 } }],
      ["Cornbread, corn bread", { emoji: "🍞", days: { usdaId: 451, room: 3, frozen: 60 } }],
      [
        "Garlic bread, garlic baguette, garlic toast",
        {
          emoji: "🥖",
          ingredientIds: ["garlic", "bread"],
          days: { fridge: 3, room: 1, frozen: 90 },
        },
      ],
      [
        "Cheesecake, cheese cake",
        {
          emoji: "🍰",
          diet: "omnivore",
          ingredientIds: ["cream-cheese"],
          days: { usdaId: 198, opened: 5, frozen: 90, own: { fridge: 5 } },
        },
      ],
      [
        "Fruit pie, fruit tart: apple pie; cherry pie; apple crumble, fruit crumble, cobbler; bakewell tart, frangipane tart; treacle tart; jam tarts; mince pies",
        {
          allergens: ["gluten", "milk", "egg", "tree-nut"],
          days: { usdaId: 207, room: 1, frozen: 240, own: { fridge: 4 } },
        },
      ],
      [
        "Cream pie; pumpkin pie; pecan pie; custard tart; key lime pie; lemon tart; eclairs",
        {
          allergens: ["gluten", "milk", "egg", "tree-nut"],
          days: { usdaId: 210, opened: 3, frozen: 30, own: { fridge: 3 } },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "bakery",
      role: "pastry",
      emoji: "🥧",
      diet: "vegetarian",
      allergens: ["gluten", "milk"],
      freezing: "dough",
    },
    rows: [
      ["Puff pastry", { days: { usdaId: 551, frozen: 360, own: { fridge: 5, opened: 2 } } }],
      [
        "Pie crust, shortcrust pastry, shortcrust, pie dough, pie shell, pastry case",
        { diet: "omnivore", days: { usdaId: 246, frozen: 60, own: { fridge: 5, opened: 2 } } },
      ],
      [
        "Phyllo pastry, filo pastry, filo, phyllo, phyllo dough",
        { days: { fridge: 5, opened: 2, frozen: 180 } },
      ],
      [
        "Pizza dough, pizza base, pizza crust, dough",
        {
          emoji: "🍕",
          diet: "vegan",
          allergens: ["gluten"],
          days: { usdaId: 309, fridge: 3, own: { frozen: 90 } },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "bakery",
      role: "none",
      emoji: "🍪",
      diet: "vegetarian",
      allergens: ["gluten", "milk", "egg", "soy"],
      freezing: "dough",
    },
    rows: [
      ["Cookie dough", { days: { usdaId: 247, frozen: 60, own: { fridge: 5 } } }],
      [
        "Pancake batter; dosa batter, idli batter; sourdough starter",
        { emoji: "🥣", freezing: "tub", days: { fridge: 2, frozen: 30 } },
      ],
      [
        "Biscuit dough, crescent rolls, canned biscuits, refrigerated biscuits",
        { emoji: "🥐", freezing: "sealed-tin", days: { fridge: 14, opened: 2 } },
      ],
      [
        "Dumpling wrappers, wonton wrappers, gyoza wrappers, spring roll wrappers, egg roll wrappers",
        { emoji: "🥟", allergens: ["gluten", "egg"], days: { fridge: 7, opened: 3, frozen: 60 } },
      ],
    ],
  },
];
