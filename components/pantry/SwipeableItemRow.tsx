import { useRecyclingState } from "@shopify/flash-list";
import { memo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import type { LocalDate } from "@/domain/dates";
import type { FoodItem } from "@/domain/model";
import type { ClosingStatus } from "@/domain/pantry";
import { openItem } from "@/hooks/navigation";
import { radii, sizes } from "@/styles/metrics";

import { ItemRow } from "./ItemRow";
import { SwipeAction } from "./SwipeAction";

type SwipeDirection = "left" | "right";

const STATUSES_BY_DIRECTION: Record<SwipeDirection, ClosingStatus[]> = {
  right: ["eaten"],
  left: ["wasted", "deleted"],
};

export const SwipeableItemRow = memo(function SwipeableItemRow({
  item,
  today,
}: {
  item: FoodItem;
  today: LocalDate;
}) {
  const swipeable = useRef<SwipeableMethods>(null);
  // The list reuses this component for other items, which must not inherit an open swipe.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [item.id], () =>
    swipeable.current?.reset(),
  );

  // The width is always reserved, because the gesture measures it before `isSwiped` is set.
  const renderActions = (direction: SwipeDirection) => (
    <View
      style={[
        styles.actions,
        { width: STATUSES_BY_DIRECTION[direction].length * sizes.swipeAction },
      ]}
    >
      {isSwiped &&
        STATUSES_BY_DIRECTION[direction].map((status) => (
          <SwipeAction key={status} item={item} status={status} />
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootLeft={false}
      overshootRight={false}
      containerStyle={styles.container}
      renderLeftActions={() => renderActions("right")}
      renderRightActions={() => renderActions("left")}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <ItemRow
        item={item}
        today={today}
        onPress={() => {
          if (!isSwiped) openItem(item.id);
        }}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { overflow: "visible" },
  actions: { flexDirection: "row", borderRadius: radii.card, overflow: "hidden" },
});
