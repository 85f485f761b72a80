import { memo } from "react";
import { StyleSheet } from "react-native";

import { Heading } from "@/components/ui/Heading";
import { Row } from "@/components/ui/Row";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TextField } from "@/components/ui/TextField";
import { LOCATION_LABELS } from "@/domain/labels";
import { MAX_NAME_LENGTH } from "@/domain/limits";
import { LOCATIONS } from "@/domain/model";
import type { PantryFilter } from "@/domain/pantryGroups";
import { spacing } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

import { AddItemButton } from "./AddItemButton";

const LOCATION_SEGMENTS = [
  { value: "all", label: "All" } as const,
  ...LOCATIONS.map((value) => ({ value, label: LOCATION_LABELS[value] })),
];

interface PantryControlsProps extends PantryFilter {
  onFilter(filter: Partial<PantryFilter>): void;
  onAdd(itemId: string): void;
}

export const PantryControls = memo(function PantryControls({
  query,
  location,
  onFilter,
  onAdd,
}: PantryControlsProps) {
  return (
    <>
      <Row style={styles.titleRow}>
        <Heading variant="title" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
          Pantry
        </Heading>
        <TextField
          label="Search"
          isLabelHidden
          role="searchbox"
          value={query}
          maxLength={MAX_NAME_LENGTH}
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
          onChangeText={(text) => onFilter({ query: text })}
          style={styles.search}
        />
        <AddItemButton initialLocation={location === "all" ? undefined : location} onAdd={onAdd} />
      </Row>
      <SegmentedControl
        label="Filter by location"
        segments={LOCATION_SEGMENTS}
        selectedValue={location}
        onSelect={(value) => onFilter({ location: value })}
      />
    </>
  );
});

const styles = StyleSheet.create({
  titleRow: { gap: spacing.md },
  search: { flex: 1 },
});
