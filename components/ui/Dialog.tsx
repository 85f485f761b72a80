import { useEffect, useRef, type ReactNode } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "@/styles/metrics";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";
import { Heading } from "./Heading";
import { ModalFrame } from "./ModalFrame";
import { ToastHost } from "./ToastHost";

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isConfirming?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
}

/** A confirmation that is open while it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  isConfirmDisabled,
  isConfirming,
  onConfirm,
  onCancel,
  children,
}: DialogProps) {
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);

  // The keyboard shrinks the scroll view, which would hide a text field at its end.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ModalFrame title={title} position="center" onClose={onCancel}>
      <Card style={[styles.dialog, { marginBottom: insets.bottom + spacing.lg }]}>
        <View style={styles.body}>
          <ScrollView
            ref={scrollView}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Heading variant="title">{title}</Heading>
            <AppText>{message}</AppText>
            {children}
          </ScrollView>
          <ToastHost />
        </View>
        <View style={styles.actions}>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            disabled={isConfirmDisabled}
            isLoading={isConfirming}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="text" onPress={onCancel} />
        </View>
      </Card>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    gap: spacing.lg,
    marginHorizontal: spacing.lg,
    padding: spacing.xl,
    paddingBottom: spacing.md,
  },
  body: { flexShrink: 1 },
  content: { gap: spacing.md },
  actions: { gap: spacing.xs },
});
