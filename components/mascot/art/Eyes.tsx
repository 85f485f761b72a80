import { Circle, Ellipse, G, Path } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

import { EXPRESSIONS } from "./expressions";
import { EYE_OFFSET_X, EYE_Y, SIDES, type PipAppearance } from "./geometry";

const CLOSED_EYES = {
  smiling: "M-32-1Q-22-16-12-1M32-1Q22-16 12-1",
  sleeping: "M-32-2Q-22 8-12-1M32-2Q22 8 12-1",
};

/** Inward shift of each pupil, so that both appear to focus on the viewer. */
const CONVERGENCE = 1.7;

export function Eyes({ mood }: Pick<PipAppearance, "mood">) {
  const { eyes } = EXPRESSIONS[mood];
  if (typeof eyes === "string") {
    return <Path d={CLOSED_EYES[eyes]} stroke={colors.ink} strokeWidth={4.5} />;
  }
  return SIDES.map((side) => (
    <G key={side} transform={`translate(${side * EYE_OFFSET_X} ${EYE_Y})`}>
      <Ellipse rx={12.8} ry={14.4} fill={colors.white} />
      <G transform={`translate(${eyes.gazeX - side * CONVERGENCE} ${eyes.gazeY})`}>
        <Ellipse rx={10} ry={12} fill={colors.ink} />
        <Path d="M-7.5 4Q0 8 7.5 4Q5.5 10.4 0 10.4Q-5.5 10.4-7.5 4Z" fill={colors.iris} />
        <Circle cx={-3.2} cy={-4.6} r={3.7} fill={colors.white} />
        <Circle cx={4} cy={3.4} r={1.6} fill={colors.white} />
      </G>
    </G>
  ));
}
