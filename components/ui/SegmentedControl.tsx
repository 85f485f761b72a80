import { StyleSheet, View } from "react-native";

import { createStylesHook } from "@/context/ColorsContext";
import { radii, spacing } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value extends string> {
  /** Accessible name of the group. */
  label: string;
  segments: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="captionBold"
              color={isSelected ? "onPrimary" : "textSecondary"}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    track: { flexDirection: "row", borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
    segment: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: spacing.xs,
      borderRadius: radii.card,
    },
    selected: { backgroundColor: colors.primary },
  }),
);
