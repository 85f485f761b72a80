import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";
import { useEntitlementSync } from "@/hooks/paywall/useEntitlementSync";
import { usePhotoRecovery } from "@/hooks/scan/usePhotoRecovery";
import { useDeletionRetry } from "@/hooks/settings/useRemoteDeletion";
import { useHasLaunched } from "@/hooks/useHasLaunched";
import { useSignIn } from "@/hooks/useSignIn";

/** Starts the work that Home does not need, once Home is usable. */
export function BackgroundTasks() {
  return useHasLaunched() ? <RunningTasks /> : null;
}

function RunningTasks() {
  const { crashReporter } = useServices();

  useEffect(() => {
    void crashReporter.startReporting();
  }, [crashReporter]);
  useSignIn();
  useEntitlementSync();
  useDeletionRetry();
  usePhotoRecovery();

  return null;
}
