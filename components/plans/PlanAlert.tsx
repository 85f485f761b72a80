import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useKitchen } from "@/context/KitchenContext";
import { getPlanAdvice } from "@/domain/plans/advice";
import type { Outlook } from "@/domain/plans/outlook";
import type { Night } from "@/domain/plans/review";

import type { PlanViewProps } from "./planViewProps";

interface PlanAlertProps extends PlanViewProps {
  nights: readonly Night[];
  outlook: Outlook;
}

/** Says why the plan is out of date, with the one button that updates it. */
export function PlanAlert({ plan, nights, outlook, isPlanning, onChange }: PlanAlertProps) {
  const servings = useKitchen((kitchen) => kitchen.preferences.servings);
  const advice = getPlanAdvice(plan, nights, outlook, servings);
  if (!advice) return null;
  return (
    <Notice tone={advice.tone} title={advice.title} message={advice.message}>
      <Button
        label={advice.actionLabel}
        disabled={isPlanning}
        onPress={() => onChange(advice.change)}
      />
    </Notice>
  );
}
