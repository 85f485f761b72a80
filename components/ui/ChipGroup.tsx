import { StyleSheet } from "react-native";

import { Chip } from "./Chip";
import { Row } from "./Row";

interface ChipGroupProps<Value extends string> {
  /** Accessible name of the group. */
  label: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValue: Value | null;
  /** Widens the chips to fill each line. */
  isStretched?: boolean;
  onSelect(value: Value): void;
}

export function ChipGroup<Value extends string>({
  label,
  values,
  labels,
  selectedValue,
  isStretched,
  onSelect,
}: ChipGroupProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} isWrapping>
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={labels[value]}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          style={isStretched && styles.stretched}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ stretched: { flexGrow: 1 } });
