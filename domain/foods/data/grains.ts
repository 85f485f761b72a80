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
      ["Pasta, pasta shells, farfalle, conchiglie, orecchiette", { familyIds: [] }],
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
      ["Gnocchi", { ingredientIds: ["potatoes"] }],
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
      ["Farro, spelt", { days: { usdaId: 581, room: 180, frozen: 360 } }],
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
  {
    defaults: {
      category: "other",
      role: "baking",
      emoji: "🌾",
      form: "dried",
      freezing: "long-life",
    },
    rows: [
      [
        "Flour, all-purpose flour, plain flour, self-raising flour, bread flour",
        { allergens: ["gluten"], packGrams: 1000, days: { usdaId: 222, room: 180, opened: 180 } },
      ],
      [
        "Whole wheat flour, wholemeal flour, rye flour, spelt flour, semolina",
        {
          allergens: ["gluten"],
          familyIds: ["flour"],
          packGrams: 1000,
          days: { usdaId: 223, room: 90 },
        },
      ],
      [
        "Almond flour, ground almonds, almond meal, marzipan",
        { allergens: ["tree-nut"], ingredientIds: ["almonds"], days: { room: 90, fridge: 180 } },
      ],
      [
        "Gluten-free flour, rice flour, coconut flour, chickpea flour, gram flour",
        { days: { room: 180 } },
      ],
      [
        "Cornstarch, cornflour, corn starch, corn flour, starch, tapioca, arrowroot",
        { days: { usdaId: 220, room: 540, opened: 540 } },
      ],
      [
        "Breadcrumbs, bread crumbs, panko",
        { emoji: "🍞", allergens: ["gluten"], days: { usdaId: 643, room: 180 } },
      ],
      [
        "Sugar, granulated sugar, caster sugar",
        { emoji: "🍬", packGrams: 1000, days: { usdaId: 240, opened: 540, own: { room: 730 } } },
      ],
      [
        "Brown sugar, demerara, muscovado",
        {
          emoji: "🍬",
          familyIds: ["sugar"],
          days: { usdaId: 239, opened: 540, own: { room: 540 } },
        },
      ],
      [
        "Powdered sugar, icing sugar, confectioners sugar",
        {
          emoji: "🍬",
          familyIds: ["sugar"],
          days: { usdaId: 241, opened: 540, own: { room: 540 } },
        },
      ],
      [
        "Sweetener, stevia, sugar substitute, splenda",
        { emoji: "🍬", days: { usdaId: 242, room: 730 } },
      ],
      ["Baking powder", { days: { usdaId: 212, room: 180, opened: 90 } }],
      [
        "Baking soda, bicarbonate of soda, bicarb",
        { days: { usdaId: 213, room: 730, opened: 180 } },
      ],
      ["Yeast", { days: { usdaId: 561, room: 730, opened: 120, frozen: 180 } }],
      [
        "Cocoa powder, cocoa, cacao",
        { emoji: "🍫", days: { usdaId: 217, opened: 365, own: { room: 730 } } },
      ],
      [
        "Chocolate chips, baking chocolate, cooking chocolate",
        {
          emoji: "🍫",
          diet: "vegetarian",
          allergens: ["milk", "soy"],
          ingredientIds: ["chocolate"],
          days: { usdaId: 216, room: 365, opened: 365 },
        },
      ],
      [
        "Vanilla extract, vanilla, vanilla essence, vanilla beans, vanilla paste, extract",
        { days: { usdaId: 530, room: 730, opened: 360 } },
      ],
      [
        "Gelatin, gelatine",
        { diet: "omnivore", ingredientIds: ["pork", "beef"], days: { usdaId: 226, room: 1095 } },
      ],
      [
        "Baking mix, cake mix, brownie mix, pancake mix, muffin mix, bread mix, cornbread mix",
        {
          emoji: "🧁",
          diet: "vegetarian",
          allergens: ["gluten", "milk", "egg", "soy"],
          days: { usdaId: 214, room: 270 },
        },
      ],
      [
        "Shredded coconut, desiccated coconut, coconut flakes, dried coconut",
        {
          emoji: "🥥",
          ingredientIds: ["coconut"],
          days: { usdaId: 257, room: 365, opened: 240, frozen: 365 },
        },
      ],
      [
        "Frosting, icing, sprinkles",
        {
          emoji: "🧁",
          diet: "vegetarian",
          allergens: ["milk", "soy"],
          days: { usdaId: 224, room: 300, opened: 14 },
        },
      ],
    ],
  },
];
