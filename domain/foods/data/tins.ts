import type { FoodGroup } from "./types";

export const TINS: FoodGroup[] = [
  {
    defaults: {
      category: "other",
      role: "tomato-base",
      emoji: "🥫",
      form: "tinned",
      ingredientIds: ["tomatoes"],
      freezing: "sealed-tin",
      days: { usdaId: 373, room: 360, opened: 5 },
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
          days: { usdaId: 359, room: 540, opened: 4 },
        },
      ],
      [
        "Tomato paste, tomato puree, tomato concentrate",
        { role: "condiment", days: { usdaId: 501, room: 810, opened: 5, frozen: 60 } },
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
        "Stock, broth, bone broth, fish stock, dashi",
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
          pieceGrams: 500,
          packGrams: 5000,
          days: { usdaId: 396, room: 365, opened: 365 },
        },
      ],
      [
        "Vegetable stock cubes, vegetable bouillon, veg stock cubes",
        {
          form: "dried",
          diet: "vegetarian",
          allergens: ["celery", "gluten", "soy", "milk"],
          freezing: "long-life",
          pieceGrams: 500,
          packGrams: 5000,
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
      days: { usdaId: 372, room: 730, opened: 3 },
    },
    rows: [
      ["Canned vegetables, tinned vegetables, hearts of palm, mushy peas", { isGeneric: true }],
      [
        "Canned corn, tinned sweetcorn, creamed corn",
        {
          role: "quick-vegetable",
          emoji: "🌽",
          familyIds: ["canned-vegetables"],
          ingredientIds: ["corn-on-the-cob"],
        },
      ],
      ["Bamboo shoots, water chestnuts"],
      ["Pumpkin puree, canned pumpkin", { emoji: "🎃", ingredientIds: ["pumpkin"] }],
      [
        "Canned fruit, tinned fruit, fruit cocktail, fruit cups, pie filling, compote",
        { emoji: "🍑", days: { usdaId: 373, room: 360, opened: 5 } },
      ],
      [
        "Applesauce, apple sauce, apple puree",
        { emoji: "🍎", ingredientIds: ["apples"], days: { usdaId: 370, room: 360, opened: 7 } },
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
          packGrams: 120,
          days: { usdaId: 602, room: 730, opened: 4, frozen: 90 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "pickle",
      emoji: "🥒",
      freezing: "long-life",
      days: { usdaId: 353, room: 365, opened: 30 },
    },
    rows: [
      [
        "Pickles, gherkins, cornichons, dill pickles, pickled cucumbers",
        { allergens: ["mustard"], familyIds: ["pickled-vegetables"], ingredientIds: ["cucumber"] },
      ],
      [
        "Pickled vegetables, giardiniera, pickled fruit, preserved lemons, antipasti",
        { allergens: ["mustard"], isGeneric: true },
      ],
      [
        "Pickled onions",
        { emoji: "🧅", familyIds: ["pickled-vegetables"], ingredientIds: ["onions"] },
      ],
      [
        "Pickled beets, pickled beetroot",
        {
          familyIds: ["pickled-vegetables"],
          ingredientIds: ["beets"],
          days: { usdaId: 633, room: 365, opened: 30 },
        },
      ],
      [
        "Pickled jalapeños, pickled peppers, pickled chillies, pepperoncini, banana peppers",
        { emoji: "🌶️", familyIds: ["pickled-vegetables"], ingredientIds: ["chili-peppers"] },
      ],
      ["Pickled ginger, sushi ginger", { ingredientIds: ["ginger"] }],
      ["Olives, kalamata", { emoji: "🥗", days: { usdaId: 352, room: 360, opened: 14 } }],
      ["Capers", { days: { room: 365, opened: 90 } }],
      [
        "Sauerkraut, pickled cabbage, kraut",
        {
          emoji: "🥬",
          familyIds: ["pickled-vegetables"],
          ingredientIds: ["cabbage"],
          days: { fridge: 60, room: 60, opened: 30 },
        },
      ],
      [
        "Kimchi",
        {
          emoji: "🥬",
          diet: "pescatarian",
          allergens: ["fish", "shellfish", "soy", "gluten"],
          ingredientIds: ["cabbage", "garlic", "chili-peppers"],
          days: { fridge: 90, opened: 30 },
        },
      ],
      [
        "Roasted red peppers, jarred peppers, pimientos, piquillo peppers",
        {
          emoji: "🌶️",
          ingredientIds: ["bell-peppers"],
          days: { usdaId: 458, fridge: 120, own: { room: 365, opened: 7 } },
        },
      ],
      [
        "Sun-dried tomatoes, sundried tomatoes, dried tomatoes",
        {
          emoji: "🍅",
          form: "dried",
          ingredientIds: ["tomatoes"],
          days: { usdaId: 397, room: 365, own: { opened: 14 } },
        },
      ],
      [
        "Artichoke hearts, marinated artichokes, canned artichokes",
        { emoji: "🥬", ingredientIds: ["artichokes"], days: { usdaId: 372, room: 730, opened: 3 } },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "none",
      emoji: "🍄",
      form: "dried",
      freezing: "long-life",
    },
    rows: [
      [
        "Dried mushrooms, porcini",
        { ingredientIds: ["mushrooms"], days: { usdaId: 385, room: 365, opened: 90 } },
      ],
      [
        "Dried vegetables, crispy onions, fried shallots",
        { emoji: "🧅", allergens: ["gluten"], days: { room: 180 } },
      ],
      ["Seaweed, nori, kombu, wakame", { emoji: "🍙", days: { room: 180 } }],
      [
        "Instant potatoes, instant mash, instant mashed potatoes, dried potatoes, potato flakes",
        {
          emoji: "🥔",
          diet: "vegetarian",
          allergens: ["milk"],
          ingredientIds: ["potatoes"],
          days: { usdaId: 393, room: 300, opened: 180 },
        },
      ],
      [
        "Stuffing mix, stuffing",
        {
          emoji: "🍞",
          diet: "omnivore",
          allergens: ["gluten"],
          hasUnknownIngredients: true,
          days: { usdaId: 464, room: 270, own: { fridge: 3 } },
        },
      ],
      [
        "Soup mix, dried soup, instant soup, gravy granules, gravy mix, sauce mix, cup a soup",
        {
          emoji: "🍲",
          diet: "omnivore",
          hasUnknownIngredients: true,
          days: { usdaId: 396, room: 365, opened: 365 },
        },
      ],
      ["Rice paper", { emoji: "🍙", days: { room: 365 } }],
    ],
  },
];
