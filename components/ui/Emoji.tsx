import { Text } from "react-native";

import { useColors } from "@/context/ColorsContext";

const LINE_HEIGHT_RATIO = 1.25;

/** A decorative emoji of a fixed size. */
export function Emoji({ symbol, size }: { symbol: string; size: number }) {
  // Android applies the text colour's alpha to emoji, and its default colour is translucent.
  const color = useColors().text;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ color, fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO }}
    >
      {symbol}
    </Text>
  );
}
