import type { Food } from "@/domain/foods/types";
import type { PantryEntry } from "@/domain/wire";

export type Meal = "dinner" | "lunch" | "breakfast" | "side" | "snack" | "dessert";

/** The form of a dish. Two dishes of one kind feel alike, whatever their ingredients. */
export type DishKind =
  | "pasta"
  | "noodles"
  | "rice"
  | "stir-fry"
  | "curry"
  | "stew"
  | "soup"
  | "traybake"
  | "bake"
  | "pan-fry"
  | "eggs"
  | "wrap"
  | "sandwich"
  | "salad"
  | "vegetables"
  | "dip"
  | "platter"
  | "bowl"
  | "sweet"
  | "drink"
  | "reheat";

/** A position in a dish that `min` to `max` different foods fill. */
export interface Slot {
  /** Unique within the dish; the name by which its templates refer to the slot. */
  key: string;
  min: number;
  max: number;
  /** A main component is a substantial part of the meal; an accent only flavours it. */
  part: "main" | "accent";
  /** True when the method works for any quantity of the food, as boiling eggs does. */
  isBatch?: boolean;
  /** Ids of the accepted foods. The first is the one to suggest buying. */
  foodIds: ReadonlySet<string>;
}

export interface Dish {
  /** Stable kebab-case identifier; stored plans refer to it. */
  id: string;
  meal: Meal;
  type: "recipe" | "combo";
  kind: DishKind;
  cuisine: string;
  /** Shortest total time. `renderDish` lengthens it for slower foods. */
  minutes: number;
  slots: readonly Slot[];
  /** Template of the title. */
  title: string;
  /** Templates of the steps. */
  steps: readonly string[];
}

/** A pantry entry, resolved against the catalogue. */
export interface Ingredient {
  entry: PantryEntry;
  food: Food;
  /** The catalogue name or alias by which titles and steps call the food. */
  label: string;
}

/** One ingredient in one slot. */
export interface SlotFill {
  slot: Slot;
  ingredient: Ingredient;
  /** True when the dish takes all that is left of the item; steps then call it "the spinach". */
  isUsedUp: boolean;
}

/** The fills of one dish. Each slot has `min` to `max` of them, and no food appears twice. */
export type Assignment = readonly SlotFill[];

export interface RenderedDish {
  title: string;
  steps: string[];
  minutes: number;
  safetyNotes: string[];
}
