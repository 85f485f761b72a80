import { memo, useCallback, useEffect, useMemo, useRef } from "react";
import { FlatList, StyleSheet, View, type ListRenderItem } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { Heading } from "@/components/ui/Heading";
import type { FoodItem } from "@/domain/model";
import { groupByUrgency } from "@/domain/pantryGroups";
import { useToday } from "@/hooks/useClock";
import { spacing } from "@/styles/metrics";

import { SwipeableItemRow } from "./SwipeableItemRow";

/** Enough to fill the tallest phone. */
const INITIAL_ENTRY_COUNT = 13;
const ENTRIES_PER_BATCH = 5;
const WINDOW_SCREEN_COUNT = 5;

interface PantryListProps {
  items: readonly FoodItem[];
  /** Listed first, so that the user sees the new item however long the list is. */
  addedItem: FoodItem | undefined;
  /** The list scrolls to its start when this value changes. */
  scrollKey: unknown;
}

/** A string is a group heading. */
type ListEntry = string | FoodItem;

export const PantryList = memo(function PantryList({
  items,
  addedItem,
  scrollKey,
}: PantryListProps) {
  const today = useToday();
  const list = useRef<FlatList<ListEntry>>(null);
  const entries = useMemo(
    () =>
      groupByUrgency(
        items.filter((item) => item !== addedItem),
        today,
      ).flatMap((group) => [`${group.title} · ${group.items.length}`, ...group.items]),
    [items, addedItem, today],
  );

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  const renderEntry = useCallback<ListRenderItem<ListEntry>>(
    ({ item: entry }) =>
      typeof entry === "string" ? (
        <GroupHeading title={entry} />
      ) : (
        <SwipeableItemRow item={entry} today={today} />
      ),
    [today],
  );

  return (
    <GestureHandlerRootView testID="pantry-list">
      <FlatList
        ref={list}
        data={entries}
        keyExtractor={getEntryKey}
        renderItem={renderEntry}
        // A header and not an entry, which would change the index of every row.
        ListHeaderComponent={
          addedItem && (
            <View>
              <GroupHeading title="Just added" />
              <SwipeableItemRow key={addedItem.id} item={addedItem} today={today} />
            </View>
          )
        }
        initialNumToRender={INITIAL_ENTRY_COUNT}
        maxToRenderPerBatch={ENTRIES_PER_BATCH}
        windowSize={WINDOW_SCREEN_COUNT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </GestureHandlerRootView>
  );
});

function GroupHeading({ title }: { title: string }) {
  return (
    <Heading variant="captionBold" style={styles.heading}>
      {title}
    </Heading>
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
});
