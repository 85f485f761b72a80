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

export type FreezerMethod =
  | "aromatic"
  | "avocado"
  | "bag"
  | "baked"
  | "baked-meal"
  | "banana"
  | "berry"
  | "blanch"
  | "bread"
  | "butter"
  | "citrus"
  | "cook-first"
  | "cooked-meat"
  | "cooked-rice"
  | "cooked-starch"
  | "cream"
  | "crumble"
  | "cubes"
  | "decant"
  | "dough"
  | "egg"
  | "flatbread"
  | "fresh-pasta"
  | "grate"
  | "greens"
  | "juice"
  | "liquid"
  | "meal"
  | "milk"
  | "mince"
  | "potato"
  | "raw-fish"
  | "raw-meat"
  | "rolls"
  | "slice"
  | "sliced-fruit"
  | "slices"
  | "soft-herb"
  | "squash"
  | "tofu"
  | "tomato"
  | "tub"
  | "woody-herb"
  | "wrap"
  | "yogurt";

export type FreezerRefusal =
  | "already-frozen"
  | "delicate"
  | "dressed"
  | "drink"
  | "fizzy"
  | "live-shellfish"
  | "long-life"
  | "rubbery"
  | "sealed-tin"
  | "splits"
  | "unknown"
  | "unknown-sauce"
  | "watery";

/** The fields of an item that identify its food. */
export interface NamedItem {
  name: string;
  category?: Category;
  quantity?: string;
}

export interface Food {
  /** Stable kebab-case identifier. */
  id: string;
  /** US name in sentence case. */
  name: string;
  /** UK names and other synonyms. */
  aliases: readonly string[];
  /** Groups of names that share these figures but are different products: Sprite and Fanta. */
  varieties: readonly (readonly string[])[];
  emoji: string;
  category: Category;
  form: FoodForm;
  role: DishRole;
  diet: DietClass;
  allergens: readonly Allergen[];
  risk?: FoodRisk;
  /** Days that the unopened food keeps. An absent location is unsuitable for it. */
  shelfDays: Partial<Record<Location, number>>;
  /** Where people keep it, where that differs from its category's rule. */
  usualLocation?: Location;
  openedDays?: number;
  /** Absent when the food should not be frozen. */
  frozenDays?: number;
  /** USDA FoodKeeper product behind the storage times. Absent when all are our own estimates. */
  usdaId?: number;
  freezing: FreezerMethod | FreezerRefusal;
  /** Foods that this one is directly a kind of: "ground-meat" and "beef" for ground beef. */
  familyIds: readonly string[];
  /** Foods that this one is usually made from: "pork" for bacon. Not a full ingredient list. */
  ingredientIds: readonly string[];
  /** True for a class of foods ("Cheese", "Leftovers") rather than a product to buy. */
  isGeneric: boolean;
  /** True when recipes vary too much for `allergens` and `ingredientIds` to be complete. */
  hasUnknownIngredients: boolean;
  /** Weight of one portion, where it differs from the role's. */
  portionGrams?: number;
  /** Weight of one piece, where it differs from the role's. */
  pieceGrams?: number;
  /** Weight of a usual pack, where it differs from the role's. */
  packGrams?: number;
  /** Whether one dish uses up a pack, where that differs from the role's rule. */
  isSingleUse?: boolean;
}
