import type { IconName } from "@/components/ui/Icon";
import type { Night } from "@/domain/plans/review";
import { setDinnerPinned } from "@/domain/plans/updates";
import { useKitchenUpdate } from "@/hooks/useKitchenUpdate";

import type { PlanViewProps } from "./planViewProps";

export interface NightAction {
  label: string;
  icon: IconName;
  disabled: boolean;
  onPress(): void;
}

/** Returns a function that lists the ways to change a night of the weekly plan, likeliest first. */
export function useNightActions({
  today,
  isPlanning,
  onChange,
}: PlanViewProps): (night: Night) => NightAction[] {
  const updateKitchen = useKitchenUpdate();

  function createAction(label: string, icon: IconName, onPress: () => void): NightAction {
    return { label, icon, disabled: isPlanning, onPress };
  }

  return function listActions({ state, day: { date, status } }) {
    if (date < today || state === "cooked") return [];
    const setPinned = (isPinned: boolean) =>
      updateKitchen((kitchen) => setDinnerPinned(kitchen, date, isPinned));
    const swap = createAction("Swap", "swap-horizontal", () => onChange({ type: "swap", date }));
    const skip = createAction("Night out", "moon", () => onChange({ type: "skip", date }));

    if (state === "skipped") {
      return [createAction("Back in", "home", () => onChange({ type: "unskip", date }))];
    }
    if (state === "flagged") {
      return [createAction("Repair", "construct", () => onChange({ type: "repair" })), skip];
    }
    if (state === "open") return [skip];
    return status === "pinned"
      ? [createAction("Unpin", "bookmark", () => setPinned(false)), swap, skip]
      : [swap, createAction("Pin", "bookmark-outline", () => setPinned(true)), skip];
  };
}
