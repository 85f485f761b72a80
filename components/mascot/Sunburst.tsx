import { memo, useId } from "react";
import { StyleSheet } from "react-native";
import { Circle, Defs, Path, RadialGradient, Stop, Svg } from "react-native-svg";

import { mascotColors } from "@/styles/mascotColors";

const RAY_COUNT = 12;
const RADIUS = 100;

function formatRimPoint(rayPosition: number): string {
  const angle = (2 * Math.PI * rayPosition) / RAY_COUNT;
  return `${Math.round(RADIUS * Math.cos(angle))} ${Math.round(RADIUS * Math.sin(angle))}`;
}

const RAYS = Array.from(
  { length: RAY_COUNT },
  (_, index) => `M0 0L${formatRimPoint(index - 0.25)}L${formatRimPoint(index + 0.25)}Z`,
).join("");

/** Rays of light that fade outwards. The parent must centre its children. */
export const Sunburst = memo(function Sunburst({ size }: { size: number }) {
  const fadeId = useId();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
      style={styles.rays}
    >
      <Defs>
        <RadialGradient id={fadeId} gradientUnits="userSpaceOnUse" cx={0} cy={0} r={RADIUS}>
          <Stop offset={0.25} stopColor={mascotColors.goldLight} stopOpacity={0.8} />
          <Stop offset={0.96} stopColor={mascotColors.goldLight} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={RADIUS} fill={`url(#${fadeId})`} fillOpacity={0.4} />
      <Path d={RAYS} fill={`url(#${fadeId})`} />
    </Svg>
  );
});

const styles = StyleSheet.create({ rays: { position: "absolute" } });
