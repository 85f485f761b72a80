import type { FoodGroup } from "./types";

export const SNACKS: FoodGroup[] = [
  {
    defaults: {
      category: "other",
      role: "none",
      emoji: "🍪",
      form: "dried",
      diet: "vegetarian",
      allergens: ["gluten", "milk", "egg", "soy", "tree-nut", "peanut"],
      freezing: "long-life",
    },
    rows: [
      [
        "Cookies, biscuits, shortbread, digestives, oreos, wafers, biscotti, gingerbread, macarons, ginger nuts, custard creams",
        { days: { usdaId: 199, room: 60, frozen: 240 } },
      ],
      [
        "Granola bars, cereal bars, protein bars, energy bars, snack bars, protein balls",
        { emoji: "🍫", days: { usdaId: 658, room: 180 } },
      ],
      [
        "Chocolate: dark chocolate; milk chocolate; chocolate eggs, easter eggs; chocolate orange; chocolate buttons",
        {
          emoji: "🍫",
          allergens: ["milk", "soy", "tree-nut", "peanut", "gluten"],
          days: { usdaId: 216, room: 365, opened: 365 },
        },
      ],
      [
        "Candy, sweets, gummies, gummy bears, jelly beans, fruit snacks, toffee, fudge, licorice, peanut butter cups, wine gums, pralines, nougat, fruit leather",
        { emoji: "🍬", diet: "omnivore", days: { usdaId: 380, room: 180 } },
      ],
      [
        "Marshmallows",
        {
          emoji: "🍬",
          diet: "omnivore",
          allergens: [],
          ingredientIds: ["gelatin"],
          days: { usdaId: 381, room: 365, opened: 30 },
        },
      ],
      [
        "Toaster pastries, pop tarts",
        { diet: "omnivore", days: { usdaId: 399, room: 180, opened: 7 } },
      ],
      [
        "Snacks, snack mix, wasabi peas",
        {
          emoji: "🥨",
          diet: "omnivore",
          isGeneric: true,
          hasUnknownIngredients: true,
          days: { usdaId: 392, room: 60, opened: 7 },
        },
      ],
      [
        "Protein powder, whey, whey protein",
        { emoji: "🥛", allergens: ["milk", "soy"], days: { room: 365 } },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "none",
      emoji: "🥨",
      form: "dried",
      diet: "vegetarian",
      allergens: ["gluten", "milk"],
      freezing: "long-life",
    },
    rows: [
      [
        "Crackers, saltines, crispbread, oatcakes, breadsticks, bread sticks, water biscuits, ritz, matzo, pita chips, bagel chips",
        {
          emoji: "🍘",
          allergens: ["gluten", "milk", "sesame", "soy"],
          days: { usdaId: 377, room: 240, opened: 30, frozen: 90 },
        },
      ],
      [
        "Rice cakes, rice crackers, corn cakes",
        { emoji: "🍘", allergens: ["milk", "soy", "sesame"], days: { room: 180, opened: 14 } },
      ],
      [
        "Potato chips, crisps, chips, pringles",
        { emoji: "🥔", ingredientIds: ["potatoes"], days: { usdaId: 392, room: 60, opened: 7 } },
      ],
      [
        "Tortilla chips, corn chips, nachos, doritos",
        { emoji: "🌮", days: { usdaId: 392, room: 60, opened: 7 } },
      ],
      [
        "Taco shells, tostadas",
        { emoji: "🌮", diet: "vegan", allergens: [], days: { room: 180, opened: 14 } },
      ],
      ["Pretzels", { days: { usdaId: 394, room: 120, opened: 21 } }],
      [
        "Popcorn, popcorn kernels",
        { emoji: "🍿", allergens: ["milk"], days: { usdaId: 390, room: 60, opened: 7 } },
      ],
      ["Croutons", { emoji: "🍞", days: { usdaId: 682, fridge: 150, room: 150, frozen: 330 } }],
      [
        "Pork rinds, pork scratchings, chicharrones",
        {
          emoji: "🥓",
          diet: "omnivore",
          ingredientIds: ["pork"],
          days: { usdaId: 556, room: 120 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "none",
      emoji: "🍮",
      diet: "omnivore",
      freezing: "long-life",
    },
    rows: [
      [
        "Gelatin dessert, jello, jell o, jelly pots, jelly cups",
        {
          ingredientIds: ["gelatin"],
          freezing: "splits",
          days: { fridge: 7, room: 30, opened: 2 },
        },
      ],
    ],
  },
];
