import { useKitchen } from "@/context/KitchenContext";
import { isProActive } from "@/domain/device";

import { useClock } from "./useClock";

export function useIsPro(): boolean {
  const device = useKitchen((kitchen) => kitchen.device);
  return useClock((now) => isProActive(device, now));
}
