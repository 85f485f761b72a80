import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PipEmptyState } from "@/components/shell/PipEmptyState";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Spinner } from "@/components/ui/Spinner";
import { useBillingPlans } from "@/hooks/paywall/useBillingPlans";
import { useCheckout } from "@/hooks/paywall/useCheckout";
import type { Billing } from "@/services/billing";
import { spacing } from "@/styles/metrics";

import { BillingPlanOption } from "./BillingPlanOption";
import { CheckoutNotice } from "./CheckoutNotice";
import { LegalLinks } from "./LegalLinks";
import { PaywallFrame } from "./PaywallFrame";
import { formatOffer, formatRenewalTerms } from "./planTerms";
import { ProBenefits } from "./ProBenefits";

interface SubscriptionOfferProps {
  billing: Billing;
  intent: string | undefined;
}

export function SubscriptionOffer({ billing, intent }: SubscriptionOfferProps) {
  const { isLoading, plans, retryLoad } = useBillingPlans(billing);
  const checkout = useCheckout(billing);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? plans[0];
  const isBusy = checkout.pendingStep !== null;

  const notice = checkout.failure && <CheckoutNotice failure={checkout.failure} />;
  const restoreButton = (
    <Button
      label="Restore purchases"
      variant="text"
      disabled={isBusy}
      isLoading={checkout.pendingStep === "restore"}
      onPress={checkout.restorePurchases}
    />
  );

  if (checkout.isPurchased) {
    const confirmButton = (
      <Button
        label="Confirm purchase"
        disabled={isBusy}
        isLoading={checkout.pendingStep === "confirm"}
        onPress={checkout.confirmPurchase}
      />
    );
    return (
      <PaywallFrame notice={notice} action={confirmButton}>
        <PipEmptyState
          mood="curious"
          title="Your purchase is safe"
          message="The store has your subscription. Confirm it to unlock Pro; you won't be charged again."
        >
          {restoreButton}
        </PipEmptyState>
      </PaywallFrame>
    );
  }

  const purchaseButton = selectedPlan && (
    <>
      <Button
        label={selectedPlan.trialDays > 0 ? "Start free trial" : "Subscribe"}
        disabled={isBusy}
        isLoading={checkout.pendingStep === "purchase"}
        onPress={() => checkout.purchasePlan(selectedPlan.id)}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {formatOffer(selectedPlan)}. Cancel&nbsp;any&nbsp;time.
      </AppText>
    </>
  );

  return (
    <PaywallFrame notice={notice} action={purchaseButton}>
      <ProBenefits intent={intent} />
      {isLoading && <Spinner label="Loading prices…" />}
      {!isLoading && !selectedPlan && (
        <Notice
          tone="error"
          title="Couldn't load the plans"
          message="Check your connection and try again."
        >
          <Button label="Try again" icon="refresh" onPress={retryLoad} />
        </Notice>
      )}
      {selectedPlan && (
        <>
          <View role="radiogroup" aria-label="Subscription plan" style={styles.options}>
            {plans.map((plan) => (
              <BillingPlanOption
                key={plan.id}
                plan={plan}
                isSelected={plan === selectedPlan}
                disabled={isBusy}
                onSelect={() => setSelectedId(plan.id)}
              />
            ))}
          </View>
          <AppText variant="caption" color="textSecondary" isCentered>
            {formatRenewalTerms(selectedPlan)}
          </AppText>
        </>
      )}
      <View>
        {restoreButton}
        <LegalLinks />
      </View>
    </PaywallFrame>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
