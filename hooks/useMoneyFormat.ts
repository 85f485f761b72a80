import { useCallback } from "react";

import { useKitchen } from "@/context/KitchenContext";
import { formatMoney } from "@/domain/money";

/** Returns the function that formats an amount in the user's currency. */
export function useMoneyFormat(): (amount: number) => string {
  const currency = useKitchen((kitchen) => kitchen.device.currency);
  return useCallback((amount) => formatMoney(amount, currency), [currency]);
}
