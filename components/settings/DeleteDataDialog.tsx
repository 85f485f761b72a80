import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Notice } from "@/components/ui/Notice";
import { TextField } from "@/components/ui/TextField";
import { useLocalErasure } from "@/hooks/settings/useLocalErasure";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useIsPro } from "@/hooks/useIsPro";
import { useOpenUrl } from "@/hooks/useOpenUrl";

import { STORE_NAME, STORE_SUBSCRIPTIONS_URL } from "./appStore";

const CONFIRMATION_WORD = "DELETE";
const ERASURE_FAILED_MESSAGE =
  "Couldn't delete everything on this phone. Check its free space and try again.";

interface DeleteDataDialogProps {
  /** Called once the phone's data is erased and the remote deletion is queued. */
  onErased(): void;
  onCancel(): void;
}

export function DeleteDataDialog({ onErased, onCancel }: DeleteDataDialogProps) {
  const isPro = useIsPro();
  const openUrl = useOpenUrl();
  const eraseLocalData = useLocalErasure();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const isConfirmed = text.replace(/\s/g, "").toUpperCase() === CONFIRMATION_WORD;

  const [confirmDeletion, isDeleting] = useAsyncAction(async () => {
    if (!isConfirmed) setError(`That isn't the word ${CONFIRMATION_WORD}.`);
    else if (await eraseLocalData()) onErased();
    else setError(ERASURE_FAILED_MESSAGE);
  });

  function changeText(newText: string) {
    setText(newText);
    setError(undefined);
  }

  return (
    <Dialog
      title="Delete my data?"
      message="Your pantry, rescues, savings, thumbnails and Pip's progress will be gone for good."
      confirmLabel="Delete"
      isDestructive
      isConfirmDisabled={!isConfirmed}
      isConfirming={isDeleting}
      onConfirm={confirmDeletion}
      onCancel={onCancel}
    >
      <Notice
        tone="warning"
        title="This doesn't cancel a subscription"
        message={`Cancel in ${STORE_NAME}, or keep it and tap Restore purchases afterwards.`}
      >
        {isPro && (
          <Button
            role="link"
            label="Open my subscriptions"
            variant="secondary"
            onPress={() => openUrl(STORE_SUBSCRIPTIONS_URL)}
          />
        )}
      </Notice>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        error={error}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={changeText}
        onSubmitEditing={confirmDeletion}
      />
    </Dialog>
  );
}
