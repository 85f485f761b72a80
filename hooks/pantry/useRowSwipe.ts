import { useMemo, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE = 12;
const SNAP_ANIMATION = { duration: 160 };
/** A release is judged at the offset that its velocity would reach after this time. */
const PROJECTION_SECONDS = 0.05;

/** The side of the row on which actions are revealed. */
export type SwipeSide = "left" | "right";

/**
 * The swipe gesture of one list row. `ReanimatedSwipeable` is not used, because its transparent
 * right-hand panel covers the left-hand actions and takes their touches.
 */
export function useRowSwipe(widths: Record<SwipeSide, number>) {
  const offset = useSharedValue(0);
  const [openSide, setOpenSide] = useState<SwipeSide | null>(null);

  const { gesture, closeRow } = useMemo(() => {
    function snapTo(target: number) {
      "worklet";
      offset.set(
        withTiming(target, SNAP_ANIMATION, (isFinished) => {
          if (isFinished && target === 0) scheduleOnRN(setOpenSide, null);
        }),
      );
    }

    const pan = Gesture.Pan()
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onChange(({ changeX }) => {
        const nextOffset = clamp(offset.get() + changeX, -widths.right, widths.left);
        if (Math.sign(nextOffset) !== Math.sign(offset.get())) {
          scheduleOnRN(setOpenSide, nextOffset > 0 ? "left" : "right");
        }
        offset.set(nextOffset);
      })
      .onEnd(({ velocityX }) => {
        const openOffset = offset.get() > 0 ? widths.left : -widths.right;
        const projectedOffset = offset.get() + velocityX * PROJECTION_SECONDS;
        snapTo(projectedOffset / openOffset > 0.5 ? openOffset : 0);
      });

    return { gesture: pan, closeRow: () => snapTo(0) };
  }, [offset, widths]);

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return { gesture, rowStyle, openSide, closeRow };
}
