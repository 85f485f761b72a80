import { Circle, Ellipse, G, Path } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

import { Arms } from "./Arms";
import { Bulb } from "./Bulb";
import { getGirthTransform, SIDES, type PipAppearance } from "./geometry";
import { Leaf } from "./Leaf";

const TAIL_AND_FEET = (
  <>
    <Path
      d="M26 34C40 44 52 48 57 44C60 41 58 38 60 37C64 37 66 44 61 49C53 56 36 53 20 45Z"
      fill={colors.root}
    />
    <Path
      d="M-9 44V53Q-9 58-15 58H-27Q-33 58-32 53Q-31 49-26 47V40ZM9 44V53Q9 58 15 58H27Q33 58 32 53Q31 49 26 47V40Z"
      fill={colors.skinDark}
    />
  </>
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

const CAPE_COLLAR = (
  <>
    {SIDES.map((side) => (
      <Leaf
        key={side}
        shape="pointed"
        tone="medium"
        transform={`scale(${side} 1) translate(0 38) rotate(80) scale(-0.42 0.76)`}
      />
    ))}
    <Circle cy={38} r={5} fill={colors.gold} stroke={colors.goldDark} strokeWidth={1.5} />
  </>
);

const STAFF = (
  <G transform="translate(71 13) rotate(6)">
    <Path d="M0-44V48" stroke={colors.huskDark} strokeWidth={6.5} />
    <Path
      d="M0-36C-10-40-15-50-15-60C-15-72-8-79 0-79C8-79 15-72 15-60C15-50 10-40 0-36Z"
      fill={colors.huskLight}
      stroke={colors.huskDark}
      strokeWidth={2.5}
    />
    <Ellipse cx={0.5} cy={-60} rx={8.5} ry={12.5} fill={colors.husk} />
    <Circle r={8} fill={colors.skin} />
  </G>
);

/** The bulb with its limbs, cheeks and whatever the stage adds below the head. */
export function Body({ stage, mood }: PipAppearance) {
  return (
    <G transform={getGirthTransform(stage)}>
      {stage === 1 ? HUSK_INTERIOR : TAIL_AND_FEET}
      <Arms stage={stage} mood={mood} depth="back" />
      <Bulb />
      {SIDES.map((side) => (
        <Ellipse key={side} cx={side * 37} cy={12} rx={8} ry={5.2} fill={colors.cheek} />
      ))}
      {stage === 1 && HUSK}
      {stage === 4 && CAPE_COLLAR}
      {stage === 5 && STAFF}
      <Arms stage={stage} mood={mood} depth="front" />
    </G>
  );
}
