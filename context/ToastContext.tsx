import { createContext, useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";

import { createToastStore, type Toast, type ToastStore } from "@/store/toastStore";

import { useRequiredContext } from "./useRequiredContext";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

const ToastContext = createContext<ToastStore | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createToastStore);
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.tone ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(store.getState().hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [store, toast]);

  return <ToastContext value={store}>{children}</ToastContext>;
}

export function useToastStore(): ToastStore {
  return useRequiredContext(ToastContext, "ToastContext");
}

/** Returns the function that shows a toast. */
export function useToast(): (toast: Toast) => void {
  return useToastStore().getState().showToast;
}
