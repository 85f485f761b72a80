import type { HistoryEntry } from "@/domain/model";
import type { KeyValueStorage } from "@/services/keyValueStorage";

import {
  getShardKey,
  KITCHEN_KEY,
  parseShardEntries,
  serializeKitchenRecord,
  type HistoryShard,
  type KitchenRecord,
} from "./storageFormat";

/** A rescue entry is at most about 5 KB, so a shard stays far below Android's 2 MB row limit. */
const SHARD_ENTRY_COUNT = 100;

/** Entries that always stay in the journal, where Undo and open rescues look items up. */
const MIN_JOURNAL_ENTRY_COUNT = 50;

/** Stores `record` and resolves with it as stored. The write to `KITCHEN_KEY` is the commit point. */
export async function writeKitchenRecord(
  storage: KeyValueStorage,
  record: KitchenRecord,
): Promise<KitchenRecord> {
  const archivedRecord = await archiveJournal(storage, record);
  await storage.setItem(KITCHEN_KEY, serializeKitchenRecord(archivedRecord));
  return archivedRecord;
}

/**
 * Writes the oldest journal entries to new shards, and returns the record that refers to them.
 * A shard takes effect only when that record is written, so a failure in between loses nothing.
 */
async function archiveJournal(
  storage: KeyValueStorage,
  record: KitchenRecord,
): Promise<KitchenRecord> {
  let { kitchen, shards } = record;
  while (kitchen.journal.length >= SHARD_ENTRY_COUNT + MIN_JOURNAL_ENTRY_COUNT) {
    const entries = kitchen.journal.slice(0, SHARD_ENTRY_COUNT);
    const shard = describeShard(getShardKey(kitchen, shards.length), entries);
    await storage.setItem(shard.key, JSON.stringify(entries));
    shards = [...shards, shard];
    kitchen = { ...kitchen, journal: kitchen.journal.slice(SHARD_ENTRY_COUNT) };
  }
  return { ...record, kitchen, shards };
}

export async function readShards(
  storage: KeyValueStorage,
  shards: readonly HistoryShard[],
): Promise<HistoryEntry[]> {
  const values = await Promise.all(shards.map((shard) => storage.getItem(shard.key)));
  return values.flatMap(parseShardEntries);
}

function describeShard(key: string, entries: readonly HistoryEntry[]): HistoryShard {
  // Entries are in event order, which is not date order after travelling west.
  const dates = entries.map((entry) => entry.date);
  return {
    key,
    firstDate: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    lastDate: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}
