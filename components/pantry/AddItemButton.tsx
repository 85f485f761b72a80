import { useState } from "react";

import { NewItemSheet } from "@/components/item/NewItemSheet";
import { IconButton } from "@/components/ui/IconButton";
import type { Location } from "@/domain/model";

interface AddItemButtonProps {
  initialLocation: Location | undefined;
  onAdd(itemId: string): void;
}

export function AddItemButton({ initialLocation, onAdd }: AddItemButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="add"
        label="Add manually"
        color="onPrimary"
        fill="primary"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NewItemSheet
          initialLocation={initialLocation}
          onAdd={onAdd}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
