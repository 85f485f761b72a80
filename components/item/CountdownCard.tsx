import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { useToast } from "@/context/ToastContext";
import { markOpened, setExpiry, shiftExpiry } from "@/domain/dateCorrections";
import { formatShortDate, type LocalDate } from "@/domain/dates";
import { getDaysLeft } from "@/domain/freshness";
import type { DateSource, FoodItem } from "@/domain/model";
import { patchItem } from "@/domain/pantry";
import { useIsCompact } from "@/hooks/useIsCompact";
import { useKitchenUpdate } from "@/hooks/useKitchenUpdate";
import { spacing } from "@/styles/metrics";

import { CountdownRing } from "./CountdownRing";
import { ExpiryDatePicker } from "./ExpiryDatePicker";

const SOURCE_DESCRIPTIONS: Record<DateSource, string> = {
  photo: "Estimated from your photo. Trust a date on the pack first.",
  "safety-limit": "Shortened to the published safety limit for this food.",
  catalogue: "Estimated from how long this food usually keeps.",
  user: "You set this date.",
  opened: "Estimated from how long it keeps once opened.",
  thawed: "Thawed food keeps only briefly. Its value counted when you froze it.",
};

export function CountdownCard({ item, today }: { item: FoodItem; today: LocalDate }) {
  const updateKitchen = useKitchenUpdate();
  const showToast = useToast();
  const isCompact = useIsCompact();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { id, expiresOn, dateSource, openedOn } = item;

  async function markOpenedToday() {
    if (!(await updateKitchen((kitchen) => markOpened(kitchen, id, today)))) return;
    const undoOpening = () =>
      updateKitchen((kitchen) => patchItem(kitchen, id, { expiresOn, dateSource, openedOn }));
    showToast({ message: "Marked as opened", action: { label: "Undo", onPress: undoOpening } });
  }

  return (
    <Card>
      <View style={[styles.summary, !isCompact && styles.inline]}>
        <CountdownRing daysLeft={getDaysLeft(item, today)} />
        <View style={styles.text}>
          <AppText variant="subtitle" isCentered={isCompact}>
            Use by {formatShortDate(expiresOn, today)}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered={isCompact}>
            {SOURCE_DESCRIPTIONS[dateSource]}
            {openedOn && ` Opened ${formatShortDate(openedOn, today)}.`}
          </AppText>
        </View>
      </View>
      <Row isWrapping>
        <Chip
          icon="remove"
          label="A day less"
          onPress={() => updateKitchen((kitchen) => shiftExpiry(kitchen, id, -1))}
          style={styles.correction}
        />
        <Chip
          icon="add"
          label="A day more"
          onPress={() => updateKitchen((kitchen) => shiftExpiry(kitchen, id, 1))}
          style={styles.correction}
        />
        {!openedOn && (
          <Chip
            icon="cut-outline"
            label="Opened today"
            onPress={markOpenedToday}
            style={styles.correction}
          />
        )}
        <Chip
          icon="calendar-outline"
          label="Pack date"
          onPress={() => setIsPickerOpen(true)}
          style={styles.correction}
        />
      </Row>
      {isPickerOpen && (
        <ExpiryDatePicker
          expiresOn={expiresOn}
          today={today}
          onPick={(date) => updateKitchen((kitchen) => setExpiry(kitchen, id, date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: "center", columnGap: spacing.lg, rowGap: spacing.sm },
  inline: { flexDirection: "row" },
  text: { flexShrink: 1, gap: spacing.xs },
  correction: { flexGrow: 1, minWidth: "42%" },
});
