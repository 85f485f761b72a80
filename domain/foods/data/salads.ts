import type { FoodGroup } from "./types";

export const SALADS: FoodGroup[] = [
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
        "Sushi, sashimi, maki, sushi rolls, poke, onigiri, california rolls; gimbap, kimbap",
        {
          emoji: "🍣",
          allergens: ["fish"],
          risk: "cooked-rice",
          freezing: "delicate",
          days: { fridge: 1 },
        },
      ],
      [
        "Prepared salad, deli salad, cooked salad: caesar salad; greek salad; bean salad; tabbouleh, couscous salad; quinoa salad",
        { days: { fridge: 2 } },
      ],
      [
        "Pasta salad, macaroni salad, noodle salad",
        {
          allergens: ["gluten", "egg"],
          familyIds: ["prepared-salad"],
          days: { usdaId: 420, fridge: 3 },
        },
      ],
      [
        "Chicken salad, coronation chicken; ham salad; sandwich filler, sandwich filling",
        { allergens: ["egg"], days: { usdaId: 418, fridge: 3 } },
      ],
      [
        "Tuna salad, tuna mayo, seafood salad, prawn cocktail, shrimp cocktail, seafood cocktail",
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
      familyIds: ["prepared-salad"],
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
        "Coleslaw, slaw, cole slaw; celeriac remoulade",
        {
          ingredientIds: ["cabbage", "carrots", "mayonnaise", "onions"],
          days: { usdaId: 603, fridge: 3 },
        },
      ],
    ],
  },
];
