import { addDays } from "date-fns/addDays";
import { randomUUID } from "expo-crypto";

import { NO_ENTITLEMENT, type Entitlement } from "@/domain/wire";
import type { Backend } from "@/services/backend";
import type { Billing, BillingPlan } from "@/services/billing";
import type { KeyValueStorage } from "@/services/keyValueStorage";

import { getDevHost } from "./devHost";
import { createStoreClient } from "./storeClient";
import { toEntitlement, TRIAL_DAYS, type Subscription } from "./subscription";

/** Outside the app's key prefix: like a store account, it survives "Delete my data". */
const STORAGE_KEY = "local-billing:subscription";

const PLANS: Omit<BillingPlan, "trialDays">[] = [
  { id: "yearly", title: "Yearly", priceLabel: "$29.99", period: "year" },
  { id: "monthly", title: "Monthly", priceLabel: "$3.99", period: "month" },
];

interface LocalBillingOptions {
  storage: KeyValueStorage;
  backend: Pick<Backend, "signIn">;
}

export function createLocalBilling({ storage, backend }: LocalBillingOptions): Billing {
  const store = createStoreClient(getDevHost());

  async function readSubscription(): Promise<Subscription | null> {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? null : (JSON.parse(json) as Subscription);
  }

  async function reportSubscription(subscription: Subscription): Promise<Entitlement> {
    const confirmed = await store.linkSubscription(await backend.signIn(), subscription);
    await storage.setItem(STORAGE_KEY, JSON.stringify(confirmed));
    return toEntitlement(confirmed, new Date());
  }

  async function getPlans(): Promise<BillingPlan[]> {
    const trialDays = (await readSubscription()) ? 0 : TRIAL_DAYS;
    return PLANS.map((plan) => ({ ...plan, trialDays }));
  }

  return {
    getPlans,
    async purchase(planId) {
      const plan = (await getPlans()).find(({ id }) => id === planId);
      if (!plan) throw new Error(`Unknown plan: planId=${planId}`);
      const paidFrom = addDays(new Date(), plan.trialDays).toISOString();
      return reportSubscription({ id: randomUUID(), period: plan.period, paidFrom, endsAt: null });
    },
    async restore() {
      const subscription = await readSubscription();
      return subscription ? reportSubscription(subscription) : NO_ENTITLEMENT;
    },
    async getEntitlement() {
      const subscription = await readSubscription();
      if (!subscription) return NO_ENTITLEMENT;
      // Only the store knows of a cancellation. It has no copy for a uid that is not yet linked.
      const storeSubscription = await store.getSubscription(await backend.signIn());
      return toEntitlement(storeSubscription ?? subscription, new Date());
    },
  };
}
