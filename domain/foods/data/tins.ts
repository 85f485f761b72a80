import type { FoodGroup } from "./types";

export const TINS: FoodGroup[] = [
  {
    defaults: {
      category: "other",
      role: "tomato-base",
      emoji: "🥫",
      form: "tinned",
      ingredientIds: ["tomatoes"],
      freezing: "decant",
      days: { usdaId: 373, room: 360, opened: 5, own: { frozen: 90 } },
    },
    rows: [
      [
        "Canned tomatoes, tinned tomatoes, chopped tomatoes, diced tomatoes, crushed tomatoes, peeled tomatoes, stewed tomatoes",
      ],
      ["Tomato sauce, passata, strained tomatoes", { familyIds: ["sauce"] }],
      [
        "Pasta sauce, marinara, spaghetti sauce, pizza sauce, arrabbiata, tomato basil sauce",
        {
          diet: "vegetarian",
          allergens: ["milk", "celery"],
          familyIds: ["tomato-sauce"],
          ingredientIds: ["tomatoes", "onions", "garlic"],
          days: { usdaId: 359, room: 540, opened: 4, own: { frozen: 90 } },
        },
      ],
      [
        "Tomato paste, tomato puree, tomato concentrate",
        {
          role: "condiment",
          freezing: "cubes",
          packGrams: 150,
          days: { usdaId: 501, room: 810, opened: 5, frozen: 60 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "stock",
      emoji: "🍲",
      form: "tinned",
      diet: "omnivore",
      allergens: ["celery", "gluten"],
      familyIds: ["stock"],
      freezing: "liquid",
      days: { usdaId: 486, fridge: 7, opened: 3, frozen: 60, own: { room: 180 } },
    },
    rows: [
      [
        "Stock, broth, bone broth: fish stock; dashi",
        {
          allergens: ["celery", "gluten", "fish"],
          familyIds: [],
          ingredientIds: ["chicken", "beef", "pork"],
          isGeneric: true,
        },
      ],
      ["Chicken stock, chicken broth", { ingredientIds: ["chicken"] }],
      [
        "Beef stock, beef broth, consomme",
        {
          ingredientIds: ["beef"],
          days: { usdaId: 485, fridge: 7, opened: 3, frozen: 60, own: { room: 180 } },
        },
      ],
      [
        "Vegetable stock, vegetable broth, veg stock, veggie broth, veggie stock",
        {
          diet: "vegan",
          days: { usdaId: 487, fridge: 7, opened: 3, frozen: 60, own: { room: 180 } },
        },
      ],
      [
        "Stock cubes, bouillon, stock pots, stock powder, oxo, broth cubes, bouillon powder",
        {
          form: "dried",
          allergens: ["celery", "gluten", "soy", "milk"],
          ingredientIds: ["chicken", "beef"],
          freezing: "long-life",
          portionGrams: 5,
          pieceGrams: 10,
          packGrams: 100,
          days: { usdaId: 396, room: 365, opened: 365 },
        },
      ],
      [
        "Vegetable stock cubes, vegetable bouillon, veg stock cubes, vegetable stock pots",
        {
          form: "dried",
          diet: "vegetarian",
          allergens: ["celery", "gluten", "soy", "milk"],
          freezing: "long-life",
          portionGrams: 5,
          pieceGrams: 10,
          packGrams: 100,
          days: { usdaId: 396, room: 365, opened: 365 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "none",
      emoji: "🥫",
      form: "tinned",
      freezing: "sealed-tin",
      isSingleUse: true,
      days: { usdaId: 372, room: 730, opened: 3 },
    },
    rows: [
      ["Canned vegetables, tinned vegetables, hearts of palm, mushy peas", { isGeneric: true }],
      [
        "Canned corn, tinned sweetcorn, creamed corn, canned sweetcorn",
        {
          role: "quick-vegetable",
          emoji: "🌽",
          familyIds: ["canned-vegetables"],
          ingredientIds: ["corn-on-the-cob"],
        },
      ],
      ["Bamboo shoots; water chestnuts"],
      [
        "Pumpkin puree, canned pumpkin",
        {
          emoji: "🎃",
          ingredientIds: ["pumpkin"],
          freezing: "decant",
          days: { usdaId: 372, room: 730, opened: 3, own: { frozen: 90 } },
        },
      ],
      [
        "Canned fruit, tinned fruit, fruit cocktail, fruit cups, pie filling, compote; maraschino cherries, glace cherries; mincemeat",
        { emoji: "🍑", days: { usdaId: 373, room: 360, opened: 5 } },
      ],
      [
        "Applesauce, apple sauce, apple puree; fruit pouches, fruit puree",
        {
          emoji: "🍎",
          ingredientIds: ["apples"],
          freezing: "decant",
          isSingleUse: false,
          days: { usdaId: 370, room: 360, opened: 7, own: { frozen: 240 } },
        },
      ],
      [
        "Canned soup, tinned soup, condensed soup, cream of mushroom soup, cream of chicken soup",
        { diet: "omnivore", hasUnknownIngredients: true },
      ],
      [
        "Canned food, canned goods, canned meal, canned pasta, canned ravioli, canned chili, spaghetti hoops",
        { diet: "omnivore", isGeneric: true, hasUnknownIngredients: true },
      ],
      [
        "Baby food, baby formula, infant formula",
        {
          emoji: "🍼",
          diet: "omnivore",
          hasUnknownIngredients: true,
          days: { room: 180, opened: 1 },
        },
      ],
      [
        "Coconut milk, coconut cream, creamed coconut",
        {
          role: "cooking-sauce",
          emoji: "🥥",
          ingredientIds: ["coconut"],
          freezing: "decant",
          portionGrams: 100,
          packGrams: 400,
          days: { usdaId: 602, room: 730, opened: 4, frozen: 90 },
        },
      ],
    ],
  },
];
