import { router } from "expo-router";
import { useMemo, useState } from "react";

import { PreparationSheet } from "@/components/rescue/PreparationSheet";
import { DrawerHeader } from "@/components/shell/DrawerHeader";
import { ListScreen } from "@/components/shell/ListScreen";
import { PipEmptyState } from "@/components/shell/PipEmptyState";
import { Screen } from "@/components/shell/Screen";
import { Button } from "@/components/ui/Button";
import { EmojiCard } from "@/components/ui/EmojiCard";
import { Notice } from "@/components/ui/Notice";
import { formatShortDate } from "@/domain/dates";
import { getItemEmoji } from "@/domain/foods";
import { RESCUE_TYPE_LABELS } from "@/domain/labels";
import type { Rescue } from "@/domain/model";
import { sumMoney } from "@/domain/money";
import { formatCount } from "@/domain/text";
import { useToday } from "@/hooks/useClock";
import { ALL_DATES, useHistory } from "@/hooks/useHistory";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";

export function HistoryScreen() {
  const today = useToday();
  const formatAmount = useMoneyFormat();
  const { status, entries, retryLoad } = useHistory(ALL_DATES);
  const [selectedRescue, setSelectedRescue] = useState<Rescue | null>(null);
  const rescueEntries = useMemo(
    () => entries.filter((entry) => entry.kind === "rescue").reverse(),
    [entries],
  );

  if (status === "ready" && rescueEntries.length === 0) {
    return (
      <Screen header={<DrawerHeader />}>
        <PipEmptyState
          mood="hungry"
          title="No rescues yet"
          message="Every rescue you finish is kept here, with its steps."
        >
          <Button label="Find something to rescue" onPress={() => router.navigate("/pantry")} />
        </PipEmptyState>
      </Screen>
    );
  }

  const totalSaved = sumMoney(rescueEntries.map(({ rescue }) => rescue.valueSaved));
  return (
    <ListScreen
      title="History"
      summary={
        status === "ready"
          ? `${formatCount(rescueEntries.length, "rescue")} · ${formatAmount(totalSaved)} saved`
          : "Your latest rescues"
      }
      entries={rescueEntries}
      getKey={({ rescue }) => rescue.id}
      renderEntry={({ date, rescue }) => (
        <EmojiCard
          emoji={getItemEmoji(rescue.ingredients[0] ?? { name: rescue.title, category: "cooked" })}
          title={rescue.title}
          caption={`${formatShortDate(date, today)} · ${RESCUE_TYPE_LABELS[rescue.type]}`}
          accessory={formatAmount(rescue.valueSaved)}
          accessoryColor="success"
          onPress={() => setSelectedRescue(rescue)}
        />
      )}
    >
      {status === "failed" && (
        <Notice tone="error" message="Couldn't read your older rescues.">
          <Button label="Try again" variant="secondary" onPress={retryLoad} />
        </Notice>
      )}
      {selectedRescue && (
        <PreparationSheet
          title={selectedRescue.title}
          preparation={selectedRescue}
          ingredients={selectedRescue.ingredients}
          onClose={() => setSelectedRescue(null)}
        />
      )}
    </ListScreen>
  );
}
