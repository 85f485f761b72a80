/** Hats, drawn in body coordinates. Each covers the crown and leaves the eyes clear. */
import { Circle, G, Path } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

import { Blossom } from "./Blossom";

export const CHEF_HAT = (
  <G transform="rotate(-15)">
    <Path
      d="M-23-50C-44-54-40-82-19-79C-13-97 13-97 19-79C40-82 44-54 23-50Z"
      fill={colors.white}
      stroke={colors.steel}
      strokeWidth={1.8}
    />
    <Path
      d="M-11-55Q-12-62-15-67M0-56V-70M11-55Q12-62 15-67"
      stroke={colors.steelLight}
      strokeWidth={3.5}
    />
    <Path
      d="M-25-50Q0-57 25-50L26-36Q0-43-26-36Z"
      fill={colors.steelLight}
      stroke={colors.steel}
      strokeWidth={1.8}
    />
  </G>
);

export const BOBBLE_HAT = (
  <G transform="rotate(-10)">
    <Path d="M-39-36C-38-60-20-71 0-71C20-71 38-60 39-36Z" fill={colors.blue} />
    <Path d="M-28-52L-20-58L-10-53L0-60L10-53L20-58L28-52" stroke={colors.white} strokeWidth={3} />
    <Path d="M-38-32Q0-46 38-32" stroke={colors.blueDark} strokeWidth={14} />
    <Path
      d="M-33-37L-31-30M-17-41L-16-34M0-43V-35M17-41L16-34M33-37L31-30"
      stroke={colors.blue}
      strokeWidth={2.5}
    />
    <Circle cy={-77} r={10} fill={colors.white} stroke={colors.steel} strokeWidth={1.6} />
  </G>
);

export const SUN_HAT = (
  <G transform="rotate(-9)">
    <Path
      d="M-66-29C-58-56 58-56 66-29C64-22 44-34 0-34C-44-34-64-22-66-29Z"
      fill={colors.gold}
      stroke={colors.goldDark}
      strokeWidth={2}
    />
    <Path
      d="M-29-44C-30-78 30-78 29-44Z"
      fill={colors.goldLight}
      stroke={colors.goldDark}
      strokeWidth={2}
    />
    <Path d="M-27-46Q0-50 27-46" stroke={colors.blueDark} strokeWidth={8} />
    <Blossom fill={colors.petal} transform="translate(-21 -49) scale(0.8)" />
  </G>
);

export const PARTY_HAT = (
  <G transform="rotate(-24)">
    <Path d="M-21-42L0-92L21-42Q0-34-21-42Z" fill={colors.blue} />
    <Path d="M-15-56L11-66L14-59L-19-47ZM-8-73L6-78L8.5-72L-11.5-65Z" fill={colors.white} />
    <Path d="M-21-42Q0-34 21-42" stroke={colors.gold} strokeWidth={6} />
    <Circle cy={-92} r={6.5} fill={colors.gold} />
  </G>
);

export const COLANDER = (
  <G transform="rotate(-9)">
    <Path
      d="M-42-33C-62-28-62-48-40-43M42-33C62-28 62-48 40-43M-12-71H12"
      stroke={colors.steelDark}
      strokeWidth={4.5}
    />
    <Path
      d="M-42-32C-42-58-22-70 0-70C22-70 42-58 42-32Q0-42-42-32Z"
      fill={colors.steel}
      stroke={colors.steelDark}
      strokeWidth={1.6}
    />
    <Path
      d="M-29-46h.1M-15-48h.1M0-49h.1M15-48h.1M29-46h.1M-20-57h.1M-7-60h.1M7-60h.1M20-57h.1"
      stroke={colors.navy}
      strokeWidth={4}
    />
    <Path d="M-43-31Q0-42 43-31" stroke={colors.steelDark} strokeWidth={8.5} />
    <Path d="M-43-31Q0-42 43-31" stroke={colors.steelLight} strokeWidth={5.5} />
  </G>
);

export const EARMUFFS = (
  <>
    <Path d="M-51-14C-48-58 48-58 51-14" stroke={colors.blueDark} strokeWidth={6.5} />
    {[-52, 52].map((x) => (
      <G key={x} transform={`translate(${x} -12)`}>
        <Path
          d="M0-15A6 6 0 0 1 9-10A7 7 0 0 1 12 0A7 7 0 0 1 9 10A6 6 0 0 1 0 15A6 6 0 0 1-9 10A7 7 0 0 1-12 0A7 7 0 0 1-9-10A6 6 0 0 1 0-15Z"
          fill={colors.white}
          stroke={colors.blue}
          strokeWidth={2}
        />
        <Path d="M0-3V3" stroke={colors.sky} strokeWidth={12} />
      </G>
    ))}
  </>
);
