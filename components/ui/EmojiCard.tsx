import { StyleSheet, View } from "react-native";

import { useHasLargeText } from "@/hooks/useHasLargeText";
import type { Colors } from "@/styles/colors";
import { radii, sizes, spacing } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Emoji } from "./Emoji";
import { Touchable } from "./Touchable";

interface EmojiCardProps {
  emoji: string;
  title: string;
  caption: string;
  /** Short text at the end of the card. */
  accessory: string;
  accessoryColor: keyof Colors;
  onPress(): void;
}

/** A pressable list row. */
export function EmojiCard({
  emoji,
  title,
  caption,
  accessory,
  accessoryColor,
  onPress,
}: EmojiCardProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Touchable aria-label={`${title}, ${caption}, ${accessory}`} onPress={() => onPress()}>
      <Card style={[styles.card, !hasLargeText && styles.row]}>
        <Emoji symbol={emoji} size={sizes.iconLarge} />
        <View style={!hasLargeText && styles.text}>
          <AppText variant="bodyBold">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
        <AppText
          variant="bodyBold"
          color={accessoryColor}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {accessory}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.card },
  row: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});
