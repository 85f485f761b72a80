import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Emoji } from "@/components/ui/Emoji";
import { Heading } from "@/components/ui/Heading";
import { Row } from "@/components/ui/Row";
import { getItemEmoji } from "@/domain/foods";
import { listFavoriteFoods } from "@/domain/mascotMeals";
import type { HistoryEntry } from "@/domain/model";
import { formatCount } from "@/domain/text";
import { sizes } from "@/styles/metrics";

const FAVORITE_COUNT = 5;

export function FavoriteFoods({ entries }: { entries: readonly HistoryEntry[] }) {
  const favorites = useMemo(() => listFavoriteFoods(entries, FAVORITE_COUNT), [entries]);
  return (
    <>
      <Heading>Eaten most</Heading>
      <Card>
        {favorites.length === 0 && (
          <AppText color="textSecondary">
            Nothing yet. Rescue some food and Pip will soon have favourites.
          </AppText>
        )}
        {favorites.map(({ item, count }) => (
          <Row
            key={item.id}
            accessible
            role="group"
            aria-label={`${item.name}, ${formatCount(count, "time")}`}
          >
            <Emoji symbol={getItemEmoji(item)} size={sizes.iconLarge} />
            <AppText variant="bodyBold" numberOfLines={2} style={styles.name}>
              {item.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatCount(count, "time")}
            </AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
