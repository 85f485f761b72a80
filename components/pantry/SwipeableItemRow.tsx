import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { Touchable } from "@/components/ui/Touchable";
import type { LocalDate } from "@/domain/dates";
import type { FoodItem } from "@/domain/model";
import type { ClosingStatus } from "@/domain/pantry";
import { useRowSwipe, type SwipeSide } from "@/hooks/pantry/useRowSwipe";
import { radii, sizes, spacing } from "@/styles/metrics";

import { ItemRow } from "./ItemRow";
import { SwipeAction } from "./SwipeAction";

const STATUSES_BY_SIDE: Record<SwipeSide, ClosingStatus[]> = {
  left: ["eaten"],
  right: ["wasted", "deleted"],
};

const WIDTHS_BY_SIDE = {
  left: STATUSES_BY_SIDE.left.length * sizes.swipeAction,
  right: STATUSES_BY_SIDE.right.length * sizes.swipeAction,
};

interface SwipeableItemRowProps {
  item: FoodItem;
  today: LocalDate;
}

export const SwipeableItemRow = memo(function SwipeableItemRow({
  item,
  today,
}: SwipeableItemRowProps) {
  const { gesture, rowStyle, openSide, closeRow } = useRowSwipe(WIDTHS_BY_SIDE);

  return (
    <View style={styles.row}>
      {openSide && (
        <View style={[styles.actions, styles[openSide]]}>
          {STATUSES_BY_SIDE[openSide].map((status) => (
            <SwipeAction key={status} item={item} status={status} />
          ))}
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          <ItemRow item={item} today={today} />
          {openSide && (
            <Touchable
              aria-label="Hide actions"
              onPress={closeRow}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, overflow: "hidden" },
  actions: {
    position: "absolute",
    top: 0,
    bottom: spacing.sm,
    flexDirection: "row",
    borderRadius: radii.card,
    overflow: "hidden",
  },
  left: { left: spacing.lg },
  right: { right: spacing.lg },
});
