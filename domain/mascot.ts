import { countDaysBetween, type LocalDate } from "./dates";
import type { Mascot, Stage } from "./model";

export const STAGES: readonly Stage[] = [1, 2, 3, 4, 5];

/** Minimum feed points of each stage. */
export const STAGE_THRESHOLDS: Record<Stage, number> = { 1: 0, 2: 10, 3: 30, 4: 70, 5: 150 };

export const STAGE_NAMES: Record<Stage, string> = {
  1: "Seed",
  2: "Sprout",
  3: "Bulb",
  4: "Bloom",
  5: "Guardian",
};

export const MAX_FREE_STAGE = 3;
export const MAX_POINTS_PER_RESCUE = 4;

export const INITIAL_MASCOT: Mascot = {
  feedPoints: 0,
  stage: 1,
  cosmeticId: null,
  lastFedDate: null,
  streak: 0,
  bestStreak: 0,
};

/** True also when `lastFedDate` is after `today`, as after westward travel or a clock change. */
export function isFedToday({ lastFedDate }: Mascot, today: LocalDate): boolean {
  return lastFedDate !== null && today <= lastFedDate;
}

/** Returns the stored streak while a rescue on `today` would still continue it, and 0 afterwards. */
export function getRunningStreak({ lastFedDate, streak }: Mascot, today: LocalDate): number {
  return lastFedDate !== null && countDaysBetween(lastFedDate, today) <= 1 ? streak : 0;
}

/** Applies one completed rescue of `itemCount` newly rescued items. Does not change `stage`. */
export function feed(mascot: Mascot, itemCount: number, today: LocalDate): Mascot {
  const feedPoints = mascot.feedPoints + Math.min(MAX_POINTS_PER_RESCUE, 1 + itemCount);
  if (isFedToday(mascot, today)) return { ...mascot, feedPoints };

  const streak = getRunningStreak(mascot, today) + 1;
  const bestStreak = Math.max(mascot.bestStreak, streak);
  return { ...mascot, feedPoints, lastFedDate: today, streak, bestStreak };
}

/** Returns the highest stage that `points` reach, capped at `MAX_FREE_STAGE` unless `isPro`. */
export function visibleStage(points: number, isPro: boolean): Stage {
  return STAGES.reduce((highest, stage) =>
    points >= STAGE_THRESHOLDS[stage] && (isPro || stage <= MAX_FREE_STAGE) ? stage : highest,
  );
}
