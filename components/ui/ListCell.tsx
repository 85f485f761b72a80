import { useLayoutEffect, useRef, type ComponentPropsWithRef } from "react";
import { View } from "react-native";

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after the list has
 * shrunk, and FlashList's handler for a removed index throws, so only a current handler is called.
 * See https://github.com/Shopify/flash-list/issues/2291.
 */
export function ListCell({ onLayout, ...props }: ComponentPropsWithRef<typeof View>) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
