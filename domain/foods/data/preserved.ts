import type { FoodGroup } from "./types";

export const PRESERVED: FoodGroup[] = [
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
      ["Rice paper, rice paper wrappers", { emoji: "🍙", days: { room: 365 } }],
    ],
  },
];
