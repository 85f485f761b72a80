import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { createStylesHook } from "@/context/ColorsContext";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { radii, sizes, spacing } from "@/styles/metrics";

interface StepRowProps {
  number: number;
  text: string;
  variant: "body" | "bodyLarge";
  isDone?: boolean;
}

export function StepRow({ number, text, variant, isDone }: StepRowProps) {
  const styles = useStyles();
  const isInline = !useHasLargeText();
  return (
    <View style={[styles.step, isInline && styles.inline]}>
      <View style={[styles.marker, isDone && styles.doneMarker]}>
        {isDone ? (
          <Icon name="checkmark" color="onSuccess" />
        ) : (
          <AppText variant="bodyBold" color="primary" allowFontScaling={false}>
            {number}
          </AppText>
        )}
      </View>
      <AppText
        variant={variant}
        color={isDone ? "textSecondary" : "text"}
        style={[isInline && styles.inlineText, isDone && styles.doneText]}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    step: { columnGap: spacing.md, rowGap: spacing.xs },
    inline: { flexDirection: "row" },
    marker: {
      width: sizes.stepMarker,
      height: sizes.stepMarker,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: radii.round,
      borderWidth: 2,
      borderColor: colors.primary,
    },
    doneMarker: { borderColor: colors.success, backgroundColor: colors.success },
    inlineText: { flex: 1, paddingTop: spacing.xxs },
    doneText: { textDecorationLine: "line-through" },
  }),
);
