import { router } from "expo-router";

import type { RescueType } from "@/domain/model";

/** What the user was trying to do; the Paywall resumes it after a purchase. */
export type PaywallIntent = "scan" | "plans" | "report" | "mascot" | "settings";

/** Closes every stacked screen and shows Home. */
export function returnHome(): void {
  // `canDismiss` is false straight after a deep link, so it cannot select between these calls.
  // The first has no effect on a drawer screen, and the second has none after the first.
  router.dismissTo("/");
  router.navigate("/");
}

export function openPaywall(intent: PaywallIntent): void {
  router.navigate({ pathname: "/paywall", params: { intent } });
}

export function openItem(itemId: string): void {
  router.navigate({ pathname: "/item/[id]", params: { id: itemId } });
}

/** Without `type`, the Rescue screen chooses the type that suits the item. */
export function openRescueForItem(itemId: string, type?: RescueType): void {
  router.navigate({ pathname: "/rescue", params: { itemId, type } });
}

/** `rescueId` identifies an element of `kitchen.openRescues`. */
export function openStoredRescue(rescueId: string): void {
  router.navigate({ pathname: "/rescue", params: { rescueId } });
}
