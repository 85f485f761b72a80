import { Circle, G, Path } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

const PETALS =
  "M-3.5-4.9A4.7 4.7 0 1 1 3.5-4.9A4.7 4.7 0 1 1 5.7 1.9A4.7 4.7 0 1 1 0 6A4.7 4.7 0 1 1-5.7 1.9A4.7 4.7 0 1 1-3.5-4.9Z";

interface BlossomProps {
  fill: string;
  transform: string;
}

export function Blossom({ fill, transform }: BlossomProps) {
  return (
    <G transform={transform}>
      <Path d={PETALS} fill={fill} stroke={colors.lilacDark} strokeWidth={0.9} />
      <Circle r={3.7} fill={colors.gold} />
    </G>
  );
}
