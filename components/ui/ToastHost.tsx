import { useEffect, useId } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { createStylesHook } from "@/context/ColorsContext";
import { useToastStore } from "@/context/ToastContext";
import { radii, shadows, sizes, spacing } from "@/styles/metrics";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** Displays the current toast over the bottom edge of its parent. */
export function ToastHost() {
  const styles = useStyles();
  const hostId = useId();
  const store = useToastStore();
  const { registerHost, hideToast } = store.getState();
  const toast = useStore(store, (state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  if (!toast) return null;
  const { message, tone, action } = toast;

  function runAction() {
    hideToast();
    action?.onPress();
  }

  return (
    <View role="alert" style={styles.toast}>
      {tone === "error" && <Icon name="alert-circle" color="warning" />}
      <AppText color="onBrand" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="bodyBold" color="toastAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    toast: {
      position: "absolute",
      left: spacing.lg,
      right: spacing.lg,
      bottom: spacing.md,
      flexDirection: "row",
      alignItems: "center",
      gap: spacing.sm,
      minHeight: sizes.button,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.toast,
      boxShadow: shadows.raised,
    },
    message: { flex: 1, paddingVertical: spacing.md },
    action: { justifyContent: "center", alignItems: "flex-end" },
  }),
);
