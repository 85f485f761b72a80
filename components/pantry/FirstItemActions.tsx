import { useState } from "react";

import { NewItemSheet } from "@/components/item/NewItemSheet";
import { Button } from "@/components/ui/Button";
import { useScanGate } from "@/hooks/useScanGate";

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
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <NewItemSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
