import { memo } from "react";
import { Path, Svg } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

import { BULB_OUTLINE } from "./art/Bulb";
import { LOBED_LEAF_OUTLINE } from "./art/Leaf";

/** Pip's head in flat colours. Every header mounts one, so it has few nodes and no gradients. */
export const PipLogo = memo(function PipLogo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="-74 -95 148 148" aria-hidden>
      <Path
        d={LOBED_LEAF_OUTLINE}
        fill={colors.leafDeep}
        transform="translate(2 -38) rotate(58) scale(0.72)"
      />
      <Path
        d={LOBED_LEAF_OUTLINE}
        fill={colors.leafDark}
        transform="translate(-2 -37) rotate(-38) scale(0.68)"
      />
      <Path
        d={LOBED_LEAF_OUTLINE}
        fill={colors.leaf}
        transform="translate(0 -35) rotate(10) scale(0.86)"
      />
      <Path d={BULB_OUTLINE} fill={colors.skin} />
      <Path d="M35 40Q24 46 11 50Q0 54-11 50Q-24 46-35 40Q0 24 35 40Z" fill={colors.belly} />
      <Path d="M-21-7V-4M21-7V-4" stroke={colors.white} strokeWidth={29} strokeLinecap="round" />
      <Path d="M-20-6V-3M20-6V-3" stroke={colors.ink} strokeWidth={20} strokeLinecap="round" />
      <Path d="M-23-9h.1M17-9h.1" stroke={colors.white} strokeWidth={8} strokeLinecap="round" />
      <Path d="M-10 13H10C9 27-9 27-10 13Z" fill={colors.mouth} />
    </Svg>
  );
});
