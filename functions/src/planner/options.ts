/** Lists what a plan can choose from, with the items that fit each slot. */
import { DAYS_PER_WEEK } from "@/domain/dates";
import type { PlanKind } from "@/domain/model";
import {
  acceptsFood,
  DISHES,
  matchesTitle,
  renderDish,
  renderFreezerSave,
  type Dish,
  type RenderedDish,
  type Slot,
} from "../cookbook";
import type { MealOption, StockItem } from "./types";

const DINNERS = DISHES.filter((dish) => dish.meal === "dinner");

function createDishOption(dish: Dish, stock: readonly StockItem[]): MealOption {
  return {
    id: dish.id,
    type: dish.type,
    dish,
    slots: dish.slots.map((slot) => ({
      slot,
      items: stock.filter((item) => acceptsFood(slot, item.ingredient.food)),
    })),
    matchesTitle: (title) => matchesTitle(dish, title),
    render: (assignment, servings) => renderDish(dish, assignment, servings),
  };
}

function createFreezerOption(item: StockItem, save: RenderedDish): MealOption {
  const { food } = item.ingredient;
  // An accent, unlike a main component, may be of any size.
  const slot: Slot = { key: "food", min: 1, max: 1, part: "accent", foodIds: new Set([food.id]) };
  return {
    id: `freeze-${food.id}`,
    type: "freeze",
    dish: null,
    slots: [{ slot, items: [item] }],
    matchesTitle: (title) => title.toLowerCase() === save.title.toLowerCase(),
    render: () => save,
  };
}

export function listOptions(kind: PlanKind, stock: readonly StockItem[]): MealOption[] {
  if (kind === "weekly") return DINNERS.map((dish) => createDishOption(dish, stock));

  const freezerOptions = stock.flatMap((item) => {
    const save = item.lastNight < DAYS_PER_WEEK ? renderFreezerSave(item.ingredient.entry) : null;
    return save ? createFreezerOption(item, save) : [];
  });
  return [...DISHES.map((dish) => createDishOption(dish, stock)), ...freezerOptions];
}

export function hasRequiredItems(option: MealOption): boolean {
  return option.slots.every(({ slot, items }) => items.length >= slot.min);
}
