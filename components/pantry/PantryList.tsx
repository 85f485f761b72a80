import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { Heading } from "@/components/ui/Heading";
import type { FoodItem } from "@/domain/model";
import { groupByUrgency } from "@/domain/pantryGroups";
import { useToday } from "@/hooks/useClock";
import { spacing } from "@/styles/metrics";

import { SwipeableItemRow } from "./SwipeableItemRow";

interface PantryListProps {
  items: readonly FoodItem[];
  /** The list scrolls to this item when the value changes. */
  revealedItemId: string | null;
}

/** A string is a group heading. */
type ListEntry = string | FoodItem;

export function PantryList({ items, revealedItemId }: PantryListProps) {
  const today = useToday();
  const list = useRef<FlashListRef<ListEntry>>(null);
  const entries = useMemo(
    () =>
      groupByUrgency(items, today).flatMap((group): ListEntry[] => [
        `${group.title} · ${group.items.length}`,
        ...group.items,
      ]),
    [items, today],
  );

  const scrollToItem = useEffectEvent((itemId: string) => {
    const index = entries.findIndex((entry) => getEntryKey(entry) === itemId);
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });
  useEffect(() => {
    if (revealedItemId) scrollToItem(revealedItemId);
  }, [revealedItemId]);

  return (
    <GestureHandlerRootView testID="pantry-list">
      <FlashList
        ref={list}
        data={entries}
        keyExtractor={getEntryKey}
        getItemType={(entry) => typeof entry}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        renderItem={({ item: entry }) =>
          typeof entry === "string" ? (
            <Heading variant="captionBold" style={styles.heading}>
              {entry}
            </Heading>
          ) : (
            <View style={styles.row}>
              <SwipeableItemRow item={entry} today={today} />
            </View>
          )
        }
      />
    </GestureHandlerRootView>
  );
}

function getEntryKey(entry: ListEntry): string {
  return typeof entry === "string" ? entry : entry.id;
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl * 2 },
  heading: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    textTransform: "uppercase",
  },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, overflow: "hidden" },
});
