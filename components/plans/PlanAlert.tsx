import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { useKitchen } from "@/context/KitchenContext";
import { getPlanAdvice } from "@/domain/plans/advice";
import { findCookableNight } from "@/domain/plans/cooking";
import { formatWeekday } from "@/domain/plans/descriptions";
import type { Outlook } from "@/domain/plans/outlook";
import type { Night } from "@/domain/plans/review";
import { useCookPlanDay } from "@/hooks/plans/useCookPlanDay";

import { layout } from "./layout";
import type { PlanViewProps } from "./planViewProps";

interface PlanAlertProps extends PlanViewProps {
  nights: readonly Night[];
  outlook: Outlook;
}

/** Says why the plan is out of date, with the button that updates it. */
export function PlanAlert({ plan, nights, outlook, today, isPlanning, onChange }: PlanAlertProps) {
  const servings = useKitchen((kitchen) => kitchen.preferences.servings);
  const advice = getPlanAdvice(plan, nights, outlook, servings);
  const cookPlanDay = useCookPlanDay();
  // The cook may have made a missed dish and only forgotten to say so.
  const missedDay = useKitchen(
    (kitchen) =>
      nights.find(
        ({ state, day }) => state === "missed" && findCookableNight(kitchen, day.rescueId, today),
      )?.day,
  );

  if (!advice) return null;
  return (
    <Notice tone={advice.tone} title={advice.title} message={advice.message}>
      <Row isWrapping>
        <Button
          label={advice.actionLabel}
          disabled={isPlanning}
          onPress={() => onChange(advice.change)}
          style={layout.grow}
        />
        {missedDay && (
          <Button
            label={`I made ${formatWeekday(missedDay.date)}'s`}
            variant="secondary"
            disabled={isPlanning}
            onPress={() => cookPlanDay(missedDay.rescueId)}
            style={layout.grow}
          />
        )}
      </Row>
    </Notice>
  );
}
