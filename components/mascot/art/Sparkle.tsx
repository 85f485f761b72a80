import { Path } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

export function Sparkle({ transform }: { transform: string }) {
  return (
    <Path
      d="M0-8Q1.5-1.5 8 0Q1.5 1.5 0 8Q-1.5 1.5-8 0Q-1.5-1.5 0-8Z"
      fill={colors.gold}
      stroke={colors.gold}
      strokeWidth={1.2}
      transform={transform}
    />
  );
}
