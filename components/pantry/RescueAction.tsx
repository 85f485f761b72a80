import { CardAction } from "@/components/ui/CardAction";
import type { FoodItem } from "@/domain/model";
import { openRescueForItem } from "@/hooks/navigation";

export function RescueAction({ item }: { item: FoodItem }) {
  return (
    <CardAction
      label="Rescue"
      subject={item.name}
      icon="sparkles"
      onPress={() => openRescueForItem(item.id)}
    />
  );
}
