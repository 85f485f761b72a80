import type { IconName } from "@/components/ui/Icon";
import type { PaywallIntent } from "@/hooks/navigation";

interface Benefit {
  intent: PaywallIntent;
  /** The Paywall's heading when the user arrives with `intent`. */
  headline: string;
  icon: IconName;
  title: string;
  description: string;
}

const DEFAULT_HEADLINE = "Waste less, with less effort";

const BENEFITS: readonly Benefit[] = [
  {
    intent: "plans",
    headline: "A week of dinners from your own fridge",
    icon: "calendar",
    title: "Meal and rescue plans",
    description: "Ordered so that the least food spoils",
  },
  {
    intent: "scan",
    headline: "Keep scanning, today and every day",
    icon: "scan",
    title: "Unlimited scans",
    description: "Instead of one free scan a day",
  },
  {
    intent: "report",
    headline: "See where your food money goes",
    icon: "stats-chart",
    title: "Detailed weekly report",
    description: "Saved and wasted, ready to export",
  },
  {
    intent: "mascot",
    headline: "Let Pip grow all the way",
    icon: "leaf",
    title: "All five stages of Pip",
    description: "And a whole wardrobe to wear",
  },
];

export function getHeadline(intent: string | undefined): string {
  return BENEFITS.find((benefit) => benefit.intent === intent)?.headline ?? DEFAULT_HEADLINE;
}

/** Returns every benefit, beginning with the one that matches `intent`. */
export function listBenefits(intent: string | undefined): Benefit[] {
  return [
    ...BENEFITS.filter((benefit) => benefit.intent === intent),
    ...BENEFITS.filter((benefit) => benefit.intent !== intent),
  ];
}
