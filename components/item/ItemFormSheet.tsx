import { useState } from "react";
import { Keyboard } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { AsyncButton } from "@/components/ui/AsyncButton";
import { Button } from "@/components/ui/Button";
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
}

export function ItemFormSheet({
  initialFields,
  initialLocation,
  onSubmit,
  onClose,
}: ItemFormSheetProps) {
  const form = useItemForm(initialFields, initialLocation);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function saveFields(fields: ItemFields) {
    if (await onSubmit(fields)) onClose();
  }

  function requestClose() {
    if (!form.hasChanges()) return onClose();
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  }

  // Not a `Dialog`: when nested modals unmount together, iOS dismisses only the inner one.
  const footer = isConfirmingDiscard ? (
    <>
      <AppText role="alert" variant="subtitle" isCentered>
        Discard your changes?
      </AppText>
      <Button label="Discard" variant="danger" onPress={onClose} />
      <Button
        label="Keep editing"
        variant="secondary"
        onPress={() => setIsConfirmingDiscard(false)}
      />
    </>
  ) : (
    <AsyncButton
      label={initialFields ? "Save changes" : "Add item"}
      onPress={() => form.submitForm(saveFields)}
    />
  );

  return (
    <Sheet
      title={initialFields ? "Edit item" : "Add an item"}
      onClose={requestClose}
      footer={footer}
    >
      <ItemFormFields form={form} isNewItem={!initialFields} />
    </Sheet>
  );
}
