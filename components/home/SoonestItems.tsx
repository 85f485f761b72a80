import { router } from "expo-router";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { ItemRow } from "@/components/pantry/ItemRow";
import { Card } from "@/components/ui/Card";
import { Heading } from "@/components/ui/Heading";
import { Icon } from "@/components/ui/Icon";
import { MenuRow } from "@/components/ui/MenuRow";
import { useKitchen } from "@/context/KitchenContext";
import { getHomeLists } from "@/domain/homeLists";
import { formatCount } from "@/domain/text";
import { useToday } from "@/hooks/useClock";
import { spacing } from "@/styles/metrics";

export function SoonestItems() {
  const today = useToday();
  const items = useKitchen((kitchen) => kitchen.items);
  const { pastDate, expiringSoon, upNext } = useMemo(
    () => getHomeLists(items, today),
    [items, today],
  );
  const sections = [
    { title: "Expiring soon", items: expiringSoon },
    { title: "Up next", items: upNext },
  ].filter((section) => section.items.length > 0);

  return (
    <>
      {sections.map((section) => (
        <View key={section.title} role="region" aria-label={section.title} style={styles.section}>
          <Heading>{section.title}</Heading>
          {section.items.map((item) => (
            <ItemRow key={item.id} item={item} today={today} />
          ))}
        </View>
      ))}
      {pastDate.length > 0 && (
        <Card style={styles.pastDate}>
          <MenuRow
            icon="alert-circle"
            iconColor="danger"
            label={`${formatCount(pastDate.length, "item")} past date`}
            description="Throw out, or correct the date"
            accessory={<Icon name="chevron-forward" color="textSecondary" />}
            onPress={() => router.navigate("/pantry")}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  pastDate: { paddingVertical: spacing.sm },
});
