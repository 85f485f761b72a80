import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { createStylesHook } from "@/context/ColorsContext";
import { useIsCompact } from "@/hooks/useIsCompact";
import { radii, shadows, sizes, spacing } from "@/styles/metrics";

const TAIL_SIZE = 14;

interface SpeechBubbleProps {
  line: string;
  /** The edge that faces Pip. */
  tailEdge: "left" | "bottom";
  hint: string;
  onPress(): void;
}

export function SpeechBubble({ line, tailEdge, hint, onPress }: SpeechBubbleProps) {
  const styles = useStyles();
  const sideVariant = useIsCompact() ? "captionBold" : "bodyBold";
  return (
    <Touchable aria-label={line} accessibilityHint={hint} onPress={onPress} style={styles.bubble}>
      <View style={[styles.tail, styles[tailEdge]]} />
      <AppText
        variant={tailEdge === "bottom" ? "subtitle" : sideVariant}
        color="heading"
        style={styles.line}
      >
        {line}
      </AppText>
      <Icon name="chevron-forward" color="primary" size={sizes.iconSmall} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bubble: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      gap: spacing.xs,
      maxWidth: "100%",
      padding: spacing.md,
      borderRadius: radii.large,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    line: { flexShrink: 1 },
    tail: {
      position: "absolute",
      width: TAIL_SIZE,
      height: TAIL_SIZE,
      borderRadius: spacing.xxs,
      backgroundColor: colors.surface,
      transform: [{ rotate: "45deg" }],
    },
    left: { left: -TAIL_SIZE / 2 + 1, bottom: spacing.lg },
    bottom: { bottom: -TAIL_SIZE / 2 + 1, left: "50%", marginLeft: -TAIL_SIZE / 2 },
  }),
);
