/** Checks a plan's hard rules by cooking it day by day, as the phone would. Imports no planner code. */
import { listDates } from "@/domain/dates";
import { findFood, getFreezerAdvice, getPortions, getPortionsLeftAfterDish } from "@/domain/foods";
import { DISHES, resolvePantry } from "@/functions/src/cookbook";

export function listEntryIds(day) {
  return [...day.itemIds, ...day.keptIds];
}

export function listFilledDays(plan) {
  return plan.days.filter((day) => listEntryIds(day).length > 0);
}

function hasDuplicates(values) {
  return new Set(values).size < values.length;
}

function* checkDates(request, { days }) {
  const expectedCount = request.kind === "weekly" ? 7 : (request.dayCount ?? days.length);
  if (days.length < 3 || days.length > 7) yield `plan has ${days.length} days`;
  const dates = days.map((day) => day.date);
  if (dates.join() !== listDates(request.today, expectedCount).join()) yield `dates are ${dates}`;
}

function* checkEmptyDay(day, isSkipped) {
  if (day.steps.length > 0) yield "has steps but no items";
  if (isSkipped && day.suggestions) yield "is skipped but has suggestions";
  if (!isSkipped && !day.suggestions?.length) yield "is open but has no suggestions";
  for (const { dishTitle, foodNames } of day.suggestions ?? []) {
    const isValid = dishTitle && [1, 2].includes(foodNames.length) && foodNames.every(findFood);
    if (!isValid) yield `has the invalid suggestion "${dishTitle}": ${foodNames}`;
  }
}

function* checkDish(request, day, entries) {
  const dish = DISHES.find(({ id }) => id === day.dishId);
  if (!dish) return yield `has the unknown dishId ${day.dishId}`;
  if (request.kind === "weekly" && dish.meal !== "dinner") yield "is not a dinner";

  const ingredients = resolvePantry(entries);
  const isPinned = request.pinned?.some((pin) => pin.date === day.date);
  if (hasDuplicates(ingredients.map(({ food }) => food.id))) yield "has a food twice";
  let fillCount = 0;
  for (const slot of dish.slots) {
    const fills = ingredients.filter(({ food }) => slot.foodIds.has(food.id));
    fillCount += fills.length;
    if (fills.length < slot.min || fills.length > slot.max) {
      yield `has ${fills.length} items in slot ${slot.key}`;
    }
    const isEnough = fills.some(({ entry }) => getPortions(entry) >= day.servings / 2);
    if (slot.part === "main" && slot.min > 0 && !isPinned && !isEnough) {
      yield `has too few portions in slot ${slot.key}`;
    }
  }
  if (fillCount !== entries.length) yield "has an item that fits no slot";
}

/** Takes the day's portions out of `entriesById`. */
function* cookDay(request, day, entriesById) {
  const missingIds = listEntryIds(day).filter((id) => !entriesById.has(id));
  if (missingIds.length > 0) return yield `uses the absent or used-up items ${missingIds}`;
  if (day.steps.length < 1 || day.steps.length > 3) yield `has ${day.steps.length} steps`;

  const entries = listEntryIds(day).map((id) => entriesById.get(id));
  const isFreezerSave = request.kind === "rescue" && day.type === "freeze";
  if (!isFreezerSave) yield* checkDish(request, day, entries);
  for (const entry of entries) {
    if (entry.expiresOn < day.date) yield `uses ${entry.id} after its date`;
    if (isFreezerSave && !getFreezerAdvice(entry).canFreeze) yield `freezes ${entry.id}`;
    const portions = isFreezerSave ? 0 : getPortionsLeftAfterDish(entry, request.servings ?? 2);
    if (day.itemIds.includes(entry.id) !== (portions === 0)) {
      yield `has ${entry.id} in the wrong list, with ${portions} portions left`;
    }
    if (portions === 0) entriesById.delete(entry.id);
    else entriesById.set(entry.id, { ...entry, portions });
  }
}

function* checkFreezeIds(request, { days, freezeIds }, remainingEntries) {
  const expectedIds = remainingEntries
    .filter(({ expiresOn }) => expiresOn >= request.today && expiresOn <= days.at(-1).date)
    .filter((entry) => getFreezerAdvice(entry).canFreeze)
    .map((entry) => entry.id);
  if (freezeIds.toSorted().join() !== expectedIds.toSorted().join()) {
    yield `freezeIds are ${freezeIds}, expected ${expectedIds}`;
  }
}

/** Returns a description of each broken rule. */
export function listPlanViolations(request, plan) {
  const violations = [...checkDates(request, plan)];
  const entriesById = new Map(request.pantry.map((entry) => [entry.id, entry]));
  const filledDays = listFilledDays(plan);
  for (const day of plan.days) {
    const isSkipped = request.skipDates?.includes(day.date);
    const isFilled = filledDays.includes(day);
    if (isFilled && isSkipped) violations.push(`${day.date} is skipped but has items`);
    const messages = isFilled ? cookDay(request, day, entriesById) : checkEmptyDay(day, isSkipped);
    for (const message of messages) violations.push(`${day.date} ${message}`);
  }
  for (const field of ["dishId", "rescueTitle"]) {
    if (hasDuplicates(filledDays.map((day) => day[field]))) violations.push(`a ${field} repeats`);
  }
  return [...violations, ...checkFreezeIds(request, plan, [...entriesById.values()])];
}
