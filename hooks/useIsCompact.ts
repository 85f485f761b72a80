import { useWindowDimensions } from "react-native";

import { sizes } from "@/styles/metrics";

/** True on a narrow phone or with large text, where side-by-side content no longer fits. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.compactWidth;
}
