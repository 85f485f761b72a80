import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { createStylesHook } from "@/context/ColorsContext";
import type { CurrencyMatch } from "@/domain/currencies";
import { sizes, spacing } from "@/styles/metrics";

interface CurrencyOptionProps {
  currency: CurrencyMatch;
  isSelected: boolean;
  onSelect(code: string): void;
}

export function CurrencyOption({ currency, isSelected, onSelect }: CurrencyOptionProps) {
  const styles = useStyles();
  const { code, name, countryName } = currency;
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${code}`}
      aria-checked={isSelected}
      onPress={() => onSelect(code)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <AppText variant="bodyBold" color="heading" style={styles.code}>
        {code}
      </AppText>
      <View style={styles.text}>
        <AppText>{name}</AppText>
        {countryName !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {countryName}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="checkmark-circle" color="primary" />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    option: {
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.md,
      minHeight: sizes.button,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    selected: { backgroundColor: colors.primaryMuted },
    code: { minWidth: sizes.touchTarget },
    text: { flex: 1 },
  }),
);
