import { CardAction } from "@/components/ui/CardAction";
import type { FoodItem } from "@/domain/model";
import { useCloseItem } from "@/hooks/pantry/useCloseItem";

import { CLOSING_ACTIONS } from "./closingActions";

export function CloseItemAction({ item, status }: { item: FoodItem; status: "eaten" | "wasted" }) {
  const closeItem = useCloseItem();
  const { label, icon } = CLOSING_ACTIONS[status];
  return (
    <CardAction
      label={label}
      subject={item.name}
      icon={icon}
      color={status === "wasted" ? "danger" : "primary"}
      onPress={() => closeItem(item, status)}
    />
  );
}
