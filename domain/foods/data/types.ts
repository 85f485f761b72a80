import type { Food } from "../types";

/** Storage times in days. */
export interface StorageDays {
  /** Unopened, in the fridge. Defaults to `room`. */
  fridge?: number;
  /** Unopened, in the pantry or on the counter. Absent when the food must be chilled. */
  room?: number;
  /** After opening or cutting. */
  opened?: number;
  frozen?: number;
}

/**
 * With `usdaId`, the figures are the low end of that USDA FoodKeeper product's ranges, and `own`
 * holds our estimates that replace or complete them. Without it, every figure is our estimate.
 */
export interface SourcedDays extends StorageDays {
  usdaId?: number;
  own?: StorageDays;
}

type DerivedField =
  "id" | "name" | "aliases" | "varieties" | "shelfDays" | "openedDays" | "frozenDays" | "usdaId";

type FoodTraits = Partial<Omit<Food, DerivedField>> & { days?: SourcedDays };

/**
 * `names` is the US name, then its aliases. Commas separate synonyms, semicolons separate
 * varieties, and the names before a colon cover every variety: "Soda, pop: sprite; fanta".
 * The id is the kebab-case of the US name. Each trait replaces the group's default.
 */
export type FoodRow = [names: string, traits?: FoodTraits];

export interface FoodGroup {
  /** Unless stated, a food is fresh, vegan and has no allergens. */
  defaults: FoodTraits & Pick<Food, "category" | "role" | "emoji" | "freezing">;
  rows: FoodRow[];
}
