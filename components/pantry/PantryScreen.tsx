import { StyleSheet, View } from "react-native";

import { DrawerHeader } from "@/components/shell/DrawerHeader";
import { PipEmptyState } from "@/components/shell/PipEmptyState";
import { Screen } from "@/components/shell/Screen";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { usePantryView } from "@/hooks/pantry/usePantryView";
import { spacing } from "@/styles/metrics";

import { FirstItemActions } from "./FirstItemActions";
import { PantryControls } from "./PantryControls";
import { PantryList } from "./PantryList";

export function PantryScreen() {
  const { isEmpty, view, matchingItems, addedItem, setFilter, resetView } = usePantryView();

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
        <PantryControls
          query={view.query}
          location={view.location}
          onFilter={setFilter}
          onAdd={resetView}
        />
        {matchingItems.length === 0 && (
          <Notice icon="search" title="Nothing matches" message="Try another name or place.">
            <Button label="Show everything" variant="secondary" onPress={resetView} />
          </Notice>
        )}
      </View>
      <PantryList items={matchingItems} addedItem={addedItem} scrollKey={view} />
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
});
