import { useState } from "react";

import { NewItemSheet } from "@/components/item/NewItemSheet";
import { IconButton } from "@/components/ui/IconButton";
import type { Location } from "@/domain/model";

interface AddItemButtonProps {
  initialLocation: Location | undefined;
  onAdded(itemId: string): void;
}

export function AddItemButton({ initialLocation, onAdded }: AddItemButtonProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // Closing here puts both changes in one render.
  function showAddedItem(itemId: string) {
    setIsSheetOpen(false);
    onAdded(itemId);
  }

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
          onAdded={showAddedItem}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
