import { useState } from "react";

import { DrawerHeader } from "@/components/shell/DrawerHeader";
import { Screen } from "@/components/shell/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useKitchen } from "@/context/KitchenContext";
import type { PlanKind } from "@/domain/model";
import { getCurrentPlan } from "@/domain/plans/days";
import type { PlanChange } from "@/domain/plans/replan";
import { useProActivation } from "@/hooks/paywall/useProActivation";
import { usePlanner } from "@/hooks/plans/usePlanner";
import { useToday } from "@/hooks/useClock";
import { useIsPro } from "@/hooks/useIsPro";

import { LockedPlans } from "./LockedPlans";
import { PlanIntro } from "./PlanIntro";
import { PlanningFailure } from "./PlanningFailure";
import { PlanningProgress } from "./PlanningProgress";
import { RescuePlan } from "./RescuePlan";
import { WeeklyPlan } from "./WeeklyPlan";

const TABS: readonly { value: PlanKind; label: string }[] = [
  { value: "weekly", label: "Meal plan" },
  { value: "rescue", label: "Rescue plan" },
];

const PLAN_VIEWS = { weekly: WeeklyPlan, rescue: RescuePlan };

export function PlansScreen() {
  const isPro = useIsPro();
  const today = useToday();
  const [kind, setKind] = useState<PlanKind>("weekly");
  const plan = useKitchen((kitchen) => getCurrentPlan(kitchen, kind, today));
  const hasItems = useKitchen((kitchen) => kitchen.items.length > 0);
  const { isPlanning, failure, changePlan, dismissFailure } = usePlanner();
  const onChange = (change: PlanChange) => changePlan(kind, change);

  useProActivation(() => {
    if (hasItems && !plan) onChange({ type: "replan" });
  });

  if (!isPro) return <LockedPlans today={today} />;

  const footer =
    failure?.kind === kind ? (
      <PlanningFailure
        cause={failure.cause}
        hasPlan={plan !== null}
        onRetry={() => onChange(failure.change)}
        onDismiss={dismissFailure}
      />
    ) : (
      isPlanning && plan && <PlanningProgress />
    );
  const PlanView = PLAN_VIEWS[kind];

  return (
    <Screen header={<DrawerHeader />} footer={footer}>
      <SegmentedControl<PlanKind>
        label="Kind of plan"
        segments={TABS}
        selectedValue={kind}
        onSelect={setKind}
      />
      {plan ? (
        <PlanView plan={plan} today={today} isPlanning={isPlanning} onChange={onChange} />
      ) : (
        <PlanIntro kind={kind} hasItems={hasItems} isPlanning={isPlanning} onChange={onChange} />
      )}
    </Screen>
  );
}
