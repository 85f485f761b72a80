import { randomUUID } from "node:crypto";

export const TODAY = "2026-06-10";
export const NOW = new Date(`${TODAY}T12:00:00Z`);

/** The first bytes of a JPEG. The mock AI does not decode it. */
export const JPEG_BASE64 = "/9j/4AAQSkZJRgABAQAAAQABAAD/2Q==";

export function createScanRequest(overrides = {}) {
  return {
    scanId: randomUUID(),
    image: JPEG_BASE64,
    location: "fridge",
    today: TODAY,
    currency: "GBP",
    ...overrides,
  };
}

export function createPantryEntry(name, overrides = {}) {
  return {
    id: name.toLowerCase(),
    name,
    category: "produce",
    quantity: "1 pack",
    location: "fridge",
    expiresOn: "2026-06-12",
    estValue: 2,
    ...overrides,
  };
}

export const PANTRY = [
  createPantryEntry("Spinach"),
  createPantryEntry("Mushrooms"),
  createPantryEntry("Eggs", { category: "dairy", quantity: "12", expiresOn: "2026-06-30" }),
  createPantryEntry("Cheddar", { category: "dairy", quantity: "250 g", expiresOn: "2026-06-30" }),
];

export function createRescueRequest(overrides = {}) {
  return {
    type: "recipe",
    itemIds: ["spinach"],
    pantry: PANTRY,
    today: TODAY,
    useAi: true,
    ...overrides,
  };
}

export function createPlanRequest(overrides = {}) {
  return { kind: "weekly", pantry: PANTRY, today: TODAY, ...overrides };
}
