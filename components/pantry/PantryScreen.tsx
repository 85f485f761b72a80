import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { NewItemSheet } from "@/components/item/NewItemSheet";
import { DrawerHeader } from "@/components/shell/DrawerHeader";
import { PipEmptyState } from "@/components/shell/PipEmptyState";
import { Screen } from "@/components/shell/Screen";
import { Button } from "@/components/ui/Button";
import { Heading } from "@/components/ui/Heading";
import { IconButton } from "@/components/ui/IconButton";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TextField } from "@/components/ui/TextField";
import { useKitchen } from "@/context/KitchenContext";
import { LOCATION_LABELS } from "@/domain/labels";
import { MAX_NAME_LENGTH } from "@/domain/limits";
import { LOCATIONS } from "@/domain/model";
import { filterItems, type PantryFilter } from "@/domain/pantryGroups";
import { spacing } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

import { FirstItemActions } from "./FirstItemActions";
import { PantryList } from "./PantryList";

const NO_FILTER: PantryFilter = { location: "all", query: "" };

const LOCATION_SEGMENTS = [
  { value: "all", label: "All" } as const,
  ...LOCATIONS.map((value) => ({ value, label: LOCATION_LABELS[value] })),
];

export function PantryScreen() {
  const items = useKitchen((kitchen) => kitchen.items);
  const [filter, setFilter] = useState(NO_FILTER);
  const [isAdding, setIsAdding] = useState(false);
  const [addedItemId, setAddedItemId] = useState<string | null>(null);
  const matchingItems = useMemo(() => filterItems(items, filter), [items, filter]);

  function revealItem(itemId: string) {
    setFilter(NO_FILTER);
    setAddedItemId(itemId);
  }

  if (items.length === 0) {
    return (
      <Screen header={<DrawerHeader />}>
        <PipEmptyState
          mood="hungry"
          title="Your pantry is empty"
          message="One photo lists your food and starts its countdown."
        >
          <FirstItemActions />
        </PipEmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={<DrawerHeader />} isScrollable={false}>
      <View style={styles.controls}>
        <Row style={styles.titleRow}>
          <Heading variant="title" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            Pantry
          </Heading>
          <TextField
            label="Search"
            isLabelHidden
            role="searchbox"
            value={filter.query}
            maxLength={MAX_NAME_LENGTH}
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
            onChangeText={(query) => setFilter({ ...filter, query })}
            style={styles.search}
          />
          <IconButton
            icon="add"
            label="Add manually"
            color="onPrimary"
            fill="primary"
            onPress={() => setIsAdding(true)}
          />
        </Row>
        <SegmentedControl
          label="Filter by location"
          segments={LOCATION_SEGMENTS}
          selectedValue={filter.location}
          onSelect={(location) => setFilter({ ...filter, location })}
        />
        {matchingItems.length === 0 && (
          <Notice icon="search" title="Nothing matches" message="Try another name or place.">
            <Button
              label="Show everything"
              variant="secondary"
              onPress={() => setFilter(NO_FILTER)}
            />
          </Notice>
        )}
      </View>
      <PantryList items={matchingItems} revealedItemId={addedItemId} />
      {isAdding && (
        <NewItemSheet
          initialLocation={filter.location === "all" ? undefined : filter.location}
          onAdded={revealItem}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  titleRow: { gap: spacing.md },
  search: { flex: 1 },
});
