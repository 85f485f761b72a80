import { getPortions, getPortionsLeftAfterDish } from "./foods";
import { isPastDate } from "./freshness";
import type { Moment } from "./kitchen";
import { MAX_QUANTITY_LENGTH } from "./limits";
import { feed } from "./mascot";
import type { FoodItem, Kitchen, Plan, Rescue } from "./model";
import { fromCents, sumMoney, toCents } from "./money";
import { createItemEntry, toItemSummary } from "./pantry";
import { findOpenRescue, getIngredientState, removeOpenRescue } from "./rescues";

const HALF_PREFIX = "½ of ";
const PART_QUANTITY = "Part used";

export type AmountUsed = "all" | "half" | "none";

export interface RescueCompletion {
  rescueId: string;
  /** Amount by item id; "all" when absent. For a kept item, only "none" has an effect. */
  amountsUsed: Readonly<Record<string, AmountUsed>>;
  /** Generates the id of the remainder of a half-used item. */
  createId: () => string;
}

/** The parts into which a rescue splits one active item. */
interface ItemSplit {
  rescued?: FoodItem;
  remaining?: FoodItem;
}

/**
 * Marks an open rescue done: closes its items, records the saving and feeds the mascot.
 * Has no effect if `completion.rescueId` is not open.
 */
export function completeRescue(
  kitchen: Kitchen,
  completion: RescueCompletion,
  moment: Moment,
): Kitchen {
  const rescue = findOpenRescue(kitchen, completion.rescueId);
  if (!rescue) return kitchen;

  const splits = kitchen.items.map((item) => splitItem(item, rescue, completion, moment));
  const itemEntries = splits
    .flatMap((split) => split.rescued ?? [])
    .map((item) =>
      rescue.type === "freeze" ? { ...item, frozenAt: moment.now, frozenOn: moment.today } : item,
    )
    .map((item) => createItemEntry(item, "rescued", moment));
  const rescuedItems = itemEntries.map((entry) => entry.item);

  const isRepeat =
    rescuedItems.length === 0 &&
    rescue.itemIds.some((id) => getIngredientState(kitchen, id, moment.today) === "rescued");
  if (isRepeat) return removeOpenRescue(kitchen, rescue.id);

  const doneRescue: Rescue = {
    ...rescue,
    itemIds: rescuedItems.map((item) => item.id),
    keptIds: rescue.keptIds.filter((id) => completion.amountsUsed[id] !== "none"),
    ingredients: rescue.ingredients.map((ingredient) =>
      toItemSummary(rescuedItems.find(({ id }) => id === ingredient.id) ?? ingredient),
    ),
    doneAt: moment.now,
    valueSaved: sumMoney(rescuedItems.map((item) => item.estValue)),
  };
  const pointItemCount = rescuedItems.filter((item) => item.parentId === undefined).length;

  return {
    ...removeOpenRescue(kitchen, rescue.id),
    items: splits.flatMap((split) => split.remaining ?? []),
    freezer: rescue.type === "freeze" ? [...kitchen.freezer, ...rescuedItems] : kitchen.freezer,
    mascot: feed(kitchen.mascot, pointItemCount, moment.today),
    plans: {
      weekly: markPlanDayCooked(kitchen.plans.weekly, rescue.id),
      rescue: markPlanDayCooked(kitchen.plans.rescue, rescue.id),
    },
    journal: [
      ...kitchen.journal,
      ...itemEntries,
      { kind: "rescue", date: moment.today, rescue: doneRescue },
    ],
  };
}

function splitItem(
  item: FoodItem,
  rescue: Rescue,
  completion: RescueCompletion,
  moment: Moment,
): ItemSplit {
  const amountUsed = completion.amountsUsed[item.id] ?? "all";
  if (amountUsed === "none" || isPastDate(item, moment.today)) return { remaining: item };

  if (rescue.itemIds.includes(item.id)) {
    return amountUsed === "half" ? halveItem(item, completion.createId()) : { rescued: item };
  }
  if (rescue.keptIds.includes(item.id)) {
    // Portions are estimates, so a kept item stays in the pantry even if the count reaches zero.
    const portions = Math.max(1, getPortionsLeftAfterDish(item, rescue.servings));
    return { remaining: { ...item, portions } };
  }
  return { remaining: item };
}

function halveItem(item: FoodItem, remainderId: string): ItemSplit {
  const totalCents = toCents(item.estValue);
  const rescuedCents = Math.floor(totalCents / 2);
  const half = {
    ...item,
    quantity: halveQuantity(item.quantity),
    portions: Math.ceil(getPortions(item) / 2),
  };
  return {
    rescued: { ...half, estValue: fromCents(rescuedCents) },
    remaining: {
      ...half,
      id: remainderId,
      parentId: item.id,
      estValue: fromCents(totalCents - rescuedCents),
    },
  };
}

/** Quantities are free text, so a half is described and not computed. */
function halveQuantity(quantity: string): string {
  const description = `${HALF_PREFIX}${quantity}`;
  const isReadable =
    quantity !== "" &&
    !quantity.startsWith(HALF_PREFIX) &&
    quantity !== PART_QUANTITY &&
    description.length <= MAX_QUANTITY_LENGTH;
  return isReadable ? description : PART_QUANTITY;
}

function markPlanDayCooked(plan: Plan | null, rescueId: string): Plan | null {
  if (!plan) return null;
  return {
    ...plan,
    days: plan.days.map((day) => (day.rescueId === rescueId ? { ...day, status: "cooked" } : day)),
  };
}
