import { lazy, Suspense, useState } from "react";

import { useKitchen } from "@/context/KitchenContext";

import { LinkRow } from "./LinkRow";

const CurrencySheet = lazy(async () => ({
  default: (await import("./CurrencySheet")).CurrencySheet,
}));

export function CurrencyRow() {
  const currency = useKitchen((kitchen) => kitchen.device.currency);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <LinkRow icon="cash" label="Currency" value={currency} onPress={() => setIsSheetOpen(true)} />
      <Suspense>{isSheetOpen && <CurrencySheet onClose={() => setIsSheetOpen(false)} />}</Suspense>
    </>
  );
}
