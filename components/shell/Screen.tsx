import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ToastHost } from "@/components/ui/ToastHost";
import { createStylesHook } from "@/context/ColorsContext";
import { spacing } from "@/styles/metrics";

interface ScreenProps {
  /** `DrawerHeader` or `StackHeader`. */
  header?: ReactNode;
  /** False when `children` holds its own list, which then also supplies the padding. */
  isScrollable?: boolean;
  /** The screen's main action. Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every route: safe areas, scrolling, keyboard avoidance and toasts. */
export function Screen({ header, isScrollable = true, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so it needs padding too.
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <View style={styles.body}>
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
        <FocusedToastHost />
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      ) : (
        <View style={{ height: insets.bottom }} />
      )}
    </KeyboardAvoidingView>
  );
}

function FocusedToastHost() {
  return useIsFocused() ? <ToastHost /> : null;
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: { flex: 1 },
    content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  }),
);
