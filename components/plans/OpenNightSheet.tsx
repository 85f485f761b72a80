import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Emoji } from "@/components/ui/Emoji";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { getItemEmoji } from "@/domain/foods";
import type { PlanDay } from "@/domain/model";
import { formatPurchases, formatWeekday } from "@/domain/plans/descriptions";
import { sizes } from "@/styles/metrics";

import { layout } from "./layout";

interface OpenNightSheetProps {
  day: PlanDay;
  footer: ReactNode;
  onClose(): void;
}

export function OpenNightSheet({
  day: { date, suggestions = [] },
  footer,
  onClose,
}: OpenNightSheetProps) {
  const advice = suggestions.length > 0 ? "One of these would fill it:" : "Add food to fill it.";
  return (
    <Sheet title={`${formatWeekday(date)} is open`} footer={footer} onClose={onClose}>
      <AppText color="textSecondary">
        What you have can&apos;t make a dinner that night. {advice}
      </AppText>
      {suggestions.map((suggestion) => (
        <Row key={suggestion.dishTitle} accessible>
          <Emoji
            symbol={getItemEmoji({ name: suggestion.foodNames[0] ?? "" })}
            size={sizes.iconLarge}
          />
          <View style={layout.fill}>
            <AppText variant="bodyBold">{formatPurchases(suggestion)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {suggestion.dishTitle}
            </AppText>
          </View>
        </Row>
      ))}
    </Sheet>
  );
}
