import type { RescueType } from "@/domain/model";
import type { Assignment, Dish, Ingredient, RenderedDish, Slot } from "../cookbook";

/** An in-date pantry item. A use is one dish's share of it; a night is an index into the plan. */
export interface StockItem {
  /** Index in the stock array. */
  index: number;
  ingredient: Ingredient;
  /** Last night on which the item is in date. It may lie beyond the plan. */
  lastNight: number;
  /** True when the item spoils during the plan unless it is used. */
  isAtRisk: boolean;
  /** Number of uses that finish the item; Infinity when a dish every night would not. */
  useLimit: number;
  /** True when the use that finishes the item is too small to be a main component. */
  isLastUseShort: boolean;
  /** Score of the item, indexed by its number of uses in the plan. */
  scoreByUseCount: readonly number[];
  /** Greedy estimate of the score that one use adds. */
  scorePerUse: number;
  /** Equal for foods that count as the same protein; null for other foods. */
  proteinGroup: string | null;
  /** Equal for foods that count as the same starch; null for other foods. */
  starchGroup: string | null;
  isVegetable: boolean;
}

export interface SlotCandidates {
  slot: Slot;
  /** Items that the slot accepts, by descending `scorePerUse`. */
  items: readonly StockItem[];
}

/** A cookbook dish or a freezer save, matched against the stock. A plan has each at most once. */
export interface MealOption {
  id: string;
  type: RescueType;
  /** Null for a freezer save. */
  dish: Dish | null;
  slots: readonly SlotCandidates[];
  matchesTitle: (title: string) => boolean;
  render: (assignment: Assignment, servings: number) => RenderedDish;
}

/** One item in one slot. */
export interface Fill {
  slot: Slot;
  item: StockItem;
  /** False when the meal may lose the fill to another night. */
  isRequired: boolean;
}

export interface Meal {
  option: MealOption;
  fills: readonly Fill[];
  /** Last night on which all of the items are in date. */
  lastNight: number;
  proteinGroup: string | null;
  starchGroup: string | null;
  hasVegetable: boolean;
}
