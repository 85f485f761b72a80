/** Sample kitchens, built by applying the app's own rules day by day. */
import { addHours } from "date-fns/addHours";

import { addDaysToDate, listDates, parseLocalDate, type LocalDate } from "@/domain/dates";
import { recordConsent } from "@/domain/device";
import { createKitchen, toMoment, type Moment } from "@/domain/kitchen";
import { visibleStage } from "@/domain/mascot";
import type { FoodItem, Kitchen } from "@/domain/model";
import { closeItem, createItem, insertItems, toItemSummary } from "@/domain/pantry";
import { completeRescue } from "@/domain/rescueCompletion";
import { storeOpenRescue } from "@/domain/rescues";

import { DEV_APP_CONFIG } from "../appConfig";
import { createRandomPantry } from "./pantries";
import { SAMPLE_RESCUES, SAMPLE_WASTE, type SampleFood } from "./rescues";
import type { SampleName } from "./sampleNames";

const DINNER_HOUR = 19;
const WASTE_INTERVAL_DAYS = 4;
const MAX_FROZEN_ITEMS = 2;

export function createSampleKitchen(name: SampleName, today: LocalDate): Kitchen {
  switch (name) {
    case "new":
      return createKitchen(new Date().toISOString(), "USD");
    case "three-weeks":
      return simulateKitchen({ today, dayCount: 21, itemCount: 32 });
    case "eighty-points":
      return simulateKitchen({ today, dayCount: 28, itemCount: 32 });
    case "five-years":
      return simulateKitchen({ today, dayCount: 1826, itemCount: 32 });
    case "large-pantry":
      return simulateKitchen({ today, dayCount: 21, itemCount: 2000 });
  }
}

/** Returns a kitchen with one rescue on each of the `dayCount` days before `today`. */
export function simulateKitchen({
  today,
  dayCount,
  itemCount,
}: {
  today: LocalDate;
  dayCount: number;
  itemCount: number;
}): Kitchen {
  const startDate = addDaysToDate(today, -dayCount);
  const newKitchen = recordConsent(
    createKitchen(parseLocalDate(startDate).toISOString(), "USD"),
    true,
    DEV_APP_CONFIG.aiProviderName,
  );
  const kitchen = listDates(startDate, dayCount).reduce(simulateDay, newKitchen);

  const addedAt = getDinnerMoment(addDaysToDate(today, -1)).now;
  const items = createRandomPantry({ seed: 7, itemCount, today }).map((entry) =>
    createItem({ ...entry, dateSource: "photo" }, { id: entry.id, scanId: null, addedAt }),
  );
  const stage = visibleStage(kitchen.mascot.feedPoints, false);
  return { ...insertItems(kitchen, items), mascot: { ...kitchen.mascot, stage } };
}

function simulateDay(previousKitchen: Kitchen, date: LocalDate, dayIndex: number): Kitchen {
  const moment = getDinnerMoment(date);
  const sample = SAMPLE_RESCUES[dayIndex % SAMPLE_RESCUES.length];
  if (!sample) throw new Error("SAMPLE_RESCUES is empty");
  const items = sample.foods.map((food) => createSampleItem(food, moment));
  const rescueId = `rescue-${date}`;

  let kitchen = storeOpenRescue(insertItems(previousKitchen, items), {
    id: rescueId,
    type: sample.type,
    title: sample.title,
    steps: sample.steps,
    minutes: sample.minutes,
    servings: previousKitchen.preferences.servings,
    source: "cookbook",
    requestedIds: [],
    itemIds: items.map((item) => item.id),
    keptIds: [],
    ingredients: items.map(toItemSummary),
    safetyNotes: [],
    createdAt: moment.now,
    doneAt: null,
    valueSaved: 0,
  });
  kitchen = completeRescue(
    kitchen,
    { rescueId, amountsUsed: {}, createId: () => `remainder-${date}` },
    moment,
  );

  if (dayIndex % WASTE_INTERVAL_DAYS === 0) {
    const wastedItem = createSampleItem(SAMPLE_WASTE, moment);
    kitchen = closeItem(insertItems(kitchen, [wastedItem]), wastedItem.id, "wasted", moment);
  }
  return { ...kitchen, freezer: kitchen.freezer.slice(-MAX_FROZEN_ITEMS) };
}

function createSampleItem(food: SampleFood, { now, today }: Moment): FoodItem {
  return createItem(
    { ...food, location: "fridge", expiresOn: today, dateSource: "photo" },
    { id: `${today}-${food.name}`, scanId: null, addedAt: now },
  );
}

function getDinnerMoment(date: LocalDate): Moment {
  return toMoment(addHours(parseLocalDate(date), DINNER_HOUR));
}
