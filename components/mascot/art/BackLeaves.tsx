import { G } from "react-native-svg";

import { SIDES, type PipAppearance } from "./geometry";
import { Leaf } from "./Leaf";

const CAPE_HALF = (
  <>
    <Leaf shape="pointed" tone="dark" transform="translate(14 -4) rotate(152) scale(-1.3 0.96)" />
    <Leaf shape="pointed" tone="medium" transform="translate(34 -6) rotate(144) scale(-1.2 1.08)" />
  </>
);

const WING = (
  <>
    <Leaf shape="pointed" tone="dark" transform="translate(36 8) rotate(100) scale(-0.8 0.8)" />
    <Leaf shape="pointed" tone="medium" transform="translate(36 0) rotate(72) scale(-0.95 1)" />
    <Leaf shape="pointed" tone="light" transform="translate(34 -6) rotate(45) scale(-1.1 1.28)" />
  </>
);

/** The Bloom's cape or the Guardian's wings. */
export function BackLeaves({ stage }: Pick<PipAppearance, "stage">) {
  if (stage < 4) return null;
  return SIDES.map((side) => (
    <G key={side} transform={`scale(${side} 1)`}>
      {stage === 4 ? CAPE_HALF : WING}
    </G>
  ));
}
