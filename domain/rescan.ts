import { createNameProfile, scoreSimilarity } from "./foods/similarity";
import type { NamedItem } from "./foods/types";

/**
 * Returns, for each `seen` item, the id of the `pantry` item that it is another sighting of, or
 * null. No id is returned twice. The caller passes only the items at the scanned location.
 */
export function matchRescan(
  seen: readonly NamedItem[],
  pantry: readonly (NamedItem & { id: string })[],
): (string | null)[] {
  const stored = pantry.map((item) => ({ id: item.id, profile: createNameProfile(item) }));
  const pairs = seen
    .map(createNameProfile)
    .flatMap((seenProfile, seenIndex) =>
      stored
        .map(({ id, profile }) => ({ seenIndex, id, score: scoreSimilarity(seenProfile, profile) }))
        .filter((pair) => pair.score > 0),
    );
  pairs.sort((first, second) => second.score - first.score);

  const matchedIds: (string | null)[] = seen.map(() => null);
  for (const { seenIndex, id } of pairs) {
    if (matchedIds[seenIndex] === null && !matchedIds.includes(id)) matchedIds[seenIndex] = id;
  }
  return matchedIds;
}
