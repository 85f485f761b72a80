import { MAX_FREE_STAGE, STAGE_NAMES, STAGE_THRESHOLDS, STAGES, visibleStage } from "./mascot";
import type { Kitchen, Mascot, Stage } from "./model";
import { formatCount } from "./text";

type StageStatus = "reached" | "current" | "ahead" | "locked";

export interface Evolution {
  fromStage: Stage;
  toStage: Stage;
}

function getNextStage(stage: Stage): Stage | undefined {
  return STAGES.find((candidate) => candidate > stage);
}

export function formatPipTitle(stage: Stage): string {
  return `Pip the ${STAGE_NAMES[stage]}`;
}

/** Returns the position of `points` between the thresholds of `stage` and the next, from 0 to 1. */
export function getGrowthRatio(points: number, stage: Stage): number {
  const nextStage = getNextStage(stage);
  if (!nextStage) return 1;
  const threshold = STAGE_THRESHOLDS[stage];
  return Math.min(1, (points - threshold) / (STAGE_THRESHOLDS[nextStage] - threshold));
}

/** Describes what separates `points` from the stage after `stage`. */
export function describeGrowth(points: number, stage: Stage, isPro: boolean): string {
  const nextStage = getNextStage(stage);
  if (!nextStage) return "Fully grown";
  if (visibleStage(points, isPro) > stage) return "Ready to grow!";
  const pointsLeft = STAGE_THRESHOLDS[nextStage] - points;
  if (pointsLeft <= 0) return `${STAGE_NAMES[nextStage]} is ready with Pro`;
  const suffix = getStageStatus(nextStage, points, isPro) === "locked" ? " (Pro)" : "";
  return `${formatCount(pointsLeft, "point")} to ${STAGE_NAMES[nextStage]}${suffix}`;
}

/** "locked" needs a subscription, whatever the points; "ahead" needs only more points. */
export function getStageStatus(stage: Stage, points: number, isPro: boolean): StageStatus {
  if (!isPro && stage > MAX_FREE_STAGE) return "locked";
  const currentStage = visibleStage(points, isPro);
  if (stage === currentStage) return "current";
  return stage < currentStage ? "reached" : "ahead";
}

/** Returns the points that a free user has earned beyond the threshold of `MAX_FREE_STAGE`. */
export function countBankedPoints(points: number, isPro: boolean): number {
  return isPro ? 0 : Math.max(0, points - STAGE_THRESHOLDS[MAX_FREE_STAGE]);
}

/** Returns the lowest evolution that is earned but has not played. */
export function getPendingEvolution(mascot: Mascot, isPro: boolean): Evolution | null {
  const toStage = getNextStage(mascot.stage);
  if (!toStage || toStage > visibleStage(mascot.feedPoints, isPro)) return null;
  return { fromStage: mascot.stage, toStage };
}

/** Records that the evolution to `stage` has played. Never lowers `mascot.stage`. */
export function recordEvolution(kitchen: Kitchen, stage: Stage): Kitchen {
  if (stage <= kitchen.mascot.stage) return kitchen;
  return { ...kitchen, mascot: { ...kitchen.mascot, stage } };
}
