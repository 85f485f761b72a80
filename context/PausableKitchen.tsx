import { useLayoutEffect, useState, type ReactNode } from "react";
import { createStore } from "zustand";

import { KitchenContext, useKitchenStore } from "./KitchenContext";

/** Withholds kitchen changes from `children` while `isPaused`, so that a hidden screen does not render. */
export function PausableKitchen({
  isPaused,
  children,
}: {
  isPaused: boolean;
  children: ReactNode;
}) {
  const store = useKitchenStore();
  const [mirrorStore] = useState(() => createStore(() => store.getState()));

  useLayoutEffect(() => {
    if (isPaused) return;
    const copyState = () => mirrorStore.setState(store.getState(), true);
    copyState();
    return store.subscribe(copyState);
  }, [store, mirrorStore, isPaused]);

  return <KitchenContext value={mirrorStore}>{children}</KitchenContext>;
}
