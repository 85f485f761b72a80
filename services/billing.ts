import type { Entitlement } from "@/domain/wire";

export interface BillingPlan {
  id: string;
  title: string;
  /** Localised price for one `period`, as the store formats it. */
  priceLabel: string;
  period: "month" | "year";
  /** 0 when the plan has no trial or the user has already had one. */
  trialDays: number;
}

/** The subscription service. The app's isPro comes from the server, never from these results. */
export interface Billing {
  getPlans(): Promise<BillingPlan[]>;
  /** Rejects when the store refuses the purchase. */
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
