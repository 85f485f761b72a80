import { useId } from "react";
import { Defs, LinearGradient, Path, RadialGradient, Stop } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

const LOWER_EDGE = "M47 28C37 42 18 50 0 50C-18 50-37 42-47 28";
export const BULB_OUTLINE = `${LOWER_EDGE}C-52 21-55 13-55 4C-55-26-28-48 0-48C28-48 55-26 55 4C55 13 52 21 47 28Z`;
export const BELLY_OUTLINE = `${LOWER_EDGE}Q-38 24-30 32Q-20 26-11 34Q0 27 11 34Q20 26 30 32Q38 24 47 28Z`;

/** The radish itself, without limbs or face. */
export function Bulb() {
  const skinId = useId();
  const shadeId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={skinId} x1="20%" y1="0%" x2="55%" y2="70%">
          <Stop offset={0} stopColor={colors.skinLight} />
          <Stop offset={1} stopColor={colors.skin} />
        </LinearGradient>
        {/* A hard stop gives a crescent of shade without a clip path, which Android aliases. */}
        <RadialGradient id={shadeId} gradientUnits="userSpaceOnUse" cx={-13} cy={-17} r={80}>
          <Stop offset={0.77} stopColor={colors.skinShade} stopOpacity={0} />
          <Stop offset={0.78} stopColor={colors.skinShade} stopOpacity={0.17} />
        </RadialGradient>
      </Defs>
      <Path d={BULB_OUTLINE} fill={`url(#${skinId})`} />
      <Path d={BELLY_OUTLINE} fill={colors.belly} />
      <Path d={LOWER_EDGE} stroke={colors.root} strokeWidth={1} />
      <Path d={BULB_OUTLINE} fill={`url(#${shadeId})`} />
      <Path
        d="M-39-24Q-33-33-22-38M-44-15L-44.2-14.5"
        stroke={colors.white}
        strokeOpacity={0.55}
        strokeWidth={4.5}
      />
    </>
  );
}
