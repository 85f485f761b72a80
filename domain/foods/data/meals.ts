import type { FoodGroup } from "./types";

export const MEALS: FoodGroup[] = [
  {
    defaults: {
      category: "cooked",
      role: "cooked-starch",
      emoji: "🍚",
      form: "cooked",
      risk: "leftovers",
      familyIds: ["leftovers"],
      freezing: "cooked-starch",
    },
    rows: [
      [
        "Cooked rice, leftover rice",
        {
          risk: "cooked-rice",
          ingredientIds: ["rice"],
          freezing: "cooked-rice",
          days: { fridge: 1, frozen: 30 },
        },
      ],
      [
        "Cooked pasta, leftover pasta",
        {
          emoji: "🍝",
          diet: "vegetarian",
          allergens: ["gluten", "egg"],
          ingredientIds: ["pasta"],
          days: { usdaId: 177, fridge: 3, frozen: 30 },
        },
      ],
      [
        "Cooked noodles",
        {
          emoji: "🍜",
          diet: "vegetarian",
          allergens: ["gluten", "egg"],
          ingredientIds: ["noodles"],
          days: { usdaId: 177, fridge: 3, frozen: 30 },
        },
      ],
      [
        "Cooked grains",
        { allergens: ["gluten"], ingredientIds: ["grains"], days: { fridge: 3, frozen: 60 } },
      ],
      [
        "Cooked potatoes, roast potatoes, boiled potatoes, jacket potato",
        {
          emoji: "🥔",
          diet: "vegetarian",
          allergens: ["milk"],
          ingredientIds: ["potatoes"],
          days: { usdaId: 174, fridge: 3, frozen: 30 },
        },
      ],
      [
        "Mashed potatoes, mash",
        {
          emoji: "🥔",
          diet: "vegetarian",
          allergens: ["milk"],
          ingredientIds: ["potatoes"],
          days: { usdaId: 174, fridge: 3, frozen: 30 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "cooked",
      role: "prepared-meal",
      emoji: "🥘",
      form: "cooked",
      diet: "vegetarian",
      risk: "leftovers",
      familyIds: ["leftovers"],
      freezing: "meal",
      days: { usdaId: 174, fridge: 3, frozen: 30 },
    },
    rows: [
      ["Cooked vegetables, roasted vegetables, ratatouille", { allergens: ["milk"] }],
      [
        "Cooked beans, cooked lentils, cooked chickpeas",
        { role: "tinned-pulse", diet: "vegan", ingredientIds: ["beans"] },
      ],
      [
        "Vegetable soup, tomato soup, lentil soup, mushroom soup, squash soup, pumpkin soup, gazpacho",
        {
          emoji: "🍲",
          familyIds: ["soup"],
          freezing: "liquid",
          hasUnknownIngredients: true,
          days: { usdaId: 629, fridge: 3, frozen: 90 },
        },
      ],
      [
        "Dal, dhal, daal, vegetable curry, chana masala, lentil curry, chickpea curry",
        { emoji: "🍛", familyIds: ["curry"], hasUnknownIngredients: true },
      ],
      [
        "Macaroni and cheese, mac and cheese, macaroni cheese, mac cheese",
        {
          emoji: "🧀",
          allergens: ["gluten", "milk", "egg", "mustard"],
          familyIds: ["pasta-dish"],
          ingredientIds: ["cheese", "pasta"],
        },
      ],
    ],
  },
  {
    defaults: {
      category: "cooked",
      role: "prepared-meal",
      emoji: "🥘",
      form: "cooked",
      diet: "omnivore",
      risk: "leftovers",
      familyIds: ["leftovers"],
      freezing: "meal",
      hasUnknownIngredients: true,
      days: { usdaId: 173, fridge: 3, frozen: 60 },
    },
    rows: [
      [
        "Leftovers, cooked food, leftover food, prepared food, meal, meal prep, dinner, lunch, cooked dish",
        { emoji: "🥡", familyIds: [], isGeneric: true },
      ],
      ["Takeout, takeaway, take out, chinese food", { emoji: "🥡" }],
      [
        "Ready meal, microwave meal, TV dinner, entree",
        { emoji: "🍱", days: { usdaId: 185, fridge: 3, frozen: 60 } },
      ],
      [
        "Soup, chowder, bisque, minestrone, borscht, pho, pozole, laksa",
        { emoji: "🍲", freezing: "liquid", days: { usdaId: 193, fridge: 3, frozen: 60 } },
      ],
      [
        "Stew, goulash, tagine, gumbo, hotpot, stroganoff, bourguignon",
        { emoji: "🍲", freezing: "liquid", days: { usdaId: 193, fridge: 3, frozen: 60 } },
      ],
      [
        "Curry, tikka masala, korma, butter chicken, chicken tikka, jalfrezi, rogan josh, vindaloo",
        { emoji: "🍛" },
      ],
      [
        "Chili con carne, beef chili, bean chili, turkey chili, cooked chili, homemade chili",
        { emoji: "🍲", freezing: "liquid", days: { usdaId: 193, fridge: 3, frozen: 60 } },
      ],
      [
        "Casserole, bake, gratin, moussaka, shepherds pie, cottage pie, cauliflower cheese, chicken parmesan, eggplant parmesan",
      ],
      [
        "Pasta dish, pasta bake, spaghetti bolognese, spag bol, carbonara, spaghetti and meatballs",
        { emoji: "🍝", allergens: ["gluten"] },
      ],
      [
        "Lasagna, lasagne, cannelloni",
        { emoji: "🍝", allergens: ["gluten", "milk", "egg"], familyIds: ["pasta-dish"] },
      ],
      ["Bolognese sauce, bolognese, ragu, meat sauce", { emoji: "🍝", freezing: "liquid" }],
      ["Noodle dish, chow mein, lo mein, pad thai, yakisoba, japchae", { emoji: "🍜" }],
      ["Stir-fry, stirfry, orange chicken, sweet and sour chicken, kung pao chicken"],
      [
        "Rice dish, fried rice, risotto, biryani, paella, pilaf, pilau, jambalaya, congee, jollof",
        {
          emoji: "🍛",
          risk: "cooked-rice",
          ingredientIds: ["rice"],
          freezing: "cooked-rice",
          days: { fridge: 1, frozen: 30 },
        },
      ],
      [
        "Pizza, calzone",
        {
          emoji: "🍕",
          allergens: ["gluten", "milk"],
          freezing: "baked-meal",
          days: { usdaId: 175, fridge: 3, frozen: 30 },
        },
      ],
      [
        "Quiche, frittata, omelette, omelet, scrambled eggs, spanish tortilla, tart",
        {
          emoji: "🥧",
          allergens: ["egg", "milk", "gluten"],
          freezing: "baked-meal",
          days: { usdaId: 24, fridge: 3, frozen: 60 },
        },
      ],
      [
        "Pie, pot pie, pasty, sausage rolls, empanadas, samosas, scotch eggs",
        { emoji: "🥧", allergens: ["gluten"], freezing: "baked-meal" },
      ],
      [
        "Dumplings, gyoza, potstickers, pierogi, wontons, dim sum, bao, spring rolls, egg rolls, pork buns",
        { emoji: "🥟", allergens: ["gluten"], freezing: "baked-meal" },
      ],
      [
        "Burritos, enchiladas, tacos, quesadillas, fajitas, tamales",
        { emoji: "🌯", freezing: "baked-meal" },
      ],
      ["Meatloaf, meat loaf, stuffed peppers, cabbage rolls", { emoji: "🍖" }],
      [
        "Fried chicken, buffalo wings",
        {
          emoji: "🍗",
          allergens: ["gluten"],
          ingredientIds: ["chicken"],
          freezing: "baked-meal",
          days: { usdaId: 136, fridge: 3, frozen: 120 },
        },
      ],
      [
        "Fries, french fries, potato wedges, fish and chips",
        { emoji: "🍟", freezing: "baked-meal", days: { usdaId: 174, fridge: 3, frozen: 30 } },
      ],
      [
        "Porridge, overnight oats, cooked oats",
        {
          role: "none",
          emoji: "🥣",
          diet: "vegetarian",
          allergens: ["gluten", "milk"],
          days: { usdaId: 174, fridge: 3, frozen: 30 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "cooked",
      role: "none",
      emoji: "🥗",
      form: "cooked",
      diet: "omnivore",
      risk: "leftovers",
      freezing: "dressed",
      hasUnknownIngredients: true,
    },
    rows: [
      [
        "Sandwich, sub, panini, toastie, cheeseburger, chicken wrap, BLT",
        { emoji: "🥪", allergens: ["gluten"], days: { fridge: 2 } },
      ],
      [
        "Sushi, sashimi, maki, sushi rolls, poke, onigiri, california rolls",
        {
          emoji: "🍣",
          allergens: ["fish"],
          risk: "cooked-rice",
          freezing: "delicate",
          days: { fridge: 1 },
        },
      ],
      [
        "Prepared salad, caesar salad, greek salad, bean salad, tabbouleh, couscous salad, quinoa salad, cooked salad",
        { days: { fridge: 2 } },
      ],
      [
        "Pasta salad, macaroni salad, noodle salad",
        { allergens: ["gluten", "egg"], days: { usdaId: 420, fridge: 3 } },
      ],
      [
        "Chicken salad, ham salad, coronation chicken",
        { allergens: ["egg"], days: { usdaId: 418, fridge: 3 } },
      ],
      [
        "Tuna salad, tuna mayo, seafood salad, prawn cocktail, shrimp cocktail",
        { diet: "pescatarian", allergens: ["fish", "egg"], days: { usdaId: 417, fridge: 3 } },
      ],
    ],
  },
  {
    defaults: {
      category: "cooked",
      role: "none",
      emoji: "🥗",
      form: "cooked",
      diet: "vegetarian",
      allergens: ["egg", "milk", "mustard", "celery"],
      risk: "leftovers",
      freezing: "dressed",
    },
    rows: [
      [
        "Potato salad",
        { ingredientIds: ["potatoes", "mayonnaise", "onions"], days: { usdaId: 191, fridge: 3 } },
      ],
      [
        "Egg salad, egg mayo, egg mayonnaise",
        { ingredientIds: ["eggs", "mayonnaise"], days: { usdaId: 190, fridge: 3 } },
      ],
      [
        "Coleslaw, slaw, cole slaw",
        {
          ingredientIds: ["cabbage", "carrots", "mayonnaise", "onions"],
          days: { usdaId: 603, fridge: 3 },
        },
      ],
    ],
  },
];
