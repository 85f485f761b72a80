import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/styles/metrics";

import { Confetti } from "./Confetti";
import { Sunburst } from "./Sunburst";

const MAX_PIP_SIZE = 280;
const MIN_PIP_SIZE = 120;
/** Height of everything but Pip, when the dish title and the totals both take two lines. */
const RESERVED_HEIGHT = 420;
const BURST_RATIO = 1.28;
const DETAILS_MIN_HEIGHT = 210;

interface PipSceneProps {
  hasConfetti: boolean;
  /** Renders the content of the central square, whose side is `size`. */
  renderPip(size: number): ReactNode;
  /** Shown below Pip, in an area of reserved height, so that changing it does not move Pip. */
  children: ReactNode;
}

/** The full-screen layout that feeding and evolution share. */
export function PipScene({ hasConfetti, renderPip, children }: PipSceneProps) {
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_PIP_SIZE, Math.max(MIN_PIP_SIZE, Math.round(height - RESERVED_HEIGHT)));
  const burstSize = size * BURST_RATIO;

  return (
    <View style={styles.scene}>
      <View style={styles.center}>
        <Sunburst size={burstSize} />
        {hasConfetti && <Confetti radius={burstSize / 2} />}
        <View style={{ width: size, height: size }}>{renderPip(size)}</View>
      </View>
      <View style={styles.details}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, justifyContent: "center", gap: spacing.lg, paddingTop: spacing.xl },
  center: { alignItems: "center", justifyContent: "center" },
  details: { minHeight: DETAILS_MIN_HEIGHT, gap: spacing.md },
});
