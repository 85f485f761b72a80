import type { FoodGroup } from "./types";

export const CHEESE: FoodGroup[] = [
  {
    defaults: {
      category: "dairy",
      role: "melting-cheese",
      emoji: "🧀",
      diet: "vegetarian",
      allergens: ["milk"],
      familyIds: ["cheese"],
      freezing: "grate",
      days: { usdaId: 3, fridge: 180, opened: 21, frozen: 180 },
    },
    rows: [
      [
        "Cheese",
        {
          familyIds: [],
          isGeneric: true,
          days: { usdaId: 3, opened: 21, frozen: 180, own: { fridge: 21 } },
        },
      ],
      ["Cheddar, cathedral city; red leicester; double gloucester; wensleydale; cheshire"],
      ["Swiss cheese, emmental, emmentaler, jarlsberg, swiss"],
      ["Gruyère; comte; raclette; fontina", { diet: "omnivore" }],
      ["Gouda; edam; havarti; maasdam"],
      ["Monterey Jack, pepper jack, colby, colby jack, jack cheese, muenster"],
      ["Provolone, scamorza"],
      ["Mozzarella, bocconcini, mozz, oaxaca", { days: { fridge: 7, opened: 3, frozen: 90 } }],
      [
        "Shredded cheese, grated cheese, cheese blend, pizza cheese",
        { freezing: "bag", days: { usdaId: 5, fridge: 30, frozen: 90, own: { opened: 7 } } },
      ],
      [
        "Sliced cheese, cheese slices, american cheese, processed cheese, cheese singles, kraft singles, velveeta",
        { freezing: "rubbery", pieceGrams: 20, days: { usdaId: 6, fridge: 21 } },
      ],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "hard-cheese",
      emoji: "🧀",
      diet: "omnivore",
      allergens: ["milk"],
      familyIds: ["cheese"],
      freezing: "grate",
      days: { usdaId: 3, fridge: 180, opened: 21, frozen: 180 },
    },
    rows: [
      [
        "Parmesan, parmigiano, parmigiano reggiano, grana padano, parm",
        { familyIds: ["hard-cheese"] },
      ],
      ["Pecorino, romano, pecorino romano", { familyIds: ["hard-cheese"] }],
      ["Hard cheese: manchego; asiago"],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "crumbly-cheese",
      emoji: "🧀",
      diet: "vegetarian",
      allergens: ["milk"],
      familyIds: ["cheese"],
      freezing: "crumble",
    },
    rows: [
      ["Feta, salad cheese, greek cheese", { days: { fridge: 30, opened: 5, frozen: 90 } }],
      ["Goat cheese, chevre", { days: { usdaId: 7, fridge: 7, frozen: 180 } }],
      [
        "Blue cheese: stilton; gorgonzola; roquefort",
        { diet: "omnivore", days: { fridge: 14, opened: 7, frozen: 90 } },
      ],
      ["Queso fresco, cotija, queso blanco", { days: { fridge: 14, opened: 5, frozen: 60 } }],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "soft-cheese",
      emoji: "🧀",
      diet: "vegetarian",
      allergens: ["milk"],
      familyIds: ["cheese"],
      freezing: "splits",
    },
    rows: [
      [
        "Cream cheese, soft cheese, philadelphia, cheese spread, boursin, laughing cow, dairylea, philly",
        { days: { usdaId: 10, fridge: 14, own: { opened: 7 } } },
      ],
      ["Cottage cheese", { days: { usdaId: 9, fridge: 14, opened: 7 } }],
      ["Ricotta", { days: { usdaId: 490, fridge: 14, opened: 7 } }],
      ["Mascarpone", { days: { fridge: 14, opened: 3 } }],
      ["Quark, labneh, curd cheese, tvorog", { days: { usdaId: 546, fridge: 7 } }],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "grilling-cheese",
      emoji: "🧀",
      diet: "vegetarian",
      allergens: ["milk"],
      familyIds: ["cheese"],
      freezing: "wrap",
    },
    rows: [
      ["Halloumi, grilling cheese", { days: { fridge: 60, opened: 3, frozen: 180 } }],
      ["Paneer", { days: { fridge: 14, opened: 3, frozen: 90 } }],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "none",
      emoji: "🧀",
      diet: "vegetarian",
      allergens: ["milk"],
      familyIds: ["cheese"],
      freezing: "wrap",
    },
    rows: [
      ["Brie", { portionGrams: 50, packGrams: 200, days: { usdaId: 7, fridge: 7, frozen: 180 } }],
      [
        "Camembert",
        { portionGrams: 50, packGrams: 250, days: { usdaId: 7, fridge: 7, frozen: 180 } },
      ],
      [
        "Burrata",
        { freezing: "splits", portionGrams: 60, packGrams: 120, days: { fridge: 3, opened: 1 } },
      ],
      [
        "String cheese, cheese sticks, cheese strings; babybel",
        {
          freezing: "rubbery",
          portionGrams: 25,
          pieceGrams: 25,
          packGrams: 200,
          days: { fridge: 30 },
        },
      ],
      ["Cheese curds", { days: { usdaId: 628, fridge: 14, frozen: 120 } }],
    ],
  },
];
