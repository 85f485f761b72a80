export { getFood, isKindOf, listFoods } from "./catalogue";
export { findFood, findItemFood, getItemEmoji } from "./findFood";
export { getFreezerAdvice, type FreezerAdvice } from "./freezer";
export { findFoodMentions } from "./mentions";
export { getPortions, getPortionsLeftAfterDish } from "./portions";
export { hasRestrictions, isAllowedByPreferences } from "./preferences";
export {
  clampDaysLeft,
  getOpenedExpiry,
  getShelfDays,
  getStorageWarning,
  getUsualLocation,
} from "./storage";
export { suggestFoods, type FoodSuggestion } from "./suggest";
export type { DietClass, DishRole, Food, FoodForm, FoodRisk, NamedItem } from "./types";
