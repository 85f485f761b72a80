import type { FoodGroup } from "./types";

export const BAKING: FoodGroup[] = [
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
      ["Baking powder; cream of tartar", { days: { usdaId: 212, room: 180, opened: 90 } }],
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
        "Baking mix, cake mix, brownie mix, pancake mix, muffin mix, bread mix, cornbread mix, pudding mix, custard powder",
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
