import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Touchable } from "@/components/ui/Touchable";
import { createStylesHook } from "@/context/ColorsContext";
import type { BillingPlan } from "@/services/billing";
import { radii, shadows, sizes, spacing } from "@/styles/metrics";

import { formatOffer, formatPrice, formatTrial } from "./planTerms";

interface BillingPlanOptionProps {
  plan: BillingPlan;
  isSelected: boolean;
  disabled: boolean;
  onSelect(): void;
}

export function BillingPlanOption({
  plan,
  isSelected,
  disabled,
  onSelect,
}: BillingPlanOptionProps) {
  const styles = useStyles();
  const trial = formatTrial(plan);
  return (
    <Touchable
      role="radio"
      aria-label={`${plan.title}, ${formatOffer(plan)}`}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        color={isSelected ? "primary" : "outline"}
      />
      <Row isWrapping style={styles.details}>
        <View>
          <AppText variant="bodyBold">{plan.title}</AppText>
          {trial && (
            <AppText variant="captionBold" color="success">
              {trial}
            </AppText>
          )}
        </View>
        <AppText variant="subtitle" color="heading">
          {formatPrice(plan)}
        </AppText>
      </Row>
    </Touchable>
  );
}

const BORDER_WIDTH = 2;

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    option: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      minHeight: sizes.itemRow,
      paddingHorizontal: spacing.lg - BORDER_WIDTH,
      paddingVertical: spacing.sm,
      borderRadius: radii.large,
      borderWidth: BORDER_WIDTH,
      borderColor: colors.surface,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    selected: { borderColor: colors.primary },
    details: { flex: 1, justifyContent: "space-between", rowGap: 0 },
  }),
);
