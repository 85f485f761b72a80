import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Emoji } from "@/components/ui/Emoji";
import { Row } from "@/components/ui/Row";
import { getItemEmoji } from "@/domain/foods";
import type { ItemSummary } from "@/domain/model";
import { useIsCompact } from "@/hooks/useIsCompact";
import { sizes, spacing } from "@/styles/metrics";

interface IngredientRowProps {
  ingredient: ItemSummary;
  isKept: boolean;
  /** Replaces the quantity. */
  warning?: string;
  /** A control shown beside the name, or below it in a compact layout. */
  children?: ReactNode;
}

export function IngredientRow({ ingredient, isKept, warning, children }: IngredientRowProps) {
  const isCompact = useIsCompact();
  const note = warning ?? (isKept ? "Some; the rest stays" : ingredient.quantity);
  return (
    <View style={isCompact ? styles.stacked : styles.inline}>
      <Row style={!isCompact && styles.fill}>
        <Emoji symbol={getItemEmoji(ingredient)} size={sizes.icon} />
        <View style={styles.fill}>
          <AppText variant="bodyBold">{ingredient.name}</AppText>
          {note !== "" && (
            <AppText variant="caption" color={warning ? "danger" : "textSecondary"}>
              {note}
            </AppText>
          )}
        </View>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  stacked: { gap: spacing.xs },
  fill: { flex: 1 },
});
