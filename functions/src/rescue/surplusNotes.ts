import { getFreezerAdvice } from "@/domain/foods";
import { AMBER_MAX_DAYS } from "@/domain/freshness";
import { isOversized } from "../cookbook";
import type { StockFill } from "./fillDish";

function formatSurplusNote({ ingredient: { entry, food, label }, daysLeft }: StockFill): string {
  // Eggs and most produce need preparing first, which one sentence cannot explain.
  const needsPreparation = food.role === "egg" || food.category === "produce";
  const shouldFreeze =
    daysLeft <= AMBER_MAX_DAYS && !needsPreparation && getFreezerAdvice(entry).canFreeze;
  return shouldFreeze
    ? `Freeze the rest of the ${label} for another day.`
    : `Keep the rest of the ${label} for another dish.`;
}

/** Ends the last step with a note on each requested item that the dish cannot finish. */
export function appendSurplusNotes(
  steps: readonly string[],
  fills: readonly StockFill[],
  servings: number,
): string[] {
  const notes = fills
    .filter((fill) => fill.isRequested && isOversized(fill, servings))
    .map(formatSurplusNote);
  return [...steps.slice(0, -1), [...steps.slice(-1), ...notes].join(" ")];
}
