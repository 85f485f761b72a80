import { createStore, type StoreApi } from "zustand/vanilla";

export interface Toast {
  message: string;
  tone?: "error";
  action?: { label: string; onPress(): void };
}

interface ToastState {
  toast: Toast | null;
  /** Mounted hosts, oldest first. Only the last one displays the toast, so a modal cannot hide it. */
  hostIds: string[];
  showToast(toast: Toast): void;
  hideToast(): void;
  /** Returns the function that unregisters the host. */
  registerHost(hostId: string): () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set, get) => ({
    toast: null,
    hostIds: [],
    showToast: (toast) => set({ toast }),
    hideToast: () => set({ toast: null }),
    registerHost(hostId) {
      set({ hostIds: [...get().hostIds, hostId] });
      return () => set({ hostIds: get().hostIds.filter((id) => id !== hostId) });
    },
  }));
}
