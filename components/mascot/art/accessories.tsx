/** Eyewear and neckwear, drawn in body coordinates. */
import { Circle, G, Path } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

import { EYE_OFFSET_X, EYE_Y, SIDES } from "./geometry";

export const SPECTACLES = (
  <G stroke={colors.navy} strokeWidth={3.6}>
    {SIDES.map((side) => (
      <Circle key={side} cx={side * EYE_OFFSET_X} cy={EYE_Y} r={17.5} />
    ))}
    <Path d="M-4-8Q0-11 4-8M-40-8L-48-11M40-8L48-11" />
  </G>
);

export const SUNGLASSES = (
  <>
    <Path d="M-5-13Q0-16 5-13M-38-14L-47-16M38-14L47-16" stroke={colors.white} strokeWidth={4} />
    <Path
      d="M-33-21H-10Q-4-21-4-14C-4 2-10 11-21 11C-33 11-39 2-39-14Q-39-21-33-21ZM33-21H10Q4-21 4-14C4 2 10 11 21 11C33 11 39 2 39-14Q39-21 33-21Z"
      fill={colors.navy}
      stroke={colors.white}
      strokeWidth={3.4}
    />
    <Path d="M-31-5L-22-14M-26 1L-22-3M12-5L21-14M17 1L21-3" stroke={colors.sky} strokeWidth={3} />
  </>
);

export const SCARF = (
  <>
    <Path
      d="M22 38L38 33L48 54L31 60Z"
      fill={colors.goldDark}
      stroke={colors.goldDark}
      strokeWidth={3}
    />
    <Path d="M29 52L44 47" stroke={colors.white} strokeWidth={3} />
    <Path d="M-47 25Q0 50 47 25" stroke={colors.gold} strokeWidth={14} />
    <Path
      d="M-34 25L-38 35M-17 30L-19 41M1 32V43M19 30L21 41M35 25L39 34"
      stroke={colors.white}
      strokeWidth={3.2}
    />
  </>
);

export const BOW_TIE = (
  <G transform="translate(0 38) rotate(-4)">
    <Path
      d="M0 0L-19-9Q-23 0-19 9ZM0 0L19-9Q23 0 19 9Z"
      fill={colors.blue}
      stroke={colors.blue}
      strokeWidth={5}
    />
    <Path
      d="M-17-5h.1M-16 5h.1M-10 0h.1M17-5h.1M16 5h.1M10 0h.1"
      stroke={colors.white}
      strokeWidth={3.2}
    />
    <Circle r={5.8} fill={colors.blueDark} />
  </G>
);

export const BANDANA = (
  <>
    <Path d="M-49 23Q-60 12-67 19Q-62 27-49 25Q-63 28-61 38Q-51 37-49 23Z" fill={colors.tealDark} />
    <Path
      d="M-50 21Q0 41 50 21Q40 42 0 56Q-40 42-50 21Z"
      fill={colors.teal}
      stroke={colors.teal}
      strokeWidth={3}
    />
    <Path
      d="M-35 32h.1M-22 40h.1M-11 36h.1M0 48h.1M11 36h.1M22 40h.1M35 32h.1"
      stroke={colors.white}
      strokeWidth={4}
    />
  </>
);
