import type { FoodGroup } from "./types";

export const DELI: FoodGroup[] = [
  {
    defaults: {
      category: "meat",
      role: "bacon",
      emoji: "🥓",
      diet: "omnivore",
      ingredientIds: ["pork"],
      freezing: "slices",
    },
    rows: [
      ["Bacon, rashers, lardons", { days: { usdaId: 79, fridge: 7, opened: 7, frozen: 30 } }],
      ["Pancetta, guanciale", { days: { usdaId: 79, fridge: 7, opened: 7, frozen: 30 } }],
      [
        "Turkey bacon, turkey rashers",
        { ingredientIds: ["turkey"], days: { usdaId: 431, fridge: 14, opened: 7, frozen: 60 } },
      ],
    ],
  },
  {
    defaults: {
      category: "meat",
      role: "cooked-sausage",
      emoji: "🌭",
      form: "cooked",
      diet: "omnivore",
      familyIds: ["sausages"],
      ingredientIds: ["pork"],
      freezing: "wrap",
    },
    rows: [
      [
        "Hot dogs, frankfurters, franks, wieners, hotdogs, vienna sausages",
        {
          allergens: ["milk", "mustard"],
          ingredientIds: ["pork", "beef", "chicken"],
          days: { usdaId: 98, fridge: 14, opened: 7, frozen: 30 },
        },
      ],
      [
        "Smoked sausage, kielbasa, andouille, polish sausage, kabanos, chinese sausage, lap cheong, cooked sausages",
        { allergens: ["gluten", "mustard"], days: { usdaId: 103, frozen: 30, own: { fridge: 4 } } },
      ],
      [
        "Chorizo",
        { allergens: ["milk"], pieceGrams: 225, days: { usdaId: 631, fridge: 7, frozen: 30 } },
      ],
      [
        "Black pudding, blood sausage, morcilla",
        { role: "none", allergens: ["gluten"], days: { usdaId: 103, fridge: 7, frozen: 30 } },
      ],
    ],
  },
  {
    defaults: {
      category: "meat",
      role: "deli-meat",
      emoji: "🥓",
      form: "cooked",
      diet: "omnivore",
      familyIds: ["deli-meat"],
      freezing: "slices",
    },
    rows: [
      [
        "Deli meat, cold cuts, lunch meat, lunchmeat, luncheon meat, sliced meat, charcuterie, cured meat, sandwich meat, head cheese, sliced cooked meat, cooked sliced meat",
        {
          familyIds: [],
          ingredientIds: ["pork", "beef", "chicken", "turkey"],
          isGeneric: true,
          days: { usdaId: 184, fridge: 3, frozen: 30 },
        },
      ],
      [
        "Ham, cooked ham, deli ham, jambon",
        {
          emoji: "🍖",
          ingredientIds: ["pork"],
          days: { usdaId: 515, opened: 3, frozen: 30, own: { fridge: 5 } },
        },
      ],
      [
        "Deli turkey, sliced turkey, turkey slices, smoked turkey, turkey ham, sliced turkey breast, turkey breast slices",
        {
          ingredientIds: ["turkey"],
          days: { usdaId: 514, opened: 3, frozen: 30, own: { fridge: 5 } },
        },
      ],
      [
        "Deli chicken, chicken slices, smoked chicken",
        {
          ingredientIds: ["chicken"],
          days: { usdaId: 517, opened: 3, frozen: 30, own: { fridge: 5 } },
        },
      ],
      [
        "Salami, saucisson, soppressata, summer sausage, cured sausage, dried sausage, fuet",
        {
          ingredientIds: ["pork", "beef"],
          days: { usdaId: 104, fridge: 14, frozen: 30, own: { opened: 7 } },
        },
      ],
      [
        "Pepperoni",
        {
          allergens: ["mustard"],
          ingredientIds: ["pork", "beef"],
          days: { usdaId: 104, fridge: 14, frozen: 30, own: { opened: 7 } },
        },
      ],
      [
        "Prosciutto, parma ham, serrano ham, cured ham, jamon, jamon serrano, speck, coppa",
        {
          ingredientIds: ["pork"],
          days: { usdaId: 675, frozen: 30, own: { fridge: 21, opened: 3 } },
        },
      ],
      [
        "Bologna, mortadella, baloney",
        {
          allergens: ["tree-nut", "milk"],
          ingredientIds: ["pork", "beef", "chicken"],
          days: { usdaId: 192, fridge: 14, opened: 3, frozen: 30 },
        },
      ],
      [
        "Pastrami; corned beef, salt beef; deli beef, deli roast beef; bresaola",
        {
          allergens: ["mustard"],
          ingredientIds: ["beef"],
          days: { usdaId: 184, fridge: 3, frozen: 30 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "cooked",
      role: "cooked-meat",
      emoji: "🍖",
      form: "cooked",
      diet: "omnivore",
      risk: "leftovers",
      familyIds: ["cooked-meat"],
      freezing: "cooked-meat",
      days: { usdaId: 173, fridge: 3, frozen: 60 },
    },
    rows: [
      [
        "Cooked meat",
        {
          familyIds: ["leftovers"],
          ingredientIds: ["pork", "beef", "chicken", "lamb", "turkey"],
          isGeneric: true,
        },
      ],
      [
        "Cooked chicken, rotisserie chicken, roast chicken, shredded chicken, pulled chicken",
        { emoji: "🍗", ingredientIds: ["chicken"], days: { usdaId: 141, fridge: 3, frozen: 120 } },
      ],
      ["Cooked turkey, roast turkey", { emoji: "🍗", ingredientIds: ["turkey"] }],
      ["Cooked beef, roast beef, pot roast", { ingredientIds: ["beef"] }],
      ["Cooked pork, roast pork, pulled pork, carnitas, char siu", { ingredientIds: ["pork"] }],
      ["Cooked lamb, roast lamb", { ingredientIds: ["lamb"] }],
    ],
  },
  {
    defaults: { category: "meat", role: "none", emoji: "🍖", diet: "omnivore", freezing: "wrap" },
    rows: [
      [
        "Pâté, liverwurst, liver sausage, terrine, rillettes",
        {
          form: "cooked",
          allergens: ["milk", "egg", "gluten"],
          ingredientIds: ["pork", "liver", "chicken"],
          days: { usdaId: 188, frozen: 30, own: { fridge: 3 } },
        },
      ],
      [
        "Breaded chicken, chicken nuggets, nuggets, chicken goujons, chicken kiev, schnitzel, chicken burgers, chicken patties, cordon bleu",
        {
          emoji: "🍗",
          allergens: ["gluten", "egg", "milk"],
          risk: "raw-poultry",
          ingredientIds: ["chicken"],
          freezing: "raw-meat",
          days: { usdaId: 131, fridge: 1, frozen: 270 },
        },
      ],
      [
        "Jerky, biltong, dried meat, meat sticks",
        {
          form: "dried",
          allergens: ["soy", "gluten"],
          ingredientIds: ["beef", "pork"],
          freezing: "long-life",
          days: { usdaId: 109, room: 360, opened: 60 },
        },
      ],
      [
        "Bacon bits",
        {
          emoji: "🥓",
          form: "dried",
          allergens: ["soy"],
          ingredientIds: ["pork"],
          freezing: "long-life",
          portionGrams: 10,
          packGrams: 80,
          isSingleUse: false,
          days: { usdaId: 371, room: 365, own: { opened: 42 } },
        },
      ],
      [
        "Canned meat, spam, canned ham, canned corned beef, potted meat",
        {
          emoji: "🥫",
          form: "tinned",
          ingredientIds: ["pork", "beef"],
          freezing: "sealed-tin",
          days: { usdaId: 372, room: 730, opened: 3 },
        },
      ],
      [
        "Canned chicken",
        {
          role: "cooked-meat",
          emoji: "🥫",
          form: "tinned",
          ingredientIds: ["chicken"],
          freezing: "sealed-tin",
          days: { usdaId: 372, room: 730, opened: 3 },
        },
      ],
      [
        "Lard, dripping, duck fat, goose fat, bacon grease, suet, tallow",
        {
          category: "other",
          emoji: "🧈",
          ingredientIds: ["pork", "beef"],
          days: { usdaId: 524, fridge: 30, own: { frozen: 180 } },
        },
      ],
    ],
  },
];
