import type { FoodGroup } from "./types";

export const MEAT: FoodGroup[] = [
  {
    defaults: {
      category: "meat",
      role: "stewing-meat",
      emoji: "🥩",
      diet: "omnivore",
      risk: "raw-poultry",
      freezing: "raw-meat",
    },
    rows: [["Raw meat, meat", { isGeneric: true, days: { usdaId: 106, fridge: 1, frozen: 90 } }]],
  },
  {
    defaults: {
      category: "meat",
      role: "mince",
      emoji: "🥩",
      diet: "omnivore",
      risk: "raw-mince",
      freezing: "mince",
    },
    rows: [
      [
        "Ground meat, mince, minced meat",
        {
          familyIds: ["raw-meat"],
          ingredientIds: ["beef", "pork", "lamb"],
          isGeneric: true,
          days: { usdaId: 43, fridge: 1, frozen: 90 },
        },
      ],
      [
        "Ground beef, beef mince, minced beef, steak mince, hamburger meat, ground chuck, ground sirloin",
        { familyIds: ["ground-meat", "beef"], days: { usdaId: 43, fridge: 1, frozen: 90 } },
      ],
      [
        "Ground pork, pork mince, minced pork",
        { familyIds: ["ground-meat", "pork"], days: { usdaId: 73, fridge: 1, frozen: 90 } },
      ],
      [
        "Ground lamb, lamb mince, minced lamb",
        { familyIds: ["ground-meat", "lamb"], days: { usdaId: 50, fridge: 1, frozen: 90 } },
      ],
      [
        "Ground turkey, turkey mince, minced turkey, turkey burgers",
        {
          risk: "raw-poultry",
          familyIds: ["ground-meat", "turkey"],
          days: { usdaId: 115, fridge: 1, frozen: 90 },
        },
      ],
      [
        "Ground chicken, chicken mince, minced chicken",
        {
          risk: "raw-poultry",
          familyIds: ["ground-meat", "chicken"],
          days: { usdaId: 115, fridge: 1, frozen: 90 },
        },
      ],
      [
        "Burger patties, burgers, hamburgers, beef patties, patties, beefburgers",
        {
          emoji: "🍔",
          allergens: ["gluten", "egg"],
          familyIds: ["raw-meat"],
          ingredientIds: ["beef"],
          freezing: "raw-meat",
          pieceGrams: 125,
          days: { usdaId: 43, fridge: 1, frozen: 90 },
        },
      ],
      [
        "Meatballs, meat balls, kofta",
        {
          allergens: ["gluten", "egg", "milk"],
          familyIds: ["raw-meat"],
          ingredientIds: ["beef", "pork"],
          freezing: "raw-meat",
          pieceGrams: 30,
          days: { usdaId: 43, fridge: 1, frozen: 90 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "meat",
      role: "steak",
      emoji: "🥩",
      diet: "omnivore",
      risk: "raw-meat",
      freezing: "raw-meat",
      days: { usdaId: 40, fridge: 3, frozen: 120 },
    },
    rows: [
      ["Beef, beef stir fry strips", { familyIds: ["raw-meat"] }],
      [
        "Steak, beef steak, sirloin, ribeye, rib eye, filet mignon, t bone, new york strip, beef tenderloin, carne asada",
        { familyIds: ["beef"] },
      ],
      [
        "Veal",
        {
          familyIds: ["raw-meat"],
          ingredientIds: ["beef"],
          days: { usdaId: 58, fridge: 3, frozen: 120 },
        },
      ],
      ["Venison; bison", { familyIds: ["raw-meat"], days: { usdaId: 76, fridge: 3, frozen: 120 } }],
    ],
  },
  {
    defaults: {
      category: "meat",
      role: "chop",
      emoji: "🥩",
      diet: "omnivore",
      risk: "raw-meat",
      freezing: "raw-meat",
    },
    rows: [
      ["Pork", { familyIds: ["raw-meat"], days: { usdaId: 64, fridge: 3, frozen: 120 } }],
      [
        "Pork chops, pork steaks, pork loin chops, pork loin steaks, pork cutlets, pork leg steaks, pork shoulder steaks",
        { familyIds: ["pork"], days: { usdaId: 63, fridge: 3, frozen: 120 } },
      ],
      [
        "Pork tenderloin, pork fillet, pork medallions",
        { familyIds: ["pork"], pieceGrams: 450, days: { usdaId: 67, fridge: 3, frozen: 120 } },
      ],
      ["Lamb, mutton", { familyIds: ["raw-meat"], days: { usdaId: 51, fridge: 3, frozen: 120 } }],
      [
        "Lamb chops, lamb cutlets, lamb steaks, rack of lamb, lamb leg steaks",
        { familyIds: ["lamb"], pieceGrams: 90, days: { usdaId: 51, fridge: 3, frozen: 120 } },
      ],
    ],
  },
  {
    defaults: {
      category: "meat",
      role: "stewing-meat",
      emoji: "🥩",
      diet: "omnivore",
      risk: "raw-meat",
      freezing: "raw-meat",
    },
    rows: [
      [
        "Stewing beef, stew meat, diced beef, braising steak, stewing steak, beef chuck, chuck steak",
        { familyIds: ["beef"], days: { usdaId: 41, fridge: 3, frozen: 120 } },
      ],
      [
        "Short ribs, beef ribs, oxtail, beef shin, beef shank, soup bones",
        { emoji: "🍖", familyIds: ["beef"], days: { usdaId: 42, fridge: 3, frozen: 120 } },
      ],
      [
        "Diced lamb, lamb shanks, lamb neck, stewing lamb",
        { familyIds: ["lamb"], days: { usdaId: 53, fridge: 3, frozen: 120 } },
      ],
      [
        "Goat meat, goat",
        { familyIds: ["raw-meat"], days: { usdaId: 71, fridge: 3, frozen: 120 } },
      ],
      ["Pork belly", { familyIds: ["pork"], days: { usdaId: 74, fridge: 3, frozen: 120 } }],
    ],
  },
  {
    defaults: {
      category: "meat",
      role: "roasting-joint",
      emoji: "🍖",
      diet: "omnivore",
      risk: "raw-meat",
      freezing: "raw-meat",
    },
    rows: [
      [
        "Beef roast, beef joint, brisket, chuck roast, topside, silverside, rib roast, rump roast",
        { familyIds: ["beef"], days: { usdaId: 39, fridge: 3, frozen: 120 } },
      ],
      [
        "Pork roast, pork joint, pork shoulder, pork loin, pork butt, pork leg, fresh ham",
        { familyIds: ["pork"], days: { usdaId: 60, fridge: 3, frozen: 120 } },
      ],
      [
        "Leg of lamb, lamb leg, lamb shoulder, lamb joint, lamb roast",
        { familyIds: ["lamb"], days: { usdaId: 44, fridge: 3, frozen: 120 } },
      ],
    ],
  },
  {
    defaults: {
      category: "meat",
      role: "none",
      emoji: "🍖",
      diet: "omnivore",
      risk: "raw-meat",
      familyIds: ["raw-meat"],
      freezing: "raw-meat",
    },
    rows: [
      [
        "Pork ribs, ribs, spare ribs, baby back ribs",
        { familyIds: ["pork"], days: { usdaId: 72, fridge: 3, frozen: 120 } },
      ],
      [
        "Gammon, gammon joint, ham hock",
        { ingredientIds: ["pork"], days: { usdaId: 677, fridge: 3, frozen: 180 } },
      ],
      ["Rabbit", { risk: "raw-mince", days: { usdaId: 595, fridge: 2, frozen: 270 } }],
      [
        "Liver, offal; kidneys; tripe; tongue; sweetbreads",
        { risk: "raw-mince", days: { usdaId: 77, fridge: 1, frozen: 90 } },
      ],
      [
        "Chicken livers, giblets, gizzards, chicken hearts",
        {
          risk: "raw-poultry",
          familyIds: ["liver"],
          ingredientIds: ["chicken"],
          days: { usdaId: 130, fridge: 1, frozen: 90 },
        },
      ],
      [
        "Kebabs, kabobs, skewers",
        {
          emoji: "🍢",
          risk: "raw-poultry",
          hasUnknownIngredients: true,
          days: { usdaId: 106, fridge: 1, frozen: 90 },
        },
      ],
    ],
  },
  {
    defaults: {
      category: "meat",
      role: "raw-sausage",
      emoji: "🌭",
      diet: "omnivore",
      allergens: ["gluten"],
      risk: "raw-mince",
      ingredientIds: ["pork"],
      freezing: "raw-meat",
    },
    rows: [
      [
        "Sausages, pork sausages, chipolatas, bangers, sausage meat, sausage patties, breakfast links, pigs in blankets, fresh kielbasa",
        { familyIds: ["raw-meat"], days: { usdaId: 102, fridge: 1, frozen: 30 } },
      ],
      [
        "Bratwurst, brats",
        {
          allergens: ["gluten", "milk", "mustard"],
          familyIds: ["sausages"],
          days: { usdaId: 638, fridge: 2, frozen: 60 },
        },
      ],
      [
        "Fresh chorizo, raw chorizo, cooking chorizo, mexican chorizo",
        { familyIds: ["sausages"], days: { usdaId: 630, fridge: 1, frozen: 30 } },
      ],
      [
        "Chicken sausages, turkey sausages",
        {
          risk: "raw-poultry",
          familyIds: ["sausages"],
          ingredientIds: ["chicken", "turkey", "pork"],
          days: { usdaId: 102, fridge: 1, frozen: 30 },
        },
      ],
    ],
  },
];
