import { useState } from "react";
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
import { LOCATION_LABELS } from "@/domain/labels";
import { MAX_NAME_LENGTH } from "@/domain/limits";
import { LOCATIONS } from "@/domain/model";
import { usePantryView } from "@/hooks/pantry/usePantryView";
import { spacing } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

import { FirstItemActions } from "./FirstItemActions";
import { PantryList } from "./PantryList";

const LOCATION_SEGMENTS = [
  { value: "all", label: "All" } as const,
  ...LOCATIONS.map((value) => ({ value, label: LOCATION_LABELS[value] })),
];

export function PantryScreen() {
  const { isEmpty, view, matchingItems, setFilter, resetView } = usePantryView();
  const [isAdding, setIsAdding] = useState(false);

  if (isEmpty) {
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
            value={view.query}
            maxLength={MAX_NAME_LENGTH}
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
            onChangeText={(query) => setFilter({ query })}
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
          selectedValue={view.location}
          onSelect={(location) => setFilter({ location })}
        />
        {matchingItems.length === 0 && (
          <Notice icon="search" title="Nothing matches" message="Try another name or place.">
            <Button label="Show everything" variant="secondary" onPress={resetView} />
          </Notice>
        )}
      </View>
      <PantryList items={matchingItems} addedItemId={view.addedItemId} scrollKey={view} />
      {isAdding && (
        <NewItemSheet
          initialLocation={view.location === "all" ? undefined : view.location}
          onAdded={resetView}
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
