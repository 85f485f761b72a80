import { StyleSheet, View } from "react-native";

import { Emoji } from "@/components/ui/Emoji";
import { createStylesHook } from "@/context/ColorsContext";
import type { Location } from "@/domain/model";
import { radii, spacing } from "@/styles/metrics";

const FOOD_SIZE = 40;
const SHELF_HEIGHT = 88;
const BOARD_HEIGHT = 6;

const SHELVES: Record<Location, string[][]> = {
  fridge: [
    ["🥛", "🧀", "🥦", "🥚"],
    ["🍓", "🍗", "🧈", "🥒"],
    ["🥩", "🍋", "🐟", "🍇"],
    ["🥬", "🥕", "🍅", "🍆"],
  ],
  pantry: [
    ["🥫", "🍞", "🍯", "🧅"],
    ["🍚", "🥜", "🍫", "🥯"],
    ["🍪", "🧂", "🥨", "🥥"],
    ["🥔", "🧄", "🍠", "🌰"],
  ],
  counter: [
    ["🍌", "🍎", "🥑", "🥖"],
    ["🍊", "🥐", "🍐", "🍅"],
    ["🥭", "🍋", "🍑", "🥝"],
    ["🍍", "🍉", "🧁", "🍏"],
  ],
};

/** As many shelves of food as fit in `height`. */
export function SampleShelves({ location, height }: { location: Location; height: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.shelves]}>
      {SHELVES[location].slice(0, Math.floor(height / SHELF_HEIGHT)).map((foods, index) => (
        <View key={index}>
          <View style={styles.foods}>
            {foods.map((symbol) => (
              <Emoji key={symbol} symbol={symbol} size={FOOD_SIZE} />
            ))}
          </View>
          <View style={styles.board} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    shelves: { justifyContent: "space-evenly", paddingHorizontal: spacing.xxl },
    foods: { flexDirection: "row", justifyContent: "space-evenly" },
    board: { height: BOARD_HEIGHT, borderRadius: radii.round, backgroundColor: colors.chipBorder },
  }),
);
