import { DishCard } from "@/components/rescue/DishCard";
import { useKitchen } from "@/context/KitchenContext";
import { getTonightDinner } from "@/domain/plans/cooking";
import { toMidSentenceCase } from "@/domain/text";
import { getTonightProposal } from "@/domain/tonight";
import { openRescueForItem, openStoredRescue } from "@/hooks/navigation";
import { useCookPlanDay } from "@/hooks/plans/useCookPlanDay";
import { useToday } from "@/hooks/useClock";
import { useIsPro } from "@/hooks/useIsPro";

/** Tonight's planned dinner, or else an unfinished rescue, or else the most urgent item. */
export function TonightCard() {
  const today = useToday();
  const isPro = useIsPro();
  const cookPlanDay = useCookPlanDay();
  const kitchen = useKitchen((wholeKitchen) => wholeKitchen);

  const dinner = isPro ? getTonightDinner(kitchen, today) : null;
  if (dinner) {
    const { rescueId, rescueTitle, type, minutes } = dinner.day;
    return (
      <DishCard
        tag="Tonight"
        title={rescueTitle}
        caption={`${minutes} min · from your plan`}
        type={type}
        ingredients={dinner.ingredients}
        onPress={() => cookPlanDay(rescueId)}
      />
    );
  }

  const proposal = getTonightProposal(kitchen, today);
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
      title={`Rescue the ${toMidSentenceCase(item.name)}`}
      caption="One tap, and nothing to buy"
      type="recipe"
      ingredients={[item, ...otherItems]}
      onPress={() => openRescueForItem(item.id)}
    />
  );
}
