import { router } from "expo-router";

import { MissingItemScreen } from "@/components/item/MissingItemScreen";
import { Screen } from "@/components/shell/Screen";
import { StackHeader } from "@/components/shell/StackHeader";
import { PipEmptyState } from "@/components/shell/PipEmptyState";
import { Button } from "@/components/ui/Button";
import { Spinner } from "@/components/ui/Spinner";
import { useKitchen } from "@/context/KitchenContext";
import { isPastDate } from "@/domain/freshness";
import type { FoodItem, RescueType } from "@/domain/model";
import { findItem } from "@/domain/pantry";
import { getUnsuitableReason, listSuitableTypes } from "@/domain/rescueTypes";
import { RETRY_MESSAGES } from "@/hooks/rescue/failureMessages";
import { useItemRescue } from "@/hooks/rescue/useItemRescue";
import { useToday } from "@/hooks/useClock";

import { RescueAlternatives } from "./RescueAlternatives";

const NO_RESCUE_MESSAGE = "Nothing in your pantry makes one that's worth eating.";

export function ItemRescueView({ itemId, type }: { itemId: string; type: RescueType | undefined }) {
  const item = useKitchen((kitchen) => findItem(kitchen, itemId));
  if (!item) return <MissingItemScreen />;
  return (
    <Screen header={<StackHeader title="Rescue" />}>
      <SuitabilityCheck item={item} type={type} />
    </Screen>
  );
}

interface RequestProps {
  item: FoodItem;
  type: RescueType | undefined;
}

function SuitabilityCheck({ item, type }: RequestProps) {
  const today = useToday();
  if (isPastDate(item, today)) {
    return (
      <RescueAlternatives
        item={item}
        reason="It's past its date. Throw it out, or correct the date."
        alternatives={[]}
      />
    );
  }
  const reason = type && getUnsuitableReason(item, type);
  if (reason)
    return (
      <RescueAlternatives
        item={item}
        type={type}
        reason={reason}
        alternatives={listSuitableTypes(item)}
      />
    );
  return <RescueRequest item={item} type={type} />;
}

function RescueRequest({ item, type }: RequestProps) {
  const suitableTypes = listSuitableTypes(item);
  const types = type ? [type] : suitableTypes;
  const { failure, retryGeneration } = useItemRescue(item.id, types, (rescueId) =>
    router.setParams({ rescueId }),
  );

  if (failure === "no-rescue") {
    const alternatives = suitableTypes.filter((other) => !types.includes(other));
    return (
      <RescueAlternatives
        item={item}
        type={type}
        reason={NO_RESCUE_MESSAGE}
        alternatives={alternatives}
      />
    );
  }
  if (failure) {
    return (
      <PipEmptyState mood="worried" title="Couldn't get a rescue" message={RETRY_MESSAGES[failure]}>
        <Button label="Try again" icon="refresh" onPress={retryGeneration} />
      </PipEmptyState>
    );
  }
  return (
    <PipEmptyState mood="hungry" title={item.name} message="Only what you already have goes in.">
      <Spinner label="Finding a rescue" />
    </PipEmptyState>
  );
}
