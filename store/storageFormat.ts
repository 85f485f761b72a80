import type { HistoryEntry, Kitchen } from "@/domain/model";
import type { DateRange } from "@/domain/weekStats";

const FORMAT_VERSION = 1;

/** Erasing the user's data removes every key with this prefix. */
export const KEY_PREFIX = "crispling:";
export const KITCHEN_KEY = `${KEY_PREFIX}kitchen`;

/** Reference to an immutable array of archived history entries. */
export interface HistoryShard extends DateRange {
  key: string;
}

/** The value under `KITCHEN_KEY`, apart from `formatVersion`. */
export interface KitchenRecord {
  kitchen: Kitchen;
  /** Oldest first. */
  shards: HistoryShard[];
  /** Keys of erased data that may still be stored, if the erasure was interrupted. */
  erasedKeys?: string[];
}

export class StorageFormatError extends Error {
  constructor(readonly reason: "corrupt" | "newer-version") {
    super(`Stored value is unusable: reason=${reason}`);
    this.name = "StorageFormatError";
  }
}

/** Includes `createdAt`, so that a new kitchen never overwrites the shards of an unreadable one. */
export function getShardKey(kitchen: Kitchen, shardIndex: number): string {
  return `${KEY_PREFIX}history:${kitchen.device.createdAt}:${shardIndex}`;
}

export function getBackupKey(replacement: Kitchen): string {
  return `${KEY_PREFIX}unreadable:${replacement.device.createdAt}`;
}

export function serializeKitchenRecord({ kitchen, shards, erasedKeys }: KitchenRecord): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, kitchen, shards, erasedKeys });
}

/**
 * Checks the structure only: this runs at launch, where validating every field of thousands of
 * items with a schema would take longer than the rest of the launch.
 */
export function parseKitchenRecord(json: string): KitchenRecord {
  const value = parseJson(json);
  if (!isObject(value)) throw new StorageFormatError("corrupt");
  const { formatVersion, kitchen, shards, erasedKeys } = value;
  if (typeof formatVersion === "number" && formatVersion > FORMAT_VERSION) {
    throw new StorageFormatError("newer-version");
  }
  if (
    formatVersion !== FORMAT_VERSION ||
    !isKitchen(kitchen) ||
    !isArrayOf<HistoryShard>(shards, ["key", "firstDate", "lastDate"])
  ) {
    throw new StorageFormatError("corrupt");
  }
  return { kitchen, shards, erasedKeys: Array.isArray(erasedKeys) ? erasedKeys : undefined };
}

export function parseShardEntries(json: string | null): HistoryEntry[] {
  const entries = json === null ? null : parseJson(json);
  if (!isHistory(entries)) throw new StorageFormatError("corrupt");
  return entries;
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new StorageFormatError("corrupt");
  }
}

function isKitchen(value: unknown): value is Kitchen {
  return (
    isObject(value) &&
    [value.device, value.preferences, value.mascot, value.plans].every(isObject) &&
    isArrayOf(value.items, ["id", "name", "expiresOn"]) &&
    isArrayOf(value.freezer, ["id", "name", "frozenAt"]) &&
    isArrayOf(value.openRescues, ["id", "title"]) &&
    isHistory(value.journal)
  );
}

function isHistory(value: unknown): value is HistoryEntry[] {
  return isArrayOf(value, ["kind", "date"]);
}

function isArrayOf<Element>(value: unknown, stringFields: readonly string[]): value is Element[] {
  return (
    Array.isArray(value) &&
    value.every(
      (element) =>
        isObject(element) && stringFields.every((field) => typeof element[field] === "string"),
    )
  );
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}
