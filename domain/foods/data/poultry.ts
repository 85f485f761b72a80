import type { FoodGroup } from "./types";

export const POULTRY: FoodGroup[] = [
  {
    defaults: {
      category: "meat",
      role: "boneless-poultry",
      emoji: "🍗",
      diet: "omnivore",
      risk: "raw-poultry",
      familyIds: ["chicken"],
      freezing: "raw-meat",
    },
    rows: [
      [
        "Chicken, poultry, chicken stir fry strips",
        { familyIds: ["raw-meat"], days: { usdaId: 117, fridge: 1, frozen: 270 } },
      ],
      [
        "Chicken breasts, chicken fillets, chicken cutlets, chicken tenderloins, chicken tenders",
        { days: { usdaId: 117, fridge: 1, frozen: 270 } },
      ],
      [
        "Boneless chicken thighs, chicken thigh fillets, boneless skinless chicken thighs",
        {
          familyIds: ["chicken-thighs"],
          pieceGrams: 90,
          days: { usdaId: 118, fridge: 1, frozen: 270 },
        },
      ],
      [
        "Turkey, turkey breast, turkey cutlets, turkey tenderloin",
        { emoji: "🦃", familyIds: ["raw-meat"], days: { usdaId: 120, fridge: 1, frozen: 270 } },
      ],
    ],
  },
  {
    defaults: {
      category: "meat",
      role: "bone-in-poultry",
      emoji: "🍗",
      diet: "omnivore",
      risk: "raw-poultry",
      familyIds: ["chicken"],
      freezing: "raw-meat",
      days: { usdaId: 118, fridge: 1, frozen: 270 },
    },
    rows: [
      ["Chicken thighs", { portionGrams: 180 }],
      ["Chicken drumsticks, drumsticks, chicken legs, chicken leg quarters, chicken drums"],
      ["Chicken wings, wings", { pieceGrams: 60 }],
    ],
  },
  {
    defaults: {
      category: "meat",
      role: "none",
      emoji: "🍗",
      diet: "omnivore",
      risk: "raw-poultry",
      familyIds: ["raw-meat"],
      freezing: "raw-meat",
    },
    rows: [
      [
        "Whole chicken, roasting chicken, cornish hen, poussin, chicken roast",
        {
          role: "roasting-joint",
          familyIds: ["chicken"],
          days: { usdaId: 113, fridge: 1, frozen: 360 },
        },
      ],
      [
        "Whole turkey, turkey crown, turkey legs, turkey roast",
        { emoji: "🦃", familyIds: ["turkey"], days: { usdaId: 114, fridge: 1, frozen: 360 } },
      ],
      [
        "Duck, duck breast, duck legs, duckling; goose",
        { emoji: "🦆", days: { usdaId: 123, fridge: 1, frozen: 180 } },
      ],
      ["Game birds, pheasant, quail, partridge", { days: { usdaId: 126, fridge: 1, frozen: 180 } }],
    ],
  },
];
