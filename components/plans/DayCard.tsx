import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Emoji } from "@/components/ui/Emoji";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { createStylesHook, useColors } from "@/context/ColorsContext";
import { formatLocalDate, type LocalDate } from "@/domain/dates";
import { getItemEmoji } from "@/domain/foods";
import type { ItemSummary } from "@/domain/model";
import { formatWeekday } from "@/domain/plans/descriptions";
import { useHasLargeText } from "@/hooks/useHasLargeText";
import { useIsCompact } from "@/hooks/useIsCompact";
import { dishGradients, type Colors } from "@/styles/colors";
import { radii, shadows, sizes, spacing } from "@/styles/metrics";
import { MAX_CHROME_FONT_SCALE } from "@/styles/typography";

import { layout } from "./layout";

const PLATE_SIZE = 42;
const TILE_WIDTH = 68;
const COMPACT_TILE_WIDTH = 56;

/** The picture beside a day: its main ingredient over a gradient, or an icon for its state. */
export type DayPicture =
  | { item: ItemSummary; gradient: keyof typeof dishGradients }
  | { icon: IconName; color: keyof Colors; fill: keyof Colors };

interface DayCardProps {
  date: LocalDate;
  today: LocalDate;
  picture: DayPicture;
  title: string;
  caption: string;
  captionColor?: keyof Colors;
  /** Shown at the end of the card, outside the area that `onPress` covers. */
  action?: ReactNode;
  /** Without it, the card is static. */
  onPress?(): void;
}

export function DayCard({
  date,
  today,
  picture,
  title,
  caption,
  captionColor = "textSecondary",
  action,
  onPress,
}: DayCardProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const mainStyle = [styles.main, !hasLargeText && layout.fill];
  const isToday = date === today;
  const label = `${isToday ? "Today" : formatWeekday(date)}: ${title}. ${caption}`;
  const content = (
    <>
      <DayTile
        label={isToday ? "Today" : formatLocalDate(date, { weekday: "short" })}
        picture={picture}
      />
      <View style={styles.text}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="caption" color={captionColor}>
          {caption}
        </AppText>
      </View>
    </>
  );

  return (
    <View style={[styles.card, !hasLargeText && styles.sideBySide]}>
      {onPress ? (
        <Touchable aria-label={label} onPress={() => onPress()} style={mainStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={mainStyle}>
          {content}
        </View>
      )}
      {action && <View style={hasLargeText && styles.stackedAction}>{action}</View>}
    </View>
  );
}

function DayTile({ label, picture }: { label: string; picture: DayPicture }) {
  const styles = useStyles();
  const colors = useColors();
  const minWidth = useIsCompact() ? COMPACT_TILE_WIDTH : TILE_WIDTH;
  const isDish = "item" in picture;
  const gradient = isDish
    ? dishGradients[picture.gradient]
    : ([colors[picture.fill], colors[picture.fill]] as const);

  return (
    <LinearGradient
      colors={gradient}
      locations={[0, 0.72]}
      style={[styles.tile, { minWidth, backgroundColor: gradient[1] }]}
    >
      <View style={[styles.picture, isDish && styles.plate]}>
        {isDish ? (
          <Emoji symbol={getItemEmoji(picture.item)} size={sizes.icon} />
        ) : (
          <Icon name={picture.icon} color={picture.color} size={sizes.iconLarge} />
        )}
      </View>
      <AppText
        variant="captionBold"
        color={isDish ? "onBrand" : "text"}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {label}
      </AppText>
    </LinearGradient>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    card: {
      paddingRight: spacing.xs,
      borderRadius: radii.large,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    sideBySide: { flexDirection: "row", alignItems: "center" },
    stackedAction: { padding: spacing.sm, paddingRight: 0 },
    main: { flexDirection: "row", gap: spacing.md },
    text: {
      flex: 1,
      justifyContent: "center",
      paddingVertical: spacing.sm,
      paddingRight: spacing.sm,
    },
    tile: {
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.xxs,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.sm,
      borderTopLeftRadius: radii.large,
      borderBottomLeftRadius: radii.large,
    },
    picture: {
      width: PLATE_SIZE,
      height: PLATE_SIZE,
      alignItems: "center",
      justifyContent: "center",
    },
    plate: { borderRadius: radii.round, backgroundColor: colors.dishPlate },
  }),
);
