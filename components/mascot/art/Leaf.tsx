import { G, Path } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

export const LOBED_LEAF_OUTLINE =
  "M0-10C-9-10-16-16-12-24C-21-25-24-35-17-41C-21-54-10-68 4-68C17-66 24-53 18-41C24-34 21-25 12-24C15-16 9-10 0-10Z";

/** Each shape grows upwards from the origin. `half` is the shaded right half of `outline`. */
const SHAPES = {
  heart: {
    outline: "M0-14C-14-18-27-31-26-45C-25-59-8-63 0-53C8-63 25-59 26-45C27-31 14-18 0-14Z",
    half: "M0-53C8-63 25-59 26-45C27-31 14-18 0-14Z",
    veins: "M0-14V-41",
  },
  lobed: {
    outline: LOBED_LEAF_OUTLINE,
    half: "M4-68C17-66 24-53 18-41C24-34 21-25 12-24C15-16 9-10 0-10Q-1-42 4-68Z",
    veins: "M0-12Q0-36 2-55M0-27L-9-34M0-27L9-34M1-40L-7-48M1-40L10-48",
  },
  pointed: {
    outline: "M0 0C-20-14-22-46 4-72C22-48 20-14 0 0Z",
    half: "M4-72C22-48 20-14 0 0Q-2-40 4-72Z",
    veins: "M0-6Q-1-34 2-56",
  },
};

const TONES = {
  light: { lit: colors.leafLight, shaded: colors.leaf, vein: colors.leafPale },
  medium: { lit: colors.leaf, shaded: colors.leafDark, vein: colors.leafLight },
  dark: { lit: colors.leafDark, shaded: colors.leafDeep, vein: colors.leaf },
};

interface LeafProps {
  shape: keyof typeof SHAPES;
  tone: keyof typeof TONES;
  transform: string;
}

export function Leaf({ shape, tone, transform }: LeafProps) {
  const { outline, half, veins } = SHAPES[shape];
  const { lit, shaded, vein } = TONES[tone];
  return (
    <G transform={transform}>
      {shape !== "pointed" && <Path d="M0 4V-18" stroke={shaded} strokeWidth={6} />}
      <Path d={outline} fill={lit} />
      <Path d={half} fill={shaded} />
      <Path d={veins} stroke={vein} strokeWidth={2.2} />
    </G>
  );
}
