/** Sentences about a plan. None has a verb that must agree with an item's name. */
import { formatLocalDate, type LocalDate } from "../dates";
import { sortByExpiry } from "../freshness";
import type { Plan, PurchaseSuggestion } from "../model";
import { formatCount, formatList, toMidSentenceCase } from "../text";
import { getEndDate, hasDish, isSameDish, isUncooked } from "./days";
import type { PlanChange } from "./replan";
import type { Night, ProblemKind, ReadyNight } from "./review";

const MAX_NAMED_ITEMS = 2;

const PROBLEM_FORMATTERS: Record<ProblemKind, (name: string) => string> = {
  gone: (name) => `You no longer have the ${name}`,
  avoided: (name) => `Your diet now leaves out the ${name}`,
  "past-date": (name) => `The ${name} won't be in date`,
  "too-few-portions": (name) => `Not enough ${name} left`,
};

export function formatWeekday(date: LocalDate): string {
  return formatLocalDate(date, { weekday: "long" });
}

export function formatHousehold(servings: number): string {
  return formatCount(servings, "person", "people");
}

export function formatPurchases({ foodNames }: PurchaseSuggestion): string {
  return `Buy ${formatList(foodNames.map(toMidSentenceCase))}`;
}

export function getNightTitle({ state, day }: Night, plan: Plan): string {
  if (state === "skipped") return "Night out";
  if (state === "open") return plan.kind === "weekly" ? "Open night" : "Free day";
  return day.rescueTitle;
}

/** Says why a dish is on its night, what is wrong with it, or why there is none. */
export function describeNight(night: Night, plan: Plan): string {
  switch (night.state) {
    case "ready":
      return describeTiming(night, plan);
    case "flagged":
      return PROBLEM_FORMATTERS[night.problem.kind](toMidSentenceCase(night.problem.itemName));
    case "cooked":
      return plan.kind === "weekly" ? "Cooked" : "Done";
    case "missed":
      return "Missed";
    case "skipped":
      return "Enjoy the night off";
    case "open": {
      if (plan.kind === "rescue") return "Nothing to rescue";
      const [suggestion] = night.day.suggestions ?? [];
      if (!suggestion) return "Your pantry can't make another dinner";
      return `${formatPurchases(suggestion)} to make “${suggestion.dishTitle}”`;
    }
  }
}

function describeTiming({ day, ingredients }: ReadyNight, plan: Plan): string {
  const [item] = sortByExpiry(ingredients);
  if (!item || item.expiresOn > getEndDate(plan)) return "No rush: everything in it keeps";
  const names = ingredients
    .filter(({ expiresOn }) => expiresOn === item.expiresOn)
    .slice(0, MAX_NAMED_ITEMS)
    .map(({ name }) => toMidSentenceCase(name));
  return item.expiresOn === day.date
    ? `Last day for the ${formatList(names)}`
    : `Uses the ${formatList(names)}, good until ${formatWeekday(item.expiresOn)}`;
}

/** Reports the result of `change`, including its effect on the other dishes. */
export function describeChange(change: PlanChange, before: Plan, after: Plan): string {
  const changedDays = before.days.filter(
    (day) =>
      isUncooked(day) &&
      after.days.some((other) => other.date === day.date && !isSameDish(day, other)),
  );
  if (!("date" in change)) {
    if (changedDays.some(({ status }) => status === "pinned")) {
      return "Plan updated. A pinned dinner could no longer be made.";
    }
    if (changedDays.length === 0) return "Your plan is up to date.";
    return `Plan updated. ${formatCount(changedDays.length, "day")} changed.`;
  }

  const targetDates = [change.date, ...(change.type === "move-to-today" ? [after.startDate] : [])];
  const otherCount = changedDays.filter(({ date }) => !targetDates.includes(date)).length;
  const sideEffect =
    otherCount > 0 ? ` ${formatCount(otherCount, "other night")} changed too.` : "";
  return describeNightChange(change, after) + sideEffect;
}

function describeNightChange(
  { type, date }: Extract<PlanChange, { date: LocalDate }>,
  plan: Plan,
): string {
  const weekday = formatWeekday(date);
  const day = plan.days.find((other) => other.date === date && hasDish(other));
  if (type === "skip") return `${weekday} is a night out.`;
  const outcome = day ? `${weekday} is now “${day.rescueTitle}”.` : `${weekday} is an open night.`;
  return type === "move-to-today" ? `Moved. ${outcome}` : outcome;
}
