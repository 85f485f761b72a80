import type { FoodGroup } from "./types";

export const PULSES: FoodGroup[] = [
  {
    defaults: {
      category: "other",
      role: "plant-protein",
      emoji: "🥡",
      allergens: ["soy"],
      freezing: "wrap",
    },
    rows: [
      [
        "Tofu, bean curd, beancurd, tofu puffs",
        { freezing: "tofu", days: { usdaId: 168, fridge: 7, frozen: 150, own: { opened: 3 } } },
      ],
      [
        "Silken tofu, soft tofu",
        {
          role: "none",
          familyIds: ["tofu"],
          isSingleUse: true,
          freezing: "delicate",
          days: { usdaId: 168, fridge: 7, own: { opened: 3 } },
        },
      ],
      ["Tempeh; natto", { days: { usdaId: 328, fridge: 3, frozen: 180 } }],
      ["Seitan", { allergens: ["gluten", "soy"], days: { fridge: 5, opened: 3, frozen: 90 } }],
      [
        "Meat substitute, vegan meat, meat alternative, soy crumbles, beyond meat, beyond burger, impossible burger, soy mince, soy chunks, soy protein, TVP",
        {
          emoji: "🌱",
          allergens: ["soy", "gluten"],
          days: { usdaId: 327, fridge: 3, own: { frozen: 90 } },
        },
      ],
      [
        "Quorn, vegetarian meat, veggie burgers, bean burgers, veggie sausages, veggie mince, veggie bacon, veggie nuggets, veggie meatballs, veggie patties, veggie burger patties",
        {
          emoji: "🌱",
          diet: "vegetarian",
          allergens: ["soy", "gluten", "egg", "milk"],
          days: { usdaId: 327, fridge: 3, own: { frozen: 90 } },
        },
      ],
      [
        "Falafel",
        {
          role: "none",
          emoji: "🧆",
          form: "cooked",
          allergens: ["gluten", "sesame"],
          ingredientIds: ["chickpeas"],
          days: { fridge: 3, frozen: 90 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "tinned-pulse",
      emoji: "🥫",
      form: "tinned",
      familyIds: ["beans"],
      freezing: "decant",
      days: { usdaId: 372, room: 730, opened: 3, own: { frozen: 90 } },
    },
    rows: [
      ["Beans, canned beans, mixed beans", { familyIds: [], isGeneric: true }],
      ["Black beans"],
      ["Kidney beans, red beans"],
      ["White beans: cannellini; butter beans; navy beans, haricot beans; great northern beans"],
      ["Pinto beans, borlotti, black-eyed peas"],
      ["Chickpeas, garbanzo beans, garbanzos, chick peas"],
      ["Canned lentils, tinned lentils", { familyIds: [], ingredientIds: ["lentils"] }],
      ["Baked beans, beanz", { role: "none", ingredientIds: ["tomatoes"] }],
      [
        "Refried beans, pork and beans, refried black beans, refried pinto beans",
        {
          role: "none",
          diet: "omnivore",
          ingredientIds: ["pork"],
          days: { usdaId: 499, room: 1095, opened: 2, own: { frozen: 90 } },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "dried-pulse",
      emoji: "🥣",
      form: "dried",
      freezing: "long-life",
    },
    rows: [
      [
        "Lentils, dried lentils, green lentils, puy lentils",
        { days: { usdaId: 334, room: 365, opened: 365 } },
      ],
      [
        "Red lentils, masoor dal, toor dal, moong dal, chana dal",
        { familyIds: ["lentils"], days: { usdaId: 334, room: 365, opened: 365 } },
      ],
      ["Split peas, dried peas", { days: { usdaId: 337, room: 365, opened: 365 } }],
      [
        "Dried beans, mung beans, dried chickpeas, adzuki beans",
        { ingredientIds: ["beans"], days: { usdaId: 333, room: 365, opened: 365 } },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "nut",
      emoji: "🥜",
      form: "dried",
      allergens: ["tree-nut"],
      familyIds: ["nuts"],
      freezing: "long-life",
      days: { usdaId: 386, opened: 60, frozen: 180, own: { room: 120, fridge: 240 } },
    },
    rows: [
      [
        "Nuts, mixed nuts, trail mix",
        { allergens: ["tree-nut", "peanut"], familyIds: [], isGeneric: true },
      ],
      ["Almonds", { days: { usdaId: 438, fridge: 240, room: 120, frozen: 300 } }],
      ["Walnuts"],
      ["Cashews"],
      ["Pecans"],
      ["Pistachios"],
      ["Hazelnuts; macadamias; brazil nuts", { emoji: "🌰" }],
      [
        "Chestnuts",
        { role: "none", emoji: "🌰", freezing: "bag", days: { room: 7, fridge: 21, frozen: 180 } },
      ],
      ["Peanuts, monkey nuts, groundnuts", { allergens: ["peanut"] }],
      ["Pine nuts", { days: { usdaId: 653, fridge: 90, room: 14, frozen: 270 } }],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "nut",
      emoji: "🌻",
      form: "dried",
      familyIds: ["seeds"],
      freezing: "long-life",
    },
    rows: [
      [
        "Seeds, mixed seeds, hemp seeds, poppy seeds, hemp hearts",
        {
          allergens: ["sesame"],
          familyIds: [],
          isGeneric: true,
          days: { usdaId: 604, fridge: 180, room: 180 },
        },
      ],
      ["Sesame seeds, sesame", { allergens: ["sesame"], days: { room: 365 } }],
      ["Pumpkin seeds, pepitas", { days: { usdaId: 604, fridge: 180, room: 180 } }],
      ["Sunflower seeds", { days: { usdaId: 608, room: 360 } }],
      ["Chia seeds, chia", { role: "none", days: { usdaId: 573, room: 540 } }],
      ["Flaxseed, flax seeds, linseed", { role: "none", days: { usdaId: 503, room: 730 } }],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "dried-fruit",
      emoji: "🍇",
      form: "dried",
      familyIds: ["dried-fruit"],
      freezing: "long-life",
      days: { usdaId: 379, room: 180, opened: 30 },
    },
    rows: [
      ["Dried fruit", { familyIds: [], isGeneric: true }],
      ["Raisins, sultanas, currants", { ingredientIds: ["grapes"] }],
      ["Dates, medjool", { days: { usdaId: 260, fridge: 360, room: 60, frozen: 365 } }],
      ["Dried apricots", { emoji: "🍑", ingredientIds: ["apricots"] }],
      ["Dried cranberries, craisins", { emoji: "🍒", ingredientIds: ["cranberries"] }],
      ["Prunes", { ingredientIds: ["plums"] }],
    ],
  },
];
