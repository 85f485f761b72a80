import type { FoodGroup } from "./types";

export const DAIRY: FoodGroup[] = [
  {
    defaults: {
      category: "dairy",
      role: "milk",
      emoji: "🥛",
      diet: "vegetarian",
      allergens: ["milk"],
      familyIds: ["milk"],
      freezing: "milk",
      days: { usdaId: 27, frozen: 90, own: { fridge: 7, opened: 5 } },
    },
    rows: [
      ["Milk, cows milk, dairy milk", { familyIds: [] }],
      ["Whole milk, full fat milk, full cream milk"],
      [
        "Low-fat milk, semi-skimmed milk, semi-skimmed, reduced fat milk, lowfat milk, half fat milk, semi skim, semi skim milk",
      ],
      ["Skim milk, skimmed milk, nonfat milk, fat free milk"],
      ["Lactose-free milk, lactaid"],
      ["Goat milk"],
      [
        "Shelf-stable milk, UHT milk, long life milk",
        { days: { usdaId: 644, room: 180, opened: 5, own: { frozen: 90 } } },
      ],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "none",
      emoji: "🥛",
      diet: "vegetarian",
      allergens: ["milk"],
      freezing: "milk",
    },
    rows: [
      ["Buttermilk", { days: { usdaId: 2, fridge: 7, frozen: 90 } }],
      [
        "Chocolate milk; strawberry milk; banana milk; flavored milk, milkshake",
        { days: { usdaId: 27, frozen: 90, own: { fridge: 7, opened: 5 } } },
      ],
      [
        "Kefir; yogurt drink, drinking yogurt, probiotic drink, yakult, actimel; lassi; ayran",
        { freezing: "splits", days: { usdaId: 25, fridge: 7, own: { opened: 3 } } },
      ],
      [
        "Coffee creamer, creamer, coffee mate",
        { freezing: "splits", days: { usdaId: 8, fridge: 21, own: { opened: 7 } } },
      ],
      [
        "Eggnog, egg nog",
        { allergens: ["milk", "egg"], days: { usdaId: 20, fridge: 3, frozen: 180 } },
      ],
      [
        "Whipped cream, squirty cream, whipped topping, cool whip",
        { freezing: "splits", days: { usdaId: 32, fridge: 14, frozen: 420 } },
      ],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "none",
      emoji: "🥫",
      form: "tinned",
      diet: "vegetarian",
      allergens: ["milk"],
      freezing: "sealed-tin",
      days: { usdaId: 383, room: 360, opened: 4 },
    },
    rows: [
      ["Evaporated milk, canned milk"],
      ["Condensed milk, dulce de leche"],
      [
        "Powdered milk, milk powder, dried milk",
        {
          emoji: "🥛",
          form: "dried",
          freezing: "long-life",
          days: { usdaId: 465, room: 1095, opened: 90 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "cream",
      emoji: "🥛",
      diet: "vegetarian",
      allergens: ["milk"],
      familyIds: ["cream"],
      freezing: "cream",
    },
    rows: [
      [
        "Cream, cooking cream",
        { familyIds: [], days: { usdaId: 15, fridge: 7, frozen: 90, own: { opened: 4 } } },
      ],
      [
        "Heavy cream, double cream, whipping cream, thickened cream",
        { days: { usdaId: 14, fridge: 10, frozen: 90, own: { opened: 5 } } },
      ],
      [
        "Light cream, single cream, table cream",
        { days: { usdaId: 15, fridge: 7, frozen: 90, own: { opened: 4 } } },
      ],
      ["Half and half", { days: { usdaId: 13, fridge: 3, frozen: 120 } }],
      ["Clotted cream", { role: "none", days: { fridge: 7, opened: 3, frozen: 90 } }],
      [
        "Sour cream, soured cream, crema, smetana, schmand",
        { familyIds: [], freezing: "splits", days: { fridge: 10, opened: 7 } },
      ],
      ["Crème fraîche", { familyIds: [], freezing: "splits", days: { fridge: 10, opened: 5 } }],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "plain-yogurt",
      emoji: "🥣",
      diet: "vegetarian",
      allergens: ["milk"],
      familyIds: ["yogurt"],
      freezing: "yogurt",
      days: { usdaId: 33, fridge: 7, frozen: 30, own: { opened: 5 } },
    },
    rows: [
      ["Yogurt, plain yogurt, natural yogurt, dahi", { familyIds: [] }],
      ["Greek yogurt, greek style yogurt, strained yogurt, skyr, fage, chobani"],
      [
        "Flavored yogurt, fruit yogurt, fromage frais, activia, yoplait, petits filous",
        { role: "sweet-yogurt" },
      ],
    ],
  },
  {
    defaults: {
      category: "dairy",
      role: "butter",
      emoji: "🧈",
      diet: "vegetarian",
      allergens: ["milk"],
      freezing: "butter",
    },
    rows: [
      [
        "Butter, lurpak, kerrygold",
        { days: { usdaId: 1, fridge: 30, frozen: 180, own: { room: 2 } } },
      ],
      [
        "Margarine, buttery spread, butter spread, olive spread, olive oil spread, sunflower spread, vegetable oil spread, marge, flora, becel, bertolli, country crock",
        {
          allergens: ["milk", "soy"],
          familyIds: ["spread"],
          days: { usdaId: 26, fridge: 180, frozen: 360 },
        },
      ],
      [
        "Ghee, clarified butter",
        { freezing: "long-life", days: { usdaId: 649, fridge: 365, room: 180 } },
      ],
    ],
  },
];
