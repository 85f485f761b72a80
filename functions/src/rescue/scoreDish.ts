import { isMentioned, isOversized, type Dish } from "../cookbook";
import { usesUpLongLifeItem, type StockFill } from "./fillDish";

export interface Candidate {
  dish: Dish;
  fills: StockFill[];
  title: string;
}

const WEIGHTS = {
  requestedAsMain: 3,
  requestedAsRequired: 2,
  requestedInTitle: 5,
  /** For an oversized requested item; proportional to the share that the dish leaves. */
  requestedSurplus: -9,
  /** For another item that expires today and is used up as a main component. */
  urgentItem: 3,
  supportingItem: 0.6,
  /** Favours a dish with a character of its own over one that accepts almost anything. */
  requiredSlot: 0.7,
  dinner: 1.5,
  longLifeItemUsedUp: -0.8,
  /** For a required main component with no portions at all; proportional to the shortfall. */
  shortfall: -4,
  perMinute: -0.025,
};

/** Supporting items beyond this count no longer make a dish better. */
const MAX_SUPPORTING_ITEMS = 4;
const URGENCY_HALF_LIFE_DAYS = 2.5;
/** Share of the urgency score that an accent, or an item that is only partly used, earns. */
const PARTIAL_USE_FACTOR = 0.5;

function scoreRequestedFill({ slot, ingredient }: StockFill, title: string): number {
  return (
    (slot.part === "main" ? WEIGHTS.requestedAsMain : 0) +
    (slot.min > 0 ? WEIGHTS.requestedAsRequired : 0) +
    (isMentioned(ingredient, title) ? WEIGHTS.requestedInTitle : 0)
  );
}

function scoreSurplus(fill: StockFill, servings: number): number {
  if (!isOversized(fill, servings)) return 0;
  return WEIGHTS.requestedSurplus * (1 - servings / fill.portions);
}

function scoreSupportingFill(fill: StockFill): number {
  if (usesUpLongLifeItem(fill)) return WEIGHTS.longLifeItemUsedUp;
  const urgency = 0.5 ** (fill.daysLeft / URGENCY_HALF_LIFE_DAYS);
  const isFullyUsed = fill.isUsedUp && fill.slot.part === "main";
  return WEIGHTS.urgentItem * urgency * (isFullyUsed ? 1 : PARTIAL_USE_FACTOR);
}

function scoreShortfall({ slot, portions }: StockFill, servings: number): number {
  if (slot.part !== "main" || slot.min === 0) return 0;
  return WEIGHTS.shortfall * Math.max(0, 1 - portions / servings);
}

/** Higher is better: the dish features the requested items and takes in other urgent ones. */
export function scoreDish({ dish, fills, title }: Candidate, servings: number): number {
  const requested = fills.filter((fill) => fill.isRequested);
  const supporting = fills.filter((fill) => !fill.isRequested);
  const scores = [
    ...requested.map((fill) => scoreRequestedFill(fill, title) + scoreSurplus(fill, servings)),
    ...supporting.map((fill) => scoreSupportingFill(fill) + scoreShortfall(fill, servings)),
    Math.min(supporting.length, MAX_SUPPORTING_ITEMS) * WEIGHTS.supportingItem,
    dish.slots.filter((slot) => slot.min > 0).length * WEIGHTS.requiredSlot,
    dish.meal === "dinner" ? WEIGHTS.dinner : 0,
    dish.minutes * WEIGHTS.perMinute,
  ];
  return scores.reduce((total, score) => total + score, 0);
}
