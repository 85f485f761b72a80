import { useState } from "react";
import { View } from "react-native";

import { FoodCard } from "@/components/pantry/FoodCard";
import { RescueAction } from "@/components/pantry/RescueAction";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { CardAction } from "@/components/ui/CardAction";
import { Heading } from "@/components/ui/Heading";
import type { LocalDate } from "@/domain/dates";
import { getDaysLeft } from "@/domain/freshness";
import type { FoodItem, Plan } from "@/domain/model";
import { isFreezerSave } from "@/domain/plans/outlook";
import { openItem, openRescueForItem } from "@/hooks/navigation";

import { layout } from "./layout";

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 20;

interface SpareItemsProps {
  plan: Plan;
  items: readonly FoodItem[];
  today: LocalDate;
}

/** Food that the plan leaves to spoil, each with a freezer save or else another rescue. */
export function SpareItems({ plan, items, today }: SpareItemsProps) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;

  return (
    <View role="group" aria-label="Left over" style={layout.list}>
      <View>
        <Heading>Left over</Heading>
        <AppText variant="caption" color="textSecondary">
          Nothing in this plan uses these in time.
        </AppText>
      </View>
      {items.slice(0, rowCount).map((item) => (
        <FoodCard
          key={item.id}
          item={item}
          daysLeft={getDaysLeft(item, today)}
          details={[item.quantity]}
          onPress={() => openItem(item.id)}
          actions={
            isFreezerSave(item, plan) ? (
              <CardAction
                label="Freeze"
                subject={item.name}
                icon="snow"
                onPress={() => openRescueForItem(item.id, "freeze")}
              />
            ) : (
              <RescueAction item={item} />
            )
          }
        />
      ))}
      {items.length > rowCount && (
        <Button
          label={`Show ${Math.min(PAGE_SIZE, items.length - rowCount)} more`}
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}
