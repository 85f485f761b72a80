import { router } from "expo-router";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { StatTile } from "@/components/ui/StatTile";
import { Touchable } from "@/components/ui/Touchable";
import { useKitchen } from "@/context/KitchenContext";
import { getRunningStreak } from "@/domain/mascot";
import { getWeekRange, getWeekStats } from "@/domain/weekStats";
import { useToday } from "@/hooks/useClock";
import { useHistory } from "@/hooks/useHistory";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { spacing } from "@/styles/metrics";

const UNKNOWN_VALUE = "–";

export function WeekSummary() {
  const today = useToday();
  const formatAmount = useMoneyFormat();
  const streak = useKitchen((kitchen) => getRunningStreak(kitchen.mascot, today));
  const history = useHistory(getWeekRange(today));
  const stats = history.status === "ready" ? getWeekStats(history.entries, today) : null;

  const tiles = [
    {
      icon: "flame",
      iconColor: streak > 0 ? "streak" : "outline",
      value: String(streak),
      label: "day streak",
    },
    {
      icon: "wallet",
      iconColor: "primary",
      value: stats ? formatAmount(stats.moneySaved) : UNKNOWN_VALUE,
      label: "saved this week",
    },
    {
      icon: "leaf",
      iconColor: "success",
      value: String(stats?.itemsRescued ?? UNKNOWN_VALUE),
      label: "rescued",
    },
  ] as const;

  return (
    <Touchable
      aria-label={`Weekly: ${tiles.map(({ value, label }) => `${value} ${label}`).join(", ")}`}
      onPress={() => router.navigate("/weekly")}
    >
      <Card style={styles.card}>
        <Row isWrapping>
          {tiles.map((tile) => (
            <StatTile key={tile.label} {...tile} />
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.sm } });
