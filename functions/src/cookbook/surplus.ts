import { getPortionsLeftAfterDish } from "@/domain/foods";
import type { SlotFill } from "./types";

/** Extra portions per serving that a dish can take with no change to its method. */
const EXTRA_PRODUCE_PORTIONS = 2;
const EXTRA_OTHER_PORTIONS = 1;

/** Returns true when the item holds far more than its slot can take: 12 eggs for one omelette. */
export function isOversized({ slot, ingredient }: SlotFill, servings: number): boolean {
  if (slot.isBatch) return false;
  const { entry, food } = ingredient;
  const isLightProduce = food.category === "produce" && food.role !== "potato";
  const extraPortions = isLightProduce ? EXTRA_PRODUCE_PORTIONS : EXTRA_OTHER_PORTIONS;
  return getPortionsLeftAfterDish(entry, servings) > extraPortions * servings;
}
