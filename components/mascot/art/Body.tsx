import { Circle, Ellipse, G, Path } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

import { Arms } from "./Arms";
import { Bulb } from "./Bulb";
import { getGirthTransform, SIDES, type PipAppearance } from "./geometry";

const FEET = (
  <Path
    d="M-11 42V52Q-11 58-18 58H-27C-35 58-36 50-29 47V36ZM11 42V52Q11 58 18 58H27C35 58 36 50 29 47V36Z"
    fill={colors.skinDark}
  />
);

const HUSK_INTERIOR = (
  <Path
    d="M-61 6L-52-4L52-4L61 6L50 40H-50Z"
    fill={colors.huskDeep}
    stroke={colors.huskDeep}
    strokeWidth={2}
  />
);

const HUSK_RIM = "M-62 6L-48 25L-35 20L-22 33L-9 29L3 35L17 29L27 33L38 20L49 24L62 6";

const HUSK = (
  <>
    <Path d={`${HUSK_RIM}C67 42 40 66 0 66C-40 66-67 42-62 6Z`} fill={colors.husk} />
    <Path d="M62 6C67 42 40 66 0 66C-14 66-26 63-36 58C6 66 48 52 55 16Z" fill={colors.huskDark} />
    <Path
      d="M-46 36Q-42 45-34 50M-20 43Q-18 50-14 54M6 45V54M30 42Q28 47 25 50"
      stroke={colors.huskDark}
      strokeWidth={3}
    />
    <Path d={HUSK_RIM} stroke={colors.huskLight} strokeWidth={4} />
  </>
);

const CAPE_CLASP = (
  <>
    <Path d="M-51 20Q-32 37 0 38Q32 37 51 20" stroke={colors.leafDark} strokeWidth={3.2} />
    <Circle cy={38} r={5.4} fill={colors.gold} stroke={colors.goldDark} strokeWidth={1.5} />
  </>
);

const STAFF = (
  <G transform="translate(67 14) rotate(4)">
    <Path d="M0-72V44" stroke={colors.huskDark} strokeWidth={6.5} />
    <Path
      d="M0-66C-10-70-16-80-16-91C-16-103-8-110 0-110C8-110 16-103 16-91C16-80 10-70 0-66Z"
      fill={colors.huskLight}
      stroke={colors.huskDark}
      strokeWidth={2.5}
    />
    <Ellipse cx={0.5} cy={-90} rx={9.5} ry={13.5} fill={colors.husk} />
    <Path d="M-4-86Q-6-93-2-98" stroke={colors.huskLight} strokeWidth={2.5} />
    <Path d="M-4-7A8 8 0 1 1-4 7" fill={colors.skin} stroke={colors.skinDark} strokeWidth={2} />
  </G>
);

/** The bulb with its limbs, cheeks and whatever the stage adds below the head. */
export function Body({ stage, mood }: PipAppearance) {
  return (
    <G transform={getGirthTransform(stage)}>
      {stage === 1 ? HUSK_INTERIOR : FEET}
      <Arms stage={stage} mood={mood} depth="back" />
      <Bulb />
      {SIDES.map((side) => (
        <Ellipse key={side} cx={side * 38} cy={13} rx={7.5} ry={4.8} fill={colors.cheek} />
      ))}
      {stage === 1 && HUSK}
      {stage === 4 && CAPE_CLASP}
      {stage === 5 && STAFF}
      <Arms stage={stage} mood={mood} depth="front" />
    </G>
  );
}
