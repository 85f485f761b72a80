import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useColors } from "@/context/ColorsContext";
import type { LocalDate } from "@/domain/dates";
import { getDaysLeft, getUrgency } from "@/domain/freshness";
import { LOCATION_LABELS } from "@/domain/labels";
import type { FoodItem } from "@/domain/model";
import { openItem, openRescueForItem } from "@/hooks/navigation";
import { useCloseItem } from "@/hooks/pantry/useCloseItem";
import { radii, sizes, spacing } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

import { CLOSING_ACTIONS } from "./closingActions";
import { FoodCard } from "./FoodCard";

interface ItemRowProps {
  item: FoodItem;
  today: LocalDate;
  onPress?(): void;
}

/** An active item, with Rescue when it is urgent and Thrown out when it is past its date. */
export function ItemRow({ item, today, onPress = () => openItem(item.id) }: ItemRowProps) {
  const daysLeft = getDaysLeft(item, today);
  const urgency = getUrgency(daysLeft);
  return (
    <FoodCard
      item={item}
      daysLeft={daysLeft}
      details={[item.quantity, LOCATION_LABELS[item.location]]}
      onPress={onPress}
      actions={urgency !== "green" && <QuickAction item={item} isPastDate={urgency === "past"} />}
    />
  );
}

const RESCUE_ACTION: { label: string; icon: IconName } = { label: "Rescue", icon: "sparkles" };

function QuickAction({ item, isPastDate }: { item: FoodItem; isPastDate: boolean }) {
  const colors = useColors();
  const closeItem = useCloseItem();
  const { label, icon } = isPastDate ? CLOSING_ACTIONS.wasted : RESCUE_ACTION;
  const color = isPastDate ? "danger" : "primary";

  return (
    <Touchable
      aria-label={`${label}: ${item.name}`}
      onPress={() => (isPastDate ? closeItem(item, "wasted") : openRescueForItem(item.id))}
      style={[styles.action, { backgroundColor: colors[`${color}Muted`] }]}
    >
      <Icon name={icon} color={color} size={sizes.iconSmall} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: "center",
    justifyContent: "center",
    marginRight: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
});
