import { Circle, Ellipse, G, Path } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

import { EXPRESSIONS } from "./expressions";
import { EYE_OFFSET_X, EYE_Y, SIDES, type PipAppearance } from "./geometry";

const CLOSED_EYES = {
  smiling: "M-30-1Q-20-16-10-1M30-1Q20-16 10-1",
  sleeping: "M-30-3Q-20 7-10-2M30-3Q20 7 10-2",
};

/** Inward shift of each pupil, so that both appear to focus on the viewer. */
const CONVERGENCE = 1.1;

export function Eyes({ mood }: Pick<PipAppearance, "mood">) {
  const { eyes } = EXPRESSIONS[mood];
  if (typeof eyes === "string") {
    return <Path d={CLOSED_EYES[eyes]} stroke={colors.ink} strokeWidth={4.5} />;
  }
  return SIDES.map((side) => (
    <G key={side} transform={`translate(${side * EYE_OFFSET_X} ${EYE_Y})`}>
      <Ellipse rx={13} ry={14.5} fill={colors.white} />
      <G transform={`translate(${eyes.gazeX - side * CONVERGENCE} ${eyes.gazeY + 0.5})`}>
        <Ellipse rx={9.6} ry={11.2} fill={colors.ink} />
        <Path d="M-7 4Q0 8 7 4Q5 9.6 0 9.6Q-5 9.6-7 4Z" fill={colors.iris} />
        <Circle cx={-3.2} cy={-4.6} r={3.7} fill={colors.white} />
        <Circle cx={4} cy={3.4} r={1.6} fill={colors.white} />
      </G>
    </G>
  ));
}
