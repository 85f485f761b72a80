import { randomUUID } from "node:crypto";

import { findFood } from "@/domain/foods";
import { applyScanResponse } from "@/domain/scanDraft";

import { buildKitchen } from "./builders";

export function buildScan(overrides = {}) {
  return {
    id: "scan-1",
    location: "fridge",
    takenAt: new Date().toISOString(),
    thumbnailKey: null,
    status: "pending",
    itemCount: 0,
    ...overrides,
  };
}

export function buildSeenItem(name, overrides = {}) {
  const category = findFood(name)?.category ?? "other";
  return { name, category, quantity: "1 pack", daysLeft: 3, estValue: 2.5, ...overrides };
}

/** Builds a kitchen whose draft lists `seenItems`, each a name or a result of `buildSeenItem`. */
export function buildScannedKitchen(seenItems, { scan, ...overrides } = {}) {
  const items = seenItems.map((item) => (typeof item === "string" ? buildSeenItem(item) : item));
  const response = { items, scansLeft: 0 };
  return applyScanResponse(buildKitchen(overrides), buildScan(scan), response, randomUUID);
}

export function listJournalScans(kitchen) {
  return kitchen.journal.filter((entry) => entry.kind === "scan").map((entry) => entry.scan);
}
