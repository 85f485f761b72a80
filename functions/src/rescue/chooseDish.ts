import { getPortionsLeftAfterDish } from "@/domain/foods";
import { DISHES, isOversized, matchesTitle, renderTitle, type Dish } from "../cookbook";
import { fillDish } from "./fillDish";
import { scoreDish, type Candidate } from "./scoreDish";
import type { StockItem } from "./stock";

/** A request for a recipe or combo, with its pantry resolved. */
export interface DishQuery {
  type: Dish["type"];
  stock: readonly StockItem[];
  servings: number;
  avoidTitles: readonly string[];
}

/** Subtracted from a dish's score for each avoided dish of the same kind. */
const REPEATED_KIND_PENALTY = 4;

function listCandidates({ type, stock }: DishQuery): Candidate[] {
  return DISHES.filter((dish) => dish.type === type).flatMap((dish) => {
    const fills = fillDish(dish, stock);
    return fills ? { dish, fills, title: renderTitle(dish, fills) } : [];
  });
}

/** Returns true when a requested item is only a seasoning or a side, so that most of it is left. */
function leavesRequestedItem({ fills }: Candidate, servings: number): boolean {
  return fills
    .filter((fill) => fill.isRequested)
    .some((fill) =>
      fill.slot.part === "accent"
        ? getPortionsLeftAfterDish(fill.ingredient.entry, servings) > 0
        : fill.slot.min === 0 && isOversized(fill, servings),
    );
}

/** Returns the best cookbook dish that `query` does not avoid, or null when there is none. */
export function chooseDish(query: DishQuery): Candidate | null {
  const { servings, avoidTitles } = query;
  const feasible = listCandidates(query);
  const substantial = feasible.filter((candidate) => !leavesRequestedItem(candidate, servings));
  const candidates = substantial.length > 0 ? substantial : feasible;

  const avoided = candidates.filter(({ dish, title }) =>
    avoidTitles.some((avoidTitle) => avoidTitle === title || matchesTitle(dish, avoidTitle)),
  );
  const [best] = candidates
    .filter((candidate) => !avoided.includes(candidate))
    .map((candidate) => {
      const repeatCount = avoided.filter(({ dish }) => dish.kind === candidate.dish.kind).length;
      const score = scoreDish(candidate, servings) - repeatCount * REPEATED_KIND_PENALTY;
      return { candidate, score };
    })
    .sort((first, second) => second.score - first.score);
  return best?.candidate ?? null;
}
