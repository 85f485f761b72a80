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
        "Vegetable soup: tomato soup; lentil soup; mushroom soup; squash soup, pumpkin soup; gazpacho",
        {
          emoji: "🍲",
          familyIds: ["soup"],
          freezing: "liquid",
          hasUnknownIngredients: true,
          days: { usdaId: 629, fridge: 3, frozen: 90 },
        },
      ],
      [
        "Dal, dhal, daal, lentil curry; vegetable curry; chana masala, chickpea curry; paneer tikka, saag paneer, palak paneer; rajma; sambar; aloo gobi",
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
        "Leftovers, cooked food, leftover food, prepared food, meal, meal prep, dinner, lunch, cooked dish, plate of food, container of food, bowl of food",
        { emoji: "🥡", familyIds: [], isGeneric: true },
      ],
      ["Takeout, takeaway, take out, chinese food", { emoji: "🥡" }],
      [
        "Ready meal, microwave meal, TV dinner, entree, meal kit, lunchables",
        { emoji: "🍱", days: { usdaId: 185, fridge: 3, frozen: 60 } },
      ],
      [
        "Soup: chowder; bisque; minestrone; borscht; pho; pozole; laksa",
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
        "Casserole, bake: gratin; moussaka; shepherds pie, cottage pie; cauliflower cheese; chicken parmesan; eggplant parmesan",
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
      ["Stir-fry, stirfry, orange chicken, sweet and sour chicken, kung pao chicken, bulgogi"],
      [
        "Rice dish: fried rice; risotto; biryani; paella; pilaf, pilau, pulao; khichdi; kedgeree; nasi goreng; burrito bowl; jambalaya; congee; jollof; rice balls, arancini; arroz con pollo; tahdig; bibimbap; dirty rice; rice salad",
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
        "Quiche, tart; frittata, omelette, omelet, spanish tortilla; scrambled eggs; fried eggs; egg bites",
        {
          emoji: "🥧",
          allergens: ["egg", "milk", "gluten"],
          freezing: "baked-meal",
          days: { usdaId: 24, fridge: 3, frozen: 60 },
        },
      ],
      [
        "Pie, pot pie; pasty; sausage rolls; empanadas; samosas; scotch eggs; corn dogs",
        { emoji: "🥧", allergens: ["gluten"], freezing: "baked-meal" },
      ],
      [
        "Dumplings, gyoza, potstickers, pierogi, wontons, dim sum, steamed buns; bao, pork buns; spring rolls, egg rolls",
        { emoji: "🥟", allergens: ["gluten"], freezing: "baked-meal" },
      ],
      [
        "Burritos; enchiladas; tacos; quesadillas; fajitas; tamales",
        { emoji: "🌯", freezing: "baked-meal" },
      ],
      [
        "Meatloaf, meat loaf; stuffed peppers; cabbage rolls; stuffed vine leaves, stuffed grape leaves, dolmades",
        { emoji: "🍖" },
      ],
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
        "Chicken satay, beef satay, pork satay",
        { emoji: "🍢", allergens: ["peanut", "soy", "gluten"] },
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
];
