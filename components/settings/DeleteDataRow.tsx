import { useState } from "react";

import { useToast } from "@/context/ToastContext";
import { returnHome } from "@/hooks/navigation";
import type { RemoteDeletion } from "@/hooks/settings/useRemoteDeletion";

import { DeleteDataDialog } from "./DeleteDataDialog";
import { LinkRow } from "./LinkRow";

const REMOTE_FAILED_MESSAGE =
  "Deleted from this phone, but we couldn't reach our server. We'll keep trying.";

export function DeleteDataRow({ deleteRemoteData }: { deleteRemoteData: RemoteDeletion }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const showToast = useToast();

  async function finishDeletion() {
    setIsDialogOpen(false);
    returnHome();
    showToast({ message: "Deleted from this phone. Clearing our server…" });
    const pendingDeletion = await deleteRemoteData();
    showToast(
      pendingDeletion === null
        ? { message: "All your data is deleted." }
        : { tone: "error", message: REMOTE_FAILED_MESSAGE },
    );
  }

  return (
    <>
      <LinkRow
        icon="trash"
        iconColor="danger"
        label="Delete my data"
        description="From this phone and our server"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteDataDialog onErased={finishDeletion} onCancel={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
