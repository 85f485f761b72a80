/** Turns a change that the user asks for into calls to the planner. */
import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from "../dates";
import type { Kitchen, Plan, PlanDay, PlanKind, StoredPlanDay } from "../model";
import { listCookableEntries } from "../rescues";
import type { GeneratePlanRequest, GeneratePlanResponse, PinnedDay } from "../wire";
import { findCookableNight } from "./cooking";
import { getCurrentPlan, getEndDate, hasDish } from "./days";
import { reviewPlan, type ReadyNight } from "./review";

/** Keeps `avoidTitles` within the limit of the request schema. */
const MAX_SWAP_COUNT = 150;

export type PlanChange =
  /** Plans every night afresh, except pinned dinners and nights out. */
  | { type: "replan"; servings?: number }
  /** Keeps every dinner that can still be cooked, and plans the other nights. */
  | { type: "repair" }
  | { type: "swap" | "skip" | "unskip" | "move-to-today"; date: LocalDate };

export interface PlanJob {
  kind: PlanKind;
  change: PlanChange;
  today: LocalDate;
}

type GeneratePlan = (request: GeneratePlanRequest) => Promise<GeneratePlanResponse>;

/** Returns the swaps of the past week, including the one that `change` makes. */
export function listRecentSwaps(
  plan: Plan | null,
  { change, today }: PlanJob,
): NonNullable<Plan["swaps"]> {
  const swaps = (plan?.swaps ?? []).filter(
    ({ swappedOn }) => countDaysBetween(swappedOn, today) < DAYS_PER_WEEK,
  );
  const swappedDay = plan?.days.find(({ date }) => change.type === "swap" && date === change.date);
  if (swappedDay) swaps.push({ title: swappedDay.rescueTitle, swappedOn: today });
  return swaps.slice(-MAX_SWAP_COUNT);
}

/**
 * Resolves with the plan that results from `job`, which starts on `job.today`, or with null when a
 * swap has no alternative. Rejects when `generatePlan` does.
 */
export async function requestPlan(
  kitchen: Kitchen,
  job: PlanJob,
  generatePlan: GeneratePlan,
): Promise<GeneratePlanResponse | null> {
  const { change, today } = job;
  const plan = getCurrentPlan(kitchen, job.kind, today);
  const request = createRequest(kitchen, plan, job);
  if (!plan) return generatePlan(request);

  const readyNights = reviewPlan(plan, kitchen, today).filter((night) => night.state === "ready");
  const readyDays = readyNights.map(({ day }) => day);
  const planAround = (days: readonly StoredPlanDay[]) =>
    generatePlan({ ...request, pinned: days.map(toPinnedDay) });

  switch (change.type) {
    case "replan":
      return planAround(readyDays.filter(isPinned));
    case "repair":
      return planAround(readyDays);
    case "move-to-today": {
      // A dish whose food won't last until its own night can still be cooked today.
      const movedDays = plan.days
        .filter(({ date }) => date === change.date)
        .flatMap(({ rescueId }) => findCookableNight(kitchen, rescueId, today)?.day ?? []);
      const days = [...movedDays, ...readyDays.filter(({ date }) => date !== change.date)];
      return planAround(days.map((day) => exchangeDates(day, today, change.date)));
    }
    case "skip": {
      const freesUrgentFood = readyNights.some(
        (night) => night.day.date === change.date && usesUrgentFood(night, plan),
      );
      return planAround(freesUrgentFood ? readyDays.filter(isPinned) : readyDays);
    }
    case "swap":
    case "unskip": {
      const otherDays = readyDays.filter(({ date }) => date !== change.date);
      const response = await fillNight(change.date, otherDays, planAround);
      return change.type === "unskip" || isFilled(response, change.date) ? response : null;
    }
  }
}

/** Rearranges `otherDays` only if that alone fills `date`, and no other night loses its dinner. */
async function fillNight(
  date: LocalDate,
  otherDays: readonly StoredPlanDay[],
  planAround: (days: readonly StoredPlanDay[]) => Promise<GeneratePlanResponse>,
): Promise<GeneratePlanResponse> {
  const response = await planAround(otherDays);
  if (isFilled(response, date) || otherDays.every(isPinned)) return response;
  const rearranged = await planAround(otherDays.filter(isPinned));
  const dinnerCount = rearranged.days.filter(hasDish).length;
  return isFilled(rearranged, date) && dinnerCount > otherDays.length ? rearranged : response;
}

function createRequest(kitchen: Kitchen, plan: Plan | null, job: PlanJob): GeneratePlanRequest {
  const { kind, change, today } = job;
  const days = plan?.days ?? [];
  const cookedTitles = days.filter((day) => day.status === "cooked").map((day) => day.rescueTitle);
  const newServings = change.type === "replan" ? change.servings : undefined;
  const keepsLength = kind === "rescue" && plan !== null && change.type !== "replan";
  return {
    kind,
    today,
    pantry: listCookableEntries(kitchen, today),
    servings: newServings ?? kitchen.preferences.servings,
    skipDates: listSkipDates(days, change, today),
    avoidTitles: [...cookedTitles, ...listRecentSwaps(plan, job).map(({ title }) => title)],
    ...(keepsLength && { dayCount: days.length }),
  };
}

/** A cooked night is skipped too, so that it cannot get a second dinner. */
function listSkipDates(
  days: readonly StoredPlanDay[],
  change: PlanChange,
  today: LocalDate,
): LocalDate[] {
  const dates = new Set(
    days.filter(({ status }) => status === "skipped" || status === "cooked").map((day) => day.date),
  );
  if (change.type === "skip") dates.add(change.date);
  if (change.type === "unskip") dates.delete(change.date);
  if (change.type === "move-to-today") dates.delete(today);
  return [...dates].filter((date) => date >= today);
}

function isPinned(day: StoredPlanDay): boolean {
  return day.status === "pinned";
}

function isFilled(response: GeneratePlanResponse, date: LocalDate): boolean {
  return response.days.some((day) => day.date === date && hasDish(day));
}

function usesUrgentFood(night: ReadyNight, plan: Plan): boolean {
  return night.ingredients.some((item) => item.expiresOn <= getEndDate(plan));
}

function exchangeDates(day: StoredPlanDay, first: LocalDate, second: LocalDate): StoredPlanDay {
  if (day.date === first) return { ...day, date: second };
  return day.date === second ? { ...day, date: first } : day;
}

function toPinnedDay({ date, rescueTitle, itemIds, keptIds, dishId }: PlanDay): PinnedDay {
  return { date, rescueTitle, itemIds, keptIds, dishId };
}
