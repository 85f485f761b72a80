import { useId } from "react";
import { Circle, Defs, RadialGradient, Stop, Svg } from "react-native-svg";

import { mascotColors } from "@/styles/mascotColors";

export function LightOrb({ size }: { size: number }) {
  const lightId = useId();
  return (
    <Svg aria-hidden width={size} height={size}>
      <Defs>
        <RadialGradient id={lightId}>
          <Stop offset={0.5} stopColor={mascotColors.white} />
          <Stop offset={0.72} stopColor={mascotColors.sunlight} />
          <Stop offset={1} stopColor={mascotColors.goldLight} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${lightId})`} />
    </Svg>
  );
}
