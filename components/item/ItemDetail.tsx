import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { CLOSING_ACTIONS, CLOSING_STATUSES } from "@/components/pantry/closingActions";
import { Screen } from "@/components/shell/Screen";
import { StackHeader } from "@/components/shell/StackHeader";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Emoji } from "@/components/ui/Emoji";
import { Heading } from "@/components/ui/Heading";
import { IconButton } from "@/components/ui/IconButton";
import { MenuRow } from "@/components/ui/MenuRow";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { getItemEmoji, getStorageWarning } from "@/domain/foods";
import { isPastDate } from "@/domain/freshness";
import { CATEGORY_LABELS, LOCATION_LABELS } from "@/domain/labels";
import { formatCount } from "@/domain/text";
import { useItemDetail } from "@/hooks/pantry/useItemDetail";
import { useToday } from "@/hooks/useClock";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { sizes, spacing } from "@/styles/metrics";

import { CountdownCard } from "./CountdownCard";
import { ItemFormSheet } from "./ItemFormSheet";
import { MissingItemScreen } from "./MissingItemScreen";
import { RescueOptions } from "./RescueOptions";

export function ItemDetail() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const today = useToday();
  const formatAmount = useMoneyFormat();
  const hasLargeText = useHasLargeText();
  const { item, saveFields, closeAndLeave } = useItemDetail(id);
  const [isEditing, setIsEditing] = useState(false);

  if (!item) return <MissingItemScreen />;

  const facts = [
    item.quantity,
    CATEGORY_LABELS[item.category],
    LOCATION_LABELS[item.location],
    formatAmount(item.estValue),
  ];
  const storageWarning = getStorageWarning(item);
  const isExpired = isPastDate(item, today);

  return (
    <Screen
      header={
        <StackHeader
          title="Item"
          action={
            <IconButton
              icon="pencil"
              label="Edit"
              color="heading"
              onPress={() => setIsEditing(true)}
            />
          }
        />
      }
      footer={
        isExpired ? (
          <Button
            label="Throw it out"
            icon="trash"
            variant="danger"
            onPress={() => closeAndLeave("wasted")}
          />
        ) : (
          <RescueOptions itemId={item.id} />
        )
      }
    >
      <Row style={styles.summary}>
        {!hasLargeText && <Emoji symbol={getItemEmoji(item)} size={sizes.touchTarget} />}
        <View style={styles.summaryText}>
          <Heading variant="title">{item.name}</Heading>
          <AppText color="textSecondary">{facts.filter(Boolean).join(" · ")}</AppText>
          {item.portions !== undefined && (
            <AppText variant="captionBold" color="textSecondary">
              About {formatCount(Math.ceil(item.portions), "portion")} left
            </AppText>
          )}
        </View>
      </Row>
      {isExpired && (
        <Notice
          tone="error"
          title="It may no longer be safe"
          message="Throw it out, or correct the date if it's wrong."
        />
      )}
      {!isExpired && storageWarning && <Notice tone="warning" message={storageWarning} />}
      <CountdownCard item={item} today={today} />
      <Card style={styles.closingActions}>
        {CLOSING_STATUSES.map((status) => {
          const { icon, label, description } = CLOSING_ACTIONS[status];
          return (
            <MenuRow
              key={status}
              icon={icon}
              label={label}
              description={description}
              onPress={() => closeAndLeave(status)}
            />
          );
        })}
      </Card>
      {isEditing && (
        <ItemFormSheet
          initialFields={item}
          onSubmit={saveFields}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  summaryText: { flex: 1 },
  closingActions: { gap: spacing.xs, paddingVertical: spacing.sm },
});
