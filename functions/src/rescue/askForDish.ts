import { array, object, string } from "yup";
import { estimateMinutes, listSafetyNotes, type RenderedDish } from "../cookbook";
import { createAiPrompt, selectPromptItems, type AiPrompt } from "./aiPrompt";
import type { DishQuery } from "./chooseDish";
import { findViolation } from "./rules";
import type { StockItem } from "./stock";

/** Resolves with the AI's parsed JSON answer, or rejects. The caller applies the timeout. */
export type AskAi = (prompt: AiPrompt) => Promise<unknown>;

interface AiDish {
  rendered: RenderedDish;
  items: StockItem[];
}

const STEP_NUMBER = /^(?:step )?\d[.):] +/i;

const answerSchema = object({
  title: string().required(),
  steps: array(string().required()).required(),
  itemIds: array(string().required()).required(),
})
  .required()
  .strict();

function includesRequestedItems(items: readonly StockItem[], { stock }: DishQuery): boolean {
  return stock.every((item) => !item.isRequested || items.includes(item));
}

function parseAnswer(
  answer: unknown,
  query: DishQuery,
  itemsByAlias: ReadonlyMap<string, StockItem>,
): AiDish | null {
  if (!answerSchema.isValidSync(answer)) return null;
  const aliases = [...new Set(answer.itemIds)];
  const items = aliases.flatMap((alias) => itemsByAlias.get(alias) ?? []);
  if (items.length < aliases.length || !includesRequestedItems(items, query)) return null;

  const { type, avoidTitles } = query;
  const title = answer.title.trim();
  const steps = answer.steps.map((step) => step.trim().replace(STEP_NUMBER, ""));
  const ingredients = items.map((item) => item.ingredient);
  const isAvoided = avoidTitles.some((avoided) => avoided.toLowerCase() === title.toLowerCase());
  if (isAvoided || findViolation({ type, title, steps, ingredients })) return null;

  const foods = ingredients.map(({ food }) => food);
  const safetyNotes = listSafetyNotes(foods, type);
  return { rendered: { title, steps, minutes: estimateMinutes(steps), safetyNotes }, items };
}

/** Returns the AI's dish, or null when the call fails or its answer breaks a rule. */
export async function askForDish(query: DishQuery, askAi: AskAi): Promise<AiDish | null> {
  const itemsByAlias = selectPromptItems(query);
  // A combo of a food that needs cooking cannot pass the rules, so the call is not made.
  if (!includesRequestedItems([...itemsByAlias.values()], query)) return null;
  const answer = await askAi(createAiPrompt(query, itemsByAlias)).catch(() => null);
  return parseAnswer(answer, query, itemsByAlias);
}
