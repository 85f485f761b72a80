import { useKitchen } from "@/context/KitchenContext";
import { formatLocalDate, toLocalDate } from "@/domain/dates";
import type { Device } from "@/domain/model";
import { openPaywall } from "@/hooks/navigation";
import { useIsPro } from "@/hooks/useIsPro";
import { useOpenUrl } from "@/hooks/useOpenUrl";

import { LinkRow } from "./LinkRow";
import { STORE_SUBSCRIPTIONS_URL } from "./appStore";

export function SubscriptionRow() {
  const isPro = useIsPro();
  const device = useKitchen((kitchen) => kitchen.device);
  const openUrl = useOpenUrl();

  return (
    <LinkRow
      icon="sparkles"
      label="Manage subscription"
      value={isPro ? describeSubscription(device) : "Free plan. See what Crispling Pro adds."}
      isExternal={isPro}
      onPress={() => (isPro ? openUrl(STORE_SUBSCRIPTIONS_URL) : openPaywall("settings"))}
    />
  );
}

/** An entitlement does not say whether it will renew, so the text promises neither outcome. */
function describeSubscription({ inTrial, proExpiresAt }: Device): string {
  const planName = inTrial ? "Crispling Pro free trial" : "Crispling Pro";
  if (proExpiresAt === null) return planName;
  const endDate = formatLocalDate(toLocalDate(new Date(proExpiresAt)), {
    day: "numeric",
    month: "short",
    year: "numeric",
  });
  return inTrial ? `${planName} until ${endDate}` : `${planName}, paid until ${endDate}`;
}
