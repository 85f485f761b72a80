import { createNameProfile, type NameProfile } from "./foods/nameProfile";
import { scoreSimilarity } from "./foods/similarity";
import type { NamedItem } from "./foods/types";

interface Pair {
  seenIndex: number;
  pantryId: string;
  seenProfile: NameProfile;
  pantryProfile: NameProfile;
  score: number;
}

type PantryItem = NamedItem & { id: string };

/** Returns every plausible pair, best first. Equal pairs keep the order of the arguments. */
function listPairs(seen: readonly NamedItem[], pantry: readonly PantryItem[]): Pair[] {
  const seenProfiles = seen.map(createNameProfile);
  const pairs: Pair[] = [];
  for (const item of pantry) {
    const pantryProfile = createNameProfile(item);
    seenProfiles.forEach((seenProfile, seenIndex) => {
      const score = scoreSimilarity(seenProfile, pantryProfile);
      if (score > 0)
        pairs.push({ seenIndex, pantryId: item.id, seenProfile, pantryProfile, score });
    });
  }
  return pairs.sort((first, second) => second.score - first.score);
}

/**
 * Returns, for each `seen` item, the id of the `pantry` item that it is another sighting of, or
 * null. No id is returned twice. The caller passes only the items at the scanned location.
 */
export function matchRescan(
  seen: readonly NamedItem[],
  pantry: readonly PantryItem[],
): (string | null)[] {
  const matchedIds: (string | null)[] = seen.map(() => null);
  let pairs = listPairs(seen, pantry);
  while (pairs[0]) {
    const { seenIndex, pantryId, seenProfile, pantryProfile, score } = pairs[0];
    const ties = pairs.filter((pair) => pair.score === score);
    // A name that fits two foods equally, as "Cheese" fits cheddar and gouda, matches neither.
    const isSeenAmbiguous = ties.some(
      (pair) => pair.seenIndex === seenIndex && pair.pantryProfile.food !== pantryProfile.food,
    );
    const isPantryAmbiguous = ties.some(
      (pair) => pair.pantryId === pantryId && pair.seenProfile.food !== seenProfile.food,
    );
    const isMatch = !isSeenAmbiguous && !isPantryAmbiguous;
    if (isMatch) matchedIds[seenIndex] = pantryId;
    if (isMatch || isSeenAmbiguous) pairs = pairs.filter((pair) => pair.seenIndex !== seenIndex);
    if (isMatch || isPantryAmbiguous) pairs = pairs.filter((pair) => pair.pantryId !== pantryId);
  }
  return matchedIds;
}
