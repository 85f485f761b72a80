import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useToast } from "@/context/ToastContext";
import type { PendingDeletion, RemoteDeletion } from "@/hooks/settings/useRemoteDeletion";
import { useAsyncAction } from "@/hooks/useAsyncAction";

const TITLES: Record<PendingDeletion, string> = {
  "server-data": "Your old data is still on our server",
  thumbnails: "Your old thumbnails are still stored",
};

interface PendingDeletionNoticeProps {
  pendingDeletion: PendingDeletion;
  deleteRemoteData: RemoteDeletion;
}

export function PendingDeletionNotice({
  pendingDeletion,
  deleteRemoteData,
}: PendingDeletionNoticeProps) {
  const showToast = useToast();
  const [retryDeletion, isRetrying] = useAsyncAction(async () => {
    showToast(
      (await deleteRemoteData()) === null
        ? { message: "Deletion finished." }
        : { tone: "error", message: "Still couldn't reach our server. We'll keep trying." },
    );
  });

  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={TITLES[pendingDeletion]}
      message="Crispling tries again whenever you open it or get back online. Keep it installed until this note has gone."
    >
      <Button
        label="Try again now"
        variant="secondary"
        isLoading={isRetrying}
        onPress={retryDeletion}
      />
    </Notice>
  );
}
