import type { Allergen, Category, Location } from "../model";

/** A food's part in a dish. Foods that share a role can replace each other in most dishes. */
export type DishRole =
  // Vegetables
  | "onion"
  | "spring-onion"
  | "aromatic"
  | "soft-herb"
  | "woody-herb"
  | "cooking-greens"
  | "salad-leaf"
  | "salad-vegetable"
  | "tomato"
  | "mushroom"
  | "quick-vegetable"
  | "brassica"
  | "cabbage"
  | "root"
  | "squash"
  | "potato"
  | "avocado"
  // Fruit
  | "berry"
  | "banana"
  | "orchard-fruit"
  | "stone-fruit"
  | "tropical-fruit"
  | "melon"
  | "grape"
  | "sweet-citrus"
  | "sour-citrus"
  | "dried-fruit"
  // Protein
  | "boneless-poultry"
  | "bone-in-poultry"
  | "mince"
  | "steak"
  | "chop"
  | "stewing-meat"
  | "roasting-joint"
  | "raw-sausage"
  | "cooked-sausage"
  | "bacon"
  | "deli-meat"
  | "cooked-meat"
  | "white-fish"
  | "oily-fish"
  | "raw-shellfish"
  | "ready-seafood"
  | "tinned-fish"
  | "egg"
  | "plant-protein"
  | "tinned-pulse"
  | "dried-pulse"
  // Dairy and its substitutes
  | "milk"
  | "cream"
  | "plain-yogurt"
  | "sweet-yogurt"
  | "butter"
  | "melting-cheese"
  | "hard-cheese"
  | "crumbly-cheese"
  | "soft-cheese"
  | "grilling-cheese"
  // Starch
  | "bread"
  | "roll"
  | "flatbread"
  | "sweet-bakery"
  | "pastry"
  | "pasta"
  | "filled-pasta"
  | "noodle"
  | "rice"
  | "grain"
  | "cooked-starch"
  | "cereal"
  | "baking"
  // Flavourings
  | "tomato-base"
  | "stock"
  | "cooking-sauce"
  | "condiment"
  | "dressing"
  | "dip"
  | "pickle"
  | "spice"
  | "nut"
  | "sweet-spread"
  // Complete foods
  | "prepared-meal"
  | "juice"
  | "none";

export type FoodForm = "fresh" | "cooked" | "tinned" | "dried" | "frozen";

/** Classes of food that have a published storage limit or a doneness temperature. */
export type FoodRisk =
  "raw-poultry" | "raw-mince" | "raw-meat" | "raw-fish" | "raw-egg" | "leftovers" | "cooked-rice";

/** The strictest diet that allows the food. */
export type DietClass = "vegan" | "vegetarian" | "pescatarian" | "omnivore";

export interface Food {
  /** Stable kebab-case identifier. */
  id: string;
  /** US name in sentence case. */
  name: string;
  /** UK names and other synonyms. */
  aliases: readonly string[];
  emoji: string;
  category: Category;
  form: FoodForm;
  role: DishRole;
  diet: DietClass;
  allergens: readonly Allergen[];
  risk?: FoodRisk;
  /** Days that the unopened food keeps. An absent location is unsuitable for it. */
  shelfDays: Partial<Record<Location, number>>;
  openedDays?: number;
  /** Absent when the food should not be frozen. */
  frozenDays?: number;
}
