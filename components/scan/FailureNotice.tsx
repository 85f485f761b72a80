import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useServices } from "@/context/ServicesContext";
import type { ScanFailure } from "@/hooks/scan/useScanRequest";

import { FAILURE_MESSAGES } from "./failureMessages";

export function FailureNotice({ failure }: { failure: ScanFailure }) {
  const { openSystemSettings } = useServices();
  const { icon, title, message } = FAILURE_MESSAGES[failure];

  // VoiceOver has no live regions.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Notice tone="warning" icon={icon} title={title} message={message}>
      {failure === "camera-denied" && (
        <Button label="Open settings" variant="secondary" onPress={openSystemSettings} />
      )}
    </Notice>
  );
}
