import { DAYS_PER_WEEK, listDates } from "@/domain/dates";
import { getFreezerAdvice } from "@/domain/foods";
import { sortByExpiry } from "@/domain/freshness";
import { DEFAULT_SERVINGS } from "@/domain/limits";
import type { PlanDay } from "@/domain/model";
import type { GeneratePlanRequest, GeneratePlanResponse, PantryEntry } from "@/domain/wire";
import { createEmptyDay, createMealDay, toAssignment } from "./days";
import { hasRequiredItems, listOptions } from "./options";
import { resolvePin } from "./pins";
import { Schedule } from "./schedule";
import { searchSchedule } from "./search";
import { createStock } from "./stock";
import { suggestPurchases } from "./suggestions";

const MIN_RESCUE_DAYS = 3;

/** Returns the length of a rescue plan up to its last meal that is pinned or saves an item. */
function countNeededDays(schedule: Schedule, pinnedSchedule: Schedule): number {
  const lastNeededNight = schedule.meals.findLastIndex(
    (meal, night) => pinnedSchedule.meals[night] ?? meal?.fills.some(({ item }) => item.isAtRisk),
  );
  return Math.max(MIN_RESCUE_DAYS, lastNeededNight + 1);
}

function listFreezeIds(pantry: readonly PantryEntry[], days: readonly PlanDay[]): string[] {
  const dates = new Set(days.map((day) => day.date));
  const usedUpIds = new Set(days.flatMap((day) => day.itemIds));
  const spoilingEntries = pantry.filter(
    (entry) => dates.has(entry.expiresOn) && !usedUpIds.has(entry.id),
  );
  return sortByExpiry(spoilingEntries)
    .filter((entry) => getFreezerAdvice(entry).canFreeze)
    .map((entry) => entry.id);
}

export async function createPlan(request: GeneratePlanRequest): Promise<GeneratePlanResponse> {
  const { kind, pantry, today, servings = DEFAULT_SERVINGS } = request;
  const { pinned = [], skipDates = [], avoidTitles = [] } = request;
  const dayCount = kind === "weekly" ? DAYS_PER_WEEK : request.dayCount;
  const dates = listDates(today, dayCount ?? DAYS_PER_WEEK);
  const stock = createStock({ pantry, today, servings, nightCount: dates.length });
  const options = listOptions(kind, stock);

  const pinnedSchedule = Schedule.createEmpty(dates.length, stock.length);
  const freeNights: number[] = [];
  for (const [night, date] of dates.entries()) {
    if (skipDates.includes(date)) continue;
    const pin = pinned.find((day) => day.date === date);
    const pinnedMeal = pin && resolvePin(pin, options, pinnedSchedule, night);
    if (pinnedMeal) pinnedSchedule.setMeal(night, pinnedMeal);
    else freeNights.push(night);
  }

  const allowedOptions = options.filter((option) => !avoidTitles.some(option.matchesTitle));
  const schedule = searchSchedule({
    kind,
    initialSchedule: pinnedSchedule,
    freeNights,
    options: allowedOptions.filter(hasRequiredItems),
  });

  const openNights = freeNights.filter((night) => !schedule.meals[night]);
  const suggestionsByNight = suggestPurchases(schedule, openNights, allowedOptions);
  const days = dates
    .slice(0, dayCount ?? countNeededDays(schedule, pinnedSchedule))
    .map((date, night) => {
      const meal = schedule.meals[night];
      if (meal) return createMealDay(date, meal, toAssignment(meal, schedule, night), servings);
      const suggestions = suggestionsByNight.get(night);
      return { ...createEmptyDay(date, servings), ...(suggestions && { suggestions }) };
    });
  return { days, freezeIds: listFreezeIds(pantry, days) };
}
