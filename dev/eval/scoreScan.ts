import { matchRescan } from "@/domain/rescan";
import type { SeenItem } from "@/domain/wire";

type Label = Pick<SeenItem, "name" | "category">;

export interface ScanScore {
  labelCount: number;
  seenCount: number;
  /** Seen items that are one of the required labels. */
  recalledCount: number;
  /** Seen items that are one of the required or acceptable labels. */
  correctCount: number;
}

/** Matches names as a rescan does, so that "Courgette" is "Zucchini". A label counts once. */
function countMatchedLabels(seenItems: Label[], labels: Label[]): number {
  const pantry = labels.map((label, index) => ({ ...label, id: String(index) }));
  return new Set(matchRescan(seenItems, pantry).filter((id) => id !== null)).size;
}

/** Scores one photo. Reporting an `acceptable` label is correct, but missing it is no error. */
export function scoreScan(seenItems: Label[], required: Label[], acceptable: Label[]): ScanScore {
  return {
    labelCount: required.length,
    seenCount: seenItems.length,
    recalledCount: countMatchedLabels(seenItems, required),
    correctCount: countMatchedLabels(seenItems, [...required, ...acceptable]),
  };
}
