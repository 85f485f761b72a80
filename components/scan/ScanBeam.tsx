import { LinearGradient } from "expo-linear-gradient";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useColors } from "@/context/ColorsContext";

const TRAIL_HEIGHT = 140;
const LINE_HEIGHT = 3;
const SWEEP_MS = 1800;

/** A band of light that moves down the frame, repeatedly. With reduced motion it stays outside. */
export function ScanBeam({ frameHeight }: { frameHeight: number }) {
  const { pillBlue, onBrand } = useColors();
  const progress = useSharedValue(0);

  useEffect(() => {
    const sweep = withTiming(1, { duration: SWEEP_MS, easing: Easing.inOut(Easing.quad) });
    progress.set(withRepeat(sweep, -1));
  }, [progress]);

  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * (frameHeight + TRAIL_HEIGHT) - TRAIL_HEIGHT }],
  }));

  return (
    <Animated.View style={[styles.beam, position]}>
      <LinearGradient colors={[`${pillBlue}00`, `${pillBlue}B0`]} style={styles.trail} />
      <View style={[styles.line, { backgroundColor: onBrand }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  beam: { position: "absolute", top: 0, left: 0, right: 0, height: TRAIL_HEIGHT },
  trail: { flex: 1 },
  line: { height: LINE_HEIGHT },
});
