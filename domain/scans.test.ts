import * as fc from "fast-check";

import { admitFreeScan, chargeFreeScan, INITIAL_USAGE } from "@/functions/src/usage/usageRules";
import { buildKitchen } from "@/test/support/builders";
import { buildScan, buildScannedKitchen, listJournalScans } from "@/test/support/scanBuilders";

import { closeDraft } from "./scanDraft";
import {
  attachThumbnail,
  getRequestIds,
  markScanPending,
  recordFailedScan,
  recordUnansweredScan,
  storeScansLeft,
} from "./scans";

const firstScan = buildScan({ id: "first" });
const secondScan = buildScan({ id: "second" });
const kitchenWithPendingScan = markScanPending(buildKitchen(), firstScan);

test("a first request replaces nothing", () => {
  expect(getRequestIds(kitchenWithPendingScan, firstScan)).toStrictEqual({ scanId: "first" });
});

test("a request after an unanswered one replaces it", () => {
  const kitchen = recordUnansweredScan(kitchenWithPendingScan, firstScan);

  expect(getRequestIds(markScanPending(kitchen, secondScan), secondScan).replaces).toBe("first");
});

test("a refused scan moves from pending to the journal", () => {
  const kitchen = recordFailedScan(kitchenWithPendingScan, firstScan);

  expect(kitchen.pendingScan).toBeNull();
  expect(listJournalScans(kitchen)).toMatchObject([{ id: "first", status: "failed" }]);
});

test("a refused replacement leaves the unanswered scan pending", () => {
  expect(recordFailedScan(kitchenWithPendingScan, secondScan).pendingScan).toBe(firstScan);
});

test("a result records the scan that it replaced as failed", () => {
  const kitchen = buildScannedKitchen(["Milk"], { pendingScan: firstScan });

  expect(kitchen.pendingScan).toBeNull();
  expect(listJournalScans(kitchen)).toMatchObject([{ id: "first", status: "failed" }]);
});

test("the server refunds a lost response, whichever of several unanswered requests it charged", () => {
  const today = "2026-06-01";
  fc.assert(
    fc.property(fc.nat(4), fc.nat(4), (chargedIndex, laterRequestCount) => {
      let kitchen = buildKitchen();
      let usage = { ...INITIAL_USAGE, hasUsedFirstScan: true };
      for (let index = 0; index <= chargedIndex + laterRequestCount; index += 1) {
        const scan = buildScan({ id: `unanswered-${index}` });
        kitchen = markScanPending(kitchen, scan);
        const request = { ...getRequestIds(kitchen, scan), today };
        if (index === chargedIndex) {
          usage = chargeFreeScan(admitFreeScan(usage, request), request);
        }
        kitchen = recordUnansweredScan(kitchen, scan);
      }

      const request = { ...getRequestIds(kitchen, buildScan()), today };
      expect(admitFreeScan(usage, request).scansUsed).toBe(0);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("the server counts one scan when a cancelled scan is charged while its retry runs", () => {
  const requests = [firstScan, secondScan].map((scan) => ({
    ...getRequestIds(kitchenWithPendingScan, scan),
    today: "2026-06-01",
  }));
  const admittedUsage = requests.reduce(admitFreeScan, {
    ...INITIAL_USAGE,
    hasUsedFirstScan: true,
  });

  const usage = requests.reduce(chargeFreeScan, admittedUsage);

  expect(usage.scansUsed).toBe(1);
});

test("the allowance belongs to the date on which the scan was sent", () => {
  const scan = buildScan({ takenAt: new Date(2026, 5, 1, 23, 59, 58).toISOString() });

  expect(storeScansLeft(buildKitchen(), scan, 0).scanAllowance).toEqual({
    date: "2026-06-01",
    scansLeft: 0,
  });
});

test("a thumbnail that is stored after the draft closes reaches the journal", () => {
  const kitchen = attachThumbnail(closeDraft(buildScannedKitchen(["Milk"])), "scan-1", "key");

  expect(listJournalScans(kitchen)).toMatchObject([{ thumbnailKey: "key" }]);
});

test("no thumbnail is attached while thumbnails are off", () => {
  const kitchen = buildScannedKitchen(["Milk"], { device: { storeThumbnails: false } });

  expect(attachThumbnail(kitchen, "scan-1", "key")).toBe(kitchen);
});
