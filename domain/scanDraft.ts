/** Creating, editing and closing `kitchen.scanDraft`. An edit has no effect without a draft. */
import { addDaysToDate, type Timestamp } from "./dates";
import { sortByExpiry } from "./freshness";
import type {
  FoodItem,
  ItemFields,
  Kitchen,
  Location,
  Scan,
  ScanDraft,
  ScanDraftRow,
} from "./model";
import { createItem, insertItems } from "./pantry";
import { matchRescan } from "./rescan";
import { getScanDate, recordFailedScan, recordScan, storeScansLeft } from "./scans";
import type { AnalyzePhotoResponse } from "./wire";

export interface DraftEntry {
  row: ScanDraftRow;
  /** Undefined when the row has no match, or its match has left the pantry since the scan. */
  matchedItem: FoodItem | undefined;
}

export interface DraftSections {
  /** Rows that saving adds to the pantry. */
  newEntries: DraftEntry[];
  /** Sightings of pantry items. Saving adds none, so food eaten since the scan does not return. */
  knownEntries: DraftEntry[];
  unseenItems: FoodItem[];
}

/** Stores the response to `scan`: a draft if it lists food, otherwise only a journal entry. */
export function applyScanResponse(
  previousKitchen: Kitchen,
  scan: Scan,
  { items, scansLeft }: AnalyzePhotoResponse,
  createId: () => string,
): Kitchen {
  const kitchen = storeScansLeft(previousKitchen, scan, scansLeft);
  if (items.length === 0) return recordScan(kitchen, { ...scan, status: "empty" });

  const scanDate = getScanDate(scan);
  const matchedIds = matchRescan(items, listMatchCandidates(kitchen.items, scan.location));
  const rows = items.map(
    ({ name, category, quantity, estValue, daysLeft, isShortened }, index): ScanDraftRow => ({
      id: createId(),
      name,
      category,
      quantity,
      estValue,
      location: scan.location,
      expiresOn: addDaysToDate(scanDate, daysLeft),
      dateSource: isShortened ? "safety-limit" : "photo",
      matchedItemId: matchedIds[index] ?? null,
      isAdditional: false,
    }),
  );

  const { pendingScan } = kitchen;
  const isReplacement = pendingScan !== null && pendingScan.id !== scan.id;
  return {
    ...(isReplacement ? recordFailedScan(kitchen, pendingScan) : kitchen),
    pendingScan: null,
    scanDraft: { scan: { ...scan, status: "done", itemCount: items.length }, rows },
  };
}

/** Returns the pantry item that the row is a sighting of; undefined for a new row. */
export function getSightedItem({ row, matchedItem }: DraftEntry): FoodItem | undefined {
  return row.isAdditional ? undefined : matchedItem;
}

/** Each section is sorted by the expiry date that it displays. */
export function getDraftSections(draft: ScanDraft, items: readonly FoodItem[]): DraftSections {
  const itemsById = new Map<string | null, FoodItem>(items.map((item) => [item.id, item]));
  const entries = sortEntries(
    draft.rows.map((row) => ({ row, matchedItem: itemsById.get(row.matchedItemId) })),
  );
  const sightedItems = new Set(entries.map(getSightedItem));
  return {
    newEntries: entries.filter(({ row }) => isNewRow(row)),
    knownEntries: entries.filter(({ row }) => !isNewRow(row)),
    unseenItems: sortByExpiry(
      items.filter((item) => item.location === draft.scan.location && !sightedItems.has(item)),
    ),
  };
}

/**
 * Adds or replaces the row `rowId`. What the user typed is never merged away: the row counts as
 * new, and a similar pantry item is only offered as its match.
 */
export function writeDraftRow(kitchen: Kitchen, rowId: string, fields: ItemFields): Kitchen {
  return updateRows(kitchen, (rows) => {
    const otherRows = rows.filter((row) => row.id !== rowId);
    const claimedIds = new Set(otherRows.map((row) => row.matchedItemId));
    const unclaimedItems = kitchen.items.filter((item) => !claimedIds.has(item.id));
    const [matchedItemId = null] = matchRescan(
      [fields],
      listMatchCandidates(unclaimedItems, fields.location),
    );
    return [...otherRows, { ...fields, id: rowId, matchedItemId, isAdditional: true }];
  });
}

export function removeDraftRow(kitchen: Kitchen, rowId: string): Kitchen {
  return updateRows(kitchen, (rows) => rows.filter((row) => row.id !== rowId));
}

/** Reverses `removeDraftRow`, unless the draft of `scanId` has been closed since. */
export function restoreDraftRow(kitchen: Kitchen, scanId: string, row: ScanDraftRow): Kitchen {
  if (kitchen.scanDraft?.scan.id !== scanId) return kitchen;
  return updateRows(removeDraftRow(kitchen, row.id), (rows) => [...rows, row]);
}

export function setRowAdditional(kitchen: Kitchen, rowId: string, isAdditional: boolean): Kitchen {
  return updateRows(kitchen, (rows) =>
    rows.map((row) => (row.id === rowId ? { ...row, isAdditional } : row)),
  );
}

/** Adds the new rows to the pantry and closes the draft. Throws `PantryFullError`. */
export function saveDraft(kitchen: Kitchen, addedAt: Timestamp): Kitchen {
  if (!kitchen.scanDraft) return kitchen;
  const { scan, rows } = kitchen.scanDraft;
  const items = rows
    .filter(isNewRow)
    .map((row) => createItem(row, { id: row.id, scanId: scan.id, addedAt }));
  return closeDraft(insertItems(kitchen, items));
}

/** Drops the rows and moves the scan to the journal. */
export function closeDraft(kitchen: Kitchen): Kitchen {
  if (!kitchen.scanDraft) return kitchen;
  return { ...recordScan(kitchen, kitchen.scanDraft.scan), scanDraft: null };
}

function isNewRow(row: ScanDraftRow): boolean {
  return row.matchedItemId === null || row.isAdditional;
}

function sortEntries(entries: DraftEntry[]): DraftEntry[] {
  const displayedItems = entries.map((entry) => ({
    ...(getSightedItem(entry) ?? entry.row),
    entry,
  }));
  return sortByExpiry(displayedItems).map(({ entry }) => entry);
}

/** Latest expiry first: when one of two milks is seen, the older one is more likely to be gone. */
function listMatchCandidates(items: readonly FoodItem[], location: Location): FoodItem[] {
  return sortByExpiry(items.filter((item) => item.location === location)).reverse();
}

function updateRows(
  kitchen: Kitchen,
  transform: (rows: ScanDraftRow[]) => ScanDraftRow[],
): Kitchen {
  const { scanDraft } = kitchen;
  if (!scanDraft) return kitchen;
  return { ...kitchen, scanDraft: { ...scanDraft, rows: transform(scanDraft.rows) } };
}
