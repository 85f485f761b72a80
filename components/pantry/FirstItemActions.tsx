import { lazy, startTransition, Suspense, useState } from "react";

import { Button } from "@/components/ui/Button";
import { useScanGate } from "@/hooks/useScanGate";

// Loaded lazily, so that Home does not depend on the form libraries.
const NewItemSheet = lazy(async () => ({
  default: (await import("@/components/item/NewItemSheet")).NewItemSheet,
}));

/** The two ways to fill an empty pantry. */
export function FirstItemActions() {
  const { startScan } = useScanGate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button label="Scan my food" icon="camera" onPress={startScan} />
      <Button
        label="Add manually"
        icon="add"
        variant="secondary"
        onPress={() => startTransition(() => setIsSheetOpen(true))}
      />
      <Suspense>{isSheetOpen && <NewItemSheet onClose={() => setIsSheetOpen(false)} />}</Suspense>
    </>
  );
}
