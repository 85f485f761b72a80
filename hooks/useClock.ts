import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { toLocalDate, type LocalDate } from "@/domain/dates";

const MINUTE_MS = 60_000;

/**
 * Returns `select(now)`, evaluated at each minute boundary and on resume. The component renders
 * only when the result changes. Call it once per screen and pass the result to list rows.
 */
export function useClock<Value extends string | number | boolean>(
  select: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(new Date()));
}

export function useToday(): LocalDate {
  return useClock(toLocalDate);
}

function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick() {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    timer = setTimeout(() => {
      scheduleTick();
      listener();
    }, delayMs);
  }

  scheduleTick();
  const subscription = AppState.addEventListener("change", listener);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
