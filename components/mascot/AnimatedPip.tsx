import { memo, type ComponentProps, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { usePipMotion } from "@/hooks/mascot/usePipMotion";

import { Backdrop } from "./art/Backdrop";
import { BackLeaves } from "./art/BackLeaves";
import { Body } from "./art/Body";
import { Canvas } from "./art/Canvas";
import { EXPRESSIONS } from "./art/expressions";
import { Eyes } from "./art/Eyes";
import { Foliage } from "./art/Foliage";
import { Foreground } from "./art/Foreground";
import { CROWN_Y, EYE_Y, getGroundY, MOUTH_Y, toViewY } from "./art/geometry";
import { Mouth } from "./art/Mouth";
import type { PipArtProps } from "./PipArt";

type LayerStyle = ComponentProps<typeof Animated.View>["style"];

/**
 * `PipArt` as a stack of views with one SVG each. Only the views' transforms are animated, because
 * react-native-svg rasterises the whole SVG again on the CPU whenever one of its props changes.
 */
export const AnimatedPip = memo(function AnimatedPip({
  stage,
  mood,
  cosmeticId,
  size,
}: PipArtProps) {
  const hasOpenEyes = typeof EXPRESSIONS[mood].eyes !== "string";
  const motion = usePipMotion(stage, mood, size, hasOpenEyes);

  function getPivotStyle(bodyY: number) {
    return { transformOrigin: [size / 2, toViewY(bodyY, stage, size), 0] };
  }

  function renderLayer(part: ReactNode, style?: LayerStyle) {
    return (
      <Animated.View style={[StyleSheet.absoluteFill, style]}>
        <Canvas stage={stage} size={size}>
          {part}
        </Canvas>
      </Animated.View>
    );
  }

  return (
    <View style={[styles.stack, { width: size, height: size }]}>
      {renderLayer(<Backdrop stage={stage} />)}
      <Animated.View
        style={[StyleSheet.absoluteFill, getPivotStyle(getGroundY(stage)), motion.figure]}
      >
        {stage >= 4 && renderLayer(<BackLeaves stage={stage} />, motion.backLeaves)}
        {renderLayer(<Foliage stage={stage} mood={mood} />, [
          getPivotStyle(CROWN_Y),
          motion.foliage,
        ])}
        {renderLayer(<Body stage={stage} mood={mood} />)}
        {renderLayer(<Eyes mood={mood} />, [getPivotStyle(EYE_Y), motion.eyes])}
        {renderLayer(<Mouth mood={mood} />, [getPivotStyle(MOUTH_Y), motion.mouth])}
        {renderLayer(<Foreground stage={stage} mood={mood} cosmeticId={cosmeticId} />)}
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({ stack: { pointerEvents: "none" } });
