import { CardAction } from "@/components/ui/CardAction";
import type { LocalDate } from "@/domain/dates";
import { getDaysLeft, getUrgency, type Urgency } from "@/domain/freshness";
import { LOCATION_LABELS } from "@/domain/labels";
import type { FoodItem } from "@/domain/model";
import { openItem, openRescueForItem } from "@/hooks/navigation";
import { useCloseItem } from "@/hooks/pantry/useCloseItem";

import { CLOSING_ACTIONS } from "./closingActions";
import { FoodCard } from "./FoodCard";

interface ItemRowProps {
  item: FoodItem;
  today: LocalDate;
}

/** An active item, with Rescue when it is urgent and Thrown out when it is past its date. */
export function ItemRow({ item, today }: ItemRowProps) {
  const daysLeft = getDaysLeft(item, today);
  return (
    <FoodCard
      item={item}
      daysLeft={daysLeft}
      details={[item.quantity, LOCATION_LABELS[item.location]]}
      onPress={() => openItem(item.id)}
      actions={<QuickAction item={item} urgency={getUrgency(daysLeft)} />}
    />
  );
}

function QuickAction({ item, urgency }: { item: FoodItem; urgency: Urgency }) {
  const closeItem = useCloseItem();
  if (urgency === "green") return null;
  if (urgency === "past") {
    const { label, icon } = CLOSING_ACTIONS.wasted;
    return (
      <CardAction
        label={label}
        subject={item.name}
        icon={icon}
        color="danger"
        onPress={() => closeItem(item, "wasted")}
      />
    );
  }
  return (
    <CardAction
      label="Rescue"
      subject={item.name}
      icon="sparkles"
      onPress={() => openRescueForItem(item.id)}
    />
  );
}
