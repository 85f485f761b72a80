import { startTransition, useRef, useState } from "react";

/**
 * Wraps `action` so that calls are ignored while an earlier one is pending, which gives a double
 * tap one effect. Returns the wrapped function and whether it is pending.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): [runAction: (...args: Args) => Promise<void>, isPending: boolean] {
  // Two taps can arrive before React renders, so state alone cannot guard the second.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(...args: Args) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    // A transition, so that an action that ends at once does not wait for a spinner to render.
    startTransition(() => setIsPending(true));
    try {
      await action(...args);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
