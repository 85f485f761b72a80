import type { Category, Location, RescueType } from "./model";

export const LOCATION_LABELS: Record<Location, string> = {
  fridge: "Fridge",
  pantry: "Pantry",
  counter: "Counter",
};

export const CATEGORY_LABELS: Record<Category, string> = {
  produce: "Produce",
  dairy: "Dairy",
  meat: "Meat",
  fish: "Fish",
  bakery: "Bakery",
  cooked: "Cooked",
  other: "Other",
};

export const RESCUE_TYPE_LABELS: Record<RescueType, string> = {
  recipe: "Recipe",
  freeze: "Freezer save",
  combo: "Combo",
};
