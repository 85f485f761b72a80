import * as fc from "fast-check";

import { getShardCapacities } from "./aiBudget";

const dailyCallLimits = fc.nat(2_000_000);

test("the shards' capacities sum to the daily limit", () => {
  const property = fc.property(dailyCallLimits, (limit) => {
    expect(getShardCapacities(limit).reduce((sum, capacity) => sum + capacity)).toBe(limit);
  });
  fc.assert(property, { seed: 1 });
});

test("no shard takes more than 5,000 calls a day", () => {
  const property = fc.property(dailyCallLimits, (limit) => {
    expect(Math.max(...getShardCapacities(limit))).toBeLessThanOrEqual(5000);
  });
  fc.assert(property, { seed: 1 });
});
