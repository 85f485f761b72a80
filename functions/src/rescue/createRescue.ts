import { DEFAULT_SERVINGS } from "@/domain/limits";
import type { GenerateRescueRequest, GenerateRescueResponse } from "@/domain/wire";
import { renderDish } from "../cookbook";
import { askForDish, type AskAi } from "./askForDish";
import { chooseDish } from "./chooseDish";
import { createFreezerSave } from "./createFreezerSave";
import { createStock, splitItemIds } from "./stock";
import { appendSurplusNotes } from "./surplusNotes";

export type { AskAi } from "./askForDish";

/**
 * Returns a rescue for the requested items, or null when there is none of `request.type` outside
 * `request.avoidTitles`. The cookbook answers when `askAi` is null or gives no valid dish.
 */
export async function createRescue(
  request: GenerateRescueRequest,
  askAi: AskAi | null,
): Promise<GenerateRescueResponse | null> {
  const { type, itemIds, useAi, avoidTitles = [], servings = DEFAULT_SERVINGS } = request;
  if (type === "freeze") {
    const save = createFreezerSave(request);
    return save && { ...save, ...splitItemIds([], itemIds), servings, source: "cookbook" };
  }

  const stock = createStock(request, servings);
  if (!stock) return null;
  const query = { type, stock, servings, avoidTitles };

  const aiDish = useAi && askAi ? await askForDish(query, askAi) : null;
  if (aiDish) {
    return { ...aiDish.rendered, ...splitItemIds(aiDish.items, itemIds), servings, source: "ai" };
  }

  const choice = chooseDish(query);
  if (!choice) return null;
  const rendered = renderDish(choice.dish, choice.fills, servings);
  const steps = appendSurplusNotes(rendered.steps, choice.fills, servings);
  return {
    ...rendered,
    steps,
    ...splitItemIds(choice.fills, itemIds),
    servings,
    source: "cookbook",
  };
}
