import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import type { LocalDate } from "@/domain/dates";
import type { FoodItem } from "@/domain/model";
import { formatWeekday } from "@/domain/plans/descriptions";
import type { PreviewNight } from "@/domain/plans/preview";
import { toMidSentenceCase } from "@/domain/text";
import { openPaywall } from "@/hooks/navigation";
import { spacing } from "@/styles/metrics";

import { DayCard, type DayPicture } from "./DayCard";

interface CardContent {
  picture: DayPicture;
  title: string;
  caption: string;
}

/** Shown, by index, on the nights for which the user has no urgent food. */
const FEATURES = [
  describeFeature("restaurant", "Dinner, decided", "From what you have"),
  describeFeature("swap-horizontal", "Don't fancy it?", "Swap it in one tap"),
  describeFeature("moon", "Going out?", "The week adjusts"),
  describeFeature("people", "Feeding more?", "Every recipe scales"),
  describeFeature("snow", "Too much food?", "See what to freeze"),
];

function describeFeature(icon: IconName, title: string, caption: string): CardContent {
  return { picture: { icon, color: "primary", fill: "primaryMuted" }, title, caption };
}

function describeItem(item: FoodItem, today: LocalDate): CardContent {
  return {
    picture: { item, gradient: item.category },
    title: `A plan for your ${toMidSentenceCase(item.name)}`,
    caption: `Good until ${item.expiresOn === today ? "tonight" : formatWeekday(item.expiresOn)}`,
  };
}

interface LockedNightProps extends PreviewNight {
  index: number;
  today: LocalDate;
}

export function LockedNight({ date, item, index, today }: LockedNightProps) {
  const content = item ? describeItem(item, today) : FEATURES[index];
  if (!content) return null;
  return (
    <DayCard
      {...content}
      date={date}
      today={today}
      action={
        <View style={styles.lock}>
          <Icon name="lock-closed" color="outline" />
        </View>
      }
      onPress={() => openPaywall("plans")}
    />
  );
}

const styles = StyleSheet.create({ lock: { paddingRight: spacing.md } });
