import { router, useLocalSearchParams } from "expo-router";

import { PipEmptyState } from "@/components/shell/PipEmptyState";
import { Button } from "@/components/ui/Button";
import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import type { PaywallIntent } from "@/hooks/navigation";
import { useProActivation } from "@/hooks/paywall/useProActivation";
import { useGoBack } from "@/hooks/useGoBack";
import { useIsPro } from "@/hooks/useIsPro";

import { PaywallFrame } from "./PaywallFrame";
import { SubscriptionOffer } from "./SubscriptionOffer";

export function PaywallScreen() {
  const { intent } = useLocalSearchParams<{ intent?: PaywallIntent }>();
  const { billing } = useServices();
  const isPro = useIsPro();
  const showToast = useToast();
  const goBack = useGoBack();

  function resumeIntent() {
    if (intent === "scan") router.replace("/scan");
    else goBack();
  }

  // The background sync can confirm a purchase first: closing the store's sheet resumes the app.
  useProActivation(() => {
    showToast({ message: "Welcome to Crispling Pro" });
    resumeIntent();
  });

  if (isPro) {
    return (
      <PaywallFrame action={<Button label="Continue" onPress={resumeIntent} />}>
        <PipEmptyState
          mood="delighted"
          title="You have Crispling Pro"
          message="Everything is unlocked. You can manage your subscription in Settings."
        />
      </PaywallFrame>
    );
  }

  if (!billing) {
    return (
      <PaywallFrame action={<Button label="Carry on for free" onPress={goBack} />}>
        <PipEmptyState
          mood="curious"
          title="Subscriptions are not available"
          message="Crispling Pro can't be bought in this version. Your daily scan, your pantry and every rescue are free."
        />
      </PaywallFrame>
    );
  }

  return <SubscriptionOffer billing={billing} intent={intent} />;
}
