/** The subscription model that the local Billing and the stand-in store share. */
import { addMonths } from "date-fns/addMonths";

import type { Timestamp } from "@/domain/dates";
import { NO_ENTITLEMENT, type Entitlement } from "@/domain/wire";
import type { BillingPlan } from "@/services/billing";

const MONTHS_PER_PERIOD = { month: 1, year: 12 };

export const TRIAL_DAYS = 7;

export interface Subscription {
  id: string;
  period: BillingPlan["period"];
  /** End of the trial, or the time of purchase if there was no trial. */
  paidFrom: Timestamp;
  /** Null while the subscription renews. */
  endsAt: Timestamp | null;
}

/** Returns the end of the trial or billing period that contains `now`. */
export function getPeriodEnd({ paidFrom, period }: Subscription, now: Date): Timestamp {
  let periodEnd = new Date(paidFrom);
  while (periodEnd <= now) periodEnd = addMonths(periodEnd, MONTHS_PER_PERIOD[period]);
  return periodEnd.toISOString();
}

export function toEntitlement(subscription: Subscription | null, now: Date): Entitlement {
  if (!subscription) return NO_ENTITLEMENT;
  const expiresAt = subscription.endsAt ?? getPeriodEnd(subscription, now);
  if (new Date(expiresAt) <= now) return NO_ENTITLEMENT;
  return { isPro: true, expiresAt, inTrial: now < new Date(subscription.paidFrom) };
}
