import { useState } from "react";

import { CloseItemAction } from "@/components/pantry/CloseItemAction";
import { FoodCard } from "@/components/pantry/FoodCard";
import { Button } from "@/components/ui/Button";
import type { LocalDate } from "@/domain/dates";
import { getDaysLeft } from "@/domain/freshness";
import type { FoodItem } from "@/domain/model";
import { formatCount } from "@/domain/text";
import { openItem } from "@/hooks/navigation";

import { ResultSection } from "./ResultSection";

const PAGE_SIZE = 10;

export function UnseenItems({ items, today }: { items: FoodItem[]; today: LocalDate }) {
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
          actions={<CloseItemAction item={item} status="eaten" />}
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
