import type { Mood } from "@/domain/mascotMood";

export type ArmPose = "down" | "out" | "up" | "belly" | "cheek";

interface Expression {
  /** A pupil offset for open eyes, or the shape of closed ones. */
  eyes: { gazeX: number; gazeY: number } | "smiling" | "sleeping";
  /** Path of both eyebrows. */
  brows?: string;
  arms: readonly [left: ArmPose, right: ArmPose];
  /** Clockwise rotation in degrees. */
  foliageTilt: number;
}

export const EXPRESSIONS: Record<Mood, Expression> = {
  happy: { eyes: { gazeX: 0, gazeY: 0 }, arms: ["up", "down"], foliageTilt: 0 },
  hungry: {
    eyes: { gazeX: 0, gazeY: -1.4 },
    brows: "M-29-23Q-24-27-17-26M29-23Q24-27 17-26",
    arms: ["belly", "belly"],
    foliageTilt: -4,
  },
  worried: {
    eyes: { gazeX: 0, gazeY: 1 },
    brows: "M-30-21Q-19-22-12-28M30-21Q19-22 12-28",
    arms: ["cheek", "cheek"],
    foliageTilt: 9,
  },
  asleep: { eyes: "sleeping", arms: ["down", "down"], foliageTilt: 12 },
  curious: {
    eyes: { gazeX: 0.9, gazeY: -1.2 },
    brows: "M-27-24Q-21-26-14-24M13-27Q20-32 28-26",
    arms: ["down", "out"],
    foliageTilt: 5,
  },
  delighted: { eyes: "smiling", arms: ["up", "up"], foliageTilt: 0 },
  eating: { eyes: { gazeX: 0, gazeY: -1 }, arms: ["out", "out"], foliageTilt: 0 },
  chewing: { eyes: "smiling", arms: ["belly", "belly"], foliageTilt: 0 },
};
