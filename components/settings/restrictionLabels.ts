import type { Allergen, Diet } from "@/domain/model";

export const DIET_LABELS: Record<Diet | "none", string> = {
  none: "No special diet",
  vegetarian: "Vegetarian",
  vegan: "Vegan",
  pescatarian: "Pescatarian",
};

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  milk: "Milk",
  egg: "Egg",
  fish: "Fish",
  shellfish: "Shellfish",
  "tree-nut": "Tree nuts",
  peanut: "Peanuts",
  gluten: "Gluten",
  soy: "Soya",
  sesame: "Sesame",
  mustard: "Mustard",
  celery: "Celery",
};
