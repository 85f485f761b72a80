import * as fc from "fast-check";

import { buildKitchen } from "@/test/support/builders";

import { STAGES, visibleStage } from "./mascot";
import {
  countBankedPoints,
  describeGrowth,
  getGrowthRatio,
  getPendingEvolution,
  getStageStatus,
  recordEvolution,
} from "./mascotGrowth";

test.each([
  [0, 1, 0],
  [20, 2, 0.5],
  [80, 3, 1],
  [150, 5, 1],
])("%i points at stage %i have growth ratio %d", (points, stage, expectedRatio) => {
  expect(getGrowthRatio(points, stage)).toBe(expectedRatio);
});

test.each([
  [9, 1, false, "1 point to Sprout"],
  [11, 1, false, "Ready to grow!"],
  [60, 3, false, "10 points to Bloom (Pro)"],
  [60, 3, true, "10 points to Bloom"],
  [80, 3, false, "Bloom is ready with Pro"],
  [150, 5, true, "Fully grown"],
])("%i points at stage %i with isPro=%s read %p", (points, stage, isPro, expectedText) => {
  expect(describeGrowth(points, stage, isPro)).toBe(expectedText);
});

test.each([
  [false, ["reached", "reached", "current", "locked", "locked"]],
  [true, ["reached", "reached", "reached", "current", "ahead"]],
])("stage statuses at 80 points with isPro=%s", (isPro, expectedStatuses) => {
  expect(STAGES.map((stage) => getStageStatus(stage, 80, isPro))).toEqual(expectedStatuses);
});

test.each([
  [12, false, 0],
  [80, false, 50],
  [80, true, 0],
])("%i points with isPro=%s bank %i", (points, isPro, expectedPoints) => {
  expect(countBankedPoints(points, isPro)).toBe(expectedPoints);
});

test("recording an earlier evolution changes nothing", () => {
  const kitchen = buildKitchen({ mascot: { stage: 4 } });
  expect(recordEvolution(kitchen, 3)).toBe(kitchen);
});

test("each stage evolves once and in order across any feeds, lapses and subscriptions", () => {
  const events = fc.array(fc.record({ points: fc.nat(60), isPro: fc.boolean() }), {
    maxLength: 20,
  });
  const property = fc.property(events, (sequence) => {
    let kitchen = buildKitchen();
    let highestStage = 1;
    const playedStages = [];
    for (const { points, isPro } of sequence) {
      const feedPoints = kitchen.mascot.feedPoints + points;
      kitchen = { ...kitchen, mascot: { ...kitchen.mascot, feedPoints } };
      highestStage = Math.max(highestStage, visibleStage(feedPoints, isPro));
      let evolution;
      while ((evolution = getPendingEvolution(kitchen.mascot, isPro))) {
        playedStages.push(evolution.toStage);
        kitchen = recordEvolution(kitchen, evolution.toStage);
      }
    }
    expect(playedStages).toEqual(STAGES.slice(1, highestStage));
  });
  fc.assert(property, { seed: 5 });
});
