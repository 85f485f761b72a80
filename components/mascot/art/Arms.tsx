import { Path } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

import { EXPRESSIONS, type ArmPose } from "./expressions";
import type { PipAppearance } from "./geometry";

type Depth = "back" | "front";

/** Poses of the arm on the viewer's right; the other is mirrored. Paths are open at the shoulder. */
const POSES: Record<ArmPose, { path: string; depth: Depth }> = {
  down: { path: "M50 4C61 10 68 21 65 28C62 34 53 31 46 24", depth: "back" },
  out: { path: "M50 5C58 7 64 6 69 7C76 9 76 18 68 21C61 24 54 24 46 23", depth: "back" },
  up: { path: "M50 3C56 1 58-4 61-8C66-14 75-10 73-1C71 11 61 20 47 22", depth: "back" },
  belly: { path: "M44 20C40 24 35 25 30 26C22 28 23 38 31 38C41 38 49 32 52 20", depth: "front" },
  cheek: { path: "M43 22C39 22 35 20 32 18C25 14 19 22 25 28C31 34 40 35 47 29", depth: "front" },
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
        fill={side === 1 && depth === "back" ? colors.skinMedium : colors.skin}
        stroke={colors.skinDark}
        strokeWidth={depth === "front" ? 2.4 : 0}
        transform={`scale(${side} 1)`}
      />
    ));
}
