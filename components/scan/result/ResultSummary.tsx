import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

import { CurrentPip } from "@/components/mascot/CurrentPip";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Heading } from "@/components/ui/Heading";
import { formatLocalDate, type LocalDate } from "@/domain/dates";
import { LOCATION_LABELS } from "@/domain/labels";
import type { Scan } from "@/domain/model";
import { getScanDate } from "@/domain/scans";
import { formatCount } from "@/domain/text";
import { useThumbnailUri } from "@/hooks/scan/useThumbnailUri";
import { radii, sizes, spacing } from "@/styles/metrics";

export function ResultSummary({ scan, today }: { scan: Scan; today: LocalDate }) {
  const thumbnailUri = useThumbnailUri(scan.thumbnailKey);
  const scanDate = getScanDate(scan);
  const dateLabel =
    scanDate === today ? "Today" : formatLocalDate(scanDate, { day: "numeric", month: "long" });

  return (
    <Card style={styles.card}>
      {thumbnailUri === null ? (
        <CurrentPip size={sizes.avatar} mood="delighted" />
      ) : (
        <Image
          accessible
          accessibilityLabel="Scan thumbnail"
          source={{ uri: thumbnailUri }}
          cachePolicy="memory"
          style={styles.thumbnail}
        />
      )}
      <View style={styles.text}>
        <AppText variant="label" color="textSecondary">
          {LOCATION_LABELS[scan.location]} · {dateLabel}
        </AppText>
        <Heading variant="figure">{formatCount(scan.itemCount, "item")} found</Heading>
        <AppText variant="caption" color="textSecondary">
          Days and values are estimates. Tap an item to edit it.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.md },
  thumbnail: { width: sizes.avatar, height: sizes.avatar, borderRadius: radii.card },
  text: { flex: 1 },
});
