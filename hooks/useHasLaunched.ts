import { useEffect, useState } from "react";

const LAUNCH_DELAY_MS = 600;

/** False while the first screen is being drawn, so that deferred work cannot delay it. */
export function useHasLaunched(): boolean {
  const [hasLaunched, setHasLaunched] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasLaunched(true), LAUNCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return hasLaunched;
}
