import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import type { Stage } from "@/domain/model";
import { mascotColors as colors } from "@/styles/mascotColors";

import { Blossom } from "./Blossom";
import { EXPRESSIONS } from "./expressions";
import { CROWN_Y, type PipAppearance } from "./geometry";
import { Leaf } from "./Leaf";

const FOLIAGE: Record<Stage, ReactElement> = {
  1: (
    <>
      <Path d="M16 6Q18-12 28-21" stroke={colors.leaf} strokeWidth={5.5} />
      <Leaf shape="pointed" tone="light" transform="translate(25 -18) rotate(42) scale(0.72 0.5)" />
    </>
  ),
  2: (
    <>
      <Path d="M0 4V-10" stroke={colors.leaf} strokeWidth={7} />
      <Leaf shape="heart" tone="light" transform="translate(-1 -11) rotate(-46) scale(0.8)" />
      <Leaf shape="heart" tone="light" transform="translate(1 -11) rotate(36) scale(0.94)" />
    </>
  ),
  3: (
    <>
      <Leaf shape="lobed" tone="dark" transform="translate(4 0) rotate(62) scale(0.85)" />
      <Leaf shape="lobed" tone="medium" transform="translate(-5 0) rotate(-32) scale(0.8)" />
      <Leaf shape="lobed" tone="light" transform="rotate(16) scale(1.08)" />
    </>
  ),
  4: (
    <>
      <Leaf shape="lobed" tone="medium" transform="translate(-4 0) rotate(-46) scale(-0.85 0.85)" />
      <Leaf shape="lobed" tone="light" transform="translate(4 0) rotate(48) scale(0.85)" />
      <Path d="M0 2Q-5-26 2-50" stroke={colors.leaf} strokeWidth={5} />
      <Blossom fill={colors.lilac} transform="translate(3 -57) rotate(12) scale(1.9)" />
    </>
  ),
  5: (
    <>
      <Leaf shape="lobed" tone="dark" transform="translate(-5 -2) rotate(-28) scale(-0.8 0.88)" />
      <Leaf shape="lobed" tone="dark" transform="translate(5 -2) rotate(28) scale(0.8 0.88)" />
      <Leaf shape="lobed" tone="light" transform="rotate(-2) scale(1 1.1)" />
    </>
  ),
};

/** The leaves on top of the head. They tilt with the mood. */
export function Foliage({ stage, mood }: PipAppearance) {
  return (
    <G transform={`translate(0 ${CROWN_Y}) rotate(${EXPRESSIONS[mood].foliageTilt})`}>
      {FOLIAGE[stage]}
    </G>
  );
}
