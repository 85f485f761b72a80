import { useState } from "react";

import { CLOSING_ACTIONS } from "@/components/pantry/closingActions";
import { FoodCard } from "@/components/pantry/FoodCard";
import { Button } from "@/components/ui/Button";
import { CardAction } from "@/components/ui/CardAction";
import type { LocalDate } from "@/domain/dates";
import { getDaysLeft } from "@/domain/freshness";
import type { FoodItem } from "@/domain/model";
import { formatCount } from "@/domain/text";
import { openItem } from "@/hooks/navigation";
import { useCloseItem } from "@/hooks/pantry/useCloseItem";

import { ResultSection } from "./ResultSection";

const PAGE_SIZE = 10;

export function UnseenItems({ items, today }: { items: FoodItem[]; today: LocalDate }) {
  const closeItem = useCloseItem();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <ResultSection
      title="Not seen this time"
      total={formatCount(items.length, "item")}
      description="These stay in your pantry unless you've eaten them."
    >
      {items.slice(0, visibleCount).map((item) => (
        <FoodCard
          key={item.id}
          item={item}
          daysLeft={getDaysLeft(item, today)}
          details={[item.quantity]}
          onPress={() => openItem(item.id)}
          actions={
            <CardAction
              label={CLOSING_ACTIONS.eaten.label}
              icon={CLOSING_ACTIONS.eaten.icon}
              subject={item.name}
              onPress={() => closeItem(item, "eaten")}
            />
          }
        />
      ))}
      {items.length > visibleCount && (
        <Button
          label="Show more"
          icon="chevron-down"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ResultSection>
  );
}
