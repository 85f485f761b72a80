import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "@/context/ColorsContext";
import { useIsCompact } from "@/hooks/useIsCompact";
import { radii, spacing } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

import { Heading } from "./Heading";
import { IconButton } from "./IconButton";
import { ModalFrame } from "./ModalFrame";
import { Row } from "./Row";
import { ToastHost } from "./ToastHost";

interface SheetProps {
  title: string;
  onClose(): void;
  /** False when `children` holds its own list; the sheet then takes the full height. */
  isScrollable?: boolean;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. iOS shows a second modal only if nested in it. */
export function Sheet({ title, onClose, isScrollable = true, footer, children }: SheetProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame title={title} position="flex-end" onClose={onClose}>
      <View style={[styles.sheet, !isScrollable && styles.fill, { paddingBottom: insets.bottom }]}>
        <Row style={styles.header}>
          <Heading
            variant={isCompact ? "figure" : "title"}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.fill}
          >
            {title}
          </Heading>
          <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
        </Row>
        <View style={isScrollable ? styles.shrink : styles.fill}>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <ToastHost />
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ModalFrame>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radii.pill,
      borderTopRightRadius: radii.pill,
      backgroundColor: colors.surface,
    },
    header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingTop: spacing.md },
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  }),
);
