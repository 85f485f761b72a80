import { StyleSheet, View } from "react-native";

import { FoodCard } from "@/components/pantry/FoodCard";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { createStylesHook } from "@/context/ColorsContext";
import type { LocalDate } from "@/domain/dates";
import { getDaysLeft, isPastDate } from "@/domain/freshness";
import { CATEGORY_LABELS, LOCATION_LABELS } from "@/domain/labels";
import type { Location } from "@/domain/model";
import { getSightedItem, type DraftEntry } from "@/domain/scanDraft";
import { normalizeForSearch } from "@/domain/text";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { spacing } from "@/styles/metrics";

interface DraftCardProps {
  entry: DraftEntry;
  scanLocation: Location;
  today: LocalDate;
  onEdit(): void;
  onDelete(): void;
  onToggleAdditional(): void;
}

/** A draft row. A sighting of a pantry item shows that item, because saving leaves it as it is. */
export function DraftCard({
  entry,
  scanLocation,
  today,
  onEdit,
  onDelete,
  onToggleAdditional,
}: DraftCardProps) {
  const styles = useStyles();
  const formatAmount = useMoneyFormat();
  const item = getSightedItem(entry) ?? entry.row;
  const matchNote = describeMatch(entry, today);
  const toggleLabel = entry.row.isAdditional ? "It's the same one" : "It's another one";

  return (
    <FoodCard
      item={item}
      daysLeft={getDaysLeft(item, today)}
      details={[
        item.quantity,
        CATEGORY_LABELS[item.category],
        formatAmount(item.estValue),
        item.location === scanLocation ? "" : LOCATION_LABELS[item.location],
      ]}
      onPress={onEdit}
      actions={
        <IconButton
          icon="close"
          label={`Delete ${item.name}`}
          color="textSecondary"
          onPress={onDelete}
        />
      }
    >
      {matchNote !== null && (
        <View style={styles.match}>
          <AppText variant="caption" color="textSecondary" style={styles.note}>
            {matchNote}
          </AppText>
          <Touchable
            aria-label={`${toggleLabel}: ${item.name}`}
            onPress={() => onToggleAdditional()}
            style={styles.toggle}
          >
            <AppText variant="captionBold" color="primary">
              {toggleLabel}
            </AppText>
          </Touchable>
        </View>
      )}
    </FoodCard>
  );
}

/** Returns null when the row has no match for the user to accept or reject. */
function describeMatch({ row, matchedItem }: DraftEntry, today: LocalDate): string | null {
  if (row.matchedItemId === null) return null;
  if (!matchedItem) return row.isAdditional ? null : "Gone since this scan";
  if (row.isAdditional) return `You also have ${matchedItem.name}`;
  if (isPastDate(matchedItem, today)) return "Bought a fresh one?";
  const isSameName = normalizeForSearch(row.name) === normalizeForSearch(matchedItem.name);
  return isSameName ? "Seen again" : `Seen as ${row.name}`;
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    match: {
      flexDirection: "row",
      alignItems: "center",
      marginLeft: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
    note: { flex: 1, paddingVertical: spacing.xs },
    toggle: { justifyContent: "center", maxWidth: "55%", paddingHorizontal: spacing.md },
  }),
);
