import { useMemo } from "react";

import { useKitchen } from "@/context/KitchenContext";
import type { LocalDate } from "@/domain/dates";
import type { Plan } from "@/domain/model";
import { getOutlook, type Outlook } from "@/domain/plans/outlook";
import { reviewPlan, type Night } from "@/domain/plans/review";

export function usePlanReview(plan: Plan, today: LocalDate): { nights: Night[]; outlook: Outlook } {
  const kitchen = useKitchen((wholeKitchen) => wholeKitchen);
  return useMemo(() => {
    const nights = reviewPlan(plan, kitchen, today);
    return { nights, outlook: getOutlook(plan, nights, kitchen, today) };
  }, [plan, kitchen, today]);
}
