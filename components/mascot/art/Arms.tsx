import { Path } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

import { EXPRESSIONS, type ArmPose } from "./expressions";
import type { PipAppearance } from "./geometry";

type Depth = "back" | "front";

/** Poses of the arm on the viewer's right; the other arm is mirrored. */
const POSES: Record<ArmPose, { path: string; depth: Depth }> = {
  down: { path: "M48 10Q59 17 60 29", depth: "back" },
  out: { path: "M48 14Q60 18 69 13", depth: "back" },
  up: { path: "M48 12Q63 8 68-7", depth: "back" },
  belly: { path: "M49 19Q44 33 29 34", depth: "front" },
  cheek: { path: "M48 22Q38 32 29 23", depth: "front" },
};

/** Draws those arms that the mood puts at `depth` relative to the bulb. */
export function Arms({ stage, mood, depth }: PipAppearance & { depth: Depth }) {
  if (stage < 3) return null;
  const [leftPose, rightPose] = EXPRESSIONS[mood].arms;
  const arms = [
    { side: -1, ...POSES[leftPose] },
    // The Guardian's right arm always holds the staff.
    { side: 1, ...POSES[stage === 5 ? "out" : rightPose] },
  ];
  return arms
    .filter((arm) => arm.depth === depth)
    .map(({ side, path }) => (
      <Path
        key={side}
        d={path}
        stroke={colors.skinDark}
        strokeWidth={13}
        transform={`scale(${side} 1)`}
      />
    ));
}
