import { useMemo } from "react";
import { View } from "react-native";

import { CurrentPip } from "@/components/mascot/CurrentPip";
import { DrawerHeader } from "@/components/shell/DrawerHeader";
import { Screen } from "@/components/shell/Screen";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Heading } from "@/components/ui/Heading";
import { Row } from "@/components/ui/Row";
import { useKitchen } from "@/context/KitchenContext";
import type { LocalDate } from "@/domain/dates";
import { getPlanPreview } from "@/domain/plans/preview";
import { formatCount } from "@/domain/text";
import { openPaywall } from "@/hooks/navigation";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { sizes } from "@/styles/metrics";

import { layout } from "./layout";
import { LockedNight } from "./LockedNight";

const PIP_SIZE = 124;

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
        {nights.map((night, index) => (
          <LockedNight key={night.date} {...night} index={index} today={today} />
        ))}
      </View>
      <AppText color="textSecondary" isCentered>
        Crispling Pro plans seven dinners so that the least food spoils, and never counts a pack
        twice. It makes day-by-day rescue plans too.
      </AppText>
    </Screen>
  );
}
