import * as fc from "fast-check";

import { admitFreeScan, chargeFreeScan, countAiCall, INITIAL_USAGE } from "./usageRules";

const scanIds = fc.constantFrom("a", "b", "c");
const scanRequests = fc.record({
  scanId: scanIds,
  today: fc.constantFrom("2026-06-09", "2026-06-10", "2026-06-11"),
  replaces: fc.option(scanIds, { nil: undefined }),
});

/** A request admits a scan; a number completes the scan in flight at that index. */
const events = fc.array(fc.oneof(scanRequests, fc.nat(2)), { maxLength: 60, size: "max" });

function replayEvents(eventList) {
  const requestsInFlight = [];
  const dates = new Set();
  let usage = INITIAL_USAGE;
  let successCount = 0;
  for (const event of eventList) {
    try {
      if (typeof event !== "number") {
        usage = admitFreeScan(usage, event);
        requestsInFlight.push(event);
        dates.add(usage.date);
      } else if (event < requestsInFlight.length) {
        usage = chargeFreeScan(usage, requestsInFlight.splice(event, 1)[0]);
        successCount += 1;
      }
    } catch (error) {
      if (error.details?.reason !== "daily-limit") throw error;
    }
  }
  return { successCount, dayCount: dates.size };
}

test("no interleaving yields more than the first scan, plus one counted and one forgiven a day", () => {
  const property = fc.property(events, (eventList) => {
    const { successCount, dayCount } = replayEvents(eventList);
    expect(successCount).toBeLessThanOrEqual(1 + 2 * dayCount);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test("replacing yesterday's scan adds nothing to today's allowance", () => {
  const yesterday = { ...INITIAL_USAGE, hasUsedFirstScan: true, date: "2026-06-09" };
  const request = { scanId: "new", today: "2026-06-10", replaces: "lost" };
  expect(admitFreeScan(chargeFreeScan(yesterday, { scanId: "lost" }), request)).toMatchObject({
    scansUsed: 0,
    hasForgivenScan: false,
  });
});

test("scans and recipes have separate caps", () => {
  const usage = { ...INITIAL_USAGE, aiDate: "2026-06-10", aiCalls: { scan: 30, recipe: 0 } };
  expect(countAiCall(usage, "recipe", "2026-06-10").aiCalls).toEqual({ scan: 30, recipe: 1 });
});
