import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { createStylesHook } from "@/context/ColorsContext";
import { radii, sizes, spacing } from "@/styles/metrics";

interface StepRowProps {
  number: number;
  text: string;
  variant: "body" | "bodyLarge";
  isDone?: boolean;
}

export function StepRow({ number, text, variant, isDone }: StepRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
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
        style={[styles.text, isDone && styles.doneText]}
      >
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", gap: spacing.md },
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
    text: { flex: 1, paddingTop: spacing.xxs },
    doneText: { textDecorationLine: "line-through" },
  }),
);
