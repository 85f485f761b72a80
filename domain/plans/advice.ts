import type { Plan } from "../model";
import { formatCount, formatList } from "../text";
import { describeNight, formatHousehold, formatWeekday } from "./descriptions";
import type { Outlook } from "./outlook";
import type { PlanChange } from "./replan";
import { needsRepair, type Night } from "./review";

interface PlanAdvice {
  tone: "warning" | "info";
  title: string;
  message: string;
  actionLabel: string;
  change: PlanChange;
}

/** Returns the most pressing reason to update `plan`, with the smallest change that does it. */
export function getPlanAdvice(
  plan: Plan,
  nights: readonly Night[],
  outlook: Outlook,
  servings: number,
): PlanAdvice | null {
  return (
    getRepairAdvice(plan, nights) ??
    getServingsAdvice(nights, servings) ??
    getNewFoodAdvice(outlook)
  );
}

function getRepairAdvice(plan: Plan, nights: readonly Night[]): PlanAdvice | null {
  const affectedNights = nights.filter(needsRepair);
  const [firstNight] = affectedNights;
  if (!firstNight) return null;

  const weekdays = formatList(affectedNights.map(({ day }) => formatWeekday(day.date)));
  const isSingle = affectedNights.length === 1;
  const isOnlyMissed = affectedNights.every(({ state }) => state === "missed");
  const cause = isSingle && !isOnlyMissed ? `${describeNight(firstNight, plan)}. ` : "";
  return {
    tone: "warning",
    title: isOnlyMissed
      ? `${weekdays} slipped by`
      : `${weekdays} ${isSingle ? "needs" : "need"} a fix`,
    message: `${cause}One tap replans what is left and keeps the other dishes.`,
    actionLabel: "Repair plan",
    change: { type: "repair" },
  };
}

function getServingsAdvice(nights: readonly Night[], servings: number): PlanAdvice | null {
  const night = nights.find(({ state, day }) => state === "ready" && day.servings !== servings);
  if (!night) return null;
  return {
    tone: "info",
    title: "Your household has changed",
    message: `This plan was made for ${formatHousehold(night.day.servings)}.`,
    actionLabel: `Replan for ${formatHousehold(servings)}`,
    change: { type: "replan" },
  };
}

function getNewFoodAdvice({ newItemsForOpenNights, newSpareItems }: Outlook): PlanAdvice | null {
  const canFillOpenNight = newItemsForOpenNights.length > 0;
  const [firstItem, ...otherItems] = canFillOpenNight ? newItemsForOpenNights : newSpareItems;
  if (!firstItem) return null;
  const others = otherItems.length > 0 ? ` and ${formatCount(otherItems.length, "more item")}` : "";
  return {
    tone: "info",
    title: "You have new food",
    message: `${firstItem.name}${others} arrived after this plan was made.`,
    actionLabel: "Work it in",
    change: { type: canFillOpenNight ? "repair" : "replan" },
  };
}
