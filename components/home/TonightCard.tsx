import { useMemo } from "react";

import { DishCard } from "@/components/rescue/DishCard";
import { useKitchen } from "@/context/KitchenContext";
import { getTonightProposal } from "@/domain/tonight";
import { openRescueForItem, openStoredRescue } from "@/hooks/navigation";
import { useToday } from "@/hooks/useClock";

export function TonightCard() {
  const today = useToday();
  const kitchen = useKitchen((wholeKitchen) => wholeKitchen);
  const proposal = useMemo(() => getTonightProposal(kitchen, today), [kitchen, today]);

  if (!proposal) return null;

  if (proposal.kind === "open-rescue") {
    const { id, title, type, ingredients, minutes } = proposal.rescue;
    return (
      <DishCard
        tag="Tonight"
        title={title}
        caption={`${minutes} min · ready when you are`}
        type={type}
        ingredients={ingredients}
        onPress={() => openStoredRescue(id)}
      />
    );
  }

  const { item, otherItems } = proposal;
  return (
    <DishCard
      tag="Tonight"
      title={`Rescue your ${item.name}`}
      caption="One tap for an idea, and nothing to buy"
      type="recipe"
      ingredients={[item, ...otherItems]}
      onPress={() => openRescueForItem(item.id)}
    />
  );
}
