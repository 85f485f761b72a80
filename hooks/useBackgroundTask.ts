import { useEffect } from "react";
import { AppState } from "react-native";

import { useServices } from "@/context/ServicesContext";

/**
 * Runs `task` on mount, when `task` changes, on resume and on reconnection. A rejection is
 * ignored, because the next trigger retries it.
 */
export function useBackgroundTask(task: () => Promise<unknown>): void {
  const { connectivity } = useServices();

  useEffect(() => {
    const runTask = () => void task().catch(() => undefined);
    runTask();
    const unsubscribeFromReconnect = connectivity.subscribeToReconnect(runTask);
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") runTask();
    });
    return () => {
      unsubscribeFromReconnect();
      subscription.remove();
    };
  }, [task, connectivity]);
}
