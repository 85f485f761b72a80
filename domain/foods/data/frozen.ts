import type { FoodGroup } from "./types";

export const FROZEN: FoodGroup[] = [
  {
    defaults: {
      category: "produce",
      role: "quick-vegetable",
      emoji: "🥦",
      form: "frozen",
      familyIds: ["frozen-vegetables"],
      freezing: "already-frozen",
      days: { usdaId: 331, frozen: 300 },
    },
    rows: [
      ["Frozen vegetables", { familyIds: [], isGeneric: true }],
      ["Frozen peas", { ingredientIds: ["peas"] }],
      ["Frozen corn, frozen sweetcorn", { emoji: "🌽", ingredientIds: ["corn-on-the-cob"] }],
      ["Frozen spinach", { role: "cooking-greens", emoji: "🥬", ingredientIds: ["spinach"] }],
      ["Frozen edamame", { allergens: ["soy"], ingredientIds: ["edamame"] }],
      ["Frozen herbs", { role: "none", emoji: "🌿", familyIds: [], days: { frozen: 90 } }],
    ],
  },
  {
    defaults: {
      category: "produce",
      role: "berry",
      emoji: "🍓",
      form: "frozen",
      freezing: "already-frozen",
      days: { usdaId: 315, frozen: 300 },
    },
    rows: [
      ["Frozen fruit", { isGeneric: true }],
      ["Frozen berries", { familyIds: ["frozen-fruit"], ingredientIds: ["berries"] }],
    ],
  },
  {
    defaults: {
      category: "meat",
      role: "none",
      emoji: "🥩",
      form: "frozen",
      diet: "omnivore",
      risk: "raw-poultry",
      freezing: "already-frozen",
    },
    rows: [
      [
        "Frozen meat",
        {
          ingredientIds: ["pork", "beef", "chicken", "lamb", "turkey"],
          isGeneric: true,
          days: { frozen: 90 },
        },
      ],
      [
        "Frozen chicken",
        {
          emoji: "🍗",
          familyIds: ["frozen-meat"],
          ingredientIds: ["chicken"],
          days: { frozen: 270 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "fish",
      role: "none",
      emoji: "🐟",
      form: "frozen",
      diet: "pescatarian",
      allergens: ["fish"],
      risk: "raw-fish",
      ingredientIds: ["fish"],
      freezing: "already-frozen",
    },
    rows: [
      ["Frozen fish", { days: { usdaId: 312, frozen: 180 } }],
      [
        "Frozen shrimp, frozen prawns",
        {
          emoji: "🦐",
          allergens: ["shellfish"],
          ingredientIds: ["shrimp"],
          days: { usdaId: 325, frozen: 360 },
        },
      ],
      [
        "Frozen seafood, scampi",
        {
          emoji: "🦐",
          allergens: ["shellfish", "fish", "gluten"],
          ingredientIds: ["shellfish"],
          days: { usdaId: 325, frozen: 360 },
        },
      ],
      [
        "Fish sticks, fish fingers",
        { allergens: ["fish", "gluten", "egg", "milk"], days: { frozen: 180 } },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "none",
      emoji: "🧊",
      form: "frozen",
      diet: "vegetarian",
      freezing: "already-frozen",
    },
    rows: [
      [
        "Frozen fries, oven chips, frozen chips, frozen potatoes; hash browns; tater tots; onion rings",
        {
          emoji: "🍟",
          allergens: ["gluten"],
          ingredientIds: ["potatoes"],
          days: { usdaId: 313, frozen: 360 },
        },
      ],
      [
        "Frozen pizza",
        {
          emoji: "🍕",
          diet: "omnivore",
          hasUnknownIngredients: true,
          days: { usdaId: 571, frozen: 360 },
        },
      ],
      [
        "Frozen meal, frozen food, frozen leftovers",
        { emoji: "🍱", diet: "omnivore", hasUnknownIngredients: true, days: { frozen: 90 } },
      ],
      [
        "Ice cream, gelato, frozen yogurt, icecream, ice cream sandwich, ice cream cone",
        {
          emoji: "🍨",
          allergens: ["milk", "egg", "soy", "tree-nut", "peanut", "gluten"],
          days: { usdaId: 317, frozen: 180 },
        },
      ],
      [
        "Sorbet, sherbet; popsicles, ice pops, ice lollies",
        { emoji: "🍧", allergens: ["milk", "egg"], days: { usdaId: 324, frozen: 270 } },
      ],
      ["Ice, ice cubes", { diet: "vegan", days: { frozen: 180 } }],
    ],
  },
];
