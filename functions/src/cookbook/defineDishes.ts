/** Builds `Dish` records from the definitions in dishes/. */
import { selectFoodIds, type FoodSelector } from "./slots";
import type { Dish, Slot } from "./types";

interface SlotDefinition extends Pick<Slot, "min" | "max" | "part" | "isBatch"> {
  foods: FoodSelector;
}

type DishDefaults = Pick<Dish, "meal" | "type" | "kind">;

interface DishDefinition extends Omit<Dish, "slots" | keyof DishDefaults>, Partial<DishDefaults> {
  /** Slots by key. A food that several selectors match belongs to the first of those slots. */
  slots: Record<string, SlotDefinition>;
}

export function requireMain(foods: FoodSelector, max = 1): SlotDefinition {
  return { foods, min: 1, max, part: "main" };
}

export function requireBatch(foods: FoodSelector, max = 1): SlotDefinition {
  return { ...requireMain(foods, max), isBatch: true };
}

export function requireAccent(foods: FoodSelector, max = 1): SlotDefinition {
  return { foods, min: 1, max, part: "accent" };
}

export function allowMain(foods: FoodSelector, max = 1): SlotDefinition {
  return { foods, min: 0, max, part: "main" };
}

export function allowAccent(foods: FoodSelector, max = 1): SlotDefinition {
  return { foods, min: 0, max, part: "accent" };
}

function createSlots(definitions: DishDefinition["slots"]): Slot[] {
  const slots: Slot[] = [];
  for (const [key, { foods, ...rules }] of Object.entries(definitions)) {
    const foodIds = selectFoodIds(foods).filter(
      (id) => !slots.some((slot) => slot.foodIds.has(id)),
    );
    slots.push({ key, ...rules, foodIds: new Set(foodIds) });
  }
  return slots;
}

export function defineDishes(defaults: DishDefaults, definitions: DishDefinition[]): Dish[] {
  return definitions.map((definition) => ({
    ...defaults,
    ...definition,
    slots: createSlots(definition.slots),
  }));
}
