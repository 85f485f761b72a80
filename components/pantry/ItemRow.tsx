import type { LocalDate } from "@/domain/dates";
import { getDaysLeft, getUrgency, type Urgency } from "@/domain/freshness";
import { LOCATION_LABELS } from "@/domain/labels";
import type { FoodItem } from "@/domain/model";
import { openItem } from "@/hooks/navigation";

import { CloseItemAction } from "./CloseItemAction";
import { FoodCard } from "./FoodCard";
import { RescueAction } from "./RescueAction";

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
  if (urgency === "green") return null;
  if (urgency === "past") return <CloseItemAction item={item} status="wasted" />;
  return <RescueAction item={item} />;
}
