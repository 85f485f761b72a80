import { useEffect, useState } from "react";

import { CALL_TIMEOUT_MS } from "@/domain/limits";
import { withTimeout } from "@/domain/timeout";
import type { Billing, BillingPlan } from "@/services/billing";

interface BillingPlans {
  isLoading: boolean;
  /** Empty while loading and after a failure. */
  plans: BillingPlan[];
  retryLoad(): void;
}

export function useBillingPlans(billing: Billing): BillingPlans {
  const [plans, setPlans] = useState<BillingPlan[] | null>(null);
  const isLoading = plans === null;

  useEffect(() => {
    if (!isLoading) return;
    withTimeout(
      billing.getPlans(),
      CALL_TIMEOUT_MS,
      () => new Error(`getPlans timed out: timeoutMs=${CALL_TIMEOUT_MS}`),
    ).then(setPlans, () => setPlans([]));
  }, [billing, isLoading]);

  return { isLoading, plans: plans ?? [], retryLoad: () => setPlans(null) };
}
