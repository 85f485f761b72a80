/** Checks a stored plan against the current pantry, diet and date. */
import type { LocalDate } from "../dates";
import { isAllowedByPreferences } from "../foods";
import { isPastDate } from "../freshness";
import type { FoodItem, ItemSummary, Kitchen, Plan, Preferences, StoredPlanDay } from "../model";
import { hasDish, isUncooked, listIngredientIds } from "./days";
import { createStock, getPortionsLeft, resolveItems, takePortions, type Stock } from "./stock";
import { listAllowedSuggestions } from "./suggestions";

export type ProblemKind = "gone" | "avoided" | "past-date" | "too-few-portions";

/** A dish that can be cooked. The ids in `day` are those of active items. */
export interface ReadyNight {
  state: "ready";
  day: StoredPlanDay;
  /** Main ingredient first. */
  ingredients: FoodItem[];
}

export interface FlaggedNight {
  state: "flagged";
  day: StoredPlanDay;
  ingredients: ItemSummary[];
  problem: { kind: ProblemKind; itemName: string };
}

interface UncheckedNight {
  state: "cooked" | "missed" | "skipped" | "open";
  day: StoredPlanDay;
  ingredients: ItemSummary[];
}

export type Night = ReadyNight | FlaggedNight | UncheckedNight;

interface ReviewContext {
  plan: Plan;
  stock: Stock;
  preferences: Preferences;
  /** Ids of items from which an earlier dish was to take portions, but has not. */
  untouchedIds: ReadonlySet<string>;
}

/** Returns one night for each day of `plan`. A flagged night takes no portions from later ones. */
export function reviewPlan(plan: Plan, kitchen: Kitchen, today: LocalDate): Night[] {
  const context = createContext(plan, kitchen, today);
  return plan.days.map((day) => {
    const state = getUncheckedState(day, today);
    if (!state) return reviewDish(day, day.date, context);
    const suggestions = listAllowedSuggestions(day, kitchen);
    return { state, day: { ...day, suggestions }, ingredients: listSummaries(plan, day) };
  });
}

/** Checks the dish of `day` as if it were cooked today, before any other. */
export function reviewDishForToday(
  plan: Plan,
  day: StoredPlanDay,
  kitchen: Kitchen,
  today: LocalDate,
): ReadyNight | FlaggedNight {
  return reviewDish(day, today, createContext(plan, kitchen, day.date));
}

export function needsRepair({ state }: Night): boolean {
  return state === "flagged" || state === "missed";
}

function createContext(plan: Plan, kitchen: Kitchen, firstDate: LocalDate): ReviewContext {
  const bypassedDays = plan.days.filter((day) => isUncooked(day) && day.date < firstDate);
  return {
    plan,
    stock: createStock(kitchen),
    preferences: kitchen.preferences,
    untouchedIds: new Set(bypassedDays.flatMap((day) => day.keptIds)),
  };
}

function getUncheckedState(day: StoredPlanDay, today: LocalDate): UncheckedNight["state"] | null {
  if (day.status === "cooked" || day.status === "skipped") return day.status;
  if (!hasDish(day)) return "open";
  return day.date < today ? "missed" : null;
}

/** Takes the portions of a ready dish from `context.stock`. */
function reviewDish(
  day: StoredPlanDay,
  cookingDate: LocalDate,
  context: ReviewContext,
): ReadyNight | FlaggedNight {
  const { plan, stock, untouchedIds } = context;
  const summaries = listSummaries(plan, day);
  for (const { id, name } of summaries) {
    const kind = findProblem(id, day.neededPortions?.[id] ?? 1, cookingDate, context);
    if (kind)
      return { state: "flagged", day, ingredients: summaries, problem: { kind, itemName: name } };
  }

  const items = resolveItems(stock, listIngredientIds(day));
  const finishedIds = day.itemIds.filter((id) => !untouchedIds.has(id));
  for (const item of items) takePortions(stock, item, day.servings);
  for (const item of resolveItems(stock, finishedIds)) stock.portionsLeft.set(item, 0);

  const isUsedUp = (item: FoodItem) => getPortionsLeft(stock, item) === 0;
  return {
    state: "ready",
    day: {
      ...day,
      itemIds: items.filter(isUsedUp).map(({ id }) => id),
      keptIds: items.filter((item) => !isUsedUp(item)).map(({ id }) => id),
    },
    ingredients: sortMainFirst(items),
  };
}

function findProblem(
  itemId: string,
  neededPortions: number,
  cookingDate: LocalDate,
  { stock, preferences }: ReviewContext,
): ProblemKind | null {
  const item = stock.itemsById.get(itemId);
  if (!item) return "gone";
  if (!isAllowedByPreferences(item, preferences)) return "avoided";
  if (isPastDate(item, cookingDate)) return "past-date";
  return getPortionsLeft(stock, item) < neededPortions ? "too-few-portions" : null;
}

function listSummaries(plan: Plan, day: StoredPlanDay): ItemSummary[] {
  return sortMainFirst(
    listIngredientIds(day).flatMap((id) => plan.ingredients.find((item) => item.id === id) ?? []),
  );
}

function sortMainFirst<Item extends ItemSummary>(items: readonly Item[]): Item[] {
  const isMain = ({ category }: Item) => category === "meat" || category === "fish";
  return [...items.filter(isMain), ...items.filter((item) => !isMain(item))];
}
