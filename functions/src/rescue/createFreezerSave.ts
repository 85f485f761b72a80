import { isPastDate } from "@/domain/freshness";
import type { GenerateRescueRequest } from "@/domain/wire";
import { renderFreezerBatch, type RenderedDish } from "../cookbook";

/** Returns null unless every requested item is in the pantry, in date and fit to freeze. */
export function createFreezerSave(request: GenerateRescueRequest): RenderedDish | null {
  const requestedIds = new Set(request.itemIds);
  const entries = request.pantry.filter(
    (entry) => requestedIds.has(entry.id) && !isPastDate(entry, request.today),
  );
  return entries.length === requestedIds.size ? renderFreezerBatch(entries) : null;
}
