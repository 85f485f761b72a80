import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/styles/metrics";

import { Confetti } from "./Confetti";
import { Sunburst } from "./Sunburst";

const MAX_PIP_SIZE = 280;
const PIP_HEIGHT_RATIO = 0.38;
const BURST_RATIO = 1.28;

interface PipSceneProps {
  hasConfetti: boolean;
  /** Renders the content of the central square, whose side is `size`. */
  renderPip(size: number): ReactNode;
  /** Shown below Pip, in an area of fixed position, so that changing it does not move Pip. */
  children: ReactNode;
}

/** The full-screen layout that feeding and evolution share. */
export function PipScene({ hasConfetti, renderPip, children }: PipSceneProps) {
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_PIP_SIZE, Math.round(height * PIP_HEIGHT_RATIO));
  const burstSize = size * BURST_RATIO;

  return (
    <>
      <View style={[styles.upperHalf, { height: height / 2 }]}>
        <View style={styles.center}>
          <Sunburst size={burstSize} />
          {hasConfetti && <Confetti radius={burstSize / 2} />}
          <View style={{ width: size, height: size }}>{renderPip(size)}</View>
        </View>
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  upperHalf: { alignItems: "center", justifyContent: "flex-end", paddingBottom: spacing.sm },
  center: { alignItems: "center", justifyContent: "center" },
});
