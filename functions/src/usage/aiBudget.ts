import { randomInt } from "node:crypto";

import { getFirestore } from "firebase-admin/firestore";

import { createFailure } from "../errors";
import { getAdminApp } from "../firestore/app";
import { updateDocument } from "../firestore/updateDocument";

/** Keeps a shard well below one write a second, even if a fifth of its calls fall in one hour. */
const MAX_CALLS_PER_SHARD = 5000;

/** Divides `dailyCallLimit` between shards, so that their capacities sum to exactly that limit. */
export function getShardCapacities(dailyCallLimit: number): number[] {
  const shardCount = Math.max(1, Math.ceil(dailyCallLimit / MAX_CALLS_PER_SHARD));
  return Array.from({ length: shardCount }, (_, index) =>
    Math.floor((dailyCallLimit + index) / shardCount),
  );
}

/**
 * Counts one AI call against the daily ceiling over all users, in a random shard. Fails with
 * "busy" if that shard is full, so refusals can begin slightly below the ceiling, never above it.
 */
export async function spendAiBudget(utcDate: string, dailyCallLimit: number): Promise<void> {
  const capacities = getShardCapacities(dailyCallLimit);
  const shardIndex = randomInt(capacities.length);
  const reference = getFirestore(getAdminApp()).doc(`aiBudget/${shardIndex}_${utcDate}`);
  await updateDocument<{ callCount: number }>(reference, ({ callCount } = { callCount: 0 }) => {
    if (callCount >= (capacities[shardIndex] ?? 0)) {
      throw createFailure("busy", `Daily ceiling reached: AI_DAILY_CALL_LIMIT=${dailyCallLimit}`);
    }
    return { callCount: callCount + 1 };
  });
}
