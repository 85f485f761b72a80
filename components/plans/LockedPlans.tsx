import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { CurrentPip } from "@/components/mascot/CurrentPip";
import { DrawerHeader } from "@/components/shell/DrawerHeader";
import { Screen } from "@/components/shell/Screen";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Heading } from "@/components/ui/Heading";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { useKitchen } from "@/context/KitchenContext";
import type { LocalDate } from "@/domain/dates";
import { formatWeekday } from "@/domain/plans/descriptions";
import { getPlanPreview, type PreviewNight } from "@/domain/plans/preview";
import { formatCount, toMidSentenceCase } from "@/domain/text";
import { openPaywall } from "@/hooks/navigation";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { sizes, spacing } from "@/styles/metrics";

import { DayCard, type DayPicture } from "./DayCard";
import { layout } from "./layout";

const PIP_SIZE = 124;
const DEFAULT_PICTURE: DayPicture = { icon: "restaurant", color: "primary", fill: "primaryMuted" };

export function LockedPlans({ today }: { today: LocalDate }) {
  const items = useKitchen((kitchen) => kitchen.items);
  const preferences = useKitchen((kitchen) => kitchen.preferences);
  const formatAmount = useMoneyFormat();
  const isCompact = useIsCompact();
  const { atRiskCount, atRiskValue, nights } = useMemo(
    () => getPlanPreview({ items, preferences }, today),
    [items, preferences, today],
  );

  return (
    <Screen
      header={<DrawerHeader />}
      footer={
        <Button label="Unlock with Pro" icon="lock-open" onPress={() => openPaywall("plans")} />
      }
    >
      <Row>
        <CurrentPip size={isCompact ? sizes.avatar : PIP_SIZE} mood="curious" />
        <View style={layout.fill}>
          <Heading variant={isCompact ? "figure" : "title"}>Let Pip plan your week</Heading>
          <AppText>
            {atRiskCount > 0
              ? `${formatCount(atRiskCount, "item")} worth ${formatAmount(atRiskValue)} won't last the week.`
              : "Seven dinners from the food you have."}
          </AppText>
        </View>
      </Row>
      <View style={layout.list}>
        {nights.map((night) => (
          <LockedNight key={night.date} {...night} today={today} />
        ))}
      </View>
      <AppText color="textSecondary" isCentered>
        Crispling Pro plans seven dinners so that the least food spoils, and never counts a pack
        twice. It makes day-by-day rescue plans too.
      </AppText>
    </Screen>
  );
}

function LockedNight({ date, item, today }: PreviewNight & { today: LocalDate }) {
  const lastDay = item && (item.expiresOn === today ? "tonight" : formatWeekday(item.expiresOn));
  return (
    <DayCard
      date={date}
      today={today}
      picture={item ? { item, gradient: item.category } : DEFAULT_PICTURE}
      title={item ? `A plan for your ${toMidSentenceCase(item.name)}` : "A dinner from your pantry"}
      caption={lastDay ? `Good until ${lastDay}` : "Chosen to suit what you have"}
      action={
        <View style={styles.lock}>
          <Icon name="lock-closed" color="outline" />
        </View>
      }
      onPress={() => openPaywall("plans")}
    />
  );
}

const styles = StyleSheet.create({ lock: { paddingRight: spacing.md } });
