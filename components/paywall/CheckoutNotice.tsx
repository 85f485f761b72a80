import type { ComponentProps } from "react";

import { Notice } from "@/components/ui/Notice";
import type { CheckoutFailure } from "@/hooks/paywall/useCheckout";

const NOTICES: Record<CheckoutFailure, ComponentProps<typeof Notice>> = {
  refused: {
    tone: "error",
    title: "The purchase didn't go through",
    message: "You're still on the free plan.",
  },
  "nothing-to-restore": {
    tone: "info",
    title: "Nothing to restore",
    message: "This store account has no active subscription.",
  },
  "restore-failed": {
    tone: "error",
    title: "Couldn't reach the store",
    message: "Check your connection and try again.",
  },
  unconfirmed: {
    tone: "error",
    title: "Couldn't confirm your purchase yet",
    message: "Check your connection, or try again in a moment.",
  },
};

export function CheckoutNotice({ failure }: { failure: CheckoutFailure }) {
  return <Notice {...NOTICES[failure]} />;
}
