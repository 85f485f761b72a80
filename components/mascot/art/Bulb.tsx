import { useId } from "react";
import { Defs, Path, RadialGradient, Stop } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

export const BULB_OUTLINE =
  "M47 28C39 40 24 46 11 50Q0 54-11 50C-24 46-39 40-47 28C-52 21-55 13-55 3C-55-28-28-48 0-48C28-48 55-28 55 3C55 13 52 21 47 28Z";

/** The radish itself, without limbs or face. */
export function Bulb() {
  const skinId = useId();
  const shadeId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={skinId} gradientUnits="userSpaceOnUse" cx={0} cy={120} r={170}>
          <Stop offset={0.46} stopColor={colors.belly} />
          <Stop offset={0.53} stopColor={colors.cheek} />
          <Stop offset={0.61} stopColor={colors.skin} />
          <Stop offset={0.8} stopColor={colors.skin} />
          <Stop offset={1} stopColor={colors.skinLight} />
        </RadialGradient>
        {/* A hard stop gives a crescent of shade without a clip path, which Android aliases. */}
        <RadialGradient id={shadeId} gradientUnits="userSpaceOnUse" cx={-11} cy={-10} r={75}>
          <Stop offset={0.77} stopColor={colors.skinShade} stopOpacity={0} />
          <Stop offset={0.78} stopColor={colors.skinShade} stopOpacity={0.17} />
        </RadialGradient>
      </Defs>
      <Path d={BULB_OUTLINE} fill={`url(#${skinId})`} />
      <Path d="M-13 41Q-8 42.5-3 42M4 46.5Q8 46.5 11 45" stroke={colors.cheek} strokeWidth={1.8} />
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
