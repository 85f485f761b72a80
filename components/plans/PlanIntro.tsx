import { useState } from "react";

import { FirstItemActions } from "@/components/pantry/FirstItemActions";
import { PipEmptyState } from "@/components/shell/PipEmptyState";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Spinner } from "@/components/ui/Spinner";
import { useKitchen } from "@/context/KitchenContext";
import type { PlanKind } from "@/domain/model";
import { formatCount } from "@/domain/text";

import { HouseholdStepper } from "./HouseholdStepper";
import type { PlanViewProps } from "./planViewProps";

const TEXTS = {
  weekly: {
    title: "Seven dinners, sorted",
    message: "Made from what you have, in the order that wastes least.",
    dishNoun: "dinner",
    action: "Plan my week",
  },
  rescue: {
    title: "One rescue a day",
    message: "Three to seven days of recipes, combos and freezer saves, most urgent first.",
    dishNoun: "rescue",
    action: "Plan my rescues",
  },
};

interface PlanIntroProps extends Pick<PlanViewProps, "isPlanning" | "onChange"> {
  kind: PlanKind;
  hasItems: boolean;
}

/** Shown before the first plan of `kind`, and after a plan's last day. */
export function PlanIntro({ kind, hasItems, isPlanning, onChange }: PlanIntroProps) {
  const storedServings = useKitchen((kitchen) => kitchen.preferences.servings);
  const cookedCount = useKitchen(
    ({ plans }) => plans[kind]?.days.filter(({ status }) => status === "cooked").length ?? 0,
  );
  const [draftServings, setDraftServings] = useState<number>();
  const servings = draftServings ?? storedServings;
  const { title, message, dishNoun, action } = TEXTS[kind];

  if (!hasItems) {
    return (
      <PipEmptyState
        mood="hungry"
        title="Nothing to plan yet"
        message="Plans are made from the food you have, so add some first."
      >
        <FirstItemActions />
      </PipEmptyState>
    );
  }

  if (isPlanning) {
    return (
      <PipEmptyState mood="curious" title="Pip is on it" message="Working out what to eat first.">
        <Spinner label="Planning…" />
      </PipEmptyState>
    );
  }

  const recap = `You made ${formatCount(cookedCount, dishNoun)} from your last plan. Ready for the next?`;
  return (
    <PipEmptyState
      mood={cookedCount > 0 ? "delighted" : "happy"}
      title={cookedCount > 0 ? "That plan is done" : title}
      message={cookedCount > 0 ? recap : message}
    >
      {kind === "weekly" && (
        <Card>
          <HouseholdStepper servings={servings} onChange={setDraftServings} />
        </Card>
      )}
      <Button
        label={action}
        icon="sparkles"
        onPress={() => onChange({ type: "replan", servings })}
      />
    </PipEmptyState>
  );
}
