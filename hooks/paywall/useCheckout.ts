import { useEffect, useState } from "react";

import type { Billing } from "@/services/billing";

import { useAsyncAction } from "../useAsyncAction";
import { useEntitlementRefresh } from "./useEntitlementRefresh";

export type CheckoutFailure = "refused" | "nothing-to-restore" | "restore-failed" | "unconfirmed";

type CheckoutStep = "purchase" | "restore" | "confirm";
type StepResult = Promise<CheckoutFailure | null>;

interface Checkout {
  /** The store holds a subscription, so only its confirmation may be offered, never a purchase. */
  isPurchased: boolean;
  pendingStep: CheckoutStep | null;
  failure: CheckoutFailure | null;
  purchasePlan(planId: string): void;
  restorePurchases(): void;
  confirmPurchase(): void;
}

/** Talks to the store, then asks the server. Success is visible only as a change of `isPro`. */
export function useCheckout(billing: Billing): Checkout {
  const refreshEntitlement = useEntitlementRefresh();
  const [isPurchased, setIsPurchased] = useState(false);
  const [latestStep, setLatestStep] = useState<CheckoutStep | null>(null);
  const [failure, setFailure] = useState<CheckoutFailure | null>(null);

  useEffect(() => {
    billing.getEntitlement().then(
      ({ isPro }) => setIsPurchased((wasPurchased) => wasPurchased || isPro),
      () => undefined,
    );
  }, [billing]);

  const [runStep, isPending] = useAsyncAction(
    async (step: CheckoutStep, performStep: () => StepResult) => {
      setLatestStep(step);
      setFailure(null);
      setFailure(await performStep());
    },
  );

  async function confirmWithServer(): StepResult {
    const status = await refreshEntitlement();
    setIsPurchased(true);
    return status === "pro" ? null : "unconfirmed";
  }

  async function purchaseFromStore(planId: string): StepResult {
    const entitlement = await billing.purchase(planId).catch(() => null);
    return entitlement?.isPro ? confirmWithServer() : "refused";
  }

  async function restoreFromStore(): StepResult {
    const entitlement = await billing.restore().catch(() => null);
    if (!entitlement) return "restore-failed";
    if (entitlement.isPro) return confirmWithServer();
    setIsPurchased(false);
    return "nothing-to-restore";
  }

  async function retryConfirmation(): StepResult {
    const status = await refreshEntitlement();
    // The subscription may belong to an earlier anonId; a restore links it to the current one.
    if (status === "free") return restoreFromStore();
    return status === "pro" ? null : "unconfirmed";
  }

  return {
    isPurchased,
    pendingStep: isPending ? latestStep : null,
    failure,
    purchasePlan: (planId) => runStep("purchase", () => purchaseFromStore(planId)),
    restorePurchases: () => runStep("restore", restoreFromStore),
    confirmPurchase: () => runStep("confirm", retryConfirmation),
  };
}
