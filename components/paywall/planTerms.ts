import { STORE_NAME } from "@/components/settings/appStore";
import { formatCount } from "@/domain/text";
import type { BillingPlan } from "@/services/billing";

export function formatPrice({ priceLabel, period }: BillingPlan): string {
  return `${priceLabel} a ${period}`;
}

export function formatTrial({ trialDays }: BillingPlan): string | null {
  return trialDays > 0 ? `${formatCount(trialDays, "day")} free` : null;
}

export function formatOffer(plan: BillingPlan): string {
  const trial = formatTrial(plan);
  return trial ? `${trial}, then ${formatPrice(plan)}` : formatPrice(plan);
}

export function formatRenewalTerms(plan: BillingPlan): string {
  const firstCharge = plan.trialDays > 0 ? "when the trial ends" : "today";
  return (
    `You pay ${plan.priceLabel} ${firstCharge}, and it renews every ${plan.period} until you cancel. ` +
    `Cancel in ${STORE_NAME} at least a day before the next payment.`
  );
}
