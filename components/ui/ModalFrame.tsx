import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStylesHook } from "@/context/ColorsContext";
import { sizes, spacing } from "@/styles/metrics";

interface ModalFrameProps {
  title: string;
  position: "center" | "flex-end";
  onClose(): void;
  children: ReactNode;
}

/** The backdrop, back-button and keyboard handling that `Dialog` and `Sheet` share. */
export function ModalFrame({ title, position, onClose, children }: ModalFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { justifyContent: position, paddingTop: insets.top + spacing.lg },
          ]}
        >
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, alignItems: "center", backgroundColor: colors.overlay },
    content: { flex: 1, width: "100%", maxWidth: sizes.maxContentWidth },
  }),
);
