import { useWindowDimensions } from "react-native";

const MIN_LARGE_FONT_SCALE = 1.5;

/** True when text needs a row's whole width, because a narrower column would split its words. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
