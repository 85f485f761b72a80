import { randomUUID } from "expo-crypto";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Sheet } from "@/components/ui/Sheet";
import { useToast } from "@/context/ToastContext";
import { formatShortDate } from "@/domain/dates";
import { getFreezerAdvice } from "@/domain/foods";
import { getThawedExpiry, removeFrozenItem, restoreFrozenItem, thawItem } from "@/domain/freezer";
import type { FoodItem } from "@/domain/model";
import { openItem } from "@/hooks/navigation";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useToday } from "@/hooks/useClock";
import { useKitchenUpdate } from "@/hooks/useKitchenUpdate";

export function ThawSheet({ item, onClose }: { item: FoodItem; onClose(): void }) {
  const today = useToday();
  const updateKitchen = useKitchenUpdate();
  const showToast = useToast();
  const advice = getFreezerAdvice(item);

  const [moveToFridge, isMoving] = useAsyncAction(async () => {
    const thawedId = randomUUID();
    if (!(await updateKitchen((kitchen, moment) => thawItem(kitchen, item.id, thawedId, moment))))
      return;
    onClose();
    showToast({
      message: `${item.name} moved to the fridge`,
      action: { label: "View", onPress: () => openItem(thawedId) },
    });
  });

  async function removeFromList() {
    if (!(await updateKitchen((kitchen) => removeFrozenItem(kitchen, item.id)))) return;
    onClose();
    const undoRemoval = () => updateKitchen((kitchen) => restoreFrozenItem(kitchen, item));
    showToast({ message: `${item.name} removed`, action: { label: "Undo", onPress: undoRemoval } });
  }

  return (
    <Sheet
      title={item.name}
      onClose={onClose}
      footer={<Button label="Thaw it" icon="water" isLoading={isMoving} onPress={moveToFridge} />}
    >
      {advice.canFreeze && <Notice icon="snow" title="How to thaw it" message={advice.thaw} />}
      <AppText>
        It goes back on your Pantry list, to use by{" "}
        {formatShortDate(getThawedExpiry(item, today), today)}. Its value was counted when you froze
        it.
      </AppText>
      <Button label="It's no longer in the freezer" variant="text" onPress={removeFromList} />
    </Sheet>
  );
}
