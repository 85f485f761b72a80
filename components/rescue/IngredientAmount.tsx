import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { ItemSummary } from "@/domain/model";
import type { AmountUsed } from "@/domain/rescueCompletion";
import type { IngredientState } from "@/domain/rescues";

import { IngredientRow } from "./IngredientRow";

const USED_SEGMENTS = [
  { value: "all", label: "All" },
  { value: "half", label: "Half" },
  { value: "none", label: "None" },
] as const;

const KEPT_SEGMENTS = [
  { value: "all", label: "Some" },
  { value: "none", label: "None" },
] as const;

const WARNINGS: Record<Exclude<IngredientState, "active">, string> = {
  "past-date": "Now past its date. Leave it out.",
  wasted: "Thrown out",
  eaten: "Already eaten",
  rescued: "Already rescued",
  deleted: "No longer in your pantry",
  missing: "No longer in your pantry",
};

interface IngredientAmountProps {
  ingredient: ItemSummary;
  state: IngredientState;
  isKept: boolean;
  amountUsed: AmountUsed;
  onChange(amount: AmountUsed): void;
}

export function IngredientAmount({
  ingredient,
  state,
  isKept,
  amountUsed,
  onChange,
}: IngredientAmountProps) {
  if (state !== "active")
    return <IngredientRow ingredient={ingredient} isKept={isKept} warning={WARNINGS[state]} />;
  return (
    <IngredientRow ingredient={ingredient} isKept={isKept}>
      <SegmentedControl
        label={`${ingredient.name}: amount used`}
        segments={isKept ? KEPT_SEGMENTS : USED_SEGMENTS}
        selectedValue={amountUsed}
        onSelect={onChange}
      />
    </IngredientRow>
  );
}
