import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { useKitchenStore } from "@/context/KitchenContext";
import { useToast } from "@/context/ToastContext";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import type { LoadFailure } from "@/store/kitchenStore";

import { FatalError } from "./FatalError";

const MESSAGES: Record<LoadFailure, string> = {
  "read-failed": "Your phone's storage didn't answer. Nothing has been changed or lost.",
  corrupt: "The saved data looks damaged. It has been left exactly as it is.",
  "newer-version": "It was saved by a newer version of Crispling. Update the app to open it.",
};

export function LoadFailureScreen({ failure }: { failure: LoadFailure }) {
  const { loadKitchen, replaceCorruptKitchen } = useKitchenStore().getState();
  const showToast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [retryLoad, isRetrying] = useAsyncAction(loadKitchen);
  const [replaceKitchen, isReplacing] = useAsyncAction(() =>
    replaceCorruptKitchen().catch(() =>
      showToast({ tone: "error", message: "Couldn't save a copy, so nothing was changed." }),
    ),
  );

  return (
    <FatalError title="Couldn't open your kitchen" message={MESSAGES[failure]}>
      <Button label="Try again" isLoading={isRetrying} onPress={retryLoad} />
      {failure === "corrupt" && (
        <Button label="Start a new kitchen" variant="text" onPress={() => setIsDialogOpen(true)} />
      )}
      {isDialogOpen && (
        <Dialog
          title="Start a new kitchen?"
          message="Your pantry, history and streak start from empty. A copy of the damaged data stays on this phone until you choose Delete my data."
          confirmLabel="Start again"
          isDestructive
          isConfirming={isReplacing}
          onConfirm={replaceKitchen}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </FatalError>
  );
}
