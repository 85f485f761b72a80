import { createContext, useContext } from "react";

import { lightColors, type Colors } from "@/styles/colors";

export const ColorsContext = createContext<Colors>(lightColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Returns a hook that gives `createStyles(colors)`, computed once for each colour scheme. */
export function createStylesHook<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();

  return function useStyles() {
    const colors = useColors();
    const styles = stylesByColors.get(colors) ?? createStyles(colors);
    stylesByColors.set(colors, styles);
    return styles;
  };
}
