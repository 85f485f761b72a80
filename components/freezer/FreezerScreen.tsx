import { router } from "expo-router";
import { useState } from "react";

import { DrawerHeader } from "@/components/shell/DrawerHeader";
import { ListScreen } from "@/components/shell/ListScreen";
import { PipEmptyState } from "@/components/shell/PipEmptyState";
import { Screen } from "@/components/shell/Screen";
import { Button } from "@/components/ui/Button";
import { EmojiCard } from "@/components/ui/EmojiCard";
import { useKitchen } from "@/context/KitchenContext";
import { addDaysToDate, formatLocalDate } from "@/domain/dates";
import { getFreezerAdvice, getItemEmoji } from "@/domain/foods";
import { getFrozenDate } from "@/domain/freezer";
import type { FoodItem } from "@/domain/model";
import { formatCount } from "@/domain/text";

import { ThawSheet } from "./ThawSheet";

export function FreezerScreen() {
  const items = useKitchen((kitchen) => kitchen.freezer);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedItem = items.find((item) => item.id === selectedId);

  if (items.length === 0) {
    return (
      <Screen header={<DrawerHeader />}>
        <PipEmptyState
          mood="asleep"
          title="Nothing in the freezer"
          message="Choose Freezer save on an item, and it waits here until you thaw it."
        >
          <Button label="Open the Pantry" onPress={() => router.navigate("/pantry")} />
        </PipEmptyState>
      </Screen>
    );
  }

  return (
    <ListScreen
      title="Freezer"
      summary={`${formatCount(items.length, "item")}, oldest first`}
      entries={items}
      getKey={(item) => item.id}
      renderEntry={(item) => (
        <EmojiCard
          emoji={getItemEmoji(item)}
          title={item.name}
          caption={describeFrozenItem(item)}
          accessory="Thaw"
          accessoryColor="primary"
          onPress={() => setSelectedId(item.id)}
        />
      )}
    >
      {selectedItem && <ThawSheet item={selectedItem} onClose={() => setSelectedId(null)} />}
    </ListScreen>
  );
}

function describeFrozenItem(item: FoodItem): string {
  const advice = getFreezerAdvice(item);
  const frozenDate = getFrozenDate(item);
  const facts = [
    item.quantity,
    `Frozen ${formatLocalDate(frozenDate, { day: "numeric", month: "short" })}`,
  ]
    .filter(Boolean)
    .join(" · ");
  if (!advice.canFreeze) return facts;
  const bestDate = addDaysToDate(frozenDate, advice.frozenDays);
  return `${facts}\nBest by ${formatLocalDate(bestDate, { day: "numeric", month: "short", year: "numeric" })}`;
}
