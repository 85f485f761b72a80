import { NO_ENTITLEMENT } from "@/domain/wire";

export const PRO_ENTITLEMENT = {
  isPro: true,
  expiresAt: "2100-01-01T00:00:00.000Z",
  inTrial: true,
};

const BILLING_PLANS = [
  { id: "yearly", title: "Yearly", priceLabel: "$29.99", period: "year", trialDays: 7 },
  { id: "monthly", title: "Monthly", priceLabel: "$3.99", period: "month", trialDays: 0 },
];

/** Returns the fake services of a free user, whose purchase the server then confirms. */
export function createFakeSubscription() {
  const backend = { syncEntitlement: jest.fn().mockResolvedValue(NO_ENTITLEMENT) };
  const billing = {
    getPlans: jest.fn().mockResolvedValue(BILLING_PLANS),
    getEntitlement: jest.fn().mockResolvedValue(NO_ENTITLEMENT),
    restore: jest.fn().mockResolvedValue(NO_ENTITLEMENT),
    purchase: jest.fn(grantEntitlement),
  };

  async function grantEntitlement() {
    backend.syncEntitlement.mockResolvedValue(PRO_ENTITLEMENT);
    return PRO_ENTITLEMENT;
  }

  return { backend, billing, grantEntitlement };
}
