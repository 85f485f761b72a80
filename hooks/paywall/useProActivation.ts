import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { useIsPro } from "../useIsPro";

/** Calls `onActivate` when a user who saw the screen as a free user sees it as a subscriber. */
export function useProActivation(onActivate: () => void): void {
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const wasFreeRef = useRef(false);
  const handleActivation = useEffectEvent(onActivate);

  useEffect(() => {
    if (!isFocused) return;
    if (isPro && wasFreeRef.current) handleActivation();
    wasFreeRef.current = !isPro;
  }, [isPro, isFocused]);
}
