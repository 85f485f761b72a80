import type { FoodGroup } from "./types";

export const GRAINS: FoodGroup[] = [
  {
    defaults: {
      category: "other",
      role: "pasta",
      emoji: "🍝",
      form: "dried",
      allergens: ["gluten"],
      familyIds: ["pasta"],
      freezing: "long-life",
      days: { usdaId: 335, room: 730, opened: 365 },
    },
    rows: [
      ["Pasta: pasta shells, conchiglie; farfalle; orecchiette", { familyIds: [] }],
      ["Spaghetti, linguine, angel hair, bucatini, spaghetti noodles"],
      ["Penne, rigatoni, ziti"],
      ["Fusilli, rotini"],
      ["Macaroni, elbow pasta"],
      [
        "Tagliatelle, fettuccine, pappardelle",
        { diet: "vegetarian", allergens: ["gluten", "egg"] },
      ],
      ["Orzo"],
      [
        "Boxed pasta dinner, boxed mac and cheese, kraft dinner, hamburger helper",
        {
          role: "none",
          diet: "omnivore",
          packGrams: 200,
          hasUnknownIngredients: true,
          days: { room: 365 },
        },
      ],
      [
        "Lasagna sheets, lasagne sheets, lasagna noodles",
        { role: "none", diet: "vegetarian", allergens: ["gluten", "egg"] },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "filled-pasta",
      emoji: "🍝",
      diet: "vegetarian",
      allergens: ["gluten", "egg", "milk"],
      freezing: "fresh-pasta",
      days: { usdaId: 332, frozen: 60, own: { fridge: 3, opened: 2 } },
    },
    rows: [
      [
        "Fresh pasta",
        { role: "pasta", allergens: ["gluten", "egg"], familyIds: ["pasta"], packGrams: 200 },
      ],
      [
        "Tortellini, tortelloni, filled pasta, stuffed pasta",
        { diet: "omnivore", ingredientIds: ["pasta", "cheese", "pork"] },
      ],
      ["Ravioli", { diet: "omnivore", ingredientIds: ["pasta", "cheese", "beef"] }],
      ["Gnocchi; spätzle, spaetzle", { ingredientIds: ["potatoes"] }],
      [
        "Korean rice cakes, tteok, tteokbokki, tteokbokki rice cakes",
        { role: "none", emoji: "🍡", allergens: ["gluten"], ingredientIds: ["rice"] },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "noodle",
      emoji: "🍜",
      form: "dried",
      allergens: ["gluten"],
      familyIds: ["noodles"],
      freezing: "long-life",
      days: { usdaId: 335, room: 730, opened: 365 },
    },
    rows: [
      ["Noodles", { diet: "vegetarian", allergens: ["gluten", "egg"], familyIds: [] }],
      [
        "Egg noodles",
        {
          diet: "vegetarian",
          allergens: ["gluten", "egg"],
          days: { usdaId: 336, room: 730, opened: 30 },
        },
      ],
      ["Rice noodles, vermicelli, glass noodles, rice sticks", { allergens: [] }],
      ["Udon noodles, udon", { days: { room: 90, opened: 2 } }],
      ["Soba noodles, soba"],
      [
        "Instant noodles, ramen, ramen noodles, cup noodles, pot noodle",
        {
          diet: "omnivore",
          allergens: ["gluten", "egg", "soy", "sesame", "celery", "shellfish", "fish", "milk"],
          packGrams: 75,
          days: { room: 180 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "rice",
      emoji: "🍚",
      form: "dried",
      familyIds: ["rice"],
      freezing: "long-life",
      days: { usdaId: 338, room: 730, opened: 180 },
    },
    rows: [
      ["Rice, white rice, long grain rice", { familyIds: [] }],
      ["Basmati rice, basmati"],
      ["Jasmine rice"],
      ["Brown rice, wild rice", { days: { usdaId: 339, room: 365, opened: 180 } }],
      ["Risotto rice, arborio, carnaroli, paella rice"],
      ["Sushi rice, short grain rice, sticky rice, glutinous rice"],
      [
        "Microwave rice, instant rice, rice pouch, ready rice, rice mix",
        { role: "none", packGrams: 200, days: { room: 180, opened: 1 } },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "grain",
      emoji: "🌾",
      form: "dried",
      allergens: ["gluten"],
      familyIds: ["grains"],
      freezing: "long-life",
    },
    rows: [
      [
        "Grains, millet, buckwheat",
        {
          role: "none",
          familyIds: [],
          isGeneric: true,
          days: { usdaId: 583, room: 60, frozen: 120 },
        },
      ],
      ["Couscous, cous cous", { days: { room: 365 } }],
      ["Quinoa", { allergens: [], days: { usdaId: 425, room: 730 } }],
      ["Bulgur, bulgur wheat, bulghar, freekeh", { days: { usdaId: 637, room: 180 } }],
      ["Barley, pearl barley", { days: { usdaId: 577, room: 180, frozen: 360 } }],
      ["Farro, spelt; wheat berries", { days: { usdaId: 581, room: 180, frozen: 360 } }],
      [
        "Polenta, cornmeal, grits, corn meal, masa, masa harina",
        { role: "none", emoji: "🌽", allergens: [], days: { usdaId: 218, room: 180 } },
      ],
    ],
  },
  {
    defaults: {
      category: "other",
      role: "cereal",
      emoji: "🥣",
      form: "dried",
      allergens: ["gluten"],
      freezing: "long-life",
    },
    rows: [
      [
        "Oats, oatmeal, rolled oats, porridge oats",
        { days: { usdaId: 375, room: 360, opened: 180 } },
      ],
      [
        "Granola, muesli",
        {
          diet: "vegetarian",
          allergens: ["gluten", "tree-nut", "peanut", "milk", "sesame"],
          familyIds: ["cereal"],
          ingredientIds: ["oats"],
          days: { usdaId: 555, room: 180 },
        },
      ],
      [
        "Cereal, cornflakes, corn flakes, bran flakes, cheerios, weetabix, rice krispies, special k",
        {
          diet: "vegetarian",
          allergens: ["gluten", "tree-nut", "peanut", "milk"],
          days: { usdaId: 374, room: 180, opened: 60 },
        },
      ],
    ],
  },
];
