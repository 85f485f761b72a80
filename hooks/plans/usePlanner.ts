import { randomUUID } from "expo-crypto";
import { useNavigation } from "expo-router";
import { useState } from "react";

import { useKitchenStore } from "@/context/KitchenContext";
import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import { toMoment } from "@/domain/kitchen";
import type { PlanKind } from "@/domain/model";
import { getCurrentPlan } from "@/domain/plans/days";
import { describeChange } from "@/domain/plans/descriptions";
import { requestPlan, type PlanChange, type PlanJob } from "@/domain/plans/replan";
import { restorePlan, storePlan } from "@/domain/plans/updates";
import type { GeneratePlanRequest } from "@/domain/wire";
import { BackendError, getBackendFailure } from "@/services/backend";
import type { KitchenChange } from "@/store/kitchenStore";

import { openPaywall } from "../navigation";
import { useEntitlementRefresh } from "../paywall/useEntitlementRefresh";
import { useAsyncAction } from "../useAsyncAction";
import { useKitchenUpdate } from "../useKitchenUpdate";

const NO_ALTERNATIVE_MESSAGE = "Your pantry can't make anything else that night, so it stays.";

export interface PlanFailure {
  cause: "offline" | "unreachable";
  kind: PlanKind;
  change: PlanChange;
}

interface Planner {
  isPlanning: boolean;
  failure: PlanFailure | null;
  changePlan(kind: PlanKind, change: PlanChange): void;
  dismissFailure(): void;
}

/** Runs one change at a time. Nothing is stored until the planner has answered. */
export function usePlanner(): Planner {
  const { backend, connectivity } = useServices();
  const store = useKitchenStore();
  const updateKitchen = useKitchenUpdate();
  const refreshEntitlement = useEntitlementRefresh();
  const showToast = useToast();
  const navigation = useNavigation();
  const [failure, setFailure] = useState<PlanFailure | null>(null);

  /** The server's record may lag behind a purchase, so a refusal is checked once by a resync. */
  async function generatePlan(request: GeneratePlanRequest) {
    try {
      return await backend.generatePlan(request);
    } catch (error) {
      if (getBackendFailure(error) !== "not-subscribed") throw error;
      const status = await refreshEntitlement();
      if (status === "pro") return backend.generatePlan(request);
      throw status === "free" ? error : new BackendError("network");
    }
  }

  function announceChange({ kind, change, today }: PlanJob, saved: KitchenChange) {
    const before = getCurrentPlan(saved.before, kind, today);
    const after = saved.after.plans[kind];
    if (!before || !after || before === after) return;
    showToast({
      message: describeChange(change, before, after),
      action: {
        label: "Undo",
        onPress: () => updateKitchen((kitchen) => restorePlan(kitchen, kind, saved)),
      },
    });
  }

  async function applyChange(kind: PlanKind, change: PlanChange) {
    const { now: requestedAt, today } = toMoment(new Date());
    const job = { kind, change, today };
    const requestKitchen = store.getState().kitchen;
    const response = await requestPlan(requestKitchen, job, generatePlan);
    if (!response) return showToast({ message: NO_ALTERNATIVE_MESSAGE });

    const result = { ...job, response, requestKitchen, requestedAt, createId: randomUUID };
    const saved = await updateKitchen((kitchen) => storePlan(kitchen, result));
    if (saved) announceChange(job, saved);
  }

  const [changePlan, isPlanning] = useAsyncAction(async (kind: PlanKind, change: PlanChange) => {
    setFailure(null);
    try {
      if (await connectivity.isOffline()) setFailure({ cause: "offline", kind, change });
      else await applyChange(kind, change);
    } catch (error) {
      if (getBackendFailure(error) !== "not-subscribed") {
        setFailure({ cause: "unreachable", kind, change });
      } else if (navigation.isFocused()) {
        openPaywall("plans");
      }
    }
  });

  return { isPlanning, failure, changePlan, dismissFailure: () => setFailure(null) };
}
