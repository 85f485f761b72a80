import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Sheet } from "@/components/ui/Sheet";
import { useKitchen } from "@/context/KitchenContext";
import { formatHousehold } from "@/domain/plans/descriptions";

import { HouseholdStepper } from "./HouseholdStepper";
import type { PlanViewProps } from "./planViewProps";

/** Shows the household's size, and opens a sheet that replans for another. */
export function HouseholdChip({
  isPlanning,
  onChange,
}: Pick<PlanViewProps, "isPlanning" | "onChange">) {
  const servings = useKitchen((kitchen) => kitchen.preferences.servings);
  // Null while the sheet is closed.
  const [draftServings, setDraftServings] = useState<number | null>(null);

  function submitServings(newServings: number) {
    setDraftServings(null);
    onChange({ type: "replan", servings: newServings });
  }

  return (
    <>
      <Chip
        label={formatHousehold(servings)}
        aria-label={`Cooking for ${formatHousehold(servings)}`}
        icon="people"
        disabled={isPlanning}
        onPress={() => setDraftServings(servings)}
      />
      {draftServings !== null && (
        <Sheet
          title="Who's eating?"
          onClose={() => setDraftServings(null)}
          footer={
            <Button
              label={`Replan for ${formatHousehold(draftServings)}`}
              disabled={draftServings === servings}
              onPress={() => submitServings(draftServings)}
            />
          }
        >
          <HouseholdStepper servings={draftServings} onChange={setDraftServings} />
          <AppText color="textSecondary">
            Every recipe is sized for your household. Pinned dinners stay if there is enough food.
          </AppText>
        </Sheet>
      )}
    </>
  );
}
