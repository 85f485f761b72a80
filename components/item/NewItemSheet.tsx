import { randomUUID } from "expo-crypto";
import { useState } from "react";

import type { ItemFields, Location } from "@/domain/model";
import { createItem, insertItems } from "@/domain/pantry";
import { useKitchenUpdate } from "@/hooks/useKitchenUpdate";

import { ItemFormSheet } from "./ItemFormSheet";

interface NewItemSheetProps {
  initialLocation?: Location;
  /** Called before the write, so that a list can show the new item in a single render. */
  onAdd?(itemId: string): void;
  onClose(): void;
}

export function NewItemSheet({ initialLocation, onAdd, onClose }: NewItemSheetProps) {
  const updateKitchen = useKitchenUpdate();
  // One id for the sheet's lifetime makes a repeated submit idempotent.
  const [id] = useState(() => randomUUID());

  async function saveItem(fields: ItemFields) {
    onAdd?.(id);
    const change = await updateKitchen((kitchen, { now }) =>
      insertItems(kitchen, [createItem(fields, { id, scanId: null, addedAt: now })]),
    );
    return change !== null;
  }

  return <ItemFormSheet initialLocation={initialLocation} onSubmit={saveItem} onClose={onClose} />;
}
