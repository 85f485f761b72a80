import type { ReactElement } from "react";
import { Ellipse, G, Path } from "react-native-svg";

import type { Mood } from "@/domain/mascotMood";
import { mascotColors as colors } from "@/styles/mascotColors";

import { MOUTH_Y, type PipAppearance } from "./geometry";

const OPEN_SMILE = (
  <>
    <Path d="M-7-2Q0 0 7-2Q9.5-2 9 1C8 8 4 11 0 11C-4 11-8 8-9 1Q-9.5-2-7-2Z" fill={colors.mouth} />
    <Path d="M-5.4 7.6Q0 2 5.4 7.6Q3 10.2 0 10.2Q-3 10.2-5.4 7.6Z" fill={colors.tongue} />
  </>
);

const MOUTHS: Record<Mood, ReactElement> = {
  happy: OPEN_SMILE,
  hungry: (
    <>
      <Path d="M0 5C0 14 11 13 8 2Z" fill={colors.tongue} stroke={colors.mouth} strokeWidth={1.6} />
      <Path d="M-9 1Q0 8 9 1" stroke={colors.mouth} strokeWidth={3.4} />
    </>
  ),
  worried: <Path d="M-6 7Q0 1 6 7" stroke={colors.mouth} strokeWidth={3.4} />,
  asleep: <Ellipse cy={3} rx={3.4} ry={4} fill={colors.mouth} />,
  curious: <Path d="M-6 3Q2 8 8 1" stroke={colors.mouth} strokeWidth={3.4} />,
  delighted: <G transform="translate(0 -3) scale(1.4)">{OPEN_SMILE}</G>,
  eating: (
    <>
      <Path
        d="M-10-1Q0 1 10-1Q15-1 14.5 5C14 16 8 22 0 22C-8 22-14 16-14.5 5Q-15-1-10-1Z"
        fill={colors.mouth}
      />
      <Path d="M-9 16.5Q0 8 9 16.5Q5 21 0 21Q-5 21-9 16.5Z" fill={colors.tongue} />
    </>
  ),
  chewing: (
    <Path
      d="M-10 4Q-5 9 0 4Q5 9 10 4M-14-1Q-9 4-14 9M14-1Q9 4 14 9"
      stroke={colors.mouth}
      strokeWidth={3}
    />
  ),
};

export function Mouth({ mood }: Pick<PipAppearance, "mood">) {
  return <G transform={`translate(0 ${MOUTH_Y})`}>{MOUTHS[mood]}</G>;
}
