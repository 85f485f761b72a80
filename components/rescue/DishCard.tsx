import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Emoji } from "@/components/ui/Emoji";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { createStylesHook } from "@/context/ColorsContext";
import { getItemEmoji } from "@/domain/foods";
import type { FoodItem, RescueType } from "@/domain/model";
import { useIsCompact } from "@/hooks/useIsCompact";
import { dishGradients } from "@/styles/colors";
import { radii, shadows, sizes, spacing } from "@/styles/metrics";

const MAX_EMOJI_COUNT = 4;
const MAX_COMPACT_EMOJI_COUNT = 3;

interface DishCardProps {
  /** Short label in the top corner, such as "Tonight". */
  tag: string;
  title: string;
  caption: string;
  type: RescueType;
  /** Main ingredient first: its category selects the gradient. */
  ingredients: readonly Pick<FoodItem, "name" | "category">[];
  /** Without it, the card is static and `title` is a heading. */
  onPress?(): void;
}

/** The card of one rescue or dinner: its title over a gradient, with ingredient emoji. */
export function DishCard({ tag, title, caption, type, ingredients, onPress }: DishCardProps) {
  const styles = useStyles();
  const emojiCount = useIsCompact() ? MAX_COMPACT_EMOJI_COUNT : MAX_EMOJI_COUNT;
  const emoji = [...new Set(ingredients.map(getItemEmoji))].slice(0, emojiCount);
  const gradient = dishGradients[type === "freeze" ? type : (ingredients[0]?.category ?? "other")];

  const card = (
    <LinearGradient
      colors={gradient}
      locations={[0, 0.72]}
      style={[styles.card, { backgroundColor: gradient[1] }]}
    >
      <View style={styles.top}>
        <View style={styles.tag}>
          <AppText variant="captionBold" color="onBrand">
            {tag}
          </AppText>
        </View>
        <View style={styles.plates}>
          {emoji.map((symbol) => (
            <View key={symbol} style={styles.plate}>
              <Emoji symbol={symbol} size={sizes.iconLarge} />
            </View>
          ))}
        </View>
      </View>
      <View style={styles.bottom}>
        <View style={styles.text}>
          <AppText role={onPress ? undefined : "heading"} variant="figure" color="onBrand">
            {title}
          </AppText>
          <AppText variant="caption" color="onBrand">
            {caption}
          </AppText>
        </View>
        {onPress && <Icon name="chevron-forward" color="onBrand" />}
      </View>
    </LinearGradient>
  );

  if (!onPress) return card;
  return (
    <Touchable aria-label={`${tag}: ${title}. ${caption}`} onPress={() => onPress()}>
      {card}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: {
      justifyContent: "space-between",
      gap: spacing.md,
      minHeight: sizes.recipeCard,
      padding: spacing.lg,
      borderRadius: radii.large,
    },
    top: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "flex-start",
      justifyContent: "space-between",
      gap: spacing.md,
    },
    tag: {
      flexShrink: 1,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.large,
      backgroundColor: colors.dishTag,
    },
    plates: { flexDirection: "row" },
    plate: {
      width: sizes.button,
      height: sizes.button,
      alignItems: "center",
      justifyContent: "center",
      marginLeft: -spacing.xs,
      borderRadius: radii.round,
      backgroundColor: colors.dishPlate,
      boxShadow: shadows.card,
    },
    bottom: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
    text: { flex: 1 },
  }),
);
