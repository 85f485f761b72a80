import { router } from "expo-router";

import { useKitchen } from "@/context/KitchenContext";
import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import { patchDevice, recordConsent } from "@/domain/device";
import type { RemoteDeletion } from "@/hooks/settings/useRemoteDeletion";
import { useAiConsent } from "@/hooks/useAiConsent";
import { useKitchenUpdate } from "@/hooks/useKitchenUpdate";

import { DeleteDataRow } from "./DeleteDataRow";
import { SettingsSection } from "./SettingsSection";
import { SwitchRow } from "./SwitchRow";

const PURGE_FAILED_MESSAGE = "Couldn't delete your stored thumbnails yet. We'll keep trying.";

export function PrivacySection({ deleteRemoteData }: { deleteRemoteData: RemoteDeletion }) {
  const { aiProviderName } = useServices().config;
  const hasConsent = useAiConsent();
  const storeThumbnails = useKitchen((kitchen) => kitchen.device.storeThumbnails);
  const updateKitchen = useKitchenUpdate();
  const showToast = useToast();

  async function setConsent(isOn: boolean) {
    if (isOn) router.navigate({ pathname: "/consent", params: { intent: "settings" } });
    else await updateKitchen((kitchen) => recordConsent(kitchen, false, aiProviderName));
  }

  async function deleteThumbnails() {
    if ((await deleteRemoteData()) === "thumbnails") {
      showToast({ tone: "error", message: PURGE_FAILED_MESSAGE });
    }
  }

  async function setStoreThumbnails(isOn: boolean) {
    const change = await updateKitchen((kitchen) =>
      patchDevice(kitchen, {
        storeThumbnails: isOn,
        isThumbnailPurgePending: !isOn || kitchen.device.isThumbnailPurgePending,
      }),
    );
    if (change && !isOn) void deleteThumbnails();
  }

  return (
    <SettingsSection title="Privacy">
      <SwitchRow
        icon="camera"
        label="Photo consent"
        description={`Sends your photos and food names to ${aiProviderName}. Needed to scan.`}
        isOn={hasConsent}
        onChange={setConsent}
      />
      <SwitchRow
        icon="image"
        label="Store thumbnails"
        description="Keeps a small copy of each scan. Turning this off deletes them."
        isOn={storeThumbnails}
        onChange={setStoreThumbnails}
      />
      <DeleteDataRow deleteRemoteData={deleteRemoteData} />
    </SettingsSection>
  );
}
