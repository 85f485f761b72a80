import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { CurrentPip } from "@/components/mascot/CurrentPip";
import { Sunburst } from "@/components/mascot/Sunburst";
import { AppText, type AppTextProps } from "@/components/ui/AppText";
import { Emoji } from "@/components/ui/Emoji";
import { ColorsContext } from "@/context/ColorsContext";
import { useKitchen } from "@/context/KitchenContext";
import type { LocalDate } from "@/domain/dates";
import { getItemEmoji } from "@/domain/foods";
import { getRunningStreak } from "@/domain/mascot";
import type { WeekReport } from "@/domain/weekReport";
import { useMoneyFormat } from "@/hooks/useMoneyFormat";
import { dishGradients, lightColors } from "@/styles/colors";
import { radii, sizes, spacing } from "@/styles/metrics";

import { formatWeekRange, getAmountVariant } from "./weekText";

/** 4:5, and no wider than the narrowest phone. The image has the screen's pixel density. */
const CARD_SIZE = { width: 320, height: 400 };
const AMOUNT_WIDTH = CARD_SIZE.width - 2 * spacing.lg;
const PIP_SIZE = 172;
const SUNBURST_SIZE = 300;

const PLATE_POSITIONS = [
  { left: 26, top: 26 },
  { right: 22, top: 84 },
  { right: 38, top: 16 },
  { left: 16, top: 96 },
];

/** Bounds the catalogue lookups in a very full week. */
const MAX_EMOJI_CANDIDATES = 20;

/** The shared image. It ignores the phone's colour scheme and text size. */
export function ShareCard({ report, today }: { report: WeekReport; today: LocalDate }) {
  const formatAmount = useMoneyFormat();
  const streak = useKitchen((kitchen) => getRunningStreak(kitchen.mascot, today));
  const amountText = formatAmount(report.moneySaved);
  const figures = [
    { value: report.itemsRescued, label: "rescued" },
    { value: report.itemsWasted, label: "wasted" },
    { value: streak, label: "day streak" },
  ];

  return (
    <ColorsContext value={lightColors}>
      <LinearGradient colors={dishGradients.freeze} locations={[0, 0.7]} style={styles.card}>
        <View style={styles.scene}>
          <View style={styles.sunburst}>
            <Sunburst size={SUNBURST_SIZE} />
          </View>
          {listRescuedEmoji(report).map((symbol, index) => (
            <View key={symbol} style={[styles.plate, PLATE_POSITIONS[index]]}>
              <Emoji symbol={symbol} size={sizes.icon} />
            </View>
          ))}
          <View>
            <CurrentPip size={PIP_SIZE} mood={report.itemsRescued > 0 ? "delighted" : "happy"} />
          </View>
        </View>
        <View>
          <CardText variant={getAmountVariant(amountText, AMOUNT_WIDTH)}>{amountText}</CardText>
          <CardText variant="bodyBold">saved from the bin this week</CardText>
        </View>
        <View style={styles.figures}>
          {figures.map(({ value, label }) => (
            <View key={label} style={styles.figure}>
              <CardText variant="figure">{value}</CardText>
              <CardText variant="label">{label}</CardText>
            </View>
          ))}
        </View>
        <View style={styles.footer}>
          <CardText variant="figure" color="heading">
            Crispling
          </CardText>
          <CardText variant="label" color="textSecondary">
            {formatWeekRange(report.weekStart)}
          </CardText>
        </View>
      </LinearGradient>
    </ColorsContext>
  );
}

function CardText(props: AppTextProps) {
  return <AppText allowFontScaling={false} color="onBrand" isCentered {...props} />;
}

function listRescuedEmoji({ rows }: WeekReport): string[] {
  const latestRows = rows.filter((row) => row.outcome === "rescued").slice(-MAX_EMOJI_CANDIDATES);
  const symbols = new Set(latestRows.map((row) => getItemEmoji(row.item)));
  return [...symbols].slice(0, PLATE_POSITIONS.length);
}

const styles = StyleSheet.create({
  card: {
    ...CARD_SIZE,
    gap: spacing.sm,
    overflow: "hidden",
    backgroundColor: dishGradients.freeze[1],
  },
  scene: { flex: 1, alignItems: "center", justifyContent: "center", marginTop: spacing.md },
  sunburst: { position: "absolute", width: SUNBURST_SIZE, height: SUNBURST_SIZE },
  plate: {
    position: "absolute",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: lightColors.dishPlate,
  },
  figures: {
    flexDirection: "row",
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: lightColors.drawerActiveRow,
  },
  figure: { flex: 1 },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: lightColors.surface,
  },
});
