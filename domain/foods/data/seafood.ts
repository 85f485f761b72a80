import type { FoodGroup } from "./types";

export const SEAFOOD: FoodGroup[] = [
  {
    defaults: {
      category: "fish",
      role: "white-fish",
      emoji: "🐟",
      diet: "pescatarian",
      allergens: ["fish"],
      risk: "raw-fish",
      familyIds: ["white-fish"],
      freezing: "raw-fish",
      days: { usdaId: 144, fridge: 1, frozen: 180 },
    },
    rows: [
      [
        "Fish, fish pie mix",
        { familyIds: ["seafood"], isGeneric: true, days: { usdaId: 146, fridge: 1, frozen: 60 } },
      ],
      [
        "White fish, whitefish: pollock; hake; coley; whiting; basa, pangasius; monkfish",
        { familyIds: ["fish"], days: { usdaId: 145, fridge: 1, frozen: 120 } },
      ],
      ["Cod"],
      ["Haddock, smoked haddock, smoked cod"],
      ["Tilapia"],
      ["Sea bass, seabass, bass, branzino; sea bream, bream; snapper; mahi mahi"],
      ["Halibut; sole, lemon sole, dover sole; plaice; flounder"],
      ["Catfish", { days: { usdaId: 146, fridge: 1, frozen: 60 } }],
    ],
  },
  {
    defaults: {
      category: "fish",
      role: "oily-fish",
      emoji: "🐟",
      diet: "pescatarian",
      allergens: ["fish"],
      risk: "raw-fish",
      familyIds: ["fish"],
      freezing: "raw-fish",
      days: { usdaId: 146, fridge: 1, frozen: 60 },
    },
    rows: [
      ["Salmon, lightly smoked salmon"],
      ["Trout, arctic char"],
      ["Mackerel; herring; fresh sardines; fresh anchovies"],
      ["Tuna steaks, fresh tuna, raw tuna, ahi, ahi tuna, tuna fillet, tuna loin"],
      ["Swordfish"],
    ],
  },
  {
    defaults: {
      category: "fish",
      role: "raw-shellfish",
      emoji: "🦐",
      diet: "pescatarian",
      allergens: ["shellfish"],
      risk: "raw-fish",
      familyIds: ["shellfish"],
      freezing: "raw-fish",
    },
    rows: [
      [
        "Seafood, seafood mix",
        {
          allergens: ["fish", "shellfish"],
          familyIds: [],
          isGeneric: true,
          days: { usdaId: 151, fridge: 1, frozen: 180 },
        },
      ],
      [
        "Shellfish",
        { familyIds: ["seafood"], isGeneric: true, days: { usdaId: 151, fridge: 1, frozen: 180 } },
      ],
      [
        "Shrimp, prawns, crayfish, crawfish, langoustines",
        { days: { usdaId: 151, fridge: 1, frozen: 180 } },
      ],
      ["Scallops", { emoji: "🦪", days: { usdaId: 150, fridge: 1, frozen: 180 } }],
      [
        "Squid, calamari; octopus; cuttlefish",
        { emoji: "🦑", days: { usdaId: 152, fridge: 1, frozen: 180 } },
      ],
      [
        "Mussels",
        {
          role: "none",
          emoji: "🦪",
          freezing: "live-shellfish",
          days: { usdaId: 157, fridge: 1, frozen: 60 },
        },
      ],
      [
        "Clams, cockles",
        {
          role: "none",
          emoji: "🦪",
          freezing: "live-shellfish",
          days: { usdaId: 157, fridge: 1, frozen: 60 },
        },
      ],
      [
        "Oysters",
        {
          role: "none",
          emoji: "🦪",
          freezing: "live-shellfish",
          days: { usdaId: 157, fridge: 1, frozen: 60 },
        },
      ],
      [
        "Raw crab, live crab, uncooked crab, raw crab meat, soft shell crab",
        { role: "none", emoji: "🦀", freezing: "live-shellfish", days: { fridge: 1 } },
      ],
      [
        "Lobster",
        { role: "none", emoji: "🦞", freezing: "live-shellfish", days: { usdaId: 158, fridge: 1 } },
      ],
    ],
  },
  {
    defaults: {
      category: "fish",
      role: "ready-seafood",
      emoji: "🐟",
      form: "cooked",
      diet: "pescatarian",
      allergens: ["fish"],
      freezing: "wrap",
    },
    rows: [
      [
        "Smoked salmon, lox, gravlax, cured salmon",
        {
          familyIds: ["smoked-fish"],
          ingredientIds: ["salmon"],
          freezing: "slices",
          days: { fridge: 7, opened: 3, frozen: 60 },
        },
      ],
      [
        "Smoked fish, smoked mackerel, smoked trout, kippers, peppered mackerel",
        { ingredientIds: ["fish"], days: { fridge: 7, opened: 3, frozen: 60 } },
      ],
      [
        "Cooked fish, gefilte fish",
        {
          risk: "leftovers",
          familyIds: ["leftovers"],
          ingredientIds: ["fish"],
          days: { usdaId: 148, fridge: 3, frozen: 30 },
        },
      ],
      [
        "Cooked salmon",
        {
          risk: "leftovers",
          familyIds: ["cooked-fish"],
          ingredientIds: ["salmon"],
          days: { usdaId: 148, fridge: 3, frozen: 30 },
        },
      ],
      [
        "Cooked shrimp, cooked prawns, cocktail shrimp",
        {
          emoji: "🦐",
          allergens: ["shellfish"],
          risk: "leftovers",
          ingredientIds: ["shrimp"],
          days: { usdaId: 162, fridge: 3, frozen: 30 },
        },
      ],
      [
        "Cooked shellfish, cooked seafood",
        {
          emoji: "🦪",
          allergens: ["shellfish", "fish"],
          risk: "leftovers",
          ingredientIds: ["shellfish"],
          days: { usdaId: 162, fridge: 3, frozen: 30 },
        },
      ],
      [
        "Crab, crab meat, crabmeat, crab legs, crab claws",
        {
          emoji: "🦀",
          allergens: ["shellfish"],
          risk: "leftovers",
          ingredientIds: ["shellfish"],
          days: { usdaId: 154, fridge: 1, frozen: 60 },
        },
      ],
      [
        "Imitation crab, crab sticks, surimi, seafood sticks",
        {
          emoji: "🦀",
          allergens: ["fish", "shellfish", "egg", "gluten"],
          ingredientIds: ["fish"],
          days: { usdaId: 149, frozen: 270, own: { fridge: 7, opened: 3 } },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "fish",
      role: "tinned-fish",
      emoji: "🐟",
      form: "tinned",
      diet: "pescatarian",
      allergens: ["fish"],
      familyIds: ["canned-fish"],
      freezing: "sealed-tin",
      days: { usdaId: 619, room: 365, opened: 1 },
    },
    rows: [
      [
        "Canned fish, canned mackerel, canned seafood, kipper snacks, smoked oysters",
        {
          allergens: ["fish", "shellfish"],
          familyIds: [],
          ingredientIds: ["fish"],
          isGeneric: true,
        },
      ],
      [
        "Canned tuna, tinned tuna, tuna, tuna fish, albacore",
        { ingredientIds: ["tuna-steaks"], days: { usdaId: 618, room: 1095, own: { opened: 3 } } },
      ],
      ["Canned salmon, tinned salmon", { ingredientIds: ["salmon"] }],
      ["Sardines, canned sardines, pilchards, sprats"],
      [
        "Anchovies, canned anchovies",
        { days: { usdaId: 673, opened: 3, frozen: 60, own: { room: 365, fridge: 365 } } },
      ],
    ],
  },
  {
    defaults: {
      category: "fish",
      role: "none",
      emoji: "🐟",
      diet: "pescatarian",
      allergens: ["fish"],
      ingredientIds: ["fish"],
      freezing: "delicate",
    },
    rows: [
      ["Pickled herring, rollmops, pickled fish", { days: { fridge: 30, opened: 7 } }],
      ["Caviar, roe, fish eggs", { days: { usdaId: 147, fridge: 7, opened: 2 } }],
      [
        "Salt cod, dried fish, bacalao, saltfish, bonito flakes",
        { form: "dried", freezing: "long-life", days: { room: 180 } },
      ],
      [
        "Dried shrimp, dried seafood",
        {
          emoji: "🦐",
          form: "dried",
          allergens: ["shellfish"],
          ingredientIds: ["shrimp"],
          freezing: "long-life",
          days: { room: 90, fridge: 180 },
        },
      ],
      [
        "Fish cakes, fishcakes, crab cakes, breaded fish, fish goujons, cod goujons, fish balls, salmon burgers",
        {
          allergens: ["fish", "shellfish", "gluten", "egg", "milk"],
          risk: "raw-fish",
          freezing: "raw-fish",
          days: { fridge: 2, frozen: 90 },
        },
      ],
    ],
  },
];
