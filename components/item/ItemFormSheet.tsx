import { useState, type ReactNode } from "react";

import { AsyncButton } from "@/components/ui/AsyncButton";
import { Dialog } from "@/components/ui/Dialog";
import { Sheet } from "@/components/ui/Sheet";
import type { ItemFields, Location } from "@/domain/model";
import { useItemForm } from "@/hooks/pantry/useItemForm";

import { ItemFormFields } from "./ItemFormFields";

interface ItemFormSheetProps {
  /** Absent for a new item. */
  initialFields?: ItemFields;
  /** Location of a new item. When absent, it follows from the name. */
  initialLocation?: Location;
  /** Resolves with whether `fields` were saved. The sheet stays open if they were not. */
  onSubmit(fields: ItemFields): Promise<boolean>;
  onClose(): void;
  /** Extra actions below the fields. */
  children?: ReactNode;
}

export function ItemFormSheet({
  initialFields,
  initialLocation,
  onSubmit,
  onClose,
  children,
}: ItemFormSheetProps) {
  const form = useItemForm(initialFields, initialLocation);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  async function saveFields(fields: ItemFields) {
    if (await onSubmit(fields)) onClose();
  }

  return (
    <Sheet
      title={initialFields ? "Edit item" : "Add an item"}
      onClose={() => (form.hasChanges() ? setIsDiscardDialogOpen(true) : onClose())}
      footer={
        <AsyncButton
          label={initialFields ? "Save changes" : "Add item"}
          onPress={() => form.submitForm(saveFields)}
        />
      }
    >
      <ItemFormFields form={form} isNewItem={!initialFields} />
      {children}
      {isDiscardDialogOpen && (
        <Dialog
          title="Discard your changes?"
          message="What you typed hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={onClose}
          onCancel={() => setIsDiscardDialogOpen(false)}
        />
      )}
    </Sheet>
  );
}
