import { router } from "expo-router";

import { PipEmptyState } from "@/components/shell/PipEmptyState";
import { Button } from "@/components/ui/Button";
import { RESCUE_TYPE_LABELS } from "@/domain/labels";
import type { FoodItem, RescueType } from "@/domain/model";

import { RESCUE_ICONS } from "./rescueIcons";

interface RescueAlternativesProps {
  item: FoodItem;
  /** The type that is unavailable; absent when every type is. */
  type?: RescueType;
  reason: string;
  alternatives: readonly RescueType[];
}

/** Says why there is no rescue, and offers the types that may still work. */
export function RescueAlternatives({ item, type, reason, alternatives }: RescueAlternativesProps) {
  return (
    <PipEmptyState
      mood="curious"
      title={`No ${type ? getTypeNoun(type) : "rescue"} for this one`}
      message={reason}
    >
      {alternatives.map((alternative, index) => (
        <Button
          key={alternative}
          label={`Try a ${getTypeNoun(alternative)}`}
          icon={RESCUE_ICONS[alternative]}
          variant={index === 0 ? "primary" : "secondary"}
          onPress={() => router.setParams({ type: alternative })}
        />
      ))}
      {alternatives.length === 0 && (
        <Button
          label="Open the item"
          onPress={() => router.dismissTo({ pathname: "/item/[id]", params: { id: item.id } })}
        />
      )}
    </PipEmptyState>
  );
}

function getTypeNoun(type: RescueType): string {
  return RESCUE_TYPE_LABELS[type].toLowerCase();
}
