import { G, Path } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

import { SIDES, type PipAppearance } from "./geometry";

const CAPE_HALF = (
  <>
    <Path d="M0 0H50L70 42C68 53 56 56 47 50C40 57 28 56 22 51H0Z" fill={colors.leafDeep} />
    <Path
      d="M46-16C72-10 74 22 92 36C87 45 78 46 72 43C68 50 58 51 52 45C44 40 40 20 46-16Z"
      fill={colors.leafLight}
    />
    <Path
      d="M46-16Q58 26 92 36C87 45 78 46 72 43C68 50 58 51 52 45C44 40 40 20 46-16Z"
      fill={colors.leaf}
    />
    <Path
      d="M54 4Q65 25 82 32M61 15L56 35M70 25L68 37"
      stroke={colors.leafPale}
      strokeWidth={2.2}
    />
  </>
);

const WING = (
  <>
    <Path
      d="M40-6C48-34 72-46 100-48C104-36 100-26 92-21C98-12 92-1 81 0C83 11 72 18 62 14C58 21 46 21 40 14Z"
      fill={colors.leafLight}
    />
    <Path
      d="M100-48C104-36 100-26 92-21C98-12 92-1 81 0C83 11 72 18 62 14C58 21 46 21 40 14Q58-26 100-48Z"
      fill={colors.leaf}
    />
    <Path
      d="M46 3Q62-25 90-42M74-30L88-28M63-19L82-10M55-9L69 5M74-30L74-38M63-19L61-29"
      stroke={colors.leafPale}
      strokeWidth={2.2}
    />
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
