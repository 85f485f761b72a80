/** Builders of domain records for tests. Dates are relative to the current, possibly fake, clock. */
import { DEV_APP_CONFIG } from "@/dev/appConfig";
import { addDaysToDate, toLocalDate } from "@/domain/dates";
import { recordConsent } from "@/domain/device";
import { findFood } from "@/domain/foods";
import { createKitchen } from "@/domain/kitchen";
import { toItemSummary } from "@/domain/pantry";

export function getDateIn(dayCount) {
  return addDaysToDate(toLocalDate(new Date()), dayCount);
}

/** The item's id defaults to its name in kebab case. */
export function buildItem(name, { daysLeft = 5, ...overrides } = {}) {
  return {
    id: name.toLowerCase().replaceAll(" ", "-"),
    scanId: null,
    name,
    category: findFood(name)?.category ?? "other",
    quantity: "1 pack",
    location: "fridge",
    addedAt: new Date().toISOString(),
    expiresOn: getDateIn(daysLeft),
    dateSource: "photo",
    estValue: 2,
    status: "active",
    statusAt: null,
    ...overrides,
  };
}

/** Builds an open rescue that uses up `items` and takes portions of `keptItems`. */
export function buildRescue(items, { keptItems = [], ...overrides } = {}) {
  return {
    id: "rescue-1",
    type: "recipe",
    title: "Fridge frittata",
    source: "cookbook",
    steps: ["Chop everything.", "Cook it through.", "Serve it hot."],
    requestedIds: items.slice(0, 1).map((item) => item.id),
    itemIds: items.map((item) => item.id),
    keptIds: keptItems.map((item) => item.id),
    ingredients: [...items, ...keptItems].map(toItemSummary),
    servings: 2,
    minutes: 20,
    safetyNotes: [],
    createdAt: new Date().toISOString(),
    doneAt: null,
    valueSaved: 0,
    ...overrides,
  };
}

/** Builds the kitchen of a free user who has given consent. `device`, `mascot` and `preferences` are merged. */
export function buildKitchen({ device, mascot, preferences, ...overrides } = {}) {
  const kitchen = recordConsent(
    createKitchen("2026-01-01T00:00:00.000Z", "USD"),
    true,
    DEV_APP_CONFIG.aiProviderName,
  );
  return {
    ...kitchen,
    device: { ...kitchen.device, ...device },
    mascot: { ...kitchen.mascot, ...mascot },
    preferences: { ...kitchen.preferences, ...preferences },
    ...overrides,
  };
}
