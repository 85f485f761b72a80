import { storePlanRescue } from "@/domain/plans/cooking";

import { openStoredRescue } from "../navigation";
import { useAsyncAction } from "../useAsyncAction";
import { useKitchenUpdate } from "../useKitchenUpdate";

/** Returns the function that opens a plan day, given its `rescueId`, on the Rescue screen. */
export function useCookPlanDay(): (rescueId: string) => void {
  const updateKitchen = useKitchenUpdate();
  const [cookPlanDay] = useAsyncAction(async (rescueId: string) => {
    const change = await updateKitchen((kitchen, moment) =>
      storePlanRescue(kitchen, rescueId, moment),
    );
    if (change && change.after !== change.before) openStoredRescue(rescueId);
  });
  return cookPlanDay;
}
