import { useId } from "react";
import { Circle, Defs, Ellipse, RadialGradient, Stop } from "react-native-svg";

import { mascotColors as colors } from "@/styles/mascotColors";

import { getGroundY, STAGE_GEOMETRY, type PipAppearance } from "./geometry";
import { Sparkle } from "./Sparkle";

/** The ground shadow and the Guardian's glow. */
export function Backdrop({ stage }: Pick<PipAppearance, "stage">) {
  const glowId = useId();
  const { scale, shadowRadius } = STAGE_GEOMETRY[stage];
  return (
    <>
      {stage === 5 && (
        <>
          <Defs>
            <RadialGradient id={glowId}>
              <Stop offset={0.45} stopColor={colors.goldLight} stopOpacity={0.95} />
              <Stop offset={0.75} stopColor={colors.goldLight} stopOpacity={0.35} />
              <Stop offset={1} stopColor={colors.goldLight} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cy={-22} r={104} fill={`url(#${glowId})`} />
          <Sparkle transform="translate(-60 -98)" />
          <Sparkle transform="translate(42 -112) scale(0.6)" />
          <Sparkle transform="translate(-82 44) scale(0.6)" />
        </>
      )}
      <Ellipse
        cy={getGroundY(stage)}
        rx={shadowRadius / scale}
        ry={7}
        fill={colors.groundShadow}
        fillOpacity={0.18}
      />
    </>
  );
}
